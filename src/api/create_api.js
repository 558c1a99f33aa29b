import {FeedClient} from './feed_client';
import {GitHubClient} from './github/client';
import {GitHubWriter} from './github/writer';
import {ResourceLoader} from './resource_loader';
import {ResponseCache} from './response_cache';

/** Wires the clients, the cache, the read path and the write path together. */
export function createApi({
  config,
  cacheFiles,
  session,
  drafts,
  getCacheLimitBytes,
  isOnline,
  onWrite,
}) {
  const cache = new ResponseCache({
    files: cacheFiles,
    getLimitBytes: getCacheLimitBytes,
  });
  const feed = new FeedClient({baseUrl: config.feedUrl});
  const github = new GitHubClient({
    apiUrl: config.githubApiUrl,
    webUrl: config.githubWebUrl,
    session,
  });
  const loader = new ResourceLoader({
    cache,
    clients: {feed, github},
    getAccountId: () => session.accountId,
  });
  const writer = new GitHubWriter({
    client: github,
    session,
    drafts,
    isOnline,
    onWrite: () => {
      loader.detachPendingFetches('github');
      onWrite();
    },
  });
  return {
    cache,
    feed,
    github,
    loader,
    fetchBody: request => loader.fetchBody(request),
    write: write => writer.write(write),
    mutate: (...parameters) => writer.mutate(...parameters),
    assertWritable: scopes => writer.assertWritable(scopes),
  };
}
