const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Formats a date, date string or epoch milliseconds as GitHub does, without fractions. */
function formatTimestamp(time = Date.now()) {
  return new Date(time).toISOString().replace(/\.\d+Z$/, 'Z');
}

module.exports = {DAY_MS, HOUR_MS, MINUTE_MS, formatTimestamp};
