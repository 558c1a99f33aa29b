import {MAIN_LOGIN} from '../../dev/test_logins';

const TOKEN_LIFETIME_SECONDS = 28800;

/** Answers the consent page as GitHub does after "Authorize". */
export async function grantConsent(url, redirectUri) {
  return `${redirectUri}?code=sample-code&state=${new URL(url).searchParams.get('state')}`;
}

/**
 * Serves the OAuth routes on the fake feed, with tokens that the fake GitHub
 * accepts. Returns the list of issued `{accessToken, refreshToken}` pairs.
 */
export function serveOAuthRoutes({feed, github}, {login = MAIN_LOGIN} = {}) {
  const issuedPairs = [];

  function issuePair(_, response) {
    const scopes = ['repo', 'read:org'];
    const pair = {
      accessToken: github.addToken({login, kind: 'oauth', scopes}),
      refreshToken: `ghr_sample${issuedPairs.length}`,
    };
    issuedPairs.push(pair);
    response.json({...pair, expiresIn: TOKEN_LIFETIME_SECONDS, scopes});
  }

  feed.setFixture('/oauth/config', {clientId: github.clientId});
  feed.setHandler('/oauth/token', issuePair);
  feed.setHandler('/oauth/refresh', issuePair);
  feed.setHandler('/oauth/revoke', (_, response) => response.status(204).end());
  return issuedPairs;
}
