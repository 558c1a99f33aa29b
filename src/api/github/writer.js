import {hashText} from '../../utils/hashes';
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
  #drafts;
  // A form that is left and reopened can submit again while its first write is in flight.
  #pendingWrites = new Map();

  /** @param {object} options `drafts` keeps the send time of unconfirmed writes across restarts. */
  constructor({client, session, drafts, isOnline, onWrite}) {
    this.#drafts = drafts;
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
    const request = {method, url: path, body, isWrite: true};
    try {
      return await (findResult
        ? this.#sendOnce(request, findResult)
        : this.#send(request));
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

  async #send(request) {
    try {
      return (await this.#client.send(request)).body;
    } catch (error) {
      throw error.isUnreachable
        ? new ApiError(error.kind, {
            status: error.status,
            message: UNCONFIRMED_MESSAGE,
          })
        : error;
    }
  }

  #sendOnce(request, findResult) {
    const hash = hashText(JSON.stringify([this.#session.accountId, request]));
    const key = `unconfirmed-write/${hash}`;
    if (!this.#pendingWrites.has(key)) {
      const pendingWrite = this.#sendUnlessApplied(
        key,
        request,
        findResult,
      ).finally(() => this.#pendingWrites.delete(key));
      this.#pendingWrites.set(key, pendingWrite);
    }
    return this.#pendingWrites.get(key);
  }

  async #sendUnlessApplied(key, request, findResult) {
    const earlierSentAt = this.#drafts.getDraft(key);
    const sentAt = earlierSentAt ?? Date.now();
    // Stored before sending, because the app may be killed before the reply.
    this.#drafts.setDraft(key, sentAt);
    // With full storage the write goes ahead, guarded by the value in memory.
    await this.#drafts.save().catch(() => {});

    let result = earlierSentAt && (await findResult(sentAt));
    try {
      result ||= await this.#send(request);
    } catch (error) {
      if (!error.isUnreachable) {
        this.#drafts.clearDraft(key);
        throw error;
      }
      result = await findResult(sentAt).catch(() => null);
      if (!result) {
        throw error;
      }
    }
    this.#drafts.clearDraft(key);
    return result;
  }
}
