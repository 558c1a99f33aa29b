import {ApiError} from '../api_error';
import {hasScope, parseScopes} from './scopes';

const DEFAULT_RETRY_SECONDS = 60;
const UNAVAILABLE_MESSAGE = 'GitHub is unavailable';

const GRAPHQL_ERROR_KINDS = {
  NOT_FOUND: 'notFound',
  FORBIDDEN: 'forbidden',
  INSUFFICIENT_SCOPES: 'permission',
  STALE_DATA: 'conflict',
};

function describeFieldError(fieldError) {
  if (typeof fieldError === 'string') {
    return fieldError;
  }
  return (
    fieldError.message ??
    `${fieldError.field ?? fieldError.resource}: ${fieldError.code}`.replace(
      /_/g,
      ' ',
    )
  );
}

function getMessage(body) {
  const details = [body.errors ?? []].flat().map(describeFieldError);
  return details.length > 0 ? details.join('\n') : body.message;
}

function createRateLimitError({status, headers}) {
  const resetSeconds = Number(headers['x-ratelimit-reset']);
  const isPrimaryLimit =
    headers['x-ratelimit-remaining'] === '0' && resetSeconds > 0;
  const retrySeconds = Number(headers['retry-after']) || DEFAULT_RETRY_SECONDS;
  return new ApiError('rateLimited', {
    status,
    resetAt: isPrimaryLimit
      ? resetSeconds * 1000
      : Date.now() + retrySeconds * 1000,
  });
}

function isRateLimited({status, headers}, message) {
  return (
    status === 429 ||
    (status === 403 &&
      (headers['x-ratelimit-remaining'] === '0' ||
        'retry-after' in headers ||
        /rate limit/i.test(message)))
  );
}

function lacksAcceptedScope(headers) {
  if (headers['x-oauth-scopes'] === undefined) {
    return false;
  }
  const grantedScopes = parseScopes(headers['x-oauth-scopes']);
  const acceptedScopes = parseScopes(headers['x-accepted-oauth-scopes']);
  return (
    acceptedScopes.length > 0 &&
    !acceptedScopes.some(scope => hasScope(grantedScopes, scope))
  );
}

/** Recognizes the refusals that REST and GraphQL word alike. */
function findAccessError({status, headers}, message, webUrl) {
  const ssoUrl = headers['x-github-sso']?.match(/url=(\S+)/)?.[1];
  if (ssoUrl || /SAML enforcement/i.test(message)) {
    return new ApiError('sso', {status, actionUrl: ssoUrl});
  }
  if (/OAuth App access restrictions/i.test(message)) {
    const actionUrl = `${webUrl}/settings/applications`;
    return new ApiError('organization', {status, actionUrl});
  }
  if (/not accessible by|without `?workflow`? scope/i.test(message)) {
    return new ApiError('permission', {status});
  }
  return null;
}

/** Maps a REST response with a status of 400 or more. */
export function createRestError(response, {isWrite, webUrl}) {
  const {status, headers, body} = response;
  const message = getMessage(body) ?? '';
  const details = {status, body, message};
  if (status >= 500) {
    return new ApiError('server', {status, message: UNAVAILABLE_MESSAGE});
  }
  if (status === 401) {
    return new ApiError('unauthorized', {status});
  }
  if (isRateLimited(response, message)) {
    return createRateLimitError(response);
  }
  if (status === 451 || body.block) {
    return new ApiError('blocked', {
      ...details,
      actionUrl: body.block?.html_url,
    });
  }
  if (status !== 403 && status !== 404) {
    return new ApiError(status === 409 ? 'conflict' : 'invalid', details);
  }
  const accessError = findAccessError(response, message, webUrl);
  if (accessError) {
    return accessError;
  }
  // GitHub answers 404 to a write that lacks a scope.
  if ((status === 403 || isWrite) && lacksAcceptedScope(headers)) {
    return new ApiError('permission', {status});
  }
  return status === 404
    ? new ApiError('notFound', {status, body})
    : new ApiError('forbidden', details);
}

/** Maps the `errors` of a GraphQL response, which arrive with status 200. */
export function createGraphqlError(response, {webUrl}) {
  const [{type, message}] = response.body.errors;
  if (type?.startsWith('RATE_LIMIT')) {
    return createRateLimitError(response);
  }
  // GraphQL's equivalent of a 5xx, after which a mutation may have been applied.
  if (/^Something went wrong while executing/.test(message)) {
    return new ApiError('server', {message: UNAVAILABLE_MESSAGE});
  }
  const kind = GRAPHQL_ERROR_KINDS[type] ?? 'invalid';
  return (
    findAccessError(response, message, webUrl) ??
    new ApiError(kind, {
      body: response.body,
      message: kind === 'permission' ? undefined : message,
    })
  );
}
