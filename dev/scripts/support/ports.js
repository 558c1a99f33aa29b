const {once} = require('node:events');
const net = require('node:net');
const {ScriptError} = require('./processes');

const LOOPBACK_HOST = '127.0.0.1';

/** Binds `port` (0 for any free one), releases it and returns its number. */
async function probePort(port) {
  const server = net.createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

function findFreePort() {
  return probePort(0);
}

async function requireFreePort(port, variableName) {
  try {
    await probePort(port);
  } catch (error) {
    const cause =
      error.code === 'EADDRINUSE' ? 'is in use' : `is unusable (${error.code})`;
    throw new ScriptError(
      `Port ${port} ${cause}. Set ${variableName} to another port, or to 0 for any free port.`,
    );
  }
}

/**
 * Returns the port in an environment variable, after checking that `portCount`
 * consecutive ports are free from there.
 */
async function getConfiguredPort(
  variableName,
  defaultPort,
  {portCount = 1} = {},
) {
  const value = process.env[variableName]?.trim() || String(defaultPort);
  if (!/^\d+$/.test(value)) {
    throw new ScriptError(
      `${variableName} must be a port number, not "${value}".`,
    );
  }
  const port = Number(value);
  for (let offset = 0; port !== 0 && offset < portCount; offset++) {
    await requireFreePort(port + offset, variableName);
  }
  return port;
}

module.exports = {LOOPBACK_HOST, findFreePort, getConfiguredPort};
