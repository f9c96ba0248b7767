import {Fragment} from 'react';
import {View} from 'react-native';
import {Circle, Line} from 'react-native-svg';
import Chart from 'common/Chart/Chart';
import {HeadingText} from 'common/Text/Text';
import Colors from 'theme/Colors';
import {formatDate, formatDateLines} from 'utils/format';

export const REFERENCE_STROKE = {
  stroke: Colors.textSecondary,
  strokeDasharray: '5 5',
};
export const PROTOCOL_STROKE = {
  stroke: Colors.info,
  strokeWidth: 2,
  strokeDasharray: '2 4',
};

const DATE_LABEL_WIDTH = 52;

const ReferenceLine = ({scale, value}) => {
  const y = scale.getY(value);
  return (
    <Line
      x1={scale.left}
      x2={scale.right}
      y1={y}
      y2={y}
      {...REFERENCE_STROKE}
    />
  );
};

const ProtocolMarker = ({scale, index}) => {
  const x = scale.getX(index - 0.5);
  return (
    <Line
      x1={x}
      x2={x}
      y1={scale.top - 8}
      y2={scale.bottom}
      {...PROTOCOL_STROKE}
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
  referenceValue,
}) => {
  const values = evaluations.map(evaluation => evaluation[fieldName]);
  const hasValue = index => Number.isFinite(values[index]);

  const describeEvaluation = evaluation => {
    const text = `${formatDate(evaluation.startedAt)}: ${formatValue(evaluation[fieldName])}.`;
    return evaluation.isProtocolChanged ? `Settings changed. ${text}` : text;
  };

  const renderMarks = scale => (
    <>
      {referenceValue !== undefined && (
        <ReferenceLine scale={scale} value={referenceValue} />
      )}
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
              strokeWidth={2}
            />
          )}
          {hasValue(index) && (
            <Circle
              cx={scale.getX(index)}
              cy={scale.getY(values[index])}
              r={Math.min(6, scale.bandWidth / 3)}
              fill={Colors.accent}
            />
          )}
        </Fragment>
      ))}
    </>
  );

  return (
    <View>
      <HeadingText>{title}</HeadingText>
      <Chart
        description={[`${title}.`, ...evaluations.map(describeEvaluation)].join(
          ' ',
        )}
        categoryLabels={evaluations.map(evaluation =>
          formatDateLines(evaluation.startedAt),
        )}
        labelWidth={DATE_LABEL_WIDTH}
        ticks={ticks}
        renderMarks={renderMarks}
      />
    </View>
  );
};

export default TrendChart;
