const MINUTE_MS = 60 * 1000;
// Every time zone's offset from UTC is a multiple of 15 minutes.
const STEP_MINUTES = 15;
const STEP_MS = STEP_MINUTES * MINUTE_MS;
const SEARCH_LIMIT_MS = 3 * 24 * 60 * MINUTE_MS;

/**
 * Returns the first instant after `after` at which the clock shows `time`. A
 * day on which daylight saving skips that time is passed over.
 *
 * The clock is read through Intl, because Hermes's Date keeps the time zone
 * that the process started with.
 *
 * @param {string} time HH:mm
 * @param {{after: number, timeZone?: string}} options Epoch milliseconds; the device's zone by default.
 */
export function getNextOccurrence(time, {after, timeZone}) {
  const clock = new Intl.DateTimeFormat('en-GB', {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
  const offsetMs = (Number(time.slice(-2)) % STEP_MINUTES) * MINUTE_MS;
  const start = after - (after % STEP_MS) + offsetMs;
  for (
    let instant = start;
    instant < start + SEARCH_LIMIT_MS;
    instant += STEP_MS
  ) {
    if (instant > after && clock.format(instant) === time) {
      return instant;
    }
  }
  throw new RangeError(`time must be HH:mm, but is "${time}"`);
}
