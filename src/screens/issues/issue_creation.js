import {createIssueCreationPermissionRequest} from '../../api/github/issues';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {normalizeRepoFullName} from '../../utils/repository_names';

export const ISSUES_DISABLED = {
  icon: 'circle-slash',
  title: 'Issues are turned off',
  message: 'The README may say where to report a problem.',
};

const ARCHIVED = {
  icon: 'archive',
  title: 'This repository is archived',
  message: 'It is read-only and takes no new issues.',
};

const COLLABORATORS_ONLY = {
  icon: 'lock',
  title: 'You cannot open issues here',
  message: 'This repository limits who may create them.',
};

/**
 * Returns the EmptyState props that say why `repository` takes no issue from the
 * user, or null. The calling component must be an `observer`.
 */
export function useCreationRestriction(repository) {
  const {session} = useStore();
  const needsCheck = session.isSignedIn && !repository.permissions?.push;
  const permission = useResource(
    needsCheck && createIssueCreationPermissionRequest(repository.full_name),
  );
  if (repository.archived) {
    return ARCHIVED;
  }
  if (!repository.has_issues) {
    return ISSUES_DISABLED;
  }
  return permission.data?.repository.viewerCanCreateIssues === false
    ? COLLABORATORS_ONLY
    : null;
}

export function getIssueDraftKey(repoFullName, template) {
  return `issue/${normalizeRepoFullName(repoFullName)}/new/${template.fileName}`;
}
