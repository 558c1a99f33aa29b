const WEB_ADDRESS = /(^|[\s(])(www\.[\w-]+\.[^\s<]*[^\s<?!.,:*_~)'"])/g;
const REFERENCE = new RegExp(
  '(^|[^\\w@/.&#-])(' +
    [
      '@[a-z\\d][a-z\\d-]{0,38}(?![/@-]|\\.\\w)',
      '(?:[\\w-]+/[\\w.-]+)?#[1-9]\\d*',
      '(?:[\\w-]+/[\\w.-]+@)?[a-f\\d]{7,40}(?!-|\\.\\w)',
    ].join('|') +
    ')(?!\\w)',
  'gi',
);
const ITEM_URL =
  /^https:\/\/github\.com\/([\w-]+\/[\w.-]+)\/(?:(?:issues|pull)\/(\d+)|commit\/([a-f\d]{7})[a-f\d]*)$/;

function resolveReference(text, {webUrl, repoFullName}) {
  if (text.startsWith('@')) {
    return {text, href: `${webUrl}/${text.slice(1)}`};
  }
  const [, prefix = '', repository = repoFullName, id] =
    /^((.+)?[#@])?(.+)$/.exec(text);
  if (!repository) {
    return null;
  }
  if (prefix.endsWith('#')) {
    return {text, href: `${webUrl}/${repository}/issues/${id}`};
  }
  // Only GitHub knows which commits exist, so plain numbers and words are excluded.
  const isSha = /\d/.test(id) && /[a-f]/.test(id);
  const href = `${webUrl}/${repository}/commit/${id}`;
  return isSha ? {text: prefix + id.slice(0, 7), href} : null;
}

function splitMatches(text, pattern, createLink) {
  const parts = [];
  let offset = 0;
  for (const match of text.matchAll(pattern)) {
    const link = createLink(match[2]);
    if (link) {
      parts.push({text: text.slice(offset, match.index) + match[1]}, link);
      offset = match.index + match[0].length;
    }
  }
  parts.push({text: text.slice(offset)});
  return parts.filter(part => part.text !== '');
}

/**
 * Splits `text` into `{text, href?}` parts, linking `www.` addresses and, in a
 * comment, @mentions, #numbers and commit shas.
 */
export function linkReferences(text, context) {
  const parts = splitMatches(text, WEB_ADDRESS, address => ({
    text: address,
    href: `http://${address}`,
  }));
  return parts.flatMap(part =>
    part.href || !context.isComment
      ? part
      : splitMatches(part.text, REFERENCE, reference =>
          resolveReference(reference, context),
        ),
  );
}

/** Returns `#12` or `owner/name@1a2b3c4` for the URL of an issue, pull request or commit, or else `url`. */
export function shortenItemUrl(url, {repoFullName}) {
  const [, repository, number, sha] = ITEM_URL.exec(url) ?? [];
  if (!repository) {
    return url;
  }
  if (repository.toLowerCase() === repoFullName?.toLowerCase()) {
    return sha ?? `#${number}`;
  }
  return sha ? `${repository}@${sha}` : `${repository}#${number}`;
}
