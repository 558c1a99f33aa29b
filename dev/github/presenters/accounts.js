const {findAccount, listFollowers} = require('../model/accounts');
const {listRepositories} = require('../model/repositories');

/** Returns the `<name>_url` fields under `baseUrl`. */
function buildUrlFields(baseUrl, names) {
  return Object.fromEntries(
    names.map(name => [`${name}_url`, `${baseUrl}/${name}`]),
  );
}

/** Presents the account with `login`, or null for a deleted one. */
function presentUser(context, login) {
  const account = findAccount(context.state, login);
  if (!account) {
    return null;
  }
  const url = `${context.apiUrl}/users/${account.login}`;
  return {
    login: account.login,
    id: account.id,
    node_id: `U_${account.id}`,
    avatar_url: `${context.webUrl}/${account.login}.png?v=4`,
    gravatar_id: '',
    url,
    html_url: `${context.webUrl}/${account.login}`,
    ...buildUrlFields(url, [
      'followers',
      'following',
      'gists',
      'starred',
      'subscriptions',
      'organizations',
      'repos',
      'events',
      'received_events',
    ]),
    type: account.type,
    site_admin: false,
  };
}

function presentProfileFields({state}, account) {
  return {
    blog: account.blog,
    public_repos: listRepositories(state).filter(
      repository => repository.owner === account && !repository.isPrivate,
    ).length,
    public_gists: 0,
    followers: listFollowers(state, account).length,
    following: account.following.length,
    created_at: account.createdAt,
    updated_at: account.createdAt,
  };
}

function presentProfile(context, account) {
  const {name, company, location, bio} = account;
  return {
    ...presentUser(context, account.login),
    ...presentProfileFields(context, account),
    name,
    company,
    location,
    bio,
    email: null,
    hireable: null,
  };
}

function presentOrganization(context, account) {
  const url = `${context.apiUrl}/orgs/${account.login}`;
  return {
    login: account.login,
    id: account.id,
    node_id: `O_${account.id}`,
    url,
    ...buildUrlFields(url, [
      'repos',
      'events',
      'hooks',
      'issues',
      'members',
      'public_members',
    ]),
    avatar_url: presentUser(context, account.login).avatar_url,
    description: account.bio,
  };
}

function presentOrganizationProfile(context, account) {
  return {
    ...presentOrganization(context, account),
    ...presentProfileFields(context, account),
    name: account.name ?? undefined,
    location: account.location ?? undefined,
    blog: account.blog || undefined,
    html_url: `${context.webUrl}/${account.login}`,
    type: account.type,
    has_organization_projects: false,
    has_repository_projects: false,
    archived_at: null,
  };
}

function presentTeam(context, organization, slug) {
  const url = `${context.apiUrl}/orgs/${organization.login}/teams/${slug}`;
  return {
    id: organization.id * 100 + organization.teams.indexOf(slug),
    node_id: `T_${slug}`,
    name: slug,
    slug,
    url,
    html_url: `${context.webUrl}/orgs/${organization.login}/teams/${slug}`,
    ...buildUrlFields(url, ['members', 'repositories']),
    description: null,
    permission: 'push',
    parent: null,
    type: 'organization',
  };
}

module.exports = {
  buildUrlFields,
  presentOrganization,
  presentOrganizationProfile,
  presentProfile,
  presentTeam,
  presentUser,
};
