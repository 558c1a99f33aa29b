import {formatAge, formatShortDate, formatTime} from '../../src/utils/dates';

const NOW = new Date(2027, 0, 10, 12, 0).getTime();

test.each([
  [new Date(2027, 0, 10, 12, 5), 'now'],
  [new Date(2027, 0, 10, 11, 48), '12m'],
  [new Date(2027, 0, 10, 9, 0), '3h'],
  [new Date(2027, 0, 8, 12, 0), '2d'],
  [new Date(2026, 10, 3), 'Nov 3, 2026'],
])('the age of %s is %s', (date, expected) => {
  expect(formatAge(date, NOW)).toBe(expected);
});

test('a time on another day includes the date', () => {
  expect(formatTime(new Date(2027, 0, 9, 9, 12), NOW)).toBe('Jan 9, 9:12');
});

test('a day without a time is not shifted by the time zone', () => {
  expect(formatShortDate('2027-01-01', NOW)).toBe('Jan 1');
});
