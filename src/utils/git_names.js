import {utf8ToBytes} from '@noble/hashes/utils.js';

const MAX_NAME_BYTES = 255;
const MAX_BRANCH_BYTES = MAX_NAME_BYTES - 'refs/heads/'.length;
const MAX_REPOSITORY_NAME_LENGTH = 100;
// eslint-disable-next-line no-control-regex -- These characters are what it detects.
const CONTROL_CHARACTER = /[\x00-\x1f\x7f]/;

const PATH_RULES = [
  [/(^|\/)$/, 'Enter a file name'],
  [/\/\//, 'A folder name between two slashes is missing'],
  [
    /(^|\/)\.\.?(\/|$)/,
    'Write the path from the repository’s root, without . or ..',
  ],
  [/(^|\/)\.git(\/|$)/i, 'Git reserves the name .git'],
  [CONTROL_CHARACTER, 'A path cannot contain tabs or line breaks'],
];

// The rules of `git check-ref-format --branch`, and GitHub's own.
const BRANCH_RULES = [
  [/^$/, 'Enter a branch name'],
  [
    /[~^:?*[\\]|\.\.|\/\/|@\{/,
    match => `A branch name cannot contain ${match}`,
  ],
  [CONTROL_CHARACTER, 'A branch name cannot contain control characters'],
  [/^([-./]|refs\/)/, match => `A branch name cannot start with ${match}`],
  [/([./]|\.lock)$/, match => `A branch name cannot end with ${match}`],
  [/\/\.|\.lock\//, match => `A branch name cannot contain ${match}`],
  [/^(@|HEAD|[\da-f]{40})$/, 'Git reserves this name'],
];

const REPOSITORY_RULES = [
  [/^$/, 'Enter a repository name'],
  [/[^\w.-]/u, match => `Use letters, digits, . - and _ only, not ${match}`],
  [/^\.\.?$/, 'GitHub reserves this name'],
  [/\.(git|wiki)$/i, match => `A repository name cannot end with ${match}`],
];

function findRuleError(rules, name) {
  const [pattern, message] = rules.find(([each]) => each.test(name)) ?? [];
  return typeof message === 'function'
    ? message(name.match(pattern)[0])
    : message;
}

/** Removes a leading `/` or `./`, and the spaces around each name. */
export function cleanFilePath(path) {
  return path
    .split('/')
    .map(name => name.trim())
    .join('/')
    .replace(/^\.?\//, '');
}

export function getFilePathError(path) {
  const isTooLong = path
    .split('/')
    .some(name => utf8ToBytes(name).length > MAX_NAME_BYTES);
  return isTooLong
    ? `A file or folder name can be ${MAX_NAME_BYTES} bytes long at most`
    : findRuleError(PATH_RULES, path);
}

/** Trims a branch or repository name and joins its words with hyphens, as GitHub's forms do. */
export function cleanName(name) {
  return name.trim().replace(/\s+/g, '-');
}

/** Returns a hint with the cleaned name when it differs visibly from `typedName`. */
export function getCleanNameHint(typedName) {
  const name = cleanName(typedName);
  return name === typedName.trim() ? undefined : `Will be created as ${name}`;
}

export function getBranchNameError(name) {
  return utf8ToBytes(name).length > MAX_BRANCH_BYTES
    ? `A branch name can be ${MAX_BRANCH_BYTES} bytes long at most`
    : findRuleError(BRANCH_RULES, name);
}

export function getRepositoryNameError(name) {
  return name.length > MAX_REPOSITORY_NAME_LENGTH
    ? `A repository name can be ${MAX_REPOSITORY_NAME_LENGTH} characters long at most`
    : findRuleError(REPOSITORY_RULES, name);
}
