const fs = require('node:fs');
const path = require('node:path');
const express = require('express');
const {HttpError, sendError} = require('./errors');
const {authenticate} = require('./middleware/authentication');
const {allowCrossOrigin} = require('./middleware/cors');
const {applyFaults} = require('./middleware/faults');
const {enforceRateLimit} = require('./middleware/rate_limits');
const {recordRequests} = require('./middleware/recording');
const {
  loadRepository,
  rewriteRepositoryId,
} = require('./middleware/repository_lookup');

/** Loads the router that each file in `directoryName` exports. */
function loadRouters(directoryName) {
  const directory = path.join(__dirname, directoryName);
  return fs
    .readdirSync(directory)
    .sort()
    .map(fileName => require(path.join(directory, fileName)));
}

/** Replaces Express's `request.fresh`: GitHub answers 304 even to `Cache-Control: no-cache`. */
function isFresh() {
  const response = this.res;
  if (this.method !== 'GET' || response.statusCode !== 200) {
    return false;
  }
  const etag = this.get('If-None-Match');
  return etag
    ? etag === response.get('ETag')
    : Date.parse(response.get('Last-Modified')) <=
        Date.parse(this.get('If-Modified-Since'));
}

/** Returns the `raw` of `application/vnd.github.raw+json`, or 'json' for the default type. */
function getMediaType(request) {
  return (
    request.get('Accept')?.match(/vnd\.github(?:\.v3)?\.([a-z-]+)/)?.[1] ??
    'json'
  );
}

function createApp(github, host, addRoutes) {
  const app = express();
  Object.defineProperty(app.request, 'fresh', {get: isFresh});
  app.use(allowCrossOrigin);
  app.use(
    host === 'api'
      ? express.json({type: () => true, limit: '100mb'})
      : [express.json(), express.urlencoded()],
  );
  app.use(recordRequests(github.requests, host));
  app.use((request, response, next) => {
    const {state, apiUrl, webUrl, clientId, clientSecret} = github;
    const mediaType = getMediaType(request);
    request.context = {
      state,
      apiUrl,
      webUrl,
      clientId,
      clientSecret,
      mediaType,
    };
    next();
  });
  app.use(applyFaults);
  addRoutes(app);
  app.use(() => {
    throw new HttpError(404, 'Not Found');
  });
  app.use((error, request, response, _next) => sendError(response, error));
  return app;
}

function refuseTrailingSlash(request, response, next) {
  const isRefused =
    request.path.endsWith('/') && !request.path.includes('/contents/');
  next(isRefused ? new HttpError(404, 'Not Found') : undefined);
}

/** Creates the stand-in for api.github.com. */
function createApiApp(github) {
  return createApp(github, 'api', app => {
    app.use(
      authenticate,
      enforceRateLimit,
      refuseTrailingSlash,
      rewriteRepositoryId,
    );
    app.use('/repos/:owner/:repo', loadRepository);
    app.use(loadRouters('routes'));
  });
}

/** Creates the stand-in for github.com. */
function createWebApp(github) {
  return createApp(github, 'web', app => app.use(loadRouters('web')));
}

module.exports = {createApiApp, createWebApp};
