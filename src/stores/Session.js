import {when} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {ApiError} from '../api/api_error';
import {cleanPastedToken, fetchAccount} from '../api/github/account';
import {
  authorizeInBrowser,
  hasExpired,
  refreshCredentials,
  revokeCredentials,
} from '../api/oauth';
import {createTaskQueue} from '../utils/task_queue';

const MESSAGES = {
  ended: 'GitHub ended your sign-in. Your notes are kept.',
  notLoaded: 'Your saved sign-in could not be read from the keychain',
  notSaved: 'Your sign-in could not be saved in the keychain. Try again.',
  notRenewed:
    'The keychain could not be updated, so you will need to sign in again next time',
  notRemoved:
    'You are still signed in: the keychain could not be updated. Try again.',
  notRevoked:
    'Your old sign-in is gone from this device, but could not be revoked on GitHub',
  cacheNotCleared: 'Cached GitHub data could not be deleted. Use Clear cache.',
};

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
    // Every change of `credentials` runs in this queue, so the token storage always matches.
    const enqueueChange = createTaskQueue();
    /** @type {import('../api/oauth').Credentials | null} */
    let credentials = null;
    let pendingRenewal = null;

    function showToast(text) {
      getRoot(self).messages.showToast({text});
    }

    /** While offline, `oauthCredentials` wait in memory only. Never rejects. */
    async function revokeWhenOnline(oauthCredentials) {
      const {api, config, connection, messages} = getRoot(self);
      await when(() => connection.isOnline);
      try {
        await revokeCredentials(api.feed, oauthCredentials);
      } catch (error) {
        // A refused refresh means that the credentials are already invalid.
        if (error.kind !== 'unauthorized') {
          messages.showError(
            new ApiError(error.kind, {
              message: MESSAGES.notRevoked,
              actionUrl: `${config.githubWebUrl}/settings/applications`,
            }),
          );
        }
      }
    }

    function revokeCurrentCredentials() {
      if (self.account?.authMethod === 'oauth') {
        revokeWhenOnline(credentials);
      }
    }

    /** Leaving an account deletes its cached data. */
    async function switchAccount(account, newCredentials) {
      const {api, connection} = getRoot(self);
      const isLeavingAccount =
        self.isSignedIn && self.accountId !== account?.id;
      credentials = newCredentials;
      api.loader.detachPendingFetches('github');
      self.setAccount(account);
      if (isLeavingAccount) {
        await api.cache
          .clear('github')
          .catch(() => showToast(MESSAGES.cacheNotCleared));
      } else {
        // A new token of the same account may have other scopes.
        connection.recordResume();
      }
    }

    async function signIn(authMethod, newCredentials) {
      const {github} = getRoot(self).api;
      const user = await fetchAccount(github, newCredentials.accessToken);
      const account = {...user, authMethod};
      await enqueueChange(async () => {
        await tokenStorage
          .save({account, credentials: newCredentials})
          .catch(cause => {
            throw new Error(MESSAGES.notSaved, {cause});
          });
        revokeCurrentCredentials();
        await switchAccount(account, newCredentials);
      });
    }

    /** Resolves with the next credentials, or with null when GitHub issues none. */
    async function fetchRenewedCredentials() {
      if (!credentials.refreshToken) {
        return null;
      }
      try {
        return await refreshCredentials(getRoot(self).api.feed, credentials);
      } catch (error) {
        if (error.kind === 'unauthorized') {
          return null;
        }
        throw error;
      }
    }

    async function endRefusedSession() {
      const error = new ApiError('unauthorized', {message: MESSAGES.ended});
      // If this fails, the dead token is refused again at the next launch.
      await tokenStorage.clear().catch(() => {});
      getRoot(self).messages.showError(error);
      await switchAccount(null, null);
      return error;
    }

    async function replaceRejectedToken(rejectedToken) {
      if (credentials === null) {
        throw new ApiError('cancelled');
      }
      if (credentials.accessToken !== rejectedToken) {
        return credentials.accessToken;
      }
      const renewed = await fetchRenewedCredentials();
      if (renewed === null) {
        throw await endRefusedSession();
      }
      await tokenStorage
        .save({account: self.account, credentials: renewed})
        .catch(() => showToast(MESSAGES.notRenewed));
      credentials = renewed;
      return renewed.accessToken;
    }

    return {
      setAccount(account) {
        self.account = account;
      },

      /** An unreadable keychain starts the app signed out, and is left as it is. */
      hydrate: flow(function* () {
        try {
          const stored = yield tokenStorage.load();
          credentials = stored?.credentials ?? null;
          self.account = credentials && stored.account;
        } catch {
          showToast(MESSAGES.notLoaded);
        }
      }),

      /** Like `signInWithOAuth`, it replaces the current sign-in only when it succeeds. */
      signInWithToken(pastedToken) {
        return signIn('pat', {accessToken: cleanPastedToken(pastedToken)});
      },

      async signInWithOAuth() {
        const {feed} = getRoot(self).api;
        const newCredentials = await authorizeInBrowser(feed, getEnv(self));
        try {
          await signIn('oauth', newCredentials);
        } catch (error) {
          // These were never stored, so a failure to revoke them needs no message.
          revokeCredentials(feed, newCredentials).catch(() => {});
          throw error;
        }
      },

      async getAccessToken() {
        return credentials && hasExpired(credentials)
          ? self.renewAccessToken(credentials.accessToken)
          : (credentials?.accessToken ?? null);
      },

      /**
       * Resolves with the token that replaces `rejectedToken`, refreshing once for
       * all callers. It signs out only when GitHub refuses, never on a network error.
       */
      renewAccessToken(rejectedToken) {
        if (pendingRenewal?.rejectedToken !== rejectedToken) {
          const renewal = {rejectedToken};
          renewal.promise = enqueueChange(() =>
            replaceRejectedToken(rejectedToken),
          ).finally(() => {
            if (pendingRenewal === renewal) {
              pendingRenewal = null;
            }
          });
          pendingRenewal = renewal;
        }
        return pendingRenewal.promise;
      },

      /** Never rejects. If the token cannot be deleted, it says so and stays signed in. */
      signOut() {
        return enqueueChange(async () => {
          try {
            await tokenStorage.clear();
          } catch {
            showToast(MESSAGES.notRemoved);
            return;
          }
          revokeCurrentCredentials();
          await switchAccount(null, null);
        });
      },
    };
  });

export default Session;
