import {useDraft} from '../../hooks/use_draft';
import {useStore} from '../../hooks/use_store';
import {normalizeRepoFullName} from '../../utils/repository_names';

/**
 * Returns the draft of a file screen's `route`. `commitDraft` holds what was typed
 * in the commit sheet, and `clear` discards both.
 */
export function useFileDraft({name, params}, initialValue) {
  const {drafts} = useStore();
  const {repoFullName, branch, path = params.directory} = params;
  const key = `file/${JSON.stringify([name, normalizeRepoFullName(repoFullName), branch, path])}`;
  const draft = useDraft(key, initialValue);
  const commitDraft = useDraft(`${key}/commit`, {});
  const getValue = () => drafts.getDraft(key);
  const renderedValue = getValue();

  function clear() {
    draft.clear();
    commitDraft.clear();
  }

  /** Keeps what was typed since this render, such as during a slow commit. */
  function clearIfUnchanged() {
    if (getValue() === renderedValue) {
      clear();
    }
  }

  return {...draft, commitDraft, getValue, clear, clearIfUnchanged};
}
