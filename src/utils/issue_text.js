import {formatNumber} from './numbers';

const MAX_TITLE_LENGTH = 256;
const MAX_BODY_LENGTH = 65536;

function getLengthError(text, maxLength) {
  // GitHub counts code points, of which a string has at most `length`.
  const excessCount = text.length > maxLength && [...text].length - maxLength;
  return excessCount > 0
    ? `${formatNumber(excessCount)} over GitHub’s limit of ${formatNumber(maxLength)} characters`
    : null;
}

/** Returns why `title` cannot title an issue or pull request, or null. */
export function getTitleError(title) {
  return title.trim() === ''
    ? 'Enter a title'
    : getLengthError(title.trim(), MAX_TITLE_LENGTH);
}

/** Returns why GitHub would refuse `body` as a description or comment, or null. */
export function getBodyError(body) {
  return getLengthError(body, MAX_BODY_LENGTH);
}

/** Returns `text` as a Markdown quotation. */
export function quoteText(text) {
  return text
    .trim()
    .split(/\r?\n/)
    .map(line => `> ${line}`.trimEnd())
    .join('\n');
}

/** Returns the login of a REST user. A deleted account is null or empty there. */
export function getLogin(user) {
  return user?.login ?? 'ghost';
}

/** The fence is longer than any run of backticks in `code`, which would otherwise end it. */
export function fenceCode(code, language) {
  const fenceLength = (code.match(/`+/g) ?? []).reduce(
    (length, run) => Math.max(length, run.length + 1),
    3,
  );
  const fence = '`'.repeat(fenceLength);
  return `${fence}${language}\n${code}\n${fence}`;
}
