import {Fragment} from 'react';
import {Circle, Line} from 'react-native-svg';
import Chart, {ChartText} from 'common/Chart/Chart';
import Colors from 'theme/Colors';
import {formatDate} from 'utils/format';

const DATE_LABEL_WIDTH = 92;

const ReferenceLine = ({scale, value, label}) => (
  <>
    <Line
      x1={scale.left}
      x2={scale.right}
      y1={scale.getY(value)}
      y2={scale.getY(value)}
      stroke={Colors.textSecondary}
      strokeDasharray="5 5"
    />
    <ChartText x={scale.right} y={scale.getY(value) + 17} textAnchor="end">
      {label}
    </ChartText>
  </>
);

const ProtocolMarker = ({scale, index}) => {
  const x = scale.getX(index - 0.5);
  return (
    <Line
      x1={x}
      x2={x}
      y1={scale.top - 8}
      y2={scale.bottom}
      stroke={Colors.info}
      strokeWidth={2}
      strokeDasharray="2 4"
    />
  );
};

/** Plots one score field of evaluations. A missing value breaks the line. */
const TrendChart = ({
  title,
  evaluations,
  fieldName,
  formatValue,
  ticks,
  reference,
}) => {
  const values = evaluations.map(evaluation => evaluation[fieldName]);
  const hasValue = index => Number.isFinite(values[index]);

  const describeEvaluation = evaluation =>
    `${evaluation.isProtocolChanged ? 'Settings changed. ' : ''}${formatDate(evaluation.startedAt)}: ${formatValue(evaluation[fieldName])}.`;

  const renderMarks = scale => (
    <>
      {reference && <ReferenceLine scale={scale} {...reference} />}
      {evaluations.map((evaluation, index) => (
        <Fragment key={evaluation.id}>
          {evaluation.isProtocolChanged && (
            <ProtocolMarker scale={scale} index={index} />
          )}
          {hasValue(index) && hasValue(index + 1) && (
            <Line
              x1={scale.getX(index)}
              y1={scale.getY(values[index])}
              x2={scale.getX(index + 1)}
              y2={scale.getY(values[index + 1])}
              stroke={Colors.navy}
              strokeWidth={3}
            />
          )}
          {hasValue(index) && (
            <Circle
              cx={scale.getX(index)}
              cy={scale.getY(values[index])}
              r={6}
              fill={Colors.accent}
            />
          )}
        </Fragment>
      ))}
    </>
  );

  return (
    <Chart
      description={[`${title}.`, ...evaluations.map(describeEvaluation)].join(
        ' ',
      )}
      categoryLabels={evaluations.map(evaluation =>
        formatDate(evaluation.startedAt),
      )}
      minLabelWidth={DATE_LABEL_WIDTH}
      ticks={ticks}
      renderMarks={renderMarks}
    />
  );
};

export default TrendChart;
