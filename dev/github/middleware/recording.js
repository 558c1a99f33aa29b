/** Appends each request to `requests` on arrival. Its `status` is null until it is answered. */
function recordRequests(requests, host) {
  return (request, response, next) => {
    const record = {
      host,
      method: request.method,
      url: request.originalUrl,
      path: request.path,
      query: {...request.query},
      headers: {...request.headers},
      body: request.body,
      status: null,
    };
    requests.push(record);
    response.on('finish', () => {
      record.status = response.statusCode;
    });
    request.body ??= {};
    next();
  };
}

module.exports = {recordRequests};
