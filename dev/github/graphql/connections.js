const {HttpError} = require('../errors');

const MAX_PAGE_SIZE = 100;

/** Returns a connection over `items`, whose nodes `createNode` builds on demand. */
function createConnection(
  items,
  {first, last, after, before},
  createNode = item => item,
) {
  const pageSize = first ?? last;
  if (pageSize > MAX_PAGE_SIZE) {
    throw new HttpError(
      422,
      `Requesting ${pageSize} records on the connection exceeds the limit of ${MAX_PAGE_SIZE} records.`,
      {type: 'EXCESSIVE_PAGINATION'},
    );
  }
  const lowerBound = after ? Number(after) + 1 : 0;
  const upperBound = before ? Number(before) : items.length;
  const start = last ? Math.max(lowerBound, upperBound - last) : lowerBound;
  const end = first ? Math.min(upperBound, start + first) : upperBound;
  function listNodes() {
    if (!pageSize) {
      throw new HttpError(
        422,
        'You must provide a `first` or `last` value to properly paginate the connection.',
        {type: 'MISSING_PAGINATION_BOUNDARIES'},
      );
    }
    return items.slice(start, end).map(item => createNode(item));
  }
  return {
    totalCount: items.length,
    nodes: listNodes,
    edges: () =>
      listNodes().map((node, index) => ({
        node,
        size: node.size,
        cursor: String(start + index),
      })),
    pageInfo: {
      hasPreviousPage: start > 0,
      hasNextPage: end < items.length,
      startCursor: end > start ? String(start) : null,
      endCursor: end > start ? String(end - 1) : null,
    },
  };
}

module.exports = {createConnection};
