import {useState} from 'react';
import {createEditableFileRequest} from '../../api/github/editable_files';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {getEditorText} from '../../utils/text_files';
import {joinRegions, listConflicts, mergeTexts} from '../../utils/text_merge';
import {REFUSALS} from './file_refusals';
import {useFileDraft} from './use_file_draft';

/**
 * The state of editing one file. The draft is `{base: {sha, text}, text}`: it holds the
 * version that it started from, so it can be merged with any later one.
 * The calling component must be an `observer`.
 */
export function useFileEdit(route) {
  const {api, messages} = useStore();
  const {repoFullName, branch, path} = route.params;
  const request = createEditableFileRequest({repoFullName, ref: branch, path});
  const resource = useResource(request);
  const draft = useFileDraft(route, null);
  const [merge, setMerge] = useState(null);

  function saveEdit(base, text) {
    if (base.sha !== null && text === getEditorText(base.text)) {
      draft.clear();
    } else {
      draft.setValue({base, text});
    }
  }

  const reload = useWrite(async () => {
    const latest = await api.fetchBody(request);
    resource.updateBodies(() => latest);
    // Read after the request, because typing goes on meanwhile.
    const edit = draft.getValue();
    if (!edit) {
      return;
    }
    if (latest.refusal === 'missing') {
      // Committing creates the file again, with the BOM and line endings of the old text.
      saveEdit({...edit.base, sha: null}, edit.text);
      return;
    }
    if (latest.refusal) {
      throw new Error(`${REFUSALS[latest.refusal].title}. Your draft is kept.`);
    }
    const regions = mergeTexts({
      base: getEditorText(edit.base.text),
      mine: edit.text,
      theirs: getEditorText(latest.text),
    });
    if (listConflicts(regions).length > 0) {
      setMerge({latest, regions});
      return;
    }
    saveEdit(latest, joinRegions(regions));
    messages.showToast({
      text: draft.getValue()
        ? 'Your edit now applies to the latest version'
        : 'The latest version already has your edit',
    });
  });

  return {
    resource,
    draft,
    saveEdit,
    reload,
    isStale:
      draft.hasDraft &&
      resource.isComplete &&
      resource.data.sha !== draft.value.base.sha,
    regions: merge?.regions,
    cancelMerge: () => setMerge(null),
    resolveConflicts(choices) {
      saveEdit(merge.latest, joinRegions(merge.regions, choices));
      setMerge(null);
    },
  };
}
