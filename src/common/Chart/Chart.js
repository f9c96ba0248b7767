import {Fragment} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Line, Text} from 'react-native-svg';
import useMeasuredSize from 'hooks/useMeasuredSize';
import Colors from 'theme/Colors';
import Fonts from 'theme/Fonts';
import {createScale} from './scale';

const FONT_SIZE = 13;

/** SVG text that follows the system's font scale, which react-native-svg ignores. */
export const ChartText = props => {
  const {fontScale} = useWindowDimensions();
  return (
    <Text
      fill={Colors.textSecondary}
      fontFamily={Fonts.regular}
      fontSize={FONT_SIZE * fontScale}
      textAnchor="middle"
      {...props}
    />
  );
};

const ValueAxis = ({scale, ticks}) =>
  ticks.map(({value, label}) => (
    <Fragment key={value}>
      <Line
        x1={scale.left}
        x2={scale.right}
        y1={scale.getY(value)}
        y2={scale.getY(value)}
        stroke={Colors.divider}
      />
      <ChartText
        x={scale.left - 8}
        y={scale.getY(value) + scale.lineHeight / 4}
        textAnchor="end">
        {label}
      </ChartText>
    </Fragment>
  ));

/** Omits the labels that would touch a neighbour or cross the right edge. */
const CategoryAxis = ({scale, labels, labelWidth}) => {
  const interval = Math.ceil(labelWidth / scale.bandWidth);
  const isShown = index =>
    index % interval === 0 && scale.getX(index) + labelWidth / 2 <= scale.right;
  return labels.map(
    (lines, index) =>
      isShown(index) &&
      lines.map((line, lineIndex) => (
        <ChartText
          key={lineIndex}
          x={scale.getX(index)}
          y={scale.bottom + 4 + scale.lineHeight * (lineIndex + 1)}>
          {line}
        </ChartText>
      )),
  );
};

/**
 * Draws a category axis and a value axis around renderMarks(scale). Each category
 * label is an array of lines, and ticks are ascending {value, label}. description
 * replaces the picture for screen readers.
 */
const Chart = ({
  description,
  categoryLabels,
  labelWidth = 20,
  ticks,
  renderMarks,
}) => {
  const {fontScale} = useWindowDimensions();
  const {width, onLayout} = useMeasuredSize();
  const maxValue = ticks[ticks.length - 1].value;
  const scale = createScale({width, fontScale, categoryLabels, maxValue});

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={onLayout}
      style={{height: scale.height}}>
      {width > 0 && (
        <Svg
          width={width}
          height={scale.height}
          style={StyleSheet.absoluteFill}>
          <ValueAxis scale={scale} ticks={ticks} />
          <CategoryAxis
            scale={scale}
            labels={categoryLabels}
            labelWidth={labelWidth * fontScale}
          />
          {renderMarks(scale)}
        </Svg>
      )}
    </View>
  );
};

export default Chart;
