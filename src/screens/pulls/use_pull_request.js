import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';
import {createChecksRequest} from '../../api/github/checks';
import {createMergeRulesRequest} from '../../api/github/merges';
import {createPullRequestRequest} from '../../api/github/pulls';
import {createVerdictsRequest} from '../../api/github/reviewers';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {summarizeChecks} from '../../utils/pulls/checks';
import {getMergeStatus} from '../../utils/pulls/merge_status';
import {listReviewers} from '../../utils/pulls/reviewers';

const FIRST_POLL_DELAY_MS = 1000;
const MAX_POLL_DELAY_MS = 30000;
// Signed out, GitHub allows 60 requests an hour and counts a 304 among them.
const SIGNED_OUT_POLL_COUNT = 3;

/** Reloads `resources` at growing intervals while `isWaiting` and the screen is focused. */
function usePolling(resources, isWaiting) {
  const {connection, session} = useStore();
  const isActive = useIsFocused() && connection.isOnline && isWaiting;
  const maxPollCount = session.isSignedIn ? Infinity : SIGNED_OUT_POLL_COUNT;
  const resourcesRef = useRef(resources);
  resourcesRef.current = resources;

  useEffect(() => {
    let timer;
    function schedulePoll(pollCount) {
      const delayMs = Math.min(
        FIRST_POLL_DELAY_MS * 2 ** pollCount,
        MAX_POLL_DELAY_MS,
      );
      if (isActive && pollCount < maxPollCount) {
        timer = setTimeout(() => {
          resourcesRef.current
            .filter(resource => !resource.isFetching)
            .forEach(resource => resource.load());
          schedulePoll(pollCount + 1);
        }, delayMs);
      }
    }
    schedulePoll(0);
    return () => clearTimeout(timer);
  }, [isActive, maxPollCount]);
}

/**
 * Loads a pull request with its checks, reviewers and merge status, and polls while
 * GitHub is still working on them. `pullRequest` and the values derived from it are
 * undefined until it has loaded. The calling component must be an `observer`.
 */
export function usePullRequest(repoFullName, number) {
  const {session} = useStore();
  const pullResource = useResource(
    createPullRequestRequest(repoFullName, number),
  );
  const pullRequest = pullResource.data;
  const verdicts = useResource(createVerdictsRequest(repoFullName, number));
  const rulesResource = useResource(
    session.isSignedIn && createMergeRulesRequest(repoFullName, number),
  );
  const checks = useResource(
    pullRequest && createChecksRequest(repoFullName, pullRequest.head.sha),
  );
  const resources = useMemo(
    () => [pullResource, rulesResource, checks, verdicts],
    [pullResource, rulesResource, checks, verdicts],
  );
  const rules = rulesResource.data;
  const checkSummary = checks.data && summarizeChecks(checks.data);
  const reviewers = pullRequest && listReviewers(pullRequest, verdicts.items);
  const mergeStatus =
    pullRequest &&
    getMergeStatus({pullRequest, rules, checkSummary, reviewers});

  const hasRunningChecks =
    session.isSignedIn &&
    pullRequest?.state === 'open' &&
    checks.data?.checks.some(check => check.state === 'pending');
  usePolling([pullResource], mergeStatus?.kind === 'unknown');
  // Update branch finishes after its reply.
  usePolling(
    [pullResource],
    Boolean(rules?.viewerCanUpdateBranch) && mergeStatus?.kind === 'behind',
  );
  usePolling(
    [pullResource, rulesResource, checks],
    Boolean(hasRunningChecks) || mergeStatus?.kind === 'queued',
  );

  return {
    repoFullName,
    number,
    pullRequest,
    rules,
    checkSummary,
    reviewers,
    mergeStatus,
    pullResource,
    rulesResource,
    checks,
    verdicts,
    resources,
  };
}
