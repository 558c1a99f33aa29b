const {test: baseTest, expect} = require('@playwright/test');
const {startFakeGitHub} = require('../../../dev/github');
const {createStaticBundleSource} = require('../../../dev/preview/bundler');
const {startPreviewServer} = require('../../../dev/preview/server');
const {
  getFakeGitHubSettings,
  startFeedServer,
} = require('../../../dev/scripts/support/feed_server');
const {AppDriver} = require('./app_driver');

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

/** Starts the servers of one worker, each on a free port. */
async function provideServers({}, use) {
  const github = await startFakeGitHub({port: 0});
  const feedServer = await startFeedServer({
    port: 0,
    env: {
      DATABASE_URL: process.env.E2E_DATABASE_URL,
      ...getFakeGitHubSettings(github),
    },
  });
  const preview = await startPreviewServer({
    port: 0,
    feedUrl: feedServer.url,
    github,
    bundleSource: createStaticBundleSource(process.env.E2E_BUNDLE_PATH),
  });
  await use({github, preview});
  await Promise.all([preview.stop(), feedServer.stop(), github.stop()]);
}

async function provideGitHub({servers}, use) {
  await servers.github.reset();
  await use(servers.github);
}

/** Records the app's feed requests. `status` is null until a response arrives. */
async function provideFeed({context, servers}, use) {
  const url = servers.preview.feedUrl;
  const requests = [];
  const records = new WeakMap();
  context.on('request', request => {
    if (request.url().startsWith(`${url}/`)) {
      const {pathname, searchParams} = new URL(
        request.url().slice(url.length),
        url,
      );
      const record = {
        method: request.method(),
        path: pathname,
        query: Object.fromEntries(searchParams),
        headers: request.headers(),
        body: request.postData(),
        status: null,
      };
      records.set(request, record);
      requests.push(record);
    }
  });
  context.on('response', response => {
    const record = records.get(response.request());
    if (record) {
      record.status = response.status();
    }
  });
  await use({url, requests});
}

/** Fails the test on an uncaught error or a request to a non-loopback host. */
async function provideApp({context, page, servers, github, feed}, use) {
  const app = new AppDriver(page, servers.preview.url);
  const remoteUrls = [feed.url, github.apiUrl, github.webUrl];
  const pageErrors = [];
  const externalUrls = [];

  page.on('pageerror', error => pageErrors.push(error.stack ?? String(error)));
  await context.route(
    url => !LOOPBACK_HOSTNAMES.includes(url.hostname),
    route => {
      externalUrls.push(route.request().url());
      return route.abort('blockedbyclient');
    },
  );
  await context.route(
    url =>
      app.isOffline && remoteUrls.some(prefix => url.href.startsWith(prefix)),
    route => route.abort('internetdisconnected'),
  );

  await use(app);

  expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  expect(externalUrls, 'requests to non-loopback hosts').toEqual([]);
}

const test = baseTest.extend({
  servers: [provideServers, {scope: 'worker', timeout: 120_000}],
  github: provideGitHub,
  feed: provideFeed,
  app: provideApp,
});

module.exports = {expect, test};
