import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import DiscardDraftButton from '../../components/header/discard_draft_button';
import Banner from '../../components/states/banner';
import EmptyState from '../../components/states/empty_state';
import ResourceBanner from '../../components/states/resource_banner';
import ResourceView from '../../components/states/resource_view';
import {LinesSkeleton} from '../../components/states/skeleton';
import {getEditorText, restoreFileText} from '../../utils/text_files';
import CodeEditor from './code_editor';
import CommitBar from './commit_bar';
import ConflictResolver from './conflict_resolver';
import {REFUSALS} from './file_refusals';
import LocationBar from './location_bar';
import {useFileEdit} from './use_file_edit';
import WriteGate from './write_gate';

function EditFile({navigation, route}) {
  const {repoFullName, path} = route.params;
  const edit = useFileEdit(route);
  const {resource, draft, reload, regions} = edit;
  const base = draft.value?.base ?? resource.data;
  const baseText = useMemo(() => getEditorText(base?.text ?? ''), [base]);
  const text = draft.value?.text ?? baseText;
  const isEditing = base && !base.refusal && !regions;

  function renderWithoutEditor() {
    return regions ? (
      <ConflictResolver
        regions={regions}
        onResolve={edit.resolveConflicts}
        onCancel={edit.cancelMerge}
      />
    ) : (
      <ResourceView resource={resource} skeleton={<LinesSkeleton />}>
        {file => <EmptyState {...REFUSALS[file.refusal]} />}
      </ResourceView>
    );
  }

  function renderEditorHeader() {
    return (
      <>
        <LocationBar {...route.params} />
        <ResourceBanner resource={resource} />
        {edit.isStale && (
          <Banner
            icon="sync"
            text="This file has changed on GitHub"
            action={{
              label: 'Re-apply',
              accessibilityLabel: 'Re-apply your edit',
              isPending: reload.isPending,
              onPress: reload.run,
            }}
          />
        )}
        {base.sha === null && (
          <Banner text="This file was deleted on GitHub. Committing creates it again." />
        )}
      </>
    );
  }

  return (
    <WriteGate repoFullName={repoFullName}>
      <DiscardDraftButton
        draft={{...draft, hasDraft: draft.hasDraft && !regions}}
      />
      {isEditing ? (
        <CodeEditor
          header={renderEditorHeader()}
          value={text}
          onChangeText={newText => edit.saveEdit(base, newText)}
        />
      ) : (
        <>
          <LocationBar {...route.params} />
          {renderWithoutEditor()}
        </>
      )}
      <CommitBar
        isHidden={!isEditing}
        isDisabled={!draft.hasDraft || reload.isPending}
        draft={draft}
        createChange={() => ({
          path,
          sha: base.sha,
          oldText: base.sha === null ? '' : base.text,
          text: restoreFileText(base.text, text),
        })}
        reloadLabel="Reload and re-apply"
        onReload={reload.run}
        onPathError={reload.run}
        onCommitted={() => navigation.goBack()}
      />
    </WriteGate>
  );
}

export default observer(EditFile);
