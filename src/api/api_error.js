const DEFAULT_MESSAGES = {
  offline: 'Offline',
  timeout: 'The server took too long to answer',
  server: 'The server is having trouble',
  malformed: 'The reply could not be read',
  cancelled: 'Cancelled',
  signedOut: 'Sign in to continue',
  unauthorized: 'Your sign-in has expired',
  permission: 'Your sign-in lacks permission',
  sso: 'This organization requires single sign-on',
  organization: 'This organization has not approved Starwake',
  forbidden: 'GitHub does not allow this',
  rateLimited: 'GitHub’s rate limit is reached',
  blocked: 'This repository is unavailable',
  notFound: 'Not found',
  conflict: 'This changed on GitHub in the meantime',
  invalid: 'The request was refused',
};

const UNREACHABLE_KINDS = ['offline', 'timeout', 'server', 'malformed'];

/** The one error type of every remote call. `message` is shown to the user. */
export class ApiError extends Error {
  /**
   * @param {keyof DEFAULT_MESSAGES} kind
   * @param {object} [details]
   * @param {string} [details.message] Replaces the default message of `kind`.
   * @param {number} [details.status] HTTP status code.
   * @param {*} [details.body] Parsed response body.
   * @param {number} [details.resetAt] End of a rate limit, in epoch milliseconds.
   * @param {string} [details.actionUrl] Page on which the user can resolve the error.
   */
  constructor(kind, {message, status, body, resetAt, actionUrl} = {}) {
    super(message || DEFAULT_MESSAGES[kind]);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.body = body;
    this.resetAt = resetAt;
    this.actionUrl = actionUrl;
  }

  /** True when no usable response arrived, so a write may or may not have been applied. */
  get isUnreachable() {
    return UNREACHABLE_KINDS.includes(this.kind);
  }
}
