const {Router} = require('express');
const {sortBy} = require('../collections');
const {HttpError, requireFound} = require('../errors');
const {
  applyMetadata,
  createIssue,
  editIssue,
  requireIssueWrite,
} = require('../model/issue_edits');
const {
  hasLabel,
  matchesFilter,
  matchesState,
  sortIssues,
} = require('../model/issue_queries');
const {findLabel} = require('../model/issues');
const {listCollaborators} = require('../model/permissions');
const {sendPage} = require('../pagination');
const {
  getIssueUrls,
  presentIssue,
  presentLabel,
  presentMilestone,
} = require('../presenters/issues');
const {requireIssue} = require('../requests');
const {formatTimestamp} = require('../time');

const router = Router();

router
  .route('/repos/:owner/:repo/issues')
  .get(request => {
    const {repository, query} = request;
    const issues = repository.issues.filter(
      issue =>
        matchesState(issue, query.state) &&
        (!query.labels ||
          query.labels.split(',').every(name => hasLabel(issue, name))) &&
        matchesFilter(issue.assignees, query.assignee) &&
        matchesFilter([issue.author], query.creator) &&
        matchesFilter(
          issue.milestone ? [issue.milestone.number] : [],
          query.milestone,
        ) &&
        (!query.since || issue.updatedAt >= formatTimestamp(query.since)),
    );
    sendPage(
      request,
      sortIssues(issues, query.sort, query.direction),
      presentIssue,
    );
  })
  .post(({context, repository, body}, response) => {
    const issue = createIssue(context, repository, body);
    response.status(201).json(presentIssue(context, issue));
  });

function redirectTransferredIssue({context, repository, params}) {
  const issue = repository.transferredIssues.get(Number(params.number));
  if (issue) {
    const url = getIssueUrls(context, issue).issueUrl;
    throw new HttpError(301, 'Moved Permanently', {
      url,
      headers: {Location: url},
    });
  }
}

router
  .route('/repos/:owner/:repo/issues/:number')
  .get((request, response) => {
    redirectTransferredIssue(request);
    response.json(presentIssue(request.context, requireIssue(request)));
  })
  .patch((request, response) => {
    const issue = requireIssue(request);
    editIssue(request.context, issue, request.body);
    response.json(presentIssue(request.context, issue));
  });

function sendLabels(request, labels) {
  sendPage(request, labels, (context, label) =>
    presentLabel(context, request.repository, label),
  );
}

function writeLabels(request, getLabels) {
  const issue = requireIssue(request);
  requireIssueWrite(request.context, issue, 'triage');
  applyMetadata(request.context, issue, {
    labels: getLabels(issue.labels, request.body.labels ?? request.body),
  });
  sendLabels(request, issue.labels);
}

router
  .route('/repos/:owner/:repo/issues/:number/labels')
  .get(request => sendLabels(request, requireIssue(request).labels))
  .post(request =>
    writeLabels(request, (labels, sentLabels) => [...labels, ...sentLabels]),
  )
  .put(request => writeLabels(request, (_, sentLabels) => sentLabels));

router.delete('/repos/:owner/:repo/issues/:number/labels/:name', request => {
  const {repository, params} = request;
  requireFound(
    hasLabel(requireIssue(request), params.name),
    'Label does not exist',
  );
  writeLabels(request, labels =>
    labels.filter(label => label !== findLabel(repository, params.name)),
  );
});

function writeAssignees(request, response) {
  const {
    context,
    repository,
    body: {assignees = []},
  } = request;
  const issue = requireIssue(request);
  const isAddition = request.method === 'POST';
  requireIssueWrite(context, issue);
  applyMetadata(context, issue, {
    assignees: isAddition
      ? [
          ...issue.assignees,
          ...assignees.filter(login =>
            listCollaborators(repository).includes(login),
          ),
        ]
      : issue.assignees.filter(login => !assignees.includes(login)),
  });
  response.status(isAddition ? 201 : 200).json(presentIssue(context, issue));
}

router
  .route('/repos/:owner/:repo/issues/:number/assignees')
  .post(writeAssignees)
  .delete(writeAssignees);

router.get('/repos/:owner/:repo/labels', request => {
  sendLabels(
    request,
    sortBy(request.repository.labels, label => label.name),
  );
});

router.get('/repos/:owner/:repo/milestones', request => {
  sendPage(
    request,
    request.repository.milestones.filter(milestone =>
      matchesState(milestone, request.query.state),
    ),
    presentMilestone,
  );
});

module.exports = router;
