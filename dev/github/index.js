const {once} = require('node:events');
const http = require('node:http');
const {addSampleData} = require('../sample_data');
const {createApiApp, createWebApp} = require('./apps');
const {ObjectStore} = require('./git/object_store');
const {createIssueTestMethods} = require('./issue_test_methods');
const {createState} = require('./model/state');
const {createTestMethods} = require('./test_methods');

async function startServer(app, port) {
  // A long keep-alive stops a busy client from reusing a socket as it closes.
  const server = http
    .createServer({keepAliveTimeout: 120000}, app)
    .listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

async function stopServer(server) {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

/** Starts the website on `port` and the API on the next port. With port 0, both take free ports. */
async function startFakeGitHub({port = 0, sampleDataDirectory} = {}) {
  const git = new ObjectStore();
  const servers = [];
  const github = {
    clientId: 'sample-client-id',
    clientSecret: 'sample-client-secret',
    requests: [],
    reset() {
      github.requests.length = 0;
      github.state = createState(git);
      addSampleData(github.state, sampleDataDirectory);
    },
    async stop() {
      await Promise.all(servers.splice(0).map(stopServer));
      git.removeDirectory();
    },
  };
  Object.assign(
    github,
    createTestMethods(github),
    createIssueTestMethods(github),
  );
  github.reset();
  try {
    servers.push(await startServer(createWebApp(github), port));
    servers.push(await startServer(createApiApp(github), port && port + 1));
  } catch (error) {
    await github.stop();
    throw error;
  }
  [github.webUrl, github.apiUrl] = servers.map(
    server => `http://127.0.0.1:${server.address().port}`,
  );
  github.graphqlUrl = `${github.apiUrl}/graphql`;
  github.rawUrl = `${github.webUrl}/raw`;
  return github;
}

module.exports = {startFakeGitHub};
