const {createValidationError} = require('./errors');

const MAX_TEXT_LENGTH = 256;
const MAX_OPERATOR_COUNT = 5;
const OPERATORS = ['AND', 'OR', 'NOT'];
const FRAGMENT_LINE_MARGIN = 1;
const FRAGMENT_CHARACTER_MARGIN = 120;

function refuseQuery(message) {
  throw createValidationError('Search', 'q', 'invalid', message);
}

/** Splits `q` into lower-case `terms` and `{name, value, isNegated}` qualifiers. Operators count as AND. */
function parseQuery(text) {
  if (!text?.trim()) {
    throw createValidationError('Search', 'q', 'missing');
  }
  const tokens = Array.from(
    text.matchAll(/(?:(-?)([a-z-]+):(?=[^\s:]))?(?:"([^"]*)"|(\S+))/g),
    ([, sign, name, quoted, word]) => ({
      name,
      value: quoted ?? word,
      isNegated: sign === '-',
    }),
  );
  const words = tokens.filter(token => !token.name).map(token => token.value);
  const terms = words
    .filter(word => word && !OPERATORS.includes(word))
    .map(word => word.toLowerCase());
  if (terms.join(' ').length > MAX_TEXT_LENGTH) {
    refuseQuery(`The search is longer than ${MAX_TEXT_LENGTH} characters.`);
  }
  if (
    words.filter(word => OPERATORS.includes(word)).length > MAX_OPERATOR_COUNT
  ) {
    refuseQuery('More than five AND / OR / NOT operators were used.');
  }
  return {
    terms,
    qualifiers: tokens
      .filter(token => token.name)
      .map(token => ({...token, value: token.value.toLowerCase()})),
  };
}

/** Tests `item` with the function in `matchers` for each qualifier. Unknown qualifiers match. */
function matchesQualifiers(item, qualifiers, matchers) {
  return qualifiers.every(
    ({name, value, isNegated}) =>
      !matchers[name] || Boolean(matchers[name](item, value)) !== isNegated,
  );
}

function containsTerms(text, terms) {
  const lowerCaseText = text.toLowerCase();
  return terms.every(term => lowerCaseText.includes(term));
}

function extractFragment(text, index) {
  const before = text
    .slice(Math.max(index - FRAGMENT_CHARACTER_MARGIN, 0), index)
    .split('\n')
    .slice(-1 - FRAGMENT_LINE_MARGIN);
  const after = text
    .slice(index, index + FRAGMENT_CHARACTER_MARGIN)
    .split('\n')
    .slice(0, 1 + FRAGMENT_LINE_MARGIN);
  return before.join('\n') + after.join('\n');
}

/** Returns the `text_matches` of `terms` in each of `texts`, which is keyed by property name. */
function listTextMatches(objectType, objectUrl, texts, terms) {
  return Object.entries(texts).flatMap(([property, text]) => {
    const index = terms
      .map(term => (text ?? '').toLowerCase().indexOf(term))
      .find(position => position >= 0);
    if (index === undefined) {
      return [];
    }
    const fragment = extractFragment(text, index);
    const pattern = new RegExp(
      terms.map(term => term.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')).join('|'),
      'gi',
    );
    const matches = Array.from(fragment.matchAll(pattern), match => ({
      text: match[0],
      indices: [match.index, match.index + match[0].length],
    }));
    return [
      {
        object_url: objectUrl,
        object_type: objectType,
        property,
        fragment,
        matches,
      },
    ];
  });
}

module.exports = {
  containsTerms,
  listTextMatches,
  matchesQualifiers,
  parseQuery,
  refuseQuery,
};
