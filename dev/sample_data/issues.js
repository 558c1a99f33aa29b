const {createRange} = require('../github/collections');
const {
  addComment,
  addEvent,
  addIssue,
  addMilestone,
  addReaction,
  closeIssue,
  findOrAddLabel,
} = require('../github/model/issues');
const {findRepository} = require('../github/model/repositories');
const {MAIN_LOGIN} = require('../test_logins');
const {getPastTimestamp} = require('./clock');

const TABLE_REPORT = `When a table continues on a second page, the header row is dropped and the first data row takes its place.

\`\`\`sh
pagefold invoices.pdf --pages 3-4
\`\`\`

| Expected | Actual |
| --- | --- |
| Item, Quantity, Total | Paper, 12, 48.00 |

Seen with **3.2.0** on Linux.`;

const PAGEFOLD_ISSUES = [
  {
    number: 455,
    title: 'Offer a hosted version',
    author: 'newcomer',
    days: 40,
    labels: ['question'],
    body: 'A hosted API would save us the install.',
    closedAs: 'not_planned',
    isLocked: true,
  },
  {
    number: 462,
    title: 'Footnotes are numbered twice',
    author: null,
    days: 36,
    labels: ['bug'],
    body: 'Each footnote appears as both `[^1]` and `1.`.',
  },
  {
    number: 468,
    title: 'Headings deeper than six levels break the output',
    author: MAIN_LOGIN,
    days: 34,
    labels: ['bug'],
    milestone: 1,
    body: 'Seven `#` signs are not a heading in Markdown.',
    closedAs: 'completed',
  },
  {
    number: 470,
    title: 'Document the `--pages` option',
    author: MAIN_LOGIN,
    days: 12,
    labels: ['documentation', 'good first issue'],
    assignees: ['docs-writer'],
    body: '- [x] Ranges\n- [ ] Single pages\n- [ ] Negative numbers',
  },
  {
    number: 471,
    title: 'Support right-to-left documents',
    author: 'newcomer',
    days: 9,
    labels: ['enhancement', 'help wanted'],
    milestone: 2,
    body: 'Arabic and Hebrew columns come out in reverse order. cc @acme/core',
  },
  {
    number: 477,
    title: 'Tables lose their header row',
    author: 'newcomer',
    days: 2,
    labels: ['bug', 'tables'],
    assignees: ['contributor'],
    milestone: 1,
    body: TABLE_REPORT,
  },
  {
    number: 483,
    title:
      'Memory grows without limit when a directory of several thousand scanned documents is converted with OCR turned on',
    author: 'contributor',
    days: 0.02,
    labels: ['bug', 'performance'],
  },
];

function addTableDiscussion(state, issue) {
  const triage = {
    actor: 'maintainer',
    createdAt: getPastTimestamp({hours: 44}),
  };
  issue.labels.forEach(({name, color}) =>
    addEvent(state, issue, {...triage, event: 'labeled', label: {name, color}}),
  );
  addEvent(state, issue, {
    ...triage,
    event: 'assigned',
    assignee: 'contributor',
    assigner: 'maintainer',
  });
  addEvent(state, issue, {
    ...triage,
    event: 'milestoned',
    milestone: {title: issue.milestone.title},
  });
  const diagnosis = addComment(state, issue, {
    author: 'contributor',
    createdAt: getPastTimestamp({hours: 30}),
    body: 'Reproduced. `render_table` treats the first row of **every** page as a header.',
  });
  addComment(state, issue, {
    author: MAIN_LOGIN,
    createdAt: getPastTimestamp({hours: 20}),
    body: 'We could join tables whose column widths match.',
  });
  addComment(state, issue, {
    author: 'maintainer',
    createdAt: getPastTimestamp({hours: 1}),
    body: `@${MAIN_LOGIN} can this still make the next release?`,
  });
  ['reviewer', 'docs-writer', 'maintainer'].forEach(author =>
    addReaction(state, issue, {author, content: '+1'}),
  );
  addReaction(state, issue, {author: MAIN_LOGIN, content: 'eyes'});
  addReaction(state, diagnosis, {author: 'newcomer', content: 'heart'});
}

function addLongDiscussion(state, issue) {
  const authors = ['newcomer', 'contributor', null, 'reviewer'];
  for (const index of createRange(120)) {
    addComment(state, issue, {
      author: authors[index % authors.length],
      body: `Sample ${index + 1} shows the same column order.`,
      createdAt: getPastTimestamp({days: 8, hours: -index / 3}),
    });
  }
}

const DISCUSSIONS = {471: addLongDiscussion, 477: addTableDiscussion};

function addIssues(state) {
  const pagefold = findRepository(state, 'acme/pagefold');
  findOrAddLabel(state, pagefold, 'tables', {
    color: 'fbca04',
    description: 'Table detection and rendering',
  });
  findOrAddLabel(state, pagefold, 'performance', {
    color: '0e8a16',
    description: 'Speed and memory',
  });
  findOrAddLabel(state, pagefold, 'help wanted', {
    color: '008672',
    description: 'Open to anyone',
  });
  addMilestone(state, pagefold, {
    title: 'v3.3',
    description: 'Tables and fonts',
    dueOn: getPastTimestamp({days: -21}),
  });
  addMilestone(state, pagefold, {title: 'v4.0'});
  for (const {days, closedAs, ...fields} of PAGEFOLD_ISSUES) {
    const issue = addIssue(state, pagefold, {
      ...fields,
      createdAt: getPastTimestamp({days}),
    });
    DISCUSSIONS[issue.number]?.(state, issue);
    if (closedAs) {
      closeIssue(state, issue, {
        actor: 'maintainer',
        stateReason: closedAs,
        date: getPastTimestamp({days: days - 3}),
      });
    }
  }
  addIssue(state, findRepository(state, 'northwind/quill'), {
    number: 1204,
    title: 'Crash on empty config',
    author: 'newcomer',
    labels: ['bug'],
    assignees: [MAIN_LOGIN],
    body: 'An empty `config.toml` panics at start-up.',
    createdAt: getPastTimestamp({hours: 50}),
  });
  addIssue(state, findRepository(state, 'contoso/ledgerline'), {
    number: 88,
    title: 'Import statements with a decimal comma',
    author: 'newcomer',
    labels: ['enhancement'],
    body: '`1.234,56` is read as 1.23.',
    createdAt: getPastTimestamp({days: 6}),
  });
  addIssue(state, findRepository(state, 'acme/legacy-converter'), {
    title: 'Move to pagefold',
    author: 'maintainer',
    createdAt: getPastTimestamp({days: 300}),
  });
}

module.exports = {addIssues};
