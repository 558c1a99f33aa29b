const {MODES} = require('../../github/git/trees');
const {addRelease} = require('../../github/model/releases');
const {
  commitFiles,
  getBranchSha,
  getRefs,
} = require('../../github/model/repositories');
const {MAIN_LOGIN} = require('../../test_logins');
const {getPastTimestamp} = require('../clock');
const {CONVERSION_PNG, drawLogo} = require('../images');
const {addRoutineCommits} = require('../projects');
const {GUIDE, README, TEMPLATE_FILES} = require('./documents');
const sources = require('./sources');

const CAPPED_CONVERT = sources.CONVERT.replace(
  '"#" * block.level',
  '"#" * min(block.level, MAX_HEADING_LEVEL)',
);
const RELEASE_NOTES =
  '## Highlights\n\n- Tables that span pages are joined\n- Start-up is **twice as fast**\n\n## Fixes\n\n- Deep headings stop at level six (#468)\n\nThanks to @contributor and @docs-writer.\n';

const COMMITS = [
  {
    days: 240,
    author: MAIN_LOGIN,
    message: 'Initial commit',
    files: {
      'README.md':
        '# pagefold\n\nConverts PDF and Office files to clean Markdown.\n',
      LICENSE: 'MIT License\n',
      'pyproject.toml': sources.PYPROJECT,
      'pagefold/__init__.py': 'from .convert import convert\n',
      'pagefold/convert.py': sources.CONVERT.replace(
        /.*render_table.*\n|.*"table".*\n/g,
        '',
      ),
    },
  },
  {
    days: 205,
    author: 'maintainer',
    message:
      'Render tables\n\nRows become pipe tables, with the first row as the header.',
    files: {
      'pagefold/convert.py': sources.CONVERT,
      'pagefold/table.py': sources.TABLES,
      'tests/test_convert.py':
        'from pagefold import convert\n\n\ndef test_keeps_headings():\n    assert convert("tests/fixtures/report.pdf").startswith("# ")\n',
    },
  },
  {
    days: 180,
    author: 'reviewer',
    message: 'Run the tests on every push',
    tag: 'v2.0.0',
    files: {
      '.github/workflows/ci.yml': sources.WORKFLOW,
      'scripts/release.sh': {
        content: '#!/bin/sh\nset -eu\npython -m build\n',
        mode: MODES.executable,
      },
      'scripts/build.bat':
        '@echo off\r\nrem Build the wheel\r\npython -m build\r\n',
    },
  },
  {
    days: 150,
    author: 'contributor',
    message: 'Add the web demo',
    files: {
      'src/upload.js': sources.UPLOAD,
      'package-lock.json': sources.createLockFile(['vite']),
      'pagefold/fonts.py': sources.FONTS,
    },
  },
  {
    days: 120,
    author: 'maintainer',
    message: 'Rename table.py to tables.py',
    files: {'pagefold/table.py': null, 'pagefold/tables.py': sources.TABLES},
  },
  {
    days: 96,
    author: 'maintainer',
    message: 'Add the layout model and test fixtures',
    release: {
      tag: 'v3.0.0',
      body: 'A new layout engine reads multi-column pages.',
    },
    files: {
      'models/layout.onnx': `version https://git-lfs.github.com/spec/v1\noid sha256:${'4d7a2146'.repeat(8)}\nsize 48211968\n`,
      '.gitattributes': '*.onnx filter=lfs diff=lfs merge=lfs -text\n',
      '.gitmodules':
        '[submodule "vendor/ocr"]\n\tpath = vendor/ocr\n\turl = https://git.example.com/acme/ocr.git\n',
      'vendor/ocr': {sha: '5f1c'.repeat(10), mode: MODES.submodule},
      'tests/fixtures/report.pdf': Buffer.from(
        '%PDF-1.7\n\0\x01\x02\xff\xfe\n%%EOF\n',
        'latin1',
      ),
      'tests/fixtures/latin1.txt': Buffer.from('café crème\n', 'latin1'),
      'tests/fixtures/bom.csv': '\ufeffname,total\r\nCafé ☕,12',
      'tests/fixtures/100% done #1.txt':
        'A file name with a space, a percent sign and a hash.\n',
    },
  },
  {
    days: 70,
    author: 'docs-writer',
    message: 'Rewrite the README and add a guide',
    files: {
      'README.md': README,
      'docs/guide.md': GUIDE,
      'docs/使用 指南.md': '# 使用指南\n\n将 PDF 转换为 Markdown。\n',
      'CONTRIBUTING.md':
        '# Contributing\n\nRun `pytest` before you open a pull request.\n',
      'docs/images/conversion.png': CONVERSION_PNG,
      'docs/images/logo-light.svg': drawLogo('#0f172a'),
      'docs/images/logo-dark.svg': drawLogo('#f8fafc'),
      'docs/index.md': {content: 'guide.md', mode: MODES.symlink},
      'docs/fixtures': {content: '../tests/fixtures', mode: MODES.symlink},
    },
  },
  {
    days: 52,
    author: MAIN_LOGIN,
    message: 'Add issue and pull request templates',
    release: {tag: 'v3.1.0', body: 'Adds PowerPoint speaker notes.'},
    files: TEMPLATE_FILES,
  },
  {
    days: 31,
    message: 'Stop headings at level six',
    signature: {
      name: 'Unlinked author',
      email: 'author@example.com',
      date: getPastTimestamp({days: 31}),
    },
    files: {'pagefold/convert.py': CAPPED_CONVERT},
  },
];

/** Creates the branches, tags and releases of acme/pagefold. */
function createPagefoldHistory(state, repository) {
  for (const {days, tag, release, ...commit} of COMMITS) {
    const date = getPastTimestamp({days});
    const sha = commitFiles(repository, {...commit, date});
    if (tag) {
      getRefs(repository).set(`tags/${tag}`, sha);
    }
    if (release) {
      addRelease(state, repository, {...release, publishedAt: date});
    }
  }
  getRefs(repository).set('heads/release/3.1', getBranchSha(repository));
  addRoutineCommits(repository, {
    count: 36,
    spanDays: 27,
    lastDate: getPastTimestamp({days: 1}),
  });
  addRelease(state, repository, {
    tag: 'v3.2.0',
    name: 'v3.2.0: tables across pages',
    body: RELEASE_NOTES,
    author: MAIN_LOGIN,
    publishedAt: getPastTimestamp({hours: 22}),
    assets: [
      {
        name: 'pagefold-3.2.0-py3-none-any.whl',
        size: 482113,
        downloadCount: 9214,
      },
      {
        name: 'pagefold-3.2.0-linux-x86_64.tar.gz',
        size: 18874368,
        downloadCount: 1730,
      },
    ],
  });
  addRelease(state, repository, {
    tag: 'v3.3.0-rc.1',
    body: 'A preview of formula support.',
    isPrerelease: true,
    publishedAt: getPastTimestamp({hours: 8}),
  });
  addRelease(state, repository, {
    tag: 'v4.0.0',
    body: 'Notes in progress.',
    isDraft: true,
    publishedAt: getPastTimestamp({hours: 6}),
  });
  commitFiles(repository, {
    branch: 'docs/中文#1',
    author: 'docs-writer',
    message: 'Start the Chinese README',
    date: getPastTimestamp({hours: 9}),
    files: {
      'README.zh.md': '# pagefold\n\n将 PDF 和 Office 文件转换为 Markdown。\n',
    },
  });
}

module.exports = {createPagefoldHistory};
