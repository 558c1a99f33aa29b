const {Router} = require('express');
const {sortBy} = require('../collections');
const {HttpError} = require('../errors');
const {
  canRead,
  getRole,
  getWriteScopes,
  hasRole,
  listCollaborators,
  requireGrant,
  requireViewer,
} = require('../model/permissions');
const {
  addRepository,
  commitFiles,
  forkRepository,
  getLanguages,
  listRepositories,
} = require('../model/repositories');
const {sendPage} = require('../pagination');
const {presentUser} = require('../presenters/accounts');
const {
  presentFullRepository,
  presentRepository,
} = require('../presenters/repositories');
const {
  refuseEmptyRepository,
  requireAccount,
  requireOrganization,
} = require('../requests');

const SORT_KEYS = {
  full_name: repository => repository.fullName.toLowerCase(),
  created: repository => repository.createdAt,
  updated: repository => repository.pushedAt,
  pushed: repository => repository.pushedAt,
};
const router = Router();

function sendRepositories(request, isIncluded) {
  const {context, query} = request;
  const sort = SORT_KEYS[query.sort] ? query.sort : 'full_name';
  const repositories = listRepositories(context.state).filter(
    repository => isIncluded(repository) && canRead(context, repository),
  );
  sendPage(
    request,
    sortBy(
      repositories,
      SORT_KEYS[sort],
      query.direction ?? (sort === 'full_name' ? 'asc' : 'desc'),
    ),
    presentRepository,
  );
}

function getAffiliation(repository, login) {
  if (repository.owner.login === login) {
    return 'owner';
  }
  return (
    repository.collaborators[login] &&
    (repository.owner.members.includes(login)
      ? 'organization_member'
      : 'collaborator')
  );
}

router.get('/user/repos', request => {
  const {login} = requireViewer(request.context);
  const {
    type,
    affiliation = type === 'owner'
      ? 'owner'
      : 'owner,collaborator,organization_member',
  } = request.query;
  sendRepositories(request, repository =>
    affiliation.split(',').includes(getAffiliation(repository, login)),
  );
});

router.get('/users/:login/repos', request => {
  const account = requireAccount(request);
  sendRepositories(
    request,
    repository => repository.owner === account && !repository.isPrivate,
  );
});

router.get('/orgs/:login/repos', request => {
  const organization = requireOrganization(request);
  sendRepositories(request, repository => repository.owner === organization);
});

function refuseCreation(message) {
  throw new HttpError(422, 'Repository creation failed.', {
    errors: [{resource: 'Repository', code: 'custom', field: 'name', message}],
  });
}

router.post(['/user/repos', '/orgs/:login/repos'], (request, response) => {
  const {context, body} = request;
  const owner = requireAccount(request);
  requireGrant(context, {
    scopes: getWriteScopes(body.private),
    permission: 'administration',
    ownerLogin: owner.login,
  });
  const {state, viewer} = context;
  if (owner !== viewer && !owner.members.includes(viewer.login)) {
    throw new HttpError(
      403,
      'You need admin access to the organization before adding a repository to it.',
    );
  }
  const name = (body.name ?? '').replace(/[^\w.-]+/g, '-');
  const fullName = `${owner.login}/${name}`;
  if (!name) {
    refuseCreation('name is too short (minimum is 1 character)');
  }
  if (name.length > 100) {
    refuseCreation('name is too long (maximum is 100 characters)');
  }
  if (state.repositories.has(fullName.toLowerCase())) {
    refuseCreation('name already exists on this account');
  }
  const repository = addRepository(state, {
    fullName,
    description: body.description || null,
    isPrivate: Boolean(body.private),
    collaborators: owner === viewer ? {} : {[viewer.login]: 'admin'},
  });
  if (body.auto_init) {
    commitFiles(repository, {
      message: 'Initial commit',
      author: viewer.login,
      files: {
        'README.md': `# ${name}\n${body.description ? `${body.description}\n` : ''}`,
      },
    });
  }
  response.status(201).json(presentFullRepository(context, repository));
});

router.get('/repos/:owner/:repo', ({context, repository}, response) => {
  response.json(presentFullRepository(context, repository));
});

router.get('/repos/:owner/:repo/languages', ({repository}, response) => {
  response.json(getLanguages(repository));
});

router.get('/repos/:owner/:repo/topics', ({repository}, response) => {
  response.json({names: repository.topics});
});

router.get('/repos/:owner/:repo/assignees', request => {
  sendPage(request, listCollaborators(request.repository), presentUser);
});

router.get('/repos/:owner/:repo/collaborators', request => {
  const {context, repository} = request;
  requireViewer(context);
  if (!hasRole(context, repository, 'write')) {
    throw new HttpError(
      403,
      'Must have push access to view repository collaborators.',
    );
  }
  sendPage(request, listCollaborators(repository), (_, login) => ({
    ...presentUser(context, login),
    role_name: getRole(repository, login),
  }));
});

router
  .route('/repos/:owner/:repo/forks')
  .get(request =>
    sendRepositories(
      request,
      repository => repository.parent === request.repository,
    ),
  )
  .post(({context, repository, body}, response) => {
    const {state, viewer} = context;
    requireGrant(context, {
      scopes: getWriteScopes(repository.isPrivate),
      permission: 'administration',
    });
    refuseEmptyRepository(repository);
    const name = body.name ?? repository.name;
    const isNameTaken = state.repositories.has(
      `${viewer.login}/${name}`.toLowerCase(),
    );
    const fork =
      listRepositories(state).find(
        candidate =>
          candidate.parent === repository && candidate.owner === viewer,
      ) ??
      forkRepository(
        state,
        repository,
        viewer.login,
        isNameTaken ? `${name}-1` : name,
      );
    response.status(202).json(presentFullRepository(context, fork));
  });

module.exports = router;
