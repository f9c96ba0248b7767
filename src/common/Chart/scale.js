const PLOT_HEIGHT = 140;

// These reserve space for text, so they are multiplied by fontScale.
const LINE_HEIGHT = 17;
const TOP_MARGIN = 22;
const LEFT_MARGIN = 46;
const BOTTOM_MARGIN = 10;

/** Returns the geometry of a chart with one equal band per category. */
export const createScale = ({width, fontScale, categoryLabels, maxValue}) => {
  const lineHeight = LINE_HEIGHT * fontScale;
  const lineCount = Math.max(...categoryLabels.map(lines => lines.length));
  const left = LEFT_MARGIN * fontScale;
  const top = TOP_MARGIN * fontScale;
  const bottom = top + PLOT_HEIGHT;
  const bandWidth = (width - left) / categoryLabels.length;
  return {
    left,
    right: width,
    top,
    bottom,
    height: bottom + lineCount * lineHeight + BOTTOM_MARGIN * fontScale,
    lineHeight,
    bandWidth,
    getX: categoryIndex => left + bandWidth * (categoryIndex + 0.5),
    getY: value => bottom - (PLOT_HEIGHT * value) / maxValue,
  };
};
