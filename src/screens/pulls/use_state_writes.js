import {setPullRequestDraft, setPullRequestState} from '../../api/github/pulls';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';

/**
 * Returns the writes that close or reopen a pull request and change its draft state.
 * The calling component must be an `observer`.
 */
export function useStateWrites({repoFullName, number, pullResource}) {
  const {api} = useStore();

  const stateWrite = useWrite(async state => {
    const storedPullRequest = await setPullRequestState(api, {
      repoFullName,
      number,
      state,
    });
    pullResource.updateBodies(() => storedPullRequest);
  });

  const draftWrite = useWrite(async isDraft => {
    await setPullRequestDraft(api, {
      nodeId: pullResource.data.node_id,
      isDraft,
    });
    pullResource.updateBodies(body => ({...body, draft: isDraft}));
  });

  return {stateWrite, draftWrite};
}
