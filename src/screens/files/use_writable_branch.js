import {createBranchRequest} from '../../api/github/branches';
import {useRepository} from '../../hooks/use_repository';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {isCommitSha} from '../../utils/refs';

/**
 * Returns the branch that `ref` names if the account may push to the repository, or
 * else null. The token's scopes are checked on commit. The caller must be an `observer`.
 */
export function useWritableBranch({repoFullName, ref}) {
  const {session} = useStore();
  const {data: repository} = useRepository(
    session.isSignedIn ? repoFullName : null,
  );
  const canPush = repository?.permissions?.push && !repository.archived;
  const isDefaultBranch = !ref || ref === repository?.default_branch;
  const branch = useResource(
    canPush && !isDefaultBranch && !isCommitSha(ref)
      ? createBranchRequest(repoFullName, ref)
      : null,
  );
  if (!canPush) {
    return null;
  }
  if (isDefaultBranch) {
    return repository.default_branch;
  }
  return branch.data?.name === ref ? ref : null;
}
