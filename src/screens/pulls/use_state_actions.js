import {setPullRequestDraft, setPullRequestState} from '../../api/github/pulls';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';

/**
 * Returns the writes that close or reopen `pull` and change its draft state, with their
 * menu entries. The calling component must be an `observer`.
 */
export function useStateActions(pull, permissions) {
  const {api, messages} = useStore();
  const {repoFullName, number, pullRequest, pullResource} = pull;

  const stateWrite = useWrite(async state => {
    const storedPullRequest = await setPullRequestState(api, {
      repoFullName,
      number,
      state,
    });
    pullResource.updateBodies(() => storedPullRequest);
  });

  const draftWrite = useWrite(async isDraft => {
    await setPullRequestDraft(api, {nodeId: pullRequest.node_id, isDraft});
    pullResource.updateBodies(body => ({...body, draft: isDraft}));
  });

  async function confirmClose() {
    const isConfirmed = await messages.confirm({
      title: 'Close without merging?',
      message: 'The branch and the conversation are kept.',
      confirmLabel: 'Close pull request',
      isDestructive: true,
    });
    if (isConfirmed) {
      stateWrite.run('closed');
    }
  }

  const menuActions = [
    permissions.canChangeDraft && {
      title: pullRequest.draft ? 'Mark ready for review' : 'Convert to draft',
      isDisabled: draftWrite.isDisabled,
      onPress: () => draftWrite.run(!pullRequest.draft),
    },
    permissions.canClose && {
      title: 'Close pull request',
      isDestructive: true,
      isDisabled: stateWrite.isDisabled,
      onPress: confirmClose,
    },
  ];
  return {stateWrite, draftWrite, menuActions};
}
