import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useStore} from '../../hooks/use_store';

/**
 * Returns the head that a review or a merge may cover: the first one that stayed on the
 * PullRequest screen, until `showNewCommits`. The calling component must be an `observer`.
 */
export function useSeenHeadSha(pullResource) {
  const {connection} = useStore();
  const {seenHeadSha} = useRoute().params;
  const [firstSha, setFirstSha] = useState(null);
  const headSha = pullResource.data?.head.sha;
  // A cached head is replaced at once, unless it cannot be revalidated.
  const isSettled = () =>
    pullResource.isComplete || pullResource.error || !connection.isOnline;
  if (headSha && !firstSha && isSettled()) {
    setFirstSha(headSha);
  }
  return seenHeadSha ?? firstSha ?? headSha;
}

/** Shows the Commits tab of the nearest PullRequest screen, which then counts `headSha` as seen. */
export function showNewCommits(navigation, headSha) {
  navigation.popTo(
    'PullRequest',
    {tab: 'commits', seenHeadSha: headSha},
    {merge: true},
  );
}
