const MAX_QUERY_LENGTH = 256;
const MAX_OPERATOR_COUNT = 5;
// A quoted phrase stays within its token.
const TOKEN = /(?:"[^"]*"|\S)+/g;
const OPERATOR = /^(AND|OR|NOT)$/;
const QUALIFIER = /^-?[a-z-]+:\S/i;
const TYPE_QUALIFIER = /^(is|type):(issue|pr|pull-request)$/i;

function splitTokens(query) {
  return query.match(TOKEN) ?? [];
}

/** Collapses white space, and straightens the quotes that a phone's keyboard curls. */
export function cleanQuery(text) {
  return text.replace(/[“”„]/g, '"').replace(/\s+/g, ' ').trim();
}

/** Returns why GitHub would refuse `query`, or undefined. Qualifiers do not count towards its length. */
export function getQueryError(query) {
  const tokens = splitTokens(query).filter(token => !QUALIFIER.test(token));
  const terms = tokens.filter(token => !OPERATOR.test(token));
  const characterCount = [...terms.join(' ')].length;
  if (characterCount > MAX_QUERY_LENGTH) {
    return `GitHub searches for up to ${MAX_QUERY_LENGTH} characters, and this has ${characterCount}`;
  }
  return tokens.length - terms.length > MAX_OPERATOR_COUNT
    ? `GitHub allows up to ${MAX_OPERATOR_COUNT} AND, OR and NOT operators`
    : undefined;
}

/** Restricts `query` to issues or to pull requests, replacing any type that it names. */
export function setIssueType(query, type) {
  const tokens = splitTokens(query).filter(
    token => !TYPE_QUALIFIER.test(token),
  );
  return [...tokens, `is:${type}`].join(' ');
}

/**
 * Returns the sorted, disjoint `{start, end}` ranges of a text match within its fragment.
 * GitHub does not define the unit of `indices`, so they are used only where they fit the text.
 */
export function findMatchRanges({fragment, matches}) {
  const sortedMatches = [...matches].sort(
    (first, second) => first.indices[0] - second.indices[0],
  );
  const ranges = [];
  let offset = 0;
  for (const {text, indices} of sortedMatches) {
    const isExact =
      indices[0] >= offset && fragment.startsWith(text, indices[0]);
    const start = isExact ? indices[0] : fragment.indexOf(text, offset);
    if (start !== -1 && text !== '') {
      offset = start + text.length;
      ranges.push({start, end: offset});
    }
  }
  return ranges;
}
