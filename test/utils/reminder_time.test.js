import fc from 'fast-check';
import {getNextOccurrence} from '../../src/utils/reminder_time';

const HOUR_MS = 60 * 60 * 1000;

test.each([
  ['later today', '09:00', 'UTC', '2027-01-10T08:59Z', '2027-01-10T09:00Z'],
  [
    'this very minute',
    '09:00',
    'UTC',
    '2027-01-10T09:00Z',
    '2027-01-11T09:00Z',
  ],
  ['midnight', '00:00', 'UTC', '2027-01-10T12:00Z', '2027-01-11T00:00Z'],
  [
    'a 45-minute offset',
    '09:07',
    'Asia/Kathmandu',
    '2027-01-10T00:00Z',
    '2027-01-10T03:22Z',
  ],
  [
    'a skipped time',
    '02:30',
    'America/New_York',
    '2027-03-13T12:00Z',
    '2027-03-15T06:30Z',
  ],
])('finds the next occurrence for %s', (_, time, timeZone, after, expected) => {
  expect(getNextOccurrence(time, {after: Date.parse(after), timeZone})).toBe(
    Date.parse(expected),
  );
});

test('every time occurs within two days, in every time zone', () => {
  const formatPart = number => String(number).padStart(2, '0');
  fc.assert(
    fc.property(
      fc.nat(23),
      fc.nat(59),
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.integer({min: Date.UTC(2027, 0), max: Date.UTC(2030, 0)}),
      (hour, minute, timeZone, after) => {
        const time = `${formatPart(hour)}:${formatPart(minute)}`;

        const delayMs = getNextOccurrence(time, {after, timeZone}) - after;

        expect(delayMs).toBeGreaterThan(0);
        expect(delayMs).toBeLessThanOrEqual(48 * HOUR_MS);
      },
    ),
    {seed: 1},
  );
});

test('finds a time after midnight on a clock that shows the hour as 24', () => {
  const {DateTimeFormat} = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementationOnce(
      (locale, options) =>
        new DateTimeFormat(locale, {...options, hourCycle: 'h24'}),
    );

  expect(getNextOccurrence('00:30', {after: 0, timeZone: 'UTC'})).toBe(
    HOUR_MS / 2,
  );
});

test('rejects a time that no clock shows', () => {
  expect(() => getNextOccurrence('25:00', {after: 0})).toThrow('HH:mm');
});
