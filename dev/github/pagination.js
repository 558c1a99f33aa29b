/** Returns the requested page of `items` and sets the `Link` header. */
function paginate(request, items, {defaultSize = 30, maxSize = 100} = {}) {
  const pageSize = Math.min(
    Math.max(Number(request.query.per_page), 0) || defaultSize,
    maxSize,
  );
  const page = Math.max(Number(request.query.page) || 1, 1);
  const lastPage = Math.ceil(items.length / pageSize);
  const links = {
    ...(page > 1 && {prev: page - 1}),
    ...(page < lastPage && {next: page + 1, last: lastPage}),
    ...(page > 1 && {first: 1}),
  };
  const header = Object.entries(links)
    .map(
      ([relation, number]) =>
        `<${buildPageUrl(request, number)}>; rel="${relation}"`,
    )
    .join(', ');
  if (header) {
    request.res.set('Link', header);
  }
  return items.slice((page - 1) * pageSize, page * pageSize);
}

function buildPageUrl(request, page) {
  const path = request.repository
    ? request.originalUrl.replace(
        /^\/repos\/[^/]+\/[^/?]+/,
        `/repositories/${request.repository.id}`,
      )
    : request.originalUrl;
  const url = new URL(path, request.context.apiUrl);
  url.searchParams.set('page', page);
  return url.href;
}

/** Replies with one page of `items`, each passed through `present(context, item)`. */
function sendPage(request, items, present, options) {
  request.res.json(
    paginate(request, items, options).map(item =>
      present(request.context, item),
    ),
  );
}

module.exports = {paginate, sendPage};
