import {formatLatency, formatPercentage, formatSeconds} from 'utils/format';

test.each([
  [formatLatency, 1250, '1,250\u00A0ms'],
  [formatPercentage, 80, '80.0\u00A0%'],
  [formatSeconds, 2500, '2.5\u00A0s'],
])(
  '%p joins %d to its unit with a no-break space',
  (formatValue, value, expectedText) => {
    expect(formatValue(value)).toBe(expectedText);
  },
);
