import {observer} from 'mobx-react-lite';
import {createEditableFileRequest} from '../../api/github/editable_files';
import Form from '../../components/controls/form';
import DiscardDraftButton from '../../components/header/discard_draft_button';
import EmptyState from '../../components/states/empty_state';
import ResourceView from '../../components/states/resource_view';
import {useResource} from '../../hooks/use_resource';
import CommitBar from './commit_bar';
import {REFUSALS, isFileAbsent} from './file_refusals';
import {leaveFile} from './leave_file';
import LocationBar from './location_bar';
import PathField, {usePathValidation} from './path_field';
import {useFileDraft} from './use_file_draft';
import WriteGate from './write_gate';

function RenameFile({navigation, route}) {
  const {repoFullName, branch, path} = route.params;
  // A rename needs the blob's sha but not its content.
  const resource = useResource(
    createEditableFileRequest({repoFullName, ref: branch, path, maxBytes: 0}),
  );
  const draft = useFileDraft(route, path);
  const {
    path: newPath,
    error,
    setError,
    validate,
  } = usePathValidation(draft.value);

  function renderContent(file) {
    return isFileAbsent(file) ? (
      <EmptyState {...REFUSALS[file.refusal]} />
    ) : (
      <Form>
        <PathField
          label="New path"
          value={draft.value}
          onChangeText={draft.setValue}
          error={error}
        />
      </Form>
    );
  }

  return (
    <WriteGate repoFullName={repoFullName}>
      <DiscardDraftButton draft={draft} />
      <LocationBar {...route.params} />
      <ResourceView resource={resource} layout="fill">
        {renderContent}
      </ResourceView>
      <CommitBar
        isHidden={!resource.hasData || isFileAbsent(resource.data)}
        isDisabled={newPath === path}
        draft={draft}
        createChange={() =>
          validate() ? {path, newPath, sha: resource.data.sha} : null
        }
        onReload={resource.refresh}
        onPathError={setError}
        onCommitted={change =>
          leaveFile(navigation, [
            {
              name: 'Path',
              params: {repoFullName, ref: branch, path: change.newPath},
            },
          ])
        }
      />
    </WriteGate>
  );
}

export default observer(RenameFile);
