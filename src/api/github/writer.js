import {ApiError} from '../api_error';
import {hasScope} from './scopes';

const UNCONFIRMED_MESSAGE =
  'GitHub did not confirm this. It may have gone through, so check before you try again.';

/** The one path of every GitHub write. */
export class GitHubWriter {
  #client;
  #session;
  #isOnline;
  #onWrite;
  // Identity of each write whose outcome is unknown, to the time it was first sent.
  #unconfirmedWrites = new Map();

  constructor({client, session, isOnline, onWrite}) {
    this.#client = client;
    this.#session = session;
    this.#isOnline = isOnline;
    this.#onWrite = onWrite;
  }

  /**
   * Resolves with the response body, then makes the visible resources revalidate.
   *
   * @param {object} write
   * @param {string} write.method
   * @param {string} write.path
   * @param {object} [write.body]
   * @param {string[]} [write.scopes] Scopes that a classic or OAuth token must have.
   * @param {boolean} [write.revalidates] False for a step that changes nothing visible.
   * @param {(sentAt: number) => Promise<*>} [write.findResult] For a write that is not
   *   idempotent: returns what an unconfirmed attempt created, if anything. It runs after
   *   such an attempt and before its retry, so that the write is not applied twice.
   */
  async write({
    method,
    path,
    body,
    scopes = ['public_repo'],
    revalidates = true,
    findResult,
  }) {
    this.assertWritable(scopes);
    const id = JSON.stringify([this.#session.accountId, method, path, body]);
    try {
      return (
        (await this.#findUnconfirmedResult(id, findResult)) ??
        (await this.#send(id, {method, url: path, body}, findResult))
      );
    } finally {
      if (revalidates) {
        this.#onWrite();
      }
    }
  }

  /** Runs a GraphQL mutation through `write`, and resolves with its `data`. */
  mutate(query, variables, options) {
    const body = {query, variables};
    return this.write({...options, method: 'POST', path: '/graphql', body});
  }

  assertWritable(scopes) {
    if (this.#session.accountId === null) {
      throw new ApiError('signedOut');
    }
    if (!this.#isOnline()) {
      throw new ApiError('offline');
    }
    if (!scopes.every(scope => hasScope(this.#session.scopes, scope))) {
      throw new ApiError('permission');
    }
  }

  async #send(id, request, findResult) {
    const sentAt = Date.now();
    try {
      const response = await this.#client.send({...request, isWrite: true});
      this.#unconfirmedWrites.delete(id);
      return response.body;
    } catch (error) {
      if (!error.isUnreachable) {
        throw error;
      }
      this.#unconfirmedWrites.set(
        id,
        this.#unconfirmedWrites.get(id) ?? sentAt,
      );
      const result = await this.#findUnconfirmedResult(id, findResult).catch(
        () => null,
      );
      if (result) {
        return result;
      }
      throw new ApiError(error.kind, {
        status: error.status,
        message: UNCONFIRMED_MESSAGE,
      });
    }
  }

  async #findUnconfirmedResult(id, findResult) {
    if (!findResult || !this.#unconfirmedWrites.has(id)) {
      return null;
    }
    const result = await findResult(this.#unconfirmedWrites.get(id));
    if (result) {
      this.#unconfirmedWrites.delete(id);
    }
    return result || null;
  }
}
