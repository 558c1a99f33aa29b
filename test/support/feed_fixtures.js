const SCORES = {
  pain: 8,
  clarity: 9,
  value: 9,
  momentum30: 10,
  activity: 8,
  freshness: 9,
};

const REPOSITORY = {
  repoFullName: 'acme/pagefold',
  repoId: 1,
  summary: 'Converts PDF and Office files to clean Markdown.',
  language: 'Python',
  stars: 21400,
  scores: SCORES,
  totalScore: 8.8,
  isProvisional: false,
};

export function buildTrendingItem(overrides) {
  return {
    ...REPOSITORY,
    rank: 1,
    rankChange: 2,
    isFirstAppearance: false,
    starsToday: 2841,
    ...overrides,
  };
}

export function buildTrending(overrides) {
  return {
    period: 'daily',
    language: null,
    date: '2027-01-10',
    updatedAt: new Date().toISOString(),
    rankingSource: 'github',
    availableLanguages: ['C', 'C#', 'C++', 'Go', 'Java', 'Python', 'Rust'],
    items: [buildTrendingItem()],
    ...overrides,
  };
}

export function buildInsight(overrides) {
  return {
    ...REPOSITORY,
    evidence: {
      pain: ['The README names the problem that it solves'],
      clarity: ['Has install steps and an example'],
      value: ['21,400 stars'],
      momentum30: ['18,200 stars in the last 30 days'],
      activity: ['98 commits in the last 30 days'],
      freshness: ['Created 5 months ago'],
    },
    appearances: 16,
    bestRank: 1,
    streakDays: 4,
    starsGainedTrending: 18200,
    rankListLanguage: null,
    currentRank: 1,
    previousRank: 3,
    updatedAt: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}

export function buildDeepDive(overrides) {
  return {
    repoFullName: REPOSITORY.repoFullName,
    techStack: ['Python', 'FastAPI'],
    coreFeatures: ['Keeps tables and headings.'],
    useCases: ['Index an archive of invoices.'],
    isProvisional: false,
    ...overrides,
  };
}

export function buildSummary(overrides) {
  const {repoFullName, repoId, summary, totalScore} = REPOSITORY;
  return {
    repoFullName,
    repoId,
    summary,
    totalScore,
    currentRank: 1,
    rankListLanguage: null,
    ...overrides,
  };
}
