const {sortBy} = require('../collections');
const {findLabel} = require('./issues');

const SORT_KEYS = {
  created: issue => issue.createdAt,
  updated: issue => issue.updatedAt,
  comments: issue => issue.comments.length,
};

function sortIssues(issues, sort, direction = 'desc') {
  return sortBy(
    sortBy(issues, issue => issue.number, direction),
    SORT_KEYS[sort] ?? SORT_KEYS.created,
    direction,
  );
}

function matchesState(item, state = 'open') {
  return state === 'all' || item.state === state;
}

function hasLabel(issue, name) {
  return issue.labels.includes(findLabel(issue.repository, name.trim()));
}

/** Tells whether `values` satisfy a filter that is a value, `*` or `none`. */
function matchesFilter(values, filter) {
  if (!filter) {
    return true;
  }
  if (filter === '*' || filter === 'none') {
    return values.length > 0 === (filter === '*');
  }
  return values.some(
    value => String(value).toLowerCase() === filter.toLowerCase(),
  );
}

module.exports = {hasLabel, matchesFilter, matchesState, sortIssues};
