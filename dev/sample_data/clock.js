const {DAY_MS, formatTimestamp} = require('../github/time');

// Fixed for the process, so that a reset recreates the same commit shas.
const START_TIME = Date.now();

/** Returns the timestamp of `days`, `hours` and `minutes` before the process started. */
function getPastTimestamp({days = 0, hours = 0, minutes = 0}) {
  return formatTimestamp(
    START_TIME - (days + hours / 24 + minutes / 1440) * DAY_MS,
  );
}

module.exports = {getPastTimestamp};
