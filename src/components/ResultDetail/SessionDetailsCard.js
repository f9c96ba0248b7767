import {View} from 'react-native';
import {matchesSeed} from 'assessment/route';
import Badge from 'common/Badge/Badge';
import InvalidBadge from 'common/Badge/InvalidBadge';
import SessionStatusBadge from 'common/Badge/SessionStatusBadge';
import Card from 'common/Card/Card';
import Grid from 'common/Grid/Grid';
import {BodyText, CaptionText} from 'common/Text/Text';
import {formatDateTime, formatProtocol, formatSessionName} from 'utils/format';
import styles from './styles';

const Detail = ({label, value, children}) => (
  <View accessible aria-label={children ? undefined : `${label}: ${value}`}>
    <CaptionText>{label}</CaptionText>
    <View style={styles.valueRow}>
      {children ?? <BodyText>{value}</BodyText>}
    </View>
  </View>
);

/** Repeats the page header's facts, because the summary image does not include the header. */
const SessionDetailsCard = ({session}) => (
  <Card title="Session details">
    <Grid minColumnWidth={170}>
      <Detail label="Participant" value={session.participant.code} />
      <Detail label="Session" value={formatSessionName(session)} />
      {session.visitLabel && (
        <Detail label="Visit" value={session.visitLabel} />
      )}
      <Detail label="Started" value={formatDateTime(session.startedAt)} />
      <Detail label="Status">
        <SessionStatusBadge session={session} />
        <InvalidBadge session={session} />
      </Detail>
      <Detail label="Pauses" value={session.pauseCount} />
      <Detail label="Protocol" value={formatProtocol(session)} />
      <Detail label="Seed" value={session.seed} />
      <Detail label="Regenerated route">
        {matchesSeed(session) ? (
          <Badge label="Matches" tone="success" icon="check" />
        ) : (
          <Badge label="Does not match" tone="danger" icon="cross" />
        )}
      </Detail>
      {session.isGateOverridden && (
        <Detail label="Training" value="Overridden with PIN" />
      )}
    </Grid>
    <CaptionText>{`TenTurns ${session.appVersion} · For research use only. Not a diagnosis.`}</CaptionText>
  </Card>
);

export default SessionDetailsCard;
