const {createRange} = require('./collections');
const issues = require('./model/issues');
const {addCheck, addPullRequest} = require('./model/pull_requests');
const reviews = require('./model/reviews');
const {checkAnchor, locateThread} = require('./model/thread_anchors');

/** Returns the test methods for issues and pull requests. */
function createIssueTestMethods(github) {
  function getIssue(fullName, number) {
    const issue = issues.findIssue(github.getRepository(fullName), number);
    if (!issue) {
      throw new Error(
        `Repository "${fullName}" has no issue or pull request #${number}`,
      );
    }
    return issue;
  }

  function addIssue(fullName, fields = {}) {
    return issues.addIssue(
      github.state,
      github.getRepository(fullName),
      fields,
    );
  }

  return {
    getIssue,
    getPullRequest: getIssue,
    listIssues: fullName =>
      github.getRepository(fullName).issues.filter(issue => !issue.isPull),
    listPullRequests: fullName =>
      github.getRepository(fullName).issues.filter(issue => issue.isPull),
    addIssue,
    addIssues: (fullName, count) =>
      createRange(count).map(index =>
        addIssue(fullName, {title: `Generated issue ${index + 1}`}),
      ),
    transferIssue(fullName, number, newFullName) {
      const issue = getIssue(fullName, number);
      const {repository, title, body, author} = issue;
      const newIssue = addIssue(newFullName, {title, body, author});
      repository.issues.splice(repository.issues.indexOf(issue), 1);
      repository.transferredIssues.set(number, newIssue);
      return newIssue;
    },
    addComment: (fullName, number, fields) =>
      issues.addComment(github.state, getIssue(fullName, number), fields),
    addEvent: (fullName, number, fields) =>
      issues.addEvent(github.state, getIssue(fullName, number), fields),
    addLabel: (fullName, name, fields) =>
      issues.findOrAddLabel(
        github.state,
        github.getRepository(fullName),
        name,
        fields,
      ),
    addMilestone: (fullName, fields) =>
      issues.addMilestone(github.state, github.getRepository(fullName), fields),
    addPullRequest: (fullName, {headFullName = fullName, ...fields}) =>
      addPullRequest(github.state, github.getRepository(fullName), {
        ...fields,
        headRepository: github.getRepository(headFullName),
      }),
    addReview: (fullName, number, fields) =>
      reviews.addReview(github.state, getIssue(fullName, number), fields),
    addReviewThread(fullName, number, {replies = [], ...fields}) {
      const pull = getIssue(fullName, number);
      checkAnchor(pull, fields);
      const thread = reviews.addThread(github.state, pull, fields);
      replies.forEach(reply => reviews.addReply(github.state, thread, reply));
      return thread;
    },
    listReviewThreads: (fullName, number) =>
      getIssue(fullName, number).threads.map(thread => ({
        id: `PRRT_${thread.id}`,
        path: thread.path,
        side: thread.side,
        startSide: thread.startSide,
        isResolved: Boolean(thread.resolvedBy),
        ...locateThread(thread),
        comments: thread.comments.map(({id, author, body}) => ({
          id,
          author,
          body,
        })),
      })),
    addCheck: (fullName, number, fields) =>
      addCheck(github.state, github.getRepository(fullName), {
        sha: getIssue(fullName, number).headSha,
        ...fields,
      }),
  };
}

module.exports = {createIssueTestMethods};
