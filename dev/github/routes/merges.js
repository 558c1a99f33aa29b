const {randomUUID} = require('node:crypto');
const {Router} = require('express');
const {HttpError, requireFound} = require('../errors');
const {addEvent} = require('../model/issues');
const {checkMerge, mergePullRequest, updateBranch} = require('../model/merges');
const {canPush, requireWrite} = require('../model/permissions');
const {getBranchRules} = require('../model/pull_requests');
const {requirePull} = require('../requests');

const QUEUE_REFUSAL =
  'Repository rule violations found\n\nChanges must be made through the merge queue\n\n';
const ENQUEUED = {
  status: 'enqueued',
  details: {message: 'The pull request is in the merge queue.'},
};
const router = Router();

function readMergeRequest(request, defaultMethod) {
  const {context, repository, body} = request;
  const pull = requirePull(request);
  requireWrite(context, repository, 'contents', 'write');
  const method =
    !body.merge_method || body.merge_method === 'default'
      ? defaultMethod
      : body.merge_method;
  return {
    pull,
    options: {
      method,
      sha: body.sha,
      title: body.commit_title,
      message: body.commit_message,
    },
  };
}

router
  .route('/repos/:owner/:repo/pulls/:number/merge')
  .get((request, response) => {
    requireFound(requirePull(request).mergedAt);
    response.status(204).end();
  })
  .put((request, response) => {
    const {state, viewer} = request.context;
    const {pull, options} = readMergeRequest(request, 'merge');
    if (getBranchRules(pull).hasMergeQueue) {
      throw new HttpError(405, QUEUE_REFUSAL);
    }
    response.json({
      sha: mergePullRequest(state, pull, viewer.login, options),
      merged: true,
      message: 'Pull Request successfully merged',
    });
  });

function presentMerged(pull) {
  return {
    status: 'merged',
    details: {message: 'The pull request is merged.', sha: pull.mergeCommitSha},
  };
}

function presentFailure(message) {
  return {status: 'failed', details: {message}};
}

function runAsyncMerge(state, pull, {actor, options}) {
  try {
    if (!getBranchRules(pull).hasMergeQueue) {
      mergePullRequest(state, pull, actor, options);
      return presentMerged(pull);
    }
    checkMerge(pull, options);
    pull.isQueued = true;
    addEvent(state, pull, {event: 'added_to_merge_queue', actor});
    return ENQUEUED;
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    return presentFailure(error.message);
  }
}

router.put(
  '/repos/:owner/:repo/pulls/:number/merge-async',
  (request, response) => {
    const {context, repository, body} = request;
    const {pull, options} = readMergeRequest(
      request,
      repository.mergeMethods[0],
    );
    const running = pull.asyncMerges.find(
      merge => merge.result.status === 'pending',
    );
    if (pull.mergedAt || pull.isQueued) {
      return response.json(pull.mergedAt ? presentMerged(pull) : ENQUEUED);
    }
    if (running) {
      return response.status(409).json(running.result);
    }
    if (pull.state !== 'open' || pull.isDraft) {
      return response
        .status(400)
        .json(
          presentFailure(
            `The pull request is ${pull.isDraft ? 'a draft' : 'closed'}.`,
          ),
        );
    }
    const uuid = randomUUID();
    const details = {
      message: 'The merge is in progress.',
      uuid,
      merge_method: options.method,
      merge_action: body.merge_action ?? 'default',
      expected_head_sha: options.sha ?? pull.headSha,
    };
    const result = {status: 'pending', details};
    pull.asyncMerges.push({
      uuid,
      actor: context.viewer.login,
      options: {...options, sha: details.expected_head_sha},
      pendingPollCount: context.state.pendingMergePollCount,
      result,
    });
    response.status(202).json(result);
  },
);

// The merge runs during a poll, so that no test depends on a timer.
router.get(
  '/repos/:owner/:repo/pulls/:number/merge-async/:uuid',
  (request, response) => {
    const pull = requirePull(request);
    const merge = requireFound(
      pull.asyncMerges.find(({uuid}) => uuid === request.params.uuid),
    );
    if (merge.result.status === 'pending' && merge.pendingPollCount-- <= 0) {
      merge.result = runAsyncMerge(request.context.state, pull, merge);
    }
    response.set('Cache-Control', 'no-cache').json(merge.result);
  },
);

router.put(
  '/repos/:owner/:repo/pulls/:number/update-branch',
  (request, response) => {
    const {context, repository, body} = request;
    const pull = requirePull(request);
    requireWrite(context, repository, 'pull_requests');
    if (
      !pull.headRepository ||
      !canPush(context, pull.headRepository, pull.headRef)
    ) {
      throw new HttpError(
        403,
        "user doesn't have permission to update head repository",
      );
    }
    updateBranch(pull, context.viewer.login, body.expected_head_sha);
    response.status(202).json({message: 'Updating pull request branch.'});
  },
);

module.exports = router;
