import {View} from 'react-native';
import SessionStatusBadge from 'common/Badge/SessionStatusBadge';
import Card from 'common/Card/Card';
import {BodyText, CaptionText} from 'common/Text/Text';
import {formatDateTime, formatProtocol, formatSessionName} from 'utils/format';
import styles from './styles';

const Detail = ({label, value, children}) => (
  <View accessible style={styles.detail}>
    <CaptionText>{label}</CaptionText>
    {children ?? <BodyText aria-label={`${label}: ${value}`}>{value}</BodyText>}
  </View>
);

/** Repeats the page header's facts, because the summary image does not include the header. */
const SessionDetailsCard = ({session}) => (
  <Card title="Session details">
    <View style={styles.wrappingRow}>
      <Detail label="Participant" value={session.participant.code} />
      <Detail label="Session" value={formatSessionName(session)} />
      <Detail label="Started" value={formatDateTime(session.startedAt)} />
      <Detail label="Status">
        <SessionStatusBadge session={session} />
      </Detail>
      <Detail label="Pauses" value={session.pauseCount} />
      <Detail label="Protocol" value={formatProtocol(session)} />
      {session.isGateOverridden && (
        <Detail label="Training" value="Overridden with PIN" />
      )}
    </View>
    <CaptionText>{`TenTurns ${session.appVersion} · For research use only. Not a diagnosis.`}</CaptionText>
  </Card>
);

export default SessionDetailsCard;
