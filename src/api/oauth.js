import {sha256} from '@noble/hashes/sha2.js';
import {utf8ToBytes} from '@noble/hashes/utils.js';
import {Base64} from 'js-base64';
import {URL} from 'react-native-url-polyfill';
import {buildQueryString} from '../utils/urls';
import {ApiError} from './api_error';

const SCOPES = ['repo', 'read:org', 'workflow', 'user:follow'];
const RANDOM_BYTE_COUNT = 32;

const REFUSAL_MESSAGES = {
  access_denied: 'Access was not granted, so nothing changed',
  application_suspended:
    'GitHub has suspended this app’s sign-in. Use an access token instead.',
  bad_verification_code: 'That sign-in took too long. Try again.',
  unverified_user_email: 'Verify your email address on GitHub, then try again',
};

/**
 * @typedef {object} Credentials
 * @property {string} accessToken
 * @property {string | null} [refreshToken]
 * @property {number | null} [expiresAt] Expiry of `accessToken`, in epoch milliseconds.
 */

function encodeBase64Url(bytes) {
  return Base64.fromUint8Array(bytes, true);
}

function createRefusalError(errorCode) {
  return new ApiError('unauthorized', {
    message:
      REFUSAL_MESSAGES[errorCode] ?? 'GitHub refused the sign-in. Try again.',
  });
}

function getAuthorizationCode(callbackUrl, expectedState) {
  if (!callbackUrl) {
    throw new ApiError('unauthorized', {message: 'Sign-in was cancelled'});
  }
  const parameters = new URL(callbackUrl).searchParams;
  if (parameters.get('state') !== expectedState) {
    throw new ApiError('unauthorized', {
      message: 'That reply belongs to another sign-in. Try again.',
    });
  }
  if (!parameters.get('code')) {
    throw createRefusalError(parameters.get('error'));
  }
  return parameters.get('code');
}

/** Rejects with kind `unauthorized` only when GitHub refused, which the server reports as 400. */
async function requestCredentials(feed, url, requestBody) {
  const {status, body} = await feed.send({
    url,
    method: 'POST',
    body: requestBody,
    nullStatuses: [400],
  });
  // A 400 without `error` comes from a proxy, not from the OAuth routes.
  if (status === 400 && body.error) {
    throw createRefusalError(body.error);
  }
  if (!body.accessToken) {
    throw new ApiError('malformed', {status});
  }
  return {
    accessToken: body.accessToken,
    refreshToken: body.refreshToken,
    expiresAt: body.expiresIn ? Date.now() + body.expiresIn * 1000 : null,
  };
}

/**
 * Runs the authorization code flow with `state` and PKCE in the system browser.
 *
 * @returns {Promise<Credentials>}
 */
export async function authorizeInBrowser(feed, {config, services}) {
  const {clientId} = (await feed.send({url: '/oauth/config'})).body;
  if (!clientId) {
    throw new ApiError('invalid', {
      message: 'This server has no OAuth sign-in. Use an access token instead.',
    });
  }
  const state = encodeBase64Url(services.random.getBytes(RANDOM_BYTE_COUNT));
  const codeVerifier = encodeBase64Url(
    services.random.getBytes(RANDOM_BYTE_COUNT),
  );
  const redirectUri = config.oauthRedirectUri;
  const query = buildQueryString({
    client_id: clientId,
    redirect_uri: redirectUri,
    scope: SCOPES.join(' '),
    state,
    code_challenge: encodeBase64Url(sha256(utf8ToBytes(codeVerifier))),
    code_challenge_method: 'S256',
  });
  const callbackUrl = await services.browser.openAuthSession(
    `${config.githubWebUrl}/login/oauth/authorize${query}`,
    redirectUri,
  );
  const code = getAuthorizationCode(callbackUrl, state);
  return requestCredentials(feed, '/oauth/token', {
    code,
    codeVerifier,
    redirectUri,
  });
}

/** Both tokens rotate, so `credentials` stop working once this succeeds. */
export function refreshCredentials(feed, {refreshToken}) {
  return requestCredentials(feed, '/oauth/refresh', {refreshToken});
}

export function hasExpired({expiresAt}) {
  return Boolean(expiresAt) && expiresAt <= Date.now();
}

/** GitHub finds the pair by a valid access token, so an expired one is refreshed first. */
export async function revokeCredentials(feed, credentials) {
  const {accessToken} = hasExpired(credentials)
    ? await refreshCredentials(feed, credentials)
    : credentials;
  await feed.send({url: '/oauth/revoke', method: 'POST', body: {accessToken}});
}

/** The GitHub page that creates a classic token with the scopes that OAuth asks for. */
export function getNewTokenUrl(githubWebUrl) {
  const query = {description: 'Starwake', scopes: SCOPES.join(',')};
  return `${githubWebUrl}/settings/tokens/new${buildQueryString(query)}`;
}
