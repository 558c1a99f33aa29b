const {spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');
const {PROJECT_ROOT} = require('./paths');

/** An expected failure: `runScript` prints its message without a stack trace. */
class ScriptError extends Error {}

const runningChildren = new Set();

process.on('exit', () => runningChildren.forEach(child => child.kill()));

/**
 * Starts a child process that is terminated when this process exits. With
 * `isQuiet` its output is collected in `output` instead of being printed.
 */
function startProcess(
  command,
  args,
  {cwd = PROJECT_ROOT, env = {}, isQuiet = false} = {},
) {
  const outputMode = isQuiet ? 'pipe' : 'inherit';
  const child = spawn(command, args, {
    cwd,
    env: {...process.env, ...env},
    stdio: ['ignore', outputMode, outputMode],
  });
  runningChildren.add(child);

  const handle = {
    output: '',
    isRunning: () => runningChildren.has(child),
    exitCode: once(child, 'close')
      .then(([exitCode]) => exitCode)
      .finally(() => runningChildren.delete(child)),
    async stop() {
      child.kill();
      await handle.exitCode;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', text => {
      handle.output += text;
    });
  }
  return handle;
}

/** Runs a command to completion and returns its output. Throws if it fails. */
async function runCommand(command, args, options) {
  const child = startProcess(command, args, options);
  const exitCode = await child.exitCode;
  if (exitCode !== 0) {
    const commandLine = [path.basename(command), ...args].join(' ');
    throw new ScriptError(
      `${child.output}\`${commandLine}\` failed with exit code ${exitCode}.`,
    );
  }
  return child.output;
}

/** Runs the `main` function of a command-line script and reports its failure. */
function runScript(main) {
  main().catch(error => {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exit(1);
  });
}

module.exports = {ScriptError, runCommand, runScript, startProcess};
