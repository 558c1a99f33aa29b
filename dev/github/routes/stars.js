const {Router} = require('express');
const {createRange, sortBy, sumBy} = require('../collections');
const {requireFound} = require('../errors');
const {requireRepository} = require('../middleware/repository_lookup');
const {
  canRead,
  getWriteScopes,
  requireGrant,
  requireViewer,
} = require('../model/permissions');
const {setStar} = require('../model/stars');
const {sendPage} = require('../pagination');
const {presentRepository} = require('../presenters/repositories');
const {requireAccount} = require('../requests');
const {DAY_MS} = require('../time');

const router = Router();

router.get(['/user/starred', '/users/:login/starred'], request => {
  const {context, query} = request;
  const account = requireAccount(request);
  const visibleStars = Array.from(account.stars).filter(([repository]) =>
    canRead(context, repository),
  );
  const stars = sortBy(visibleStars, ([repository, starredAt]) =>
    query.sort === 'updated' ? repository.pushedAt : starredAt,
  );
  const hasTimestamps = context.mediaType === 'star';
  sendPage(
    request,
    query.direction === 'asc' ? stars : stars.reverse(),
    (_, [repository, starredAt]) => {
      const repo = presentRepository(context, repository);
      return hasTimestamps ? {starred_at: starredAt, repo} : repo;
    },
  );
});

function writeStar({context, params, method}, response) {
  const repository = requireRepository(context, params);
  requireGrant(context, {
    scopes: getWriteScopes(repository.isPrivate),
    permission: 'starring',
  });
  setStar(context.viewer, repository, method === 'PUT');
  response.status(204).end();
}

router
  .route('/user/starred/:owner/:repo')
  .get(({context, params}, response) => {
    requireFound(
      requireViewer(context).stars.has(requireRepository(context, params)),
    );
    response.status(204).end();
  })
  .put(writeStar)
  .delete(writeStar);

router.get('/repos/:owner/:repo/stargazers/history', request => {
  const {repository} = request;
  const weekday = new Date().getUTCDay();
  const weekStart = (Math.floor(Date.now() / DAY_MS) - weekday) * DAY_MS;
  const weekCount =
    Math.ceil((weekStart - Date.parse(repository.createdAt)) / (7 * DAY_MS)) +
    1;
  sendPage(
    request,
    createRange(weekCount),
    (_, weeksAgo) => {
      const days = createRange(7)
        .map(day => weeksAgo * 7 + weekday - day)
        .map(daysAgo => (daysAgo < 0 ? 0 : repository.getStarGain(daysAgo)));
      return {
        week: (weekStart - weeksAgo * 7 * DAY_MS) / 1000,
        total: sumBy(days, Number),
        days,
      };
    },
    {maxSize: 30},
  );
});

module.exports = router;
