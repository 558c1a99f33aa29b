const {Router} = require('express');
const {requireFound} = require('../errors');
const {requireGrant, requireViewer} = require('../model/permissions');
const {sendPage} = require('../pagination');
const {
  presentOrganization,
  presentOrganizationProfile,
  presentTeam,
  presentUser,
} = require('../presenters/accounts');
const {presentIssueType} = require('../presenters/issues');
const {requireAccount, requireOrganization} = require('../requests');

const router = Router();

function listOrganizations(request) {
  const {login} = requireAccount(request);
  return Array.from(request.context.state.accounts.values()).filter(account =>
    account.members.includes(login),
  );
}

router.get('/user/orgs', request => {
  if (request.context.token?.kind === 'fine-grained') {
    return sendPage(request, [], presentOrganization);
  }
  requireGrant(request.context, {
    scopes: ['read:org', 'user'],
    status: 403,
    message:
      'You need at least read:org scope or user scope to list your organizations.',
  });
  sendPage(request, listOrganizations(request), presentOrganization);
});

router.get('/users/:login/orgs', request => {
  sendPage(request, listOrganizations(request), presentOrganization);
});

router.get('/orgs/:login', (request, response) => {
  response.json(
    presentOrganizationProfile(request.context, requireOrganization(request)),
  );
});

router.get(['/orgs/:login/members', '/orgs/:login/public_members'], request => {
  sendPage(request, requireOrganization(request).members, presentUser);
});

router.get('/orgs/:login/issue-types', (request, response) => {
  response.json(requireOrganization(request).issueTypes.map(presentIssueType));
});

router.get('/orgs/:login/teams', request => {
  const organization = requireOrganization(request);
  requireFound(
    organization.members.includes(requireViewer(request.context).login),
  );
  sendPage(request, organization.teams, (context, slug) =>
    presentTeam(context, organization, slug),
  );
});

module.exports = router;
