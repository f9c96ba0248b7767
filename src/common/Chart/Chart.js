import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Text} from 'react-native-svg';
import useMeasuredSize from 'hooks/useMeasuredSize';
import Colors from 'theme/Colors';
import Fonts from 'theme/Fonts';

const HEIGHT = 190;
const MARGINS = {top: 22, right: 4, bottom: 28, left: 50};

export const ChartText = props => (
  <Text
    fill={Colors.textSecondary}
    fontFamily={Fonts.regular}
    fontSize={13}
    textAnchor="middle"
    {...props}
  />
);

const createScale = (width, categoryCount, maxValue) => {
  const left = MARGINS.left;
  const right = width - MARGINS.right;
  const top = MARGINS.top;
  const bottom = HEIGHT - MARGINS.bottom;
  const bandWidth = (right - left) / categoryCount;
  return {
    left,
    right,
    top,
    bottom,
    bandWidth,
    getX: categoryIndex => left + bandWidth * (categoryIndex + 0.5),
    getY: value => bottom - ((bottom - top) * value) / maxValue,
  };
};

/**
 * Draws a category axis and a value axis around renderMarks(scale). ticks are
 * ascending {value, label}. description replaces the picture for screen readers.
 */
const Chart = ({
  description,
  categoryLabels,
  minLabelWidth = 24,
  ticks,
  renderMarks,
}) => {
  const {width, onLayout} = useMeasuredSize();
  const scale = createScale(
    width,
    categoryLabels.length,
    ticks[ticks.length - 1].value,
  );
  const labelInterval = Math.ceil(minLabelWidth / scale.bandWidth);

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={onLayout}
      style={styles.chart}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          {ticks.map(({value, label}) => (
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
                y={scale.getY(value) + 4}
                textAnchor="end">
                {label}
              </ChartText>
            </Fragment>
          ))}
          {categoryLabels.map(
            (label, index) =>
              index % labelInterval === 0 && (
                <ChartText key={index} x={scale.getX(index)} y={HEIGHT - 6}>
                  {label}
                </ChartText>
              ),
          )}
          {renderMarks(scale)}
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {height: HEIGHT},
});

export default Chart;
