import Metrics from 'theme/Metrics';

const BUTTON_ROW_HEIGHT = Metrics.controlHeight + 2 * Metrics.gap;

/**
 * Returns the scroll offset nearest to viewport.top that shows view and a row of
 * buttons below it. If both do not fit, it returns view.top. Each is {top, height}.
 */
export const getRevealOffset = (view, viewport) => {
  const bottom = view.top + view.height + BUTTON_ROW_HEIGHT;
  return Math.min(view.top, Math.max(viewport.top, bottom - viewport.height));
};
