import {startFakeGitHub} from '../../dev/github';
import {startFakeFeed} from '../fakes/feed_server';

/**
 * Runs a fake GitHub and a fake feed for the calling test file, reset before each test.
 * The result gains `github`, `feed` and the app's `config` once they have started.
 */
export function setUpTestServers() {
  const servers = {};
  beforeAll(async () => {
    servers.github = await startFakeGitHub({});
    servers.feed = await startFakeFeed();
    servers.config = {
      feedUrl: servers.feed.url,
      githubApiUrl: servers.github.apiUrl,
      githubWebUrl: servers.github.webUrl,
      oauthRedirectUri: 'starwake://oauth',
    };
  });
  beforeEach(() => Promise.all([servers.github.reset(), servers.feed.reset()]));
  afterAll(() => Promise.all([servers.github.stop(), servers.feed.stop()]));
  return servers;
}
