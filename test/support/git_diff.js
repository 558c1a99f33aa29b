import {spawnSync} from 'child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'fs';
import {tmpdir} from 'os';
import {join} from 'path';
import fc from 'fast-check';

/** Lines that resemble the syntax of a patch or of a fence, among ordinary ones. */
export const lineText = fc.oneof(
  fc.constantFrom(
    ...['', ' ', '}', '\tindented', '-- a/file', '++ b/file', '-', '+'],
    ...['@@ -1 +1 @@', '\\ No newline at end of file', 'diff --git a/x b/x'],
    ...['```', '````js', '~~~', '中文 😀', 'a\u2028b', '$& $1'],
  ),
  fc.nat(500).map(number => `line ${number}`),
);

export const fileFormat = fc.record({
  ending: fc.constantFrom('\n', '\r\n'),
  hasFinalNewline: fc.boolean(),
});

/** An empty last line keeps its ending, since it would not exist without one. */
export function joinLines(lines, {ending, hasFinalNewline}) {
  const text = lines.map(line => line + ending).join('');
  return hasFinalNewline || !lines.at(-1)
    ? text
    : text.slice(0, -ending.length);
}

/** Returns the patch that `git diff` prints for two texts, from its first hunk on, as GitHub does. */
export function runGitDiff(oldText, newText) {
  const directory = mkdtempSync(join(tmpdir(), 'starwake-diff-'));
  try {
    writeFileSync(join(directory, 'old'), oldText);
    writeFileSync(join(directory, 'new'), newText);
    const {stdout} = spawnSync('git', ['diff', '--no-index', 'old', 'new'], {
      cwd: directory,
      encoding: 'utf8',
      env: {PATH: process.env.PATH, GIT_CONFIG_NOSYSTEM: '1'},
    });
    return stdout.slice(stdout.indexOf('\n@@') + 1).replace(/\n$/, '');
  } finally {
    rmSync(directory, {recursive: true});
  }
}
