import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {ApiError} from '../api/api_error';
import {parseScopes} from '../api/github/scopes';

const FINE_GRAINED_TOKEN_PREFIX = 'github_pat_';

/**
 * The signed-in account. `credentials` stay in this closure and in the token
 * storage, never in a snapshot.
 */
const Session = types
  .model('Session')
  .volatile(() => ({
    /** @type {{id: number, login: string, avatarUrl: string, authMethod: 'oauth' | 'pat', scopes: string[] | null} | null} */
    account: null,
  }))
  .views(self => ({
    get isSignedIn() {
      return self.account !== null;
    },

    get accountId() {
      return self.account?.id ?? null;
    },

    /** Null for a fine-grained token, which reports no scopes. */
    get scopes() {
      return self.account ? self.account.scopes : [];
    },
  }))
  .actions(self => {
    const {tokenStorage} = getEnv(self).services;
    let credentials = null;

    return {
      hydrate: flow(function* () {
        const stored = yield tokenStorage.load();
        credentials = stored?.credentials ?? null;
        self.account = stored?.account ?? null;
      }),

      signInWithToken: flow(function* (pastedToken) {
        const accessToken = pastedToken.trim();
        const {body, headers} = yield getRoot(self).api.github.sendWithToken(
          {url: '/user'},
          accessToken,
        );
        const account = {
          id: body.id,
          login: body.login,
          avatarUrl: body.avatar_url,
          authMethod: 'pat',
          scopes: accessToken.startsWith(FINE_GRAINED_TOKEN_PREFIX)
            ? null
            : parseScopes(headers['x-oauth-scopes']),
        };
        yield tokenStorage.save({account, credentials: {accessToken}});
        credentials = {accessToken};
        self.account = account;
      }),

      getAccessToken() {
        return credentials?.accessToken ?? null;
      },

      renewAccessToken: flow(function* () {
        yield self.signOut();
        throw new ApiError('unauthorized');
      }),

      signOut: flow(function* () {
        const {api} = getRoot(self);
        credentials = null;
        self.account = null;
        api.loader.detachPendingFetches('github');
        yield Promise.all([tokenStorage.clear(), api.cache.clear('github')]);
      }),
    };
  });

export default Session;
