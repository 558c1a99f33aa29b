/** A refusal that the error handler sends in GitHub's error format. */
class HttpError extends Error {
  constructor(status, message, {headers = {}, ...fields} = {}) {
    super(message);
    this.status = status;
    this.headers = headers;
    this.fields = fields;
  }
}

/** Returns `value`, or throws GitHub's 404 when it is missing. */
function requireFound(value, message = 'Not Found') {
  if (!value) {
    throw new HttpError(404, message);
  }
  return value;
}

function createValidationError(resource, field, code, message) {
  return new HttpError(422, 'Validation Failed', {
    errors: [{resource, field, code, message}],
  });
}

/** Throws GitHub's 422 for the first of `names` that `body` lacks. */
function requireFields(body, names) {
  const missingName = names.find(
    name => body[name] === undefined || body[name] === null,
  );
  if (missingName) {
    throw new HttpError(
      422,
      `Invalid request.\n\n"${missingName}" wasn't supplied.`,
    );
  }
}

function sendError(response, error) {
  const status = error.status ?? 500;
  response
    .status(status)
    .set(error.headers ?? {})
    .set('Cache-Control', 'no-cache')
    .json({
      message: status === 500 ? error.stack : error.message,
      ...error.fields,
      documentation_url: 'https://docs.github.com/rest',
      status: String(status),
    });
}

module.exports = {
  HttpError,
  createValidationError,
  requireFields,
  requireFound,
  sendError,
};
