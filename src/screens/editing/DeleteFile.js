import {observer} from 'mobx-react-lite';
import {createEditableFileRequest} from '../../api/github/editable_files';
import EmptyState from '../../components/states/empty_state';
import ResourceView from '../../components/states/resource_view';
import {useResource} from '../../hooks/use_resource';
import {getBaseName} from '../../utils/file_paths';
import CommitBar from './commit_bar';
import {REFUSALS, isFileAbsent} from './file_refusals';
import {leaveFile} from './leave_file';
import LocationBar from './location_bar';
import {useFileDraft} from './use_file_draft';
import WriteGate from './write_gate';

function DeleteFile({navigation, route}) {
  const {repoFullName, branch, path} = route.params;
  const resource = useResource(
    createEditableFileRequest({repoFullName, ref: branch, path}),
  );
  const draft = useFileDraft(route, null);
  const file = resource.data;

  function renderContent() {
    return isFileAbsent(file) ? (
      <EmptyState {...REFUSALS[file.refusal]} />
    ) : (
      <EmptyState
        icon="trash"
        title={`Delete ${getBaseName(path)}?`}
        message="A commit removes the file. Its earlier versions stay in the repository’s history."
      />
    );
  }

  return (
    <WriteGate repoFullName={repoFullName}>
      <LocationBar {...route.params} />
      <ResourceView resource={resource}>{renderContent}</ResourceView>
      <CommitBar
        label="Review and delete"
        variant="danger"
        isHidden={!file || isFileAbsent(file)}
        draft={draft}
        createChange={() => ({
          path,
          sha: file.sha,
          oldText: file.text,
          text: null,
        })}
        onReload={resource.refresh}
        onCommitted={() => leaveFile(navigation)}
      />
    </WriteGate>
  );
}

export default observer(DeleteFile);
