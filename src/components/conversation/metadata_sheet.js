import {updateIssue} from '../../api/github/issues';
import {useStore} from '../../hooks/use_store';
import {haveSameValues, rebaseSelection} from '../../utils/selections';
import {getFieldValues} from './metadata_fields';
import SelectionSheet from './selection_sheet';

/** Edits one of the fields in metadata_fields.js. */
export default function MetadataSheet({conversation, field, isOpen, onClose}) {
  const {api, messages} = useStore();
  const {repoFullName, number, issue, issueResource} = conversation;

  // A write replaces the whole set, which would undo changes made since the issue was read.
  async function fetchRebasedValues(edit) {
    const currentIssue = await api.fetchBody(issueResource.request);
    return rebaseSelection({
      ...edit,
      current: getFieldValues(field, currentIssue),
    });
  }

  async function saveValues(edit) {
    const values = field.isSingle ? edit.after : await fetchRebasedValues(edit);
    const storedIssue = await updateIssue(api, {
      repoFullName,
      number,
      changes: field.buildChanges(values),
    });
    issueResource.updateBodies(() => storedIssue);
    if (!haveSameValues(values, getFieldValues(field, storedIssue))) {
      messages.showToast({
        text: `GitHub did not keep your change to the ${field.title.toLowerCase()}`,
      });
    }
  }

  // The issue's own choices come first. They may be closed or no longer listed.
  function getOptions(items) {
    return [...field.getItems(issue), ...items].map(field.getOption);
  }

  return (
    <SelectionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={field.title}
      emptyText={field.emptyText}
      request={field.createRequest(repoFullName)}
      getOptions={getOptions}
      storedValues={getFieldValues(field, issue)}
      isSingle={field.isSingle}
      maxCount={field.maxCount}
      onSave={saveValues}
    />
  );
}
