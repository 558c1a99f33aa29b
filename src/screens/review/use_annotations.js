import {useIsFocused} from '@react-navigation/native';
import {when} from 'mobx';
import {useEffect, useMemo, useRef} from 'react';
import {createAnnotations, groupThreads} from '../../utils/review/threads';

/** Reloads, once for each new set of heads, when the reads disagree about the head. */
function useHeadAgreement(shas, resources) {
  const distinctShas = [...new Set(shas.filter(Boolean))].sort();
  const conflictKey = distinctShas.length > 1 ? distinctShas.join() : null;
  useEffect(() => {
    if (!conflictKey) {
      return undefined;
    }
    return when(
      () =>
        resources.every(resource => !resource.isFetching) &&
        resources.some(resource => resource.isComplete),
      () => resources.forEach(resource => resource.load()),
    );
  }, [conflictKey, resources]);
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
 * Returns the threads of `review` and the `unsent` comments as the annotations of its diff.
 * The calling component must be an `observer`.
 */
export function useAnnotations({review, unsent, headSha}) {
  const {filesResource, commentsResource, resources} = review;
  const files = filesResource.items;
  const comments = commentsResource.items;
  const drafts = useCommentsWhileFocused(unsent);
  const hasAllFiles = filesResource.hasData && !filesResource.hasMore;
  const threads = useMemo(() => groupThreads(comments), [comments]);
  useHeadAgreement(
    [
      headSha,
      ...files.map(file => file.commitSha),
      ...threads.map(thread => thread.position.line && thread.commitSha),
    ],
    resources,
  );
  return useMemo(
    () => createAnnotations({files, threads, drafts, headSha, hasAllFiles}),
    [files, threads, drafts, headSha, hasAllFiles],
  );
}
