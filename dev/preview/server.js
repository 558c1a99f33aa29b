const {once} = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const {pipeline} = require('node:stream');
const express = require('express');
const {LOOPBACK_HOST} = require('../scripts/support/ports');

const FEED_PATH = '/feed';
const OAUTH_CALLBACK_PATH = '/oauth-callback';

/** The feed sends no CORS headers, so the preview reads it on its own origin. */
function createFeedProxy(feedUrl) {
  return (request, response) => {
    const upstreamRequest = http.request(
      `${feedUrl}${request.url}`,
      {method: request.method, headers: request.headers, agent: false},
      upstreamResponse => {
        response.writeHead(
          upstreamResponse.statusCode,
          upstreamResponse.headers,
        );
        pipeline(upstreamResponse, response, () => {});
      },
    );
    upstreamRequest.on('error', () => response.destroy());
    request.pipe(upstreamRequest);
  };
}

function renderPage({origin, github, bundleUrl}) {
  const config = {
    feedUrl: `${origin}${FEED_PATH}`,
    githubApiUrl: github.apiUrl,
    githubWebUrl: github.webUrl,
    oauthRedirectUri: `${origin}${OAUTH_CALLBACK_PATH}`,
    privacyUrl: 'https://starwake.example/privacy',
    termsUrl: 'https://starwake.example/terms',
  };
  return fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('__CONFIG__', () => JSON.stringify(config))
    .replace('__BUNDLE_URL__', () => JSON.stringify(bundleUrl));
}

/**
 * Serves the app to a browser.
 *
 * @param {object} options
 * @param {number} options.port 0 for any free port.
 * @param {string} options.feedUrl The feed server to proxy.
 * @param {{apiUrl: string, webUrl: string}} options.github
 * @param {{bundleUrl: string, middleware: Function}} options.bundleSource See bundler.js.
 */
async function startPreviewServer({port, feedUrl, github, bundleSource}) {
  const {bundleUrl, middleware} = bundleSource;
  const app = express();
  app.get('/', (request, response) => {
    const {origin} = new URL(`http://${request.host}`);
    response.send(renderPage({origin, github, bundleUrl}));
  });
  app.get(OAUTH_CALLBACK_PATH, (request, response) =>
    response.send('<!doctype html><title>Signing in</title>'),
  );
  app.use(FEED_PATH, createFeedProxy(feedUrl));
  app.use(middleware);

  const server = http.createServer(app).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const url = `http://${LOOPBACK_HOST}:${server.address().port}`;
  return {
    url,
    feedUrl: `${url}${FEED_PATH}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

module.exports = {startPreviewServer};
