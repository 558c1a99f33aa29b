import {getIssuePermissions} from '../issue_permissions';

/** Returns what the user `login` may do with the REST `pullRequest`, whose issue side is `issue`. */
export function getPullPermissions({repository, issue, pullRequest, login}) {
  const permissions = getIssuePermissions({repository, issue, login});
  const isOpen = pullRequest.state === 'open';
  const isRestorable = !pullRequest.merged_at && Boolean(pullRequest.head.repo);
  return {
    canReview: isOpen && permissions.canComment,
    canRequestReviewers: isOpen && permissions.canEditMetadata,
    canMerge:
      isOpen && permissions.canEdit && Boolean(repository.permissions?.push),
    canChangeDraft: isOpen && permissions.canEdit,
    canClose: isOpen && permissions.canClose,
    canReopen: !isOpen && isRestorable && permissions.canReopen,
  };
}
