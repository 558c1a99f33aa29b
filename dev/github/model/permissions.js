const {HttpError} = require('../errors');

const ROLES = ['read', 'triage', 'write', 'maintain', 'admin'];
const PARENT_SCOPES = {
  public_repo: 'repo',
  notifications: 'repo',
  'user:follow': 'user',
  'read:org': 'admin:org',
};

function hasScope(token, scope) {
  return (
    token.scopes.includes(scope) || token.scopes.includes(PARENT_SCOPES[scope])
  );
}

/** Returns the role of `login` in a repository, or null without access. */
function getRole(repository, login) {
  if (repository.owner.login === login) {
    return 'admin';
  }
  return (
    repository.collaborators[login] ?? (repository.isPrivate ? null : 'read')
  );
}

function hasRole(context, repository, role) {
  return (
    Boolean(context.viewer) &&
    ROLES.indexOf(getRole(repository, context.viewer.login)) >=
      ROLES.indexOf(role)
  );
}

function listCollaborators(repository) {
  const ownerLogins =
    repository.owner.type === 'User' ? [repository.owner.login] : [];
  return [...ownerLogins, ...Object.keys(repository.collaborators)].sort();
}

function canRead(context, repository) {
  if (!repository.isPrivate) {
    return true;
  }
  const {token} = context;
  return (
    hasRole(context, repository, 'read') &&
    (token.kind === 'fine-grained'
      ? token.resourceOwner === repository.owner.login
      : hasScope(token, 'repo'))
  );
}

function requireViewer(context) {
  if (!context.viewer) {
    throw new HttpError(401, 'Requires authentication');
  }
  return context.viewer;
}

/**
 * Refuses a classic or OAuth token without one of `scopes`, and a fine-grained token
 * without `permission` or outside `ownerLogin`.
 */
function requireGrant(
  context,
  {scopes, permission, ownerLogin, status = 404, message = 'Not Found'},
) {
  requireViewer(context);
  const {token} = context;
  if (token.kind === 'fine-grained') {
    if (
      !token.permissions.includes(permission) ||
      (ownerLogin && ownerLogin !== token.resourceOwner)
    ) {
      throw new HttpError(
        403,
        'Resource not accessible by personal access token',
        {
          headers: permission
            ? {'X-Accepted-GitHub-Permissions': `${permission}=write`}
            : {},
        },
      );
    }
  } else if (!scopes.some(scope => hasScope(token, scope))) {
    throw new HttpError(status, message, {
      headers: {'X-Accepted-OAuth-Scopes': scopes.join(', ')},
    });
  }
}

function getWriteScopes(isPrivate) {
  return isPrivate ? ['repo'] : ['public_repo', 'repo'];
}

/** Refuses a write that the token, the viewer's role or the repository's state forbids. */
function requireWrite(context, repository, permission, role = 'read') {
  requireGrant(context, {
    scopes: getWriteScopes(repository.isPrivate),
    permission,
    ownerLogin: repository.owner.login,
  });
  if (repository.isArchived) {
    throw new HttpError(403, 'Repository was archived so is read-only.');
  }
  if (!hasRole(context, repository, role)) {
    throw new HttpError(404, 'Not Found');
  }
}

/** A fork's branch also accepts the maintainers of a pull request that allows their edits. */
function canPush(context, repository, branch) {
  return (
    hasRole(context, repository, 'write') ||
    repository.outgoingPulls.some(
      pull =>
        pull.state === 'open' &&
        pull.maintainerCanModify &&
        (!branch || pull.headRef === branch) &&
        hasRole(context, pull.repository, 'write'),
    )
  );
}

function requirePush(context, repository, {branch, paths = []} = {}) {
  requireWrite(context, repository, 'contents');
  if (!canPush(context, repository, branch)) {
    throw new HttpError(404, 'Not Found');
  }
  if (paths.some(path => path.startsWith('.github/workflows/'))) {
    requireGrant(context, {scopes: ['workflow'], permission: 'workflows'});
  }
  if (repository.protectedBranches[branch]) {
    throw new HttpError(
      409,
      'Repository rule violations found\n\nChanges must be made through a pull request.\n\n',
    );
  }
}

module.exports = {
  canPush,
  canRead,
  getRole,
  getWriteScopes,
  hasRole,
  listCollaborators,
  requireGrant,
  requirePush,
  requireViewer,
  requireWrite,
};
