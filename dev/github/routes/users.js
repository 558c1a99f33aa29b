const {Router} = require('express');
const {createValidationError, requireFound} = require('../errors');
const {RESOURCES, getQuota} = require('../middleware/rate_limits');
const {findAccount, listFollowers} = require('../model/accounts');
const {requireGrant, requireViewer} = require('../model/permissions');
const {sendPage} = require('../pagination');
const {presentProfile, presentUser} = require('../presenters/accounts');
const {pickLegacyFields} = require('../presenters/repositories');
const {requireAccount} = require('../requests');

const router = Router();

router.get(['/user', '/users/:login'], (request, response) => {
  response.json(presentProfile(request.context, requireAccount(request)));
});

router.get(['/user/followers', '/users/:login/followers'], request => {
  sendPage(
    request,
    listFollowers(request.context.state, requireAccount(request)).map(
      account => account.login,
    ),
    presentUser,
  );
});

router.get(['/user/following', '/users/:login/following'], request => {
  sendPage(request, requireAccount(request).following, presentUser);
});

router.get(
  ['/user/following/:target', '/users/:login/following/:target'],
  (request, response) => {
    const {following} = requireAccount(request);
    requireFound(
      following.includes(
        findAccount(request.context.state, request.params.target)?.login,
      ),
    );
    response.status(204).end();
  },
);

function writeFollow(request, response) {
  const viewer = requireViewer(request.context);
  requireGrant(request.context, {
    scopes: ['user:follow', 'user'],
    permission: 'followers',
  });
  const {login} = requireAccount(request);
  if (login === viewer.login) {
    throw createValidationError(
      'User',
      'login',
      'custom',
      'You cannot follow yourself',
    );
  }
  viewer.following = viewer.following.filter(other => other !== login);
  if (request.method === 'PUT') {
    viewer.following.push(login);
  }
  response.status(204).end();
}

router.route('/user/following/:login').put(writeFollow).delete(writeFollow);

router.get('/rate_limit', ({context}, response) => {
  const resources = Object.fromEntries(
    Object.keys(RESOURCES).map(name => {
      const quota = getQuota(context.state, context.viewer?.login, name);
      return [name, {...quota, remaining: quota.limit - quota.used}];
    }),
  );
  response
    .set('Cache-Control', 'no-cache')
    .json({resources, ...pickLegacyFields(context, {rate: resources.core})});
});

module.exports = router;
