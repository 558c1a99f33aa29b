const {TEST_TOKENS} = require('../../dev/test_logins');
const {test} = require('./support/fixtures');

const repoFullName = 'acme/pagefold';

function pressButton(page, name) {
  return page.getByRole('button', {name}).first().click();
}

async function scrollDown(page, distance) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
}

test('issue', async ({app, page, capture}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('Issue', {repoFullName, number: 477});
  await page.getByRole('button', {name: 'Close issue'}).waitFor();
  await capture('issue');
  await scrollDown(page, 2000);
  await page.getByText('can this still make').waitFor();
  await page.getByRole('button', {name: 'Add a reaction'}).last().click();
  await capture('issue_timeline');
  await pressButton(page, /^Labels/);
  await page.getByText('Speed and memory').waitFor();
  await capture('issue_labels');
});

test('closing an issue', async ({app, page, capture}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('Issue', {repoFullName, number: 483});
  await pressButton(page, 'Close issue');
  await capture('issue_close');
});

test('issue states', async ({app, page, github, capture}) => {
  await app.open({token: TEST_TOKENS.second});
  await app.navigate('Issue', {repoFullName, number: 455});
  await page.getByText('Locked to collaborators').waitFor();
  await capture('issue_locked');
  await app.navigate('Issue', {repoFullName, number: 9999});
  await page.getByText('Not found').waitFor();
  await capture('issue_not_found');
  github.injectFault({path: /issues\/470$/, fault: 'timeout'});
  await app.navigate('Issue', {repoFullName, number: 470});
  await capture('issue_loading');
});

test('issue signed out and offline', async ({app, page, capture}) => {
  await app.open();
  await app.navigate('Issue', {repoFullName, number: 462});
  await page.getByText('No comments yet').waitFor();
  await app.setOffline(true);
  await capture('issue_signed_out_offline');
});

test('comment composer', async ({app, page, github, capture}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('Issue', {repoFullName, number: 477});
  await pressButton(page, 'Add a comment');
  await page
    .getByLabel('Your comment')
    .fill('Yes, for **3.3**:\n\n- join tables in `render_table`\n- add a test');
  await capture('comment_write');
  await page.getByRole('tab', {name: 'Preview'}).click();
  github.injectFault({
    method: 'POST',
    path: /comments$/,
    fault: 'server_error',
  });
  await pressButton(page, 'Post comment');
  await page.getByText(/did not confirm/).waitFor();
  await capture('comment_preview_failed');
});

test('a comment that cannot be sent', async ({app, page, github, capture}) => {
  await app.open({token: TEST_TOKENS.noScopes});
  await app.navigate('Issue', {repoFullName, number: 477});
  await pressButton(page, 'Add a comment');
  await page.getByLabel('Your comment').fill('Yes, for 3.3.');
  await pressButton(page, 'Post comment');
  await page.getByText('Your sign-in lacks permission').waitFor();
  await capture('comment_no_permission');
  await app.setOffline(true);
  await capture('comment_offline');
  github.revokeToken(TEST_TOKENS.noScopes);
  await app.setOffline(false);
  await app.navigate('EditIssue', {repoFullName, number: 477});
  await page.getByText('Sign in to edit').waitFor();
  await capture('issue_edit_signed_out');
});

test('deleting a comment', async ({app, page, capture}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('Issue', {repoFullName, number: 477, commentId: 'latest'});
  await pressButton(page, 'Actions for the comment by sample-dev');
  await page.getByRole('menuitem', {name: 'Delete'}).click();
  await page.getByText('This cannot be undone').waitFor();
  await capture('comment_delete');
});

test('a repository that takes no issues', async ({app, page, capture}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('NewIssue', {repoFullName: 'acme/legacy-converter'});
  await page.getByText('This repository is archived').waitFor();
  await capture('new_issue_archived');
});

test('issue editor', async ({app, page, github, capture}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('EditIssue', {repoFullName, number: 477});
  await page.getByLabel('Title').waitFor();
  await capture('issue_edit');

  await page.getByLabel('Description').fill('The header row is lost.');
  github.getIssue(repoFullName, 477).body = 'Edited elsewhere';
  await pressButton(page, 'Save changes');
  await page.getByRole('alert').waitFor();
  await capture('issue_edit_conflict');
});

test('new issue', async ({app, page, github, capture}) => {
  github.commitFiles(repoFullName, {
    files: {'.github/ISSUE_TEMPLATE/question.yml': 'name: ['},
  });
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('NewIssue', {repoFullName});
  await page.getByText('Bug report').waitFor();
  await capture('new_issue_chooser');
  await pressButton(page, /^Bug report/);
  await capture('new_issue_form');
  await pressButton(page, 'Create issue');
  await page.getByText('Check every required box').scrollIntoViewIfNeeded();
  await capture('new_issue_errors');
});

test('issue list', async ({app, page, capture}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('Repository', {repoFullName, tab: 'issues'});
  await page.getByText('Tables lose their header row').waitFor();
  await capture('issue_list');
  await pressButton(page, 'Assignee filter: anyone');
  await page.getByText('Unassigned').waitFor();
  await capture('issue_list_assignee');
  await pressButton(page, /^reviewer$/);
  await page.getByText('No issues match').waitFor();
  await capture('issue_list_empty');
});
