import {ApiError} from '../api_error';
import {parseScopes} from './scopes';

const FINE_GRAINED_TOKEN_PREFIX = 'github_pat_';
const TOKEN_PATTERN = /^[\w.-]+$/;

function createRejectionError() {
  return new ApiError('unauthorized', {message: 'Token rejected'});
}

/** Removes the spaces, line breaks and zero-width characters that copying adds. */
export function cleanPastedToken(text) {
  return text.replace(/[\s\u200B-\u200F\u2060]/g, '');
}

/**
 * Validates `accessToken` by fetching its user. `scopes` is null for a
 * fine-grained token, which reports none.
 *
 * @returns {Promise<{id: number, login: string, avatarUrl: string, scopes: string[] | null}>}
 */
export async function fetchAccount(github, accessToken) {
  if (!TOKEN_PATTERN.test(accessToken)) {
    throw createRejectionError();
  }
  const {body, headers} = await github
    .sendWithToken({url: '/user'}, accessToken)
    .catch(error => {
      throw error.kind === 'unauthorized' ? createRejectionError() : error;
    });
  if (!body.id) {
    throw new ApiError('malformed');
  }
  return {
    id: body.id,
    login: body.login,
    avatarUrl: body.avatar_url,
    scopes: accessToken.startsWith(FINE_GRAINED_TOKEN_PREFIX)
      ? null
      : parseScopes(headers['x-oauth-scopes']),
  };
}
