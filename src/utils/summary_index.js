import {normalizeRepoFullName} from './repository_names';

/**
 * Returns `findSummary({repoId, repoFullName})`. The id wins, so a renamed
 * repository is found, and one that took over another's name is not.
 */
export function createSummaryIndex(summaries) {
  const summariesById = new Map();
  const summariesByName = new Map();
  for (const summary of summaries) {
    if (summary.repoId !== null) {
      summariesById.set(summary.repoId, summary);
    }
    summariesByName.set(normalizeRepoFullName(summary.repoFullName), summary);
  }
  return function findSummary({repoId, repoFullName}) {
    const namesake = summariesByName.get(normalizeRepoFullName(repoFullName));
    const isOtherRepository = repoId && namesake?.repoId;
    return (
      summariesById.get(repoId) ?? (isOtherRepository ? undefined : namesake)
    );
  };
}
