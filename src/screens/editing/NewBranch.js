import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {createBranch} from '../../api/github/repository_writes';
import Form from '../../components/controls/form';
import SubmitButton from '../../components/controls/submit_button';
import RefPickerSheet from '../../components/sheets/ref_picker_sheet';
import ResourceView from '../../components/states/resource_view';
import {useDraft} from '../../hooks/use_draft';
import {useDraftSubmission} from '../../hooks/use_draft_submission';
import {useRepository} from '../../hooks/use_repository';
import {useStore} from '../../hooks/use_store';
import {cleanName, getBranchNameError} from '../../utils/git_names';
import {formatRef} from '../../utils/refs';
import {normalizeRepoFullName} from '../../utils/repository_names';
import BranchNameField from './branch_name_field';
import {getFieldError, omitFieldError, requireValidInput} from './field_errors';
import PickerField from './picker_field';
import WriteGate from './write_gate';

function NewBranch({navigation, route}) {
  const {api} = useStore();
  const {repoFullName} = route.params;
  const repository = useRepository(repoFullName);
  const draft = useDraft(
    `new-branch/${normalizeRepoFullName(repoFullName)}`,
    '',
  );
  const [chosenRef, setChosenRef] = useState(route.params.sourceRef);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sourceRef = chosenRef ?? repository.data?.default_branch;
  const name = cleanName(draft.value);
  const write = useDraftSubmission(draft, {
    onSubmit: async () => {
      requireValidInput('branchName', getBranchNameError(name));
      await createBranch(api, {repoFullName, name, sourceRef});
    },
    onDone: () =>
      navigation.replace('Repository', {repoFullName, ref: name, tab: 'code'}),
  });

  function renderForm() {
    return (
      <Form
        footer={
          <SubmitButton label="Create branch" write={omitFieldError(write)} />
        }>
        <BranchNameField
          autoFocus
          value={draft.value}
          onChangeText={text => {
            draft.setValue(text);
            write.clearError();
          }}
          error={getFieldError(write, 'branchName')}
        />
        <PickerField
          label="Start from"
          icon="git-branch"
          value={formatRef(sourceRef)}
          onPress={() => setIsPickerOpen(true)}
        />
      </Form>
    );
  }

  return (
    <WriteGate repoFullName={repoFullName}>
      <ResourceView resource={repository} layout="fill">
        {renderForm}
      </ResourceView>
      <RefPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Start from"
        repoFullName={repoFullName}
        selectedRef={sourceRef}
        onSelect={setChosenRef}
      />
    </WriteGate>
  );
}

export default observer(NewBranch);
