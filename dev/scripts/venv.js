// Usage: node dev/scripts/venv.js EXECUTABLE [ARGUMENT…]
// Runs an executable of the server's virtual environment from the project root.
const {getVenvExecutable} = require('./support/paths');
const {requireServerPackages} = require('./support/prerequisites');
const {runCommand, runScript} = require('./support/processes');

runScript(async () => {
  const [name, ...args] = process.argv.slice(2);
  requireServerPackages();
  await runCommand(getVenvExecutable(name), args);
});
