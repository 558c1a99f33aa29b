const {addAccounts} = require('./accounts');
const {addProjects} = require('./projects');
const {addRecordedRepositories} = require('./recorded_repositories');

/** Fills an empty state of the fake GitHub. */
function addSampleData(state, sampleDataDirectory) {
  addAccounts(state);
  addProjects(state);
  if (sampleDataDirectory) {
    addRecordedRepositories(state, sampleDataDirectory);
  }
}

module.exports = {addSampleData};
