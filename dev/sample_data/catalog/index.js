/**
 * The projects on the sample trending lists. `ageDays`, `monthlyCommits` and `idleDays`
 * (days since the last commit) shape the git history; `problem`, `features` and `useCases`
 * fill the README, and `dependencies` the manifest.
 */
const CATALOG = [
  ...require('./applications'),
  ...require('./developer_tools'),
  ...require('./libraries'),
];

module.exports = {CATALOG};
