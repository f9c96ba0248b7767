import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {CHANCE_ACCURACY_PCT, getTrendEvaluations} from 'assessment/trend';
import Card from 'common/Card/Card';
import {createLatencyTicks} from 'common/Chart/latencyTicks';
import Grid from 'common/Grid/Grid';
import {CaptionText} from 'common/Text/Text';
import {formatLatency, formatPercentage} from 'utils/format';
import styles from './styles';
import TrendChart, {PROTOCOL_STROKE, REFERENCE_STROKE} from './TrendChart';

const ACCURACY_TICKS = [0, 50, 100].map(value => ({
  value,
  label: `${value} %`,
}));

const LegendEntry = ({label, children}) => (
  <View style={styles.inlineRow}>
    <Svg width={24} height={20}>
      {children}
    </Svg>
    <CaptionText>{label}</CaptionText>
  </View>
);

const TrendCard = ({sessions}) => {
  const evaluations = getTrendEvaluations(sessions);
  if (evaluations.length === 0) {
    return null;
  }
  return (
    <Card style={styles.trendCard}>
      <Grid minColumnWidth={280}>
        <TrendChart
          title="Accuracy by evaluation"
          evaluations={evaluations}
          fieldName="accuracyPct"
          formatValue={formatPercentage}
          ticks={ACCURACY_TICKS}
          referenceValue={CHANCE_ACCURACY_PCT}
        />
        <TrendChart
          title="Median latency by evaluation"
          evaluations={evaluations}
          fieldName="medianLatencyMs"
          formatValue={formatLatency}
          ticks={createLatencyTicks(
            evaluations.map(evaluation => evaluation.medianLatencyMs ?? 0),
          )}
        />
      </Grid>
      <View style={styles.legend}>
        <LegendEntry
          label={`Chance (${formatPercentage(CHANCE_ACCURACY_PCT)})`}>
          <Line x1={0} x2={24} y1={10} y2={10} {...REFERENCE_STROKE} />
        </LegendEntry>
        {evaluations.some(evaluation => evaluation.isProtocolChanged) && (
          <LegendEntry label="Protocol settings changed">
            <Line x1={20} x2={20} y1={0} y2={20} {...PROTOCOL_STROKE} />
          </LegendEntry>
        )}
      </View>
    </Card>
  );
};

export default TrendCard;
