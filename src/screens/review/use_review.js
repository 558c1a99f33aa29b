import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';
import {createRepositoryRequest} from '../../api/github/repositories';
import {createReviewCommentsRequest} from '../../api/github/review_comments';
import {createThreadStatesRequest} from '../../api/github/review_threads';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {getIssuePermissions} from '../../utils/issue_permissions';
import {createAnnotations, groupThreads} from '../../utils/review/threads';
import {useReviewDrafts} from './use_review_drafts';

/** Reloads, once for each new set of heads, when the reads disagree about the head. */
function useHeadAgreement(shas, resources) {
  const distinctShas = [...new Set(shas.filter(Boolean))].sort();
  const isSettled = resources.every(resource => !resource.isFetching);
  const hasLoaded = resources.some(resource => resource.isComplete);
  const reloadedShas = useRef(null);
  useEffect(() => {
    const key = distinctShas.join();
    const needsReload = distinctShas.length > 1 && reloadedShas.current !== key;
    if (needsReload && isSettled && hasLoaded) {
      reloadedShas.current = key;
      resources.forEach(resource => resource.load());
    }
  });
}

/** The composer saves each keystroke, which must not rebuild the diff that it covers. */
function useCommentsWhileFocused(unsent) {
  const comments = useRef([]);
  if (useIsFocused()) {
    comments.current = unsent.comments;
  }
  return comments.current;
}

/**
 * Loads the threads of a REST pull request and places them in its files. The calling
 * component must be an `observer`.
 *
 * @param {{relatedResources: object[]}} options `relatedResources` are those that `pullRequest` comes from.
 */
export function useReview({
  repoFullName,
  pullRequest,
  filesResource,
  relatedResources,
}) {
  const {number} = pullRequest;
  const headSha = pullRequest.head.sha;
  const login = useStore().session.account?.login;
  const commentsResource = useResource(
    createReviewCommentsRequest(repoFullName, number),
  );
  const statesResource = useResource(
    login ? createThreadStatesRequest(repoFullName, number) : null,
  );
  const repository = useResource(createRepositoryRequest(repoFullName)).data;
  const unsent = useReviewDrafts(repoFullName, number);

  const files = filesResource.items;
  const comments = commentsResource.items;
  const drafts = useCommentsWhileFocused(unsent);
  const hasAllFiles = filesResource.hasData && !filesResource.hasMore;
  const threads = useMemo(() => groupThreads(comments), [comments]);
  const annotations = useMemo(
    () => createAnnotations({files, threads, drafts, headSha, hasAllFiles}),
    [files, threads, drafts, headSha, hasAllFiles],
  );
  const ownResources = [filesResource, commentsResource, statesResource];
  const resources = [...ownResources, ...relatedResources];
  useHeadAgreement(
    [
      headSha,
      ...files.map(file => file.commitSha),
      ...threads.map(thread => thread.position.line && thread.commitSha),
    ],
    resources,
  );
  const {canComment, canReact} = getIssuePermissions({
    repository,
    issue: pullRequest,
    login,
  });

  return {
    repoFullName,
    number,
    login,
    headSha,
    canComment,
    canReact,
    files,
    annotations,
    unsent,
    filesResource,
    commentsResource,
    statesResource,
    resources,
  };
}
