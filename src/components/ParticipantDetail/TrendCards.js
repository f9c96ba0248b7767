import {CHANCE_ACCURACY_PCT, getTrendEvaluations} from 'assessment/trend';
import Card from 'common/Card/Card';
import {createLatencyTicks} from 'common/Chart/latencyTicks';
import {CaptionText} from 'common/Text/Text';
import {formatLatency, formatPercentage} from 'utils/format';
import TrendChart from './TrendChart';

const ACCURACY_TICKS = [0, 50, 100].map(value => ({
  value,
  label: `${value} %`,
}));

const TrendCard = props => (
  <Card title={props.title}>
    <TrendChart {...props} />
    {props.evaluations.some(evaluation => evaluation.isProtocolChanged) && (
      <CaptionText>
        A dotted upright line marks a change of protocol settings.
      </CaptionText>
    )}
  </Card>
);

const TrendCards = ({sessions}) => {
  const evaluations = getTrendEvaluations(sessions);
  if (evaluations.length === 0) {
    return null;
  }
  return (
    <>
      <TrendCard
        title="Accuracy by evaluation"
        evaluations={evaluations}
        fieldName="accuracyPct"
        formatValue={formatPercentage}
        ticks={ACCURACY_TICKS}
        reference={{value: CHANCE_ACCURACY_PCT, label: 'Chance'}}
      />
      <TrendCard
        title="Median latency by evaluation"
        evaluations={evaluations}
        fieldName="medianLatencyMs"
        formatValue={formatLatency}
        ticks={createLatencyTicks(
          evaluations.map(evaluation => evaluation.medianLatencyMs ?? 0),
        )}
      />
    </>
  );
};

export default TrendCards;
