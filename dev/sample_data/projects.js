const {createRange} = require('../github/collections');
const {addRelease} = require('../github/model/releases');
const {addRepository, commitFiles} = require('../github/model/repositories');
const {CATALOG} = require('./catalog');
const {getPastTimestamp} = require('./clock');
const {computeStarGain} = require('./history');
const {createProjectFiles} = require('./project_files');

const AUTHORS = [
  'maintainer',
  'contributor',
  'reviewer',
  'maintainer',
  'docs-writer',
];
const MESSAGES = [
  'Handle an empty configuration file',
  'Speed up start-up',
  'Explain the retry settings',
  'Update dependencies',
  'Fix a crash on Windows paths',
  'Report errors with their line number',
  'Remove an unused option',
];

/** Adds `count` changelog commits, spread evenly over `spanDays` and ending at `lastDate`. */
function addRoutineCommits(repository, {count, spanDays, lastDate}) {
  const entries = [];
  for (const index of createRange(count)) {
    const message = MESSAGES[index % MESSAGES.length];
    entries.unshift(`- ${message}\n`);
    commitFiles(repository, {
      message,
      author: AUTHORS[index % AUTHORS.length],
      date:
        Date.parse(lastDate) -
        ((count - 1 - index) / count) * spanDays * 86400000,
      files: {
        'CHANGELOG.md': `# Changelog\n\n${entries.slice(0, 40).join('')}`,
      },
    });
  }
}

function createProjectHistory(state, repository, project) {
  const {monthlyCommits, ageDays, idleDays = 0} = project;
  commitFiles(repository, {
    message: 'Initial commit',
    files: createProjectFiles(project),
    date: repository.createdAt,
  });
  addRoutineCommits(repository, {
    count: Math.max(monthlyCommits, 1),
    spanDays: Math.max(Math.min(ageDays, 29) - idleDays - 1, 0),
    lastDate: repository.pushedAt,
  });
  if (project.problem) {
    addRelease(state, repository, {
      tag: ageDays > 300 ? 'v2.4.0' : 'v0.9.0',
      body: `## Changes\n\n- ${MESSAGES[0]}\n- ${MESSAGES[1]}\n`,
      publishedAt: getPastTimestamp({days: monthlyCommits > 30 ? 2 : 48}),
    });
  }
}

/** Adds a repository for each catalog project. Its commits are created on first use. */
function addProjects(state) {
  for (const project of CATALOG) {
    const {
      fullName,
      description,
      language,
      topics,
      stars,
      license = 'MIT',
    } = project;
    addRepository(state, {
      fullName,
      description,
      language,
      topics,
      license,
      languages: language && {
        [language]: stars * 31,
        ...(project.problem && {Shell: stars * 2, Dockerfile: 900}),
      },
      starCount: stars,
      forkCount: Math.round(stars / 14),
      collaborators: {maintainer: 'admin'},
      createdAt: getPastTimestamp({days: project.ageDays}),
      pushedAt: getPastTimestamp({days: project.idleDays, hours: 4}),
      getStarGain: daysAgo => computeStarGain(project, daysAgo),
      createHistory: repository =>
        createProjectHistory(state, repository, project),
    });
  }
}

module.exports = {addProjects, addRoutineCommits};
