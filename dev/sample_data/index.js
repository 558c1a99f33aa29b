const {addAccounts} = require('./accounts');
const {addActivity} = require('./activity');
const {addIssues} = require('./issues');
const {addProjects} = require('./projects');
const {addPullRequests} = require('./pull_requests');
const {addRecordedRepositories} = require('./recorded_repositories');
const {addRepositories} = require('./repositories');

/** Fills an empty state of the fake GitHub. */
function addSampleData(state, sampleDataDirectory) {
  addAccounts(state);
  addProjects(state);
  addRepositories(state);
  addIssues(state);
  addPullRequests(state);
  addActivity(state);
  if (sampleDataDirectory) {
    addRecordedRepositories(state, sampleDataDirectory);
  }
}

module.exports = {addSampleData};
