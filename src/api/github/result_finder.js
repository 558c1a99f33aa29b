// The device's clock and GitHub's can disagree.
export const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

function normalizeValue(value) {
  return String(value ?? '')
    .replace(/\r\n/g, '\n')
    .trim();
}

/** Returns an ISO 8601 time before which nothing sent at `sentAt` can have been created. */
export function getEarliestTime(sentAt) {
  return new Date(sentAt - CLOCK_TOLERANCE_MS).toISOString();
}

/** True when `login` created the REST `item` with the values in `fields`, at `sentAt` or later. */
export function isWriteResult(item, {login, fields, sentAt}) {
  return (
    item.user?.login === login &&
    Date.parse(item.created_at ?? item.submitted_at) >=
      sentAt - CLOCK_TOLERANCE_MS &&
    Object.entries(fields).every(
      ([name, value]) => normalizeValue(item[name]) === normalizeValue(value),
    )
  );
}

/**
 * Builds the `findResult` of a write that creates an issue, a comment or a review.
 *
 * @param {object} options
 * @param {string} options.login The author.
 * @param {object} options.fields Values that the created item has, such as `{body}`.
 * @param {(since: string) => object} options.createListRequest Lists the candidates.
 *   `since` is an ISO 8601 time shortly before the first attempt.
 */
export function createResultFinder(api, {login, fields, createListRequest}) {
  return async sentAt => {
    const items = await api.fetchBody(
      createListRequest(getEarliestTime(sentAt)),
    );
    return items.find(item => isWriteResult(item, {login, fields, sentAt}));
  };
}
