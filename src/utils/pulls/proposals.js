import {splitCommitMessage} from '../commits';

/** Splits `branch` or `owner:branch`. A branch name cannot contain a colon. */
export function splitHead(head, defaultOwner) {
  const [branch, owner = defaultOwner] = head.split(':').reverse();
  return {owner, branch};
}

function formatBranchAsTitle(branch) {
  const words = branch.replace(/[-_]+/g, ' ').trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/**
 * Returns the `{title, body}` that a new pull request starts with: the message of its
 * only commit or else the words of `branch`, followed by `template`.
 */
export function getProposedText({commits, branch, template}) {
  const {subject, body} =
    commits.length === 1
      ? splitCommitMessage(commits[0].commit.message)
      : {subject: formatBranchAsTitle(branch)};
  const templateText = template.replace(/^\uFEFF/, '').replace(/\r\n/g, '\n');
  return {
    title: subject,
    body: [body, templateText].filter(Boolean).join('\n\n'),
  };
}
