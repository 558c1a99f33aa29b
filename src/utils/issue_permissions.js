/**
 * Returns what the user `login` may do with a REST issue or pull request. Nothing
 * is allowed while `repository` or `issue` is undefined, or `login` is.
 */
export function getIssuePermissions({repository, issue, login}) {
  const canAct = Boolean(login && repository && issue && !repository.archived);
  const canPush = canAct && Boolean(repository.permissions?.push);
  const canTriage =
    canPush || (canAct && Boolean(repository.permissions?.triage));
  const isAuthor = canAct && issue.user?.login === login;
  const canComment = canAct && (!issue.locked || canPush);
  return {
    canComment,
    canReact: canAct && !issue.locked,
    canEdit: canPush || (isAuthor && canComment),
    canEditMetadata: canTriage,
    canClose: canTriage || isAuthor,
    // An author cannot undo a maintainer's decision.
    canReopen: canTriage || (isAuthor && issue.closed_by?.login === login),
  };
}
