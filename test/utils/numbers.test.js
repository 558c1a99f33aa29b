import {
  formatBytes,
  formatCompactNumber,
  formatNumber,
} from '../../src/utils/numbers';

test.each([
  [999, '999'],
  [2841, '2,841'],
  [1234567, '1,234,567'],
])('formatNumber(%d) is %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [999, '999'],
  [1000, '1k'],
  [18240, '18.2k'],
  [182400, '182k'],
  [999700, '1M'],
])('formatCompactNumber(%d) is %s', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});

test.each([
  [0, '0 B'],
  [1536, '1.5 KB'],
  [200 * 1024 * 1024, '200 MB'],
])('formatBytes(%d) is %s', (value, expected) => {
  expect(formatBytes(value)).toBe(expected);
});
