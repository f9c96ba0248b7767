import {suggestSaferCode} from 'export/codeSafety';

test.each([
  '001',
  '1E5',
  '1e-5',
  '0x1F',
  '123456789012',
  'MAR-1',
  'Sept2',
  '1-MAR',
  '3-4',
  '2027-01-05',
  'NA',
  'TRUE',
  'Inf',
])('%s gets a prefix', code => {
  expect(suggestSaferCode(code)).toBe(`P-${code}`);
});

test('a leading hyphen is replaced by the prefix', () => {
  expect(suggestSaferCode('-A1')).toBe('P-A1');
});

test.each(['', 'P-001', '101', 'MARK-1', 'NA-1', 'E5', '101-001'])(
  '"%s" gets no suggestion',
  code => {
    expect(suggestSaferCode(code)).toBeNull();
  },
);
