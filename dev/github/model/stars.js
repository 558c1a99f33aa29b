const {formatTimestamp} = require('../time');

function setStar(account, repository, isStarred, starredAt) {
  if (account.stars.has(repository) === isStarred) {
    return;
  }
  if (isStarred) {
    account.stars.set(repository, formatTimestamp(starredAt));
  } else {
    account.stars.delete(repository);
  }
  repository.starCount += isStarred ? 1 : -1;
}

module.exports = {setStar};
