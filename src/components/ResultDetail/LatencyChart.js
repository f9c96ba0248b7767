import {Rect} from 'react-native-svg';
import Chart, {ChartText} from 'common/Chart/Chart';
import {createLatencyTicks} from 'common/Chart/latencyTicks';
import {CaptionText} from 'common/Text/Text';
import useLayout from 'hooks/useLayout';
import Colors from 'theme/Colors';
import {formatLatency} from 'utils/format';

const MAX_BAR_WIDTH = 48;

const describeResponse = ({junctionIndex, chosen, correct, latencyMs}) => {
  const outcome =
    chosen === 'timeout'
      ? 'timeout'
      : `${formatLatency(latencyMs)}, ${correct ? 'correct' : 'wrong'}`;
  return `Step ${junctionIndex}: ${outcome}.`;
};

const LatencyBar = ({response, scale, isAbbreviated}) => {
  const errorLabel = response.chosen === 'timeout' ? 'Timeout' : 'Wrong';
  const x = scale.getX(response.junctionIndex - 1);
  const y = scale.getY(response.latencyMs ?? 0);
  const barWidth = Math.min(MAX_BAR_WIDTH, scale.bandWidth * 0.6);
  return (
    <>
      <Rect
        x={x - barWidth / 2}
        y={y}
        width={barWidth}
        height={scale.bottom - y}
        rx={4}
        fill={response.correct ? Colors.navy : Colors.danger}
      />
      {!response.correct && (
        <ChartText x={x} y={y - 8}>
          {isAbbreviated ? errorLabel[0] : errorLabel}
        </ChartText>
      )}
    </>
  );
};

const LatencyChart = ({steps}) => {
  const {isNarrow} = useLayout();
  const firstResponses = steps.flatMap(step => step.responses.slice(0, 1));
  const renderBars = scale =>
    firstResponses.map(response => (
      <LatencyBar
        key={response.id}
        response={response}
        scale={scale}
        isAbbreviated={isNarrow}
      />
    ));

  return (
    <>
      <Chart
        description={[
          'Latency chart.',
          ...firstResponses.map(describeResponse),
        ].join(' ')}
        categoryLabels={steps.map(step => [String(step.index)])}
        ticks={createLatencyTicks(
          firstResponses.map(response => response.latencyMs ?? 0),
        )}
        renderMarks={renderBars}
      />
      {isNarrow && firstResponses.some(response => !response.correct) && (
        <CaptionText>W: wrong turn. T: timeout.</CaptionText>
      )}
    </>
  );
};

export default LatencyChart;
