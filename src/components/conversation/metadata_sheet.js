import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {createIssueRequest, updateIssue} from '../../api/github/issues';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {
  haveSameValues,
  rebaseSelection,
  toggleValue,
} from '../../utils/selections';
import SubmitButton from '../controls/submit_button';
import PickerSheet from '../sheets/picker_sheet';
import {getFieldValues} from './metadata_fields';

/** The issue's own choices come first. They may be closed or no longer listed. */
function getOptions(field, issue, listedItems) {
  const options = [...field.getItems(issue), ...listedItems].map(
    field.getOption,
  );
  return [...new Map(options.map(each => [each.value, each])).values()];
}

/** Edits one of the fields in metadata_fields.js. */
function MetadataSheet({conversation, field, isOpen, onClose}) {
  const {api, messages} = useStore();
  const {repoFullName, number, issue, issueResource} = conversation;
  const resource = useResource(isOpen && field.createRequest(repoFullName));
  const [edit, setEdit] = useState(null);
  const storedValues = getFieldValues(field, issue);
  const {before, after} = edit ?? {before: storedValues, after: storedValues};
  const isOverLimit = after.length > field.maxCount;

  // A write replaces the whole set, which would undo changes made since the issue was read.
  async function fetchRebasedValues() {
    const currentIssue = await api.fetchBody(
      createIssueRequest(repoFullName, number),
    );
    const current = getFieldValues(field, currentIssue);
    return rebaseSelection({before, after, current});
  }

  const write = useWrite(
    async () => {
      const values = field.isSingle ? after : await fetchRebasedValues();
      const storedIssue = await updateIssue(api, {
        repoFullName,
        number,
        changes: field.buildChanges(values),
      });
      issueResource.updateBodies(() => storedIssue);
      onClose();
      if (!haveSameValues(values, getFieldValues(field, storedIssue))) {
        messages.showToast({
          text: `GitHub did not keep your change to the ${field.title.toLowerCase()}`,
        });
      }
    },
    {showsErrorInline: true},
  );

  function toggleOption(value) {
    const values = toggleValue(after, value);
    setEdit({before, after: field.isSingle ? values.slice(-1) : values});
  }

  function resetAndClose() {
    setEdit(null);
    write.clearError();
    onClose();
  }

  return (
    <PickerSheet
      isOpen={isOpen}
      onClose={resetAndClose}
      title={field.title}
      emptyText={field.emptyText}
      resource={resource}
      options={resource.hasData ? getOptions(field, issue, resource.items) : []}
      selectedValues={after}
      onSelect={toggleOption}
      footer={
        <SubmitButton
          write={write}
          label={isOverLimit ? `Choose at most ${field.maxCount}` : 'Save'}
          isDisabled={isOverLimit || haveSameValues(before, after)}
        />
      }
    />
  );
}

export default observer(MetadataSheet);
