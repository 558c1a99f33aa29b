const {once} = require('node:events');
const Ajv = require('ajv/dist/2020');
const addFormats = require('ajv-formats');
const express = require('express');
const openapi = require('../../server/openapi.json');

const ajv = addFormats(new Ajv({strict: false}));
ajv.addSchema(openapi, 'openapi');

function findRoutePath(url) {
  const [path] = url.split('?');
  return Object.keys(openapi.paths).find(routePath =>
    new RegExp(`^${routePath.replace(/{[^}]+}/g, '[^/]+')}$`).test(path),
  );
}

function assertMatchesOpenapi(url, body) {
  const [operation] = Object.values(openapi.paths[findRoutePath(url)]);
  const {$ref} = operation.responses[200].content['application/json'].schema;
  if (!ajv.validate(`openapi${$ref}`, body)) {
    throw new Error(`Fixture for ${url} violates ${$ref}: ${ajv.errorsText()}`);
  }
}

/** A loopback feed that serves the fixtures given to it, and 404 otherwise. */
async function startFakeFeed() {
  const handlers = new Map();
  const requests = [];
  const server = express()
    .use(express.json())
    .use((request, response) => {
      const {method, url, headers, body} = request;
      requests.push({method, url, headers, body});
      const handler = handlers.get(url) ?? handlers.get(request.path);
      if (handler) {
        handler(request, response);
      } else {
        response.status(404).json({detail: 'Not found'});
      }
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    /** Serves `body` at `url`, with or without a query, after validating it against openapi.json. */
    setFixture(url, body) {
      assertMatchesOpenapi(url, body);
      handlers.set(url, (_, response) => response.json(body));
    },
    /** Answers `url` with an Express handler, for failures. */
    setHandler: (url, handler) => handlers.set(url, handler),
    reset() {
      handlers.clear();
      requests.length = 0;
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

module.exports = {startFakeFeed};
