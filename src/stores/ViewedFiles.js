import {getRoot, types} from 'mobx-state-tree';
import {getFileVersion} from '../utils/review/anchors';
import {createAccountCollection} from './models/AccountCollection';

const ViewedRecord = types.model('ViewedRecord', {
  accountId: types.number,
  pullRequestId: types.number,
  files: types.array(types.model({path: types.string, version: types.string})),
});

/** The files of each pull request that the user has marked as viewed, and in which version. */
const ViewedFiles = createAccountCollection({
  name: 'viewed-files',
  type: ViewedRecord,
  label: 'list of viewed files',
  idField: 'pullRequestId',
})
  .named('ViewedFiles')
  .actions(self => ({
    /** Marks a REST file, or removes its mark. A failure is shown to the user. */
    toggleViewed(pullRequestId, file) {
      const mark = {path: file.filename, version: getFileVersion(file)};
      function getChangedRecords() {
        const record = self.getRecord(pullRequestId);
        const files = (record?.files ?? []).filter(
          ({path}) => path !== mark.path,
        );
        const wasViewed = getViewedPaths(record, [file]).size > 0;
        return [{pullRequestId, files: wasViewed ? files : [...files, mark]}];
      }
      return self
        .saveRecords(getChangedRecords)
        .catch(getRoot(self).messages.showError);
    },
  }));

/** Returns the paths of those `files` that have not changed since `record` marked them. */
export function getViewedPaths(record, files) {
  const versions = new Map(
    record?.files.map(each => [each.path, each.version]),
  );
  return new Set(
    files
      .filter(
        file =>
          versions.has(file.filename) &&
          versions.get(file.filename) === getFileVersion(file),
      )
      .map(file => file.filename),
  );
}

export default ViewedFiles;
