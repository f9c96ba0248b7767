import Card from 'common/Card/Card';
import Grid from 'common/Grid/Grid';
import Notice from 'common/Notice/Notice';
import {CaptionText, StrongText} from 'common/Text/Text';
import {formatLatency, formatPercentage} from 'utils/format';
import styles from './styles';

const ScoreTile = ({label, value}) => (
  <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
    <StrongText style={styles.tileValue}>{value}</StrongText>
    <CaptionText>{label}</CaptionText>
  </Card>
);

const ScoreTiles = ({session}) =>
  session.status === 'completed' ? (
    <Grid isLastRowStretched minColumnWidth={180}>
      <ScoreTile
        label={`Accuracy (${session.firstTryCorrect} of ${session.junctionCount})`}
        value={formatPercentage(session.accuracyPct)}
      />
      <ScoreTile
        label="Mean latency"
        value={formatLatency(session.meanLatencyMs)}
      />
      <ScoreTile
        label="Median latency"
        value={formatLatency(session.medianLatencyMs)}
      />
      <ScoreTile label="Cumulative errors" value={session.cumulativeErrors} />
      <ScoreTile label="Timeouts" value={session.timeouts} />
    </Grid>
  ) : (
    <Notice
      tone="warning"
      message="This session was not finished, so it has no score. Its responses are kept."
    />
  );

export default ScoreTiles;
