/** Returns the first line of a commit message as `subject`, and the rest as `body`. */
export function splitCommitMessage(message) {
  const [subject, ...bodyLines] = message.trim().split(/\r?\n/);
  return {subject: subject || 'No message', body: bodyLines.join('\n').trim()};
}

/** Returns `{name, avatarUrl, login, date}` of a REST commit. Without an account, `login` is undefined. */
export function getCommitAuthor({author, commit}) {
  return {
    name: author?.login || commit.author?.name || 'ghost',
    login: author?.login,
    avatarUrl: author?.avatar_url,
    date: (commit.author ?? commit.committer)?.date,
  };
}
