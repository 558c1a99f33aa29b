const fs = require('node:fs');
const path = require('node:path');
const {addRelease} = require('../github/model/releases');
const {
  addRepository,
  commitFiles,
  findRepository,
} = require('../github/model/repositories');
const {formatTimestamp} = require('../github/time');
const {addRoutineCommits} = require('./projects');

function readFiles(directory, fileNames, prefix = '') {
  return Object.fromEntries(
    fileNames.map(fileName => [
      prefix + fileName,
      fs.readFileSync(path.join(directory, fileName)),
    ]),
  );
}

function createRecordedHistory(state, repository, directory, metadata) {
  const {readme_file: readmeFile, manifest_files: manifestFiles} = metadata;
  // Only the names of the other root files were recorded, so they are empty.
  const emptyFiles = metadata.root_files.map(name => [
    name.endsWith('/') ? `${name}.gitkeep` : name,
    '',
  ]);
  const files = {
    ...Object.fromEntries(emptyFiles),
    ...readFiles(directory, manifestFiles),
  };
  if (readmeFile) {
    delete files[readmeFile];
    files[metadata.readme_source_path] = fs.readFileSync(
      path.join(directory, readmeFile),
    );
  }
  commitFiles(repository, {
    message: 'Import the recorded files',
    files,
    date: repository.createdAt,
  });
  addRoutineCommits(repository, {
    count: metadata.commit_count_last_30_days,
    spanDays: 30,
    lastDate: repository.pushedAt,
  });
  if (metadata.newest_tag) {
    addRelease(state, repository, {
      tag: metadata.newest_tag,
      publishedAt: formatTimestamp(metadata.newest_tag_date),
    });
  }
}

function addRecordedRepository(state, directory) {
  const metadata = JSON.parse(
    fs.readFileSync(path.join(directory, 'metadata.json'), 'utf8'),
  );
  addRepository(state, {
    fullName: metadata.full_name,
    description: metadata.description,
    language: metadata.language,
    license: metadata.license,
    starCount: metadata.stars,
    forkCount: metadata.forks,
    createdAt: formatTimestamp(metadata.first_commit_date),
    pushedAt: formatTimestamp(metadata.last_commit_date),
    getStarGain: () => Math.round((metadata.stars_gained_in_month ?? 0) / 30),
    createHistory: repository =>
      createRecordedHistory(state, repository, directory, metadata),
  });
}

function addRecordedTemplates(state, directory) {
  const fullName = path.basename(directory).replace('__', '/');
  const repository =
    findRepository(state, fullName) ?? addRepository(state, {fullName});
  const {createHistory} = repository;
  repository.createHistory = () => {
    createHistory?.(repository);
    commitFiles(repository, {
      message: 'Add the issue templates',
      date: repository.pushedAt,
      files: readFiles(
        directory,
        fs.readdirSync(directory),
        '.github/ISSUE_TEMPLATE/',
      ),
    });
  };
}

function listDirectories(parent) {
  const entries = fs.existsSync(parent)
    ? fs.readdirSync(parent, {withFileTypes: true})
    : [];
  return entries
    .filter(entry => entry.isDirectory())
    .map(entry => path.join(parent, entry.name));
}

/** Serves `repositories/*` and `issue_templates/*` of `sampleDataDirectory` as repositories. */
function addRecordedRepositories(state, sampleDataDirectory) {
  listDirectories(path.join(sampleDataDirectory, 'repositories')).forEach(
    directory => addRecordedRepository(state, directory),
  );
  listDirectories(path.join(sampleDataDirectory, 'issue_templates')).forEach(
    directory => addRecordedTemplates(state, directory),
  );
}

module.exports = {addRecordedRepositories};
