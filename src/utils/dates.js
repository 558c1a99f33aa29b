import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameYear} from 'date-fns/isSameYear';
import {parseISO} from 'date-fns/parseISO';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** A YYYY-MM-DD string is read as a local day, so it never shifts with the time zone. */
function toDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Formats epoch milliseconds, a Date or an ISO 8601 string with a date-fns pattern. */
export function formatDate(value, pattern) {
  return format(toDate(value), pattern);
}

/** "Dec 12", or "Dec 12, 2025" in another year. */
export function formatShortDate(value, now = Date.now()) {
  const hasSameYear = isSameYear(toDate(value), now);
  return formatDate(value, hasSameYear ? 'MMM d' : 'MMM d, yyyy');
}

/** "9:12", or "Dec 12, 9:12" on another day. */
export function formatTime(value, now = Date.now()) {
  const time = formatDate(value, 'H:mm');
  return isSameDay(toDate(value), now)
    ? time
    : `${formatShortDate(value, now)}, ${time}`;
}

/** "12 minutes ago" */
export function formatTimeAgo(value, now = Date.now()) {
  const date = toDate(value);
  if (now - date < MINUTE_MS) {
    return 'just now';
  }
  return formatDistanceStrict(date, now, {
    addSuffix: true,
    roundingMethod: 'floor',
  });
}

/** "12m", "3h", "2d", then the short date from 30 days on. */
export function formatAge(value, now = Date.now()) {
  const ageMs = now - toDate(value);
  if (ageMs < MINUTE_MS) {
    return 'now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)}m`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)}h`;
  }
  return ageMs < 30 * DAY_MS
    ? `${Math.floor(ageMs / DAY_MS)}d`
    : formatShortDate(value, now);
}
