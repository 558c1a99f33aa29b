import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from '../../hooks/use_store';

/**
 * Returns the head that a review or a merge may cover: the first one that stayed on the
 * PullRequest screen, until `showNewCommits`. The calling component must be an `observer`.
 */
export function useSeenHeadSha(pullResource) {
  const navigation = useNavigation();
  const {connection} = useStore();
  const {seenHeadSha} = useRoute().params;
  const headSha = pullResource.data.head.sha;
  // A cached head is replaced at once, unless it cannot be revalidated.
  const isSettled =
    pullResource.isComplete ||
    Boolean(pullResource.error) ||
    !connection.isOnline;

  useEffect(() => {
    if (isSettled && !seenHeadSha) {
      navigation.setParams({seenHeadSha: headSha});
    }
  }, [navigation, isSettled, seenHeadSha, headSha]);

  return seenHeadSha ?? headSha;
}

/** Shows the Commits tab of the nearest PullRequest screen, which then counts `headSha` as seen. */
export function showNewCommits(navigation, headSha) {
  navigation.popTo(
    'PullRequest',
    {tab: 'commits', seenHeadSha: headSha},
    {merge: true},
  );
}
