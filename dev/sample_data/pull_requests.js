const {listCommits} = require('../github/git/commits');
const {addEvent, closeIssue} = require('../github/model/issues');
const {addCheck, addPullRequest} = require('../github/model/pull_requests');
const {
  commitFiles,
  deleteRepository,
  findRepository,
  forkRepository,
  getBranchSha,
} = require('../github/model/repositories');
const {addReview, addThread} = require('../github/model/reviews');
const {MAIN_LOGIN} = require('../test_logins');
const {getPastTimestamp} = require('./clock');
const {GUIDE} = require('./pagefold/documents');
const {addFeaturedPullRequest} = require('./pagefold/featured_pull_request');
const {CONVERT, FONTS, TABLES} = require('./pagefold/sources');

const CACHED_FONTS = FONTS.replace(
  'from .parser',
  'from functools import cache\n\nfrom .parser',
)
  .replace(
    'def load_fonts',
    'parse_cached_font = cache(parse_font)\n\n\ndef load_fonts',
  )
  .replace('= parse_font(', '= parse_cached_font(');

// `hours` is the age. `checks` maps names to conclusions, and `forkOwner` holds the head branch.
const PAGEFOLD_PULLS = [
  {
    number: 466,
    title: 'Add a Dockerfile',
    hours: 400,
    author: null,
    headRef: 'dockerfile',
    files: {Dockerfile: 'FROM python:3.13-slim\nRUN pip install pagefold\n'},
  },
  {
    number: 472,
    title: 'Switch to tabs',
    hours: 200,
    headRef: 'tabs',
    isClosed: true,
    files: {'pagefold/tables.py': TABLES.replaceAll('    ', '\t')},
  },
  {
    number: 473,
    title: 'Fix a typo in the guide',
    hours: 170,
    author: 'docs-writer',
    forkOwner: 'docs-writer',
    isForkDeleted: true,
    headRef: 'patch-1',
    files: {'docs/guide.md': GUIDE.replace('a directory', 'a whole directory')},
  },
  {
    number: 474,
    title: 'Add a progress bar to the CLI',
    hours: 120,
    author: MAIN_LOGIN,
    headRef: 'progress-bar',
    body: 'Shows the current page while a long document converts.',
    files: {
      'pagefold/progress.py':
        'def format_progress(page: int, total: int) -> str:\n    return f"{page}/{total}"\n',
    },
    reviews: [{state: 'APPROVED', body: 'Works well on a 900-page manual.'}],
    checks: {lint: 'success', test: 'success'},
  },
  {
    number: 475,
    title: 'Use Setext headings',
    hours: 100,
    headRef: 'setext-headings',
    from: 'v3.1.0',
    files: {
      'pagefold/convert.py': CONVERT.replace(
        '"#" * block.level + " " + block.text',
        'block.text + "\\n==="',
      ),
    },
  },
  {
    number: 476,
    title: 'Backport the release script',
    hours: 70,
    author: 'maintainer',
    headRef: 'backport-script',
    baseRef: 'release/3.1',
    files: {
      'scripts/release.sh': '#!/bin/sh\nset -eu\npython -m build --wheel\n',
    },
  },
  {
    number: 478,
    title: 'Stream pages instead of loading the document',
    hours: 40,
    headRef: 'stream-pages',
    isDraft: true,
    labels: ['performance'],
    files: {
      'pagefold/stream.py':
        'def iterate_pages(document):\n    yield from document.pages\n',
    },
    checks: {lint: 'success', test: null},
  },
  {
    number: 479,
    title: 'Cache parsed fonts between pages',
    hours: 28,
    author: 'newcomer',
    forkOwner: 'newcomer',
    headRef: 'cache-fonts',
    labels: ['performance'],
    requestedReviewers: [MAIN_LOGIN],
    body: 'Long documents parse the same fonts on every page. Caching them makes a 900-page manual convert **38% faster**.',
    files: {'pagefold/fonts.py': CACHED_FONTS},
    checks: {lint: 'success', test: 'success'},
    threads: [
      {
        path: 'pagefold/fonts.py',
        startLine: 12,
        line: 15,
        body: 'A comprehension is shorter:\n\n```suggestion\n    return {\n        reference.name: parse_cached_font(reference.stream)\n        for reference in page.font_references\n    }\n```',
      },
    ],
  },
  {
    number: 480,
    title: 'Reorganize the fixtures and scripts',
    hours: 20,
    author: 'maintainer',
    headRef: 'reorganize',
    reviews: [
      {
        state: 'CHANGES_REQUESTED',
        body: 'The Windows build still needs the old script name.',
      },
    ],
    checks: {lint: 'success', 'test (windows)': 'failure'},
    files: {
      'pagefold/tables.py': null,
      'pagefold/render/tables.py': TABLES,
      'tests/fixtures/report.pdf': Buffer.from('%PDF-2.0\n\0\x03\n'),
      'tests/fixtures/latin1.txt': null,
      'scripts/build.bat':
        '@echo off\r\nrem Build the wheel\r\npy -m build --wheel\r\n',
    },
  },
];

function addSamplePull(
  state,
  repository,
  {
    hours,
    forkOwner,
    isForkDeleted,
    isClosed,
    from,
    files,
    reviews = [],
    threads = [],
    checks = {},
    ...fields
  },
) {
  const createdAt = getPastTimestamp({hours});
  const reviewedAt = getPastTimestamp({hours: hours / 2});
  const headRepository = forkOwner
    ? forkRepository(state, repository, forkOwner)
    : repository;
  commitFiles(headRepository, {
    branch: fields.headRef,
    from: from ?? fields.baseRef,
    files,
    message: fields.title,
    author:
      fields.author === null ? 'former-user' : (fields.author ?? 'contributor'),
    date: createdAt,
  });
  const pull = addPullRequest(state, repository, {
    ...fields,
    headRepository,
    createdAt,
  });
  reviews.forEach(review =>
    addReview(state, pull, {...review, submittedAt: reviewedAt}),
  );
  threads.forEach(thread =>
    addThread(state, pull, {...thread, createdAt: reviewedAt}),
  );
  Object.entries(checks).forEach(([name, conclusion]) =>
    addCheck(state, repository, {
      sha: pull.headSha,
      name,
      conclusion,
      startedAt: createdAt,
    }),
  );
  if (isClosed) {
    closeIssue(state, pull, {actor: 'maintainer', date: reviewedAt});
  }
  if (isForkDeleted) {
    deleteRepository(state, headRepository);
  }
}

/** Adds #469 as the pull request that brought in the last change to convert.py. */
function addMergedPull(state, repository) {
  const [
    {
      sha,
      parents,
      message,
      committer: {date},
    },
  ] = listCommits(repository.git, getBranchSha(repository), {
    path: 'pagefold/convert.py',
  });
  const pull = addPullRequest(state, repository, {
    number: 469,
    title: message,
    body: 'Fixes #468.',
    headRef: 'cap-headings',
    createdAt: getPastTimestamp({days: 32}),
    headSha: sha,
    baseSha: parents[0],
    mergeCommitSha: sha,
    mergedAt: date,
    mergedBy: MAIN_LOGIN,
  });
  addReview(state, pull, {
    author: MAIN_LOGIN,
    state: 'APPROVED',
    submittedAt: date,
  });
  addEvent(state, pull, {
    event: 'merged',
    actor: MAIN_LOGIN,
    commit_id: sha,
    createdAt: date,
  });
  closeIssue(state, pull, {actor: MAIN_LOGIN, date});
}

function addPullRequests(state) {
  const pagefold = findRepository(state, 'acme/pagefold');
  addMergedPull(state, pagefold);
  PAGEFOLD_PULLS.forEach(fields => addSamplePull(state, pagefold, fields));
  addFeaturedPullRequest(state, pagefold);
  addSamplePull(state, findRepository(state, 'contoso/ledgerline'), {
    number: 91,
    title: 'Add a dark theme',
    hours: 30,
    author: 'maintainer',
    headRef: 'dark-theme',
    body: `Follows the system setting. @${MAIN_LOGIN}, is this what you asked for?`,
    files: {
      'src/theme.css':
        '@media (prefers-color-scheme: dark) {\n  :root {\n    --background: #000000;\n  }\n}\n',
    },
    threads: [
      {
        path: 'src/theme.css',
        line: 3,
        body: 'Pure black is harsh.\n\n```suggestion\n    --background: #111827;\n```',
      },
    ],
  });
  addSamplePull(state, findRepository(state, 'acme/queuelite'), {
    number: 31,
    title: 'Explain unique jobs',
    hours: 3,
    author: 'maintainer',
    headRef: 'unique-jobs',
    files: {
      'docs/unique_jobs.md':
        '# Unique jobs\n\nA key keeps a job from being queued twice.\n',
    },
  });
}

module.exports = {addPullRequests};
