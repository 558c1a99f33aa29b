const {createRange} = require('../github/collections');
const {
  addRepository,
  commitFiles,
  findRepository,
} = require('../github/model/repositories');
const {MAIN_LOGIN} = require('../test_logins');
const {getPastTimestamp} = require('./clock');
const {FEATURE_TEMPLATE} = require('./pagefold/documents');
const {createPagefoldHistory} = require('./pagefold/history');

function createLargeFiles() {
  return {
    'README.md':
      '# large-files\n\nFiles and directories past the limits of the contents API.\n',
    'measurements.csv': createRange(60000)
      .map(index => `${index},sensor-${index % 97},${(index * 37) % 1000}\n`)
      .join(''),
    'long.js': createRange(20000)
      .map(index => `export const value${index} = ${index};\n`)
      .join(''),
    'bundle.min.js': 'var a=function(b){return b+1};'.repeat(17000),
    ...Object.fromEntries(
      createRange(1200).map(index => [
        `records/${String(index).padStart(4, '0')}.json`,
        '{}\n',
      ]),
    ),
  };
}

const REPOSITORIES = [
  {
    fullName: `${MAIN_LOGIN}/dotfiles`,
    description: 'Shell and editor settings.',
    language: 'Shell',
    starCount: 38,
    idleDays: 3,
    createFiles: () => ({
      'README.md': '# dotfiles\n\nRun `./install.sh` to link the files.\n',
      'install.sh': '#!/bin/sh\nln -s "$PWD/.zshrc" ~/.zshrc\n',
      '.zshrc': 'export EDITOR=quill\n',
    }),
  },
  {
    fullName: `${MAIN_LOGIN}/private-notes`,
    description: 'Drafts and reading notes.',
    isPrivate: true,
    idleDays: 5,
    createFiles: () => ({
      'README.md': '# Private notes\n\n![Diagram](diagram.svg)\n',
      'diagram.svg':
        '<svg xmlns="http://www.w3.org/2000/svg" width="120" height="60"><rect width="120" height="60" rx="8" fill="#0e7490"/></svg>\n',
      'ideas.md': '- Index the invoice archive\n',
    }),
  },
  {fullName: `${MAIN_LOGIN}/empty`, idleDays: 12},
  {
    fullName: `${MAIN_LOGIN}/no-readme`,
    description: 'One script and nothing else.',
    language: 'Python',
    hasIssues: false,
    idleDays: 60,
    createFiles: () => ({'main.py': 'print("Hello")\n'}),
  },
  {
    fullName: `${MAIN_LOGIN}/large-files`,
    description: 'Test data for file viewers.',
    language: 'JavaScript',
    idleDays: 90,
    createFiles: createLargeFiles,
  },
  {
    fullName: 'acme/legacy-converter',
    description: 'Superseded by pagefold.',
    language: 'Python',
    starCount: 812,
    isArchived: true,
    collaborators: {[MAIN_LOGIN]: 'admin'},
    idleDays: 300,
    createFiles: () => ({
      'README.rst':
        'legacy-converter\n================\n\nUse pagefold instead.\n',
    }),
  },
  {
    fullName: 'contoso/.github',
    description: 'Default community files.',
    idleDays: 200,
    createFiles: () => ({
      '.github/ISSUE_TEMPLATE/feature_request.md': FEATURE_TEMPLATE,
    }),
  },
];

/** Adds the repositories that are on no trending list, and the main account's roles. */
function addRepositories(state) {
  const pagefold = findRepository(state, 'acme/pagefold');
  Object.assign(pagefold, {
    homepage: 'https://acme.example.com/pagefold',
    languages: {
      Python: 412000,
      JavaScript: 61000,
      Shell: 9400,
      Batchfile: 1200,
    },
    collaborators: {
      [MAIN_LOGIN]: 'admin',
      maintainer: 'admin',
      reviewer: 'write',
      contributor: 'write',
      'docs-writer': 'write',
    },
    protectedBranches: {'release/3.1': {requiredApprovals: 1}},
    createHistory: () => createPagefoldHistory(state, pagefold),
  });
  findRepository(state, 'northwind/quill').collaborators[MAIN_LOGIN] = 'triage';
  Object.assign(findRepository(state, 'acme/queuelite'), {
    collaborators: {[MAIN_LOGIN]: 'write', maintainer: 'admin'},
    protectedBranches: {main: {hasMergeQueue: true}},
    mergeMethods: ['squash'],
  });
  for (const {idleDays, createFiles, ...fields} of REPOSITORIES) {
    const date = getPastTimestamp({days: idleDays});
    addRepository(state, {
      ...fields,
      collaborators: {...fields.collaborators},
      createdAt: date,
      pushedAt: date,
      createHistory:
        createFiles &&
        (repository =>
          commitFiles(repository, {
            message: 'Initial commit',
            author: MAIN_LOGIN,
            date,
            files: createFiles(),
          })),
    });
  }
}

module.exports = {addRepositories};
