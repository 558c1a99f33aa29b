const MINUTE_MS = 60 * 1000;
const MINUTES_PER_DAY = 24 * 60;
// Every time zone's offset from UTC is a multiple of 15 minutes.
const STEP_MINUTES = 15;
const STEP_MS = STEP_MINUTES * MINUTE_MS;
const SEARCH_LIMIT_MS = 3 * MINUTES_PER_DAY * MINUTE_MS;
const MAX_DAYLIGHT_SHIFT_MINUTES = 120;

/** True for HH:mm. */
export function isClockTime(text) {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

/** On Android, Hermes formats the hour after midnight as 24. */
function parseMinuteOfDay(time) {
  const [hour, minute] = time.match(/\d+/g).map(Number);
  return (hour * 60 + minute) % MINUTES_PER_DAY;
}

function countMinutesForward(fromMinute, toMinute) {
  return (toMinute - fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Whether a clock that moved from `fromMinute` to `toMinute` in one step jumped over `minute`. */
function isSkipped(minute, fromMinute, toMinute) {
  const stepMinutes = countMinutesForward(fromMinute, toMinute);
  const offsetMinutes = countMinutesForward(fromMinute, minute);
  return (
    stepMinutes <= STEP_MINUTES + MAX_DAYLIGHT_SHIFT_MINUTES &&
    offsetMinutes > 0 &&
    offsetMinutes < stepMinutes
  );
}

/**
 * Returns the first instant after `after` at which the clock shows `time`.
 *
 * The clock is read through Intl, because Hermes's Date keeps the time zone
 * that the process started with.
 *
 * @param {string} time HH:mm
 * @param {object} options
 * @param {number} options.after Epoch milliseconds.
 * @param {string} [options.timeZone] The device's by default.
 * @param {boolean} [options.replacesSkippedTime] On a day when daylight saving
 *   skips `time`, returns an instant just after the change instead of the next day's.
 */
export function getNextOccurrence(
  time,
  {after, timeZone, replacesSkippedTime = false},
) {
  if (!isClockTime(time)) {
    throw new RangeError(`time must be HH:mm, but is "${time}"`);
  }
  const clock = new Intl.DateTimeFormat('en-GB', {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
  const readClock = instant => parseMinuteOfDay(clock.format(instant));
  const targetMinute = parseMinuteOfDay(time);
  const offsetMs = (targetMinute % STEP_MINUTES) * MINUTE_MS;
  const start = after - (after % STEP_MS) + offsetMs;
  let previousMinute = readClock(start - STEP_MS);
  for (
    let instant = start;
    instant < start + SEARCH_LIMIT_MS;
    instant += STEP_MS
  ) {
    const minute = readClock(instant);
    const isDue =
      minute === targetMinute ||
      (replacesSkippedTime && isSkipped(targetMinute, previousMinute, minute));
    if (instant > after && isDue) {
      return instant;
    }
    previousMinute = minute;
  }
  throw new RangeError(`The clock does not show ${time} within three days`);
}
