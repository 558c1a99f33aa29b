const fs = require('node:fs');
const {createRange, sortBy, sumBy} = require('../github/collections');
const {DAY_MS} = require('../github/time');
const {CATALOG} = require('./catalog');

const DAY_COUNT = 200;
const UNOBSERVED_DAYS_AGO = [64, 65, 121];
const PERIOD_DAYS = {daily: 1, weekly: 7, monthly: 30};
const LIST_LANGUAGES = [
  'C',
  'C#',
  'C++',
  'Dart',
  'Go',
  'Java',
  'JavaScript',
  'Kotlin',
  'Python',
  'Ruby',
  'Rust',
  'Shell',
  'Swift',
  'TypeScript',
];

// The all-languages daily lists of today and yesterday, in rank order, with stars gained.
const FIXED_LISTS = [
  {
    pagefold: 2841,
    quill: 1902,
    ledgerline: 1377,
    tracepoint: 964,
    'systems-course': 712,
    tinyvm: 655,
    murmur: 590,
    infercore: 548,
    homeport: 431,
    agentdeck: 466,
    shelfmark: 302,
    vectorbay: 287,
    zhishi: 240,
    'awesome-terminals': 163,
  },
  {
    ledgerline: 2104,
    agentdeck: 1730,
    pagefold: 1612,
    tracepoint: 1018,
    infercore: 803,
    photoshelf: 677,
    framewise: 560,
    murmur: 512,
    vectorbay: 398,
    'systems-course': 344,
    zhishi: 310,
    gitloom: 221,
  },
];
const DEBUT_NAMES = ['quill', 'tinyvm'];
// homeport returns today, after this many days off every list.
const RETURN = {name: 'homeport', absentDays: 40};
// pagefold's all-languages rank before yesterday, by days ago.
const FLAGSHIP_RANKS = {
  2: 5,
  3: 9,
  44: 17,
  45: 10,
  46: 7,
  47: 3,
  48: 4,
  49: 12,
  84: 11,
  150: 15,
  151: 8,
  152: 6,
  153: 9,
  154: 14,
};

function getName(project) {
  return project.fullName.split('/')[1];
}

/** Returns a number in [0, 1) that depends only on the project and `seed`. */
function getRandom(project, seed) {
  const value = Math.sin(project.stars * 12.9898 + seed * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

/** Returns 'all' on the all-languages daily list, 'language' on only its language's, or null. */
function computeListing(project, daysAgo) {
  const name = getName(project);
  if (FIXED_LISTS[daysAgo]?.[name]) {
    return 'all';
  }
  if (name === 'pagefold') {
    return FLAGSHIP_RANKS[daysAgo] ? 'all' : null;
  }
  if (
    DEBUT_NAMES.includes(name) ||
    daysAgo >= project.ageDays ||
    (name === RETURN.name && daysAgo <= RETURN.absentDays)
  ) {
    return null;
  }
  const runLength = 3 + (project.stars % 7);
  const chance = getRandom(project, Math.floor(daysAgo / runLength));
  if (!FIXED_LISTS[daysAgo] && chance < 0.25 + project.stars / 60000) {
    return 'all';
  }
  return (chance < 0.7 || daysAgo === 0) &&
    LIST_LANGUAGES.includes(project.language)
    ? 'language'
    : null;
}

function computeStarGain(project, daysAgo) {
  const name = getName(project);
  const variation = 0.5 + getRandom(project, daysAgo + 0.5);
  if (daysAgo >= project.ageDays) {
    return 0;
  }
  if (FIXED_LISTS[daysAgo]?.[name]) {
    return FIXED_LISTS[daysAgo][name];
  }
  if (name === 'pagefold' && FLAGSHIP_RANKS[daysAgo]) {
    return 1580 - FLAGSHIP_RANKS[daysAgo] * 65;
  }
  const share =
    {all: 1, language: 0.3}[computeListing(project, daysAgo)] ?? 0.2;
  return Math.ceil(
    (project.stars / Math.min(project.ageDays + 60, 260)) * share * variation,
  );
}

const timelines = new Map();

/** Returns a project's `{listing, gain}` for each day, today first. */
function getTimeline(project) {
  if (!timelines.has(project)) {
    timelines.set(
      project,
      createRange(DAY_COUNT + PERIOD_DAYS.monthly).map(daysAgo => ({
        listing: computeListing(project, daysAgo),
        gain: computeStarGain(project, daysAgo),
      })),
    );
  }
  return timelines.get(project);
}

function sumStarGains(project, daysAgo, dayCount) {
  return sumBy(
    getTimeline(project).slice(daysAgo, daysAgo + dayCount),
    day => day.gain,
  );
}

function rankProjects(daysAgo, period, language) {
  const dayCount = PERIOD_DAYS[period];
  const listed = CATALOG.filter(
    project =>
      (!language || project.language === language) &&
      getTimeline(project)
        .slice(daysAgo, daysAgo + dayCount)
        .some(({listing}) => (language ? listing : listing === 'all')),
  );
  const ranked = sortBy(
    listed,
    project => sumStarGains(project, daysAgo, dayCount),
    'desc',
  );
  if (period !== 'daily' || language) {
    return ranked.slice(0, 20);
  }
  if (FIXED_LISTS[daysAgo]) {
    return sortBy(ranked, project =>
      Object.keys(FIXED_LISTS[daysAgo]).indexOf(getName(project)),
    );
  }
  const others = ranked.filter(project => getName(project) !== 'pagefold');
  others.splice(
    FLAGSHIP_RANKS[daysAgo] - 1,
    0,
    ...ranked.filter(project => !others.includes(project)),
  );
  return others.slice(0, 20);
}

/** Returns one trending list as history rows. A null `language` is the all-languages list. */
function listTrendingRows(daysAgo, period, language) {
  return rankProjects(daysAgo, period, language).map((project, index) => {
    const stars = Math.max(
      project.stars - sumStarGains(project, 0, daysAgo),
      50,
    );
    return {
      date: new Date(Date.now() - daysAgo * DAY_MS).toISOString().slice(0, 10),
      period,
      list_language: language,
      rank: index + 1,
      full_name: project.fullName,
      description: project.description,
      language: project.language,
      stars,
      forks: Math.round(stars / 14),
      period_stars: sumStarGains(project, daysAgo, PERIOD_DAYS[period]),
    };
  });
}

/** Writes the sample lists, oldest first and ending today (UTC), as uncompressed JSON Lines. */
function writeSampleHistory(filePath) {
  const rows = createRange(DAY_COUNT)
    .reverse()
    .filter(daysAgo => !UNOBSERVED_DAYS_AGO.includes(daysAgo))
    .flatMap(daysAgo =>
      Object.keys(PERIOD_DAYS).flatMap(period =>
        [null, ...LIST_LANGUAGES].flatMap(language =>
          listTrendingRows(daysAgo, period, language),
        ),
      ),
    );
  fs.writeFileSync(
    filePath,
    rows.map(row => `${JSON.stringify(row)}\n`).join(''),
  );
}

module.exports = {
  LIST_LANGUAGES,
  computeStarGain,
  listTrendingRows,
  writeSampleHistory,
};
