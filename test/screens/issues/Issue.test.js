import {act, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {
  pressControl,
  typeInto,
  waitForRoute,
} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const REPOSITORY = 'acme/pagefold';
const ISSUE_PATH = '/repos/acme/pagefold/issues/477';
const COMMENT_WRITE = {method: 'POST', path: `${ISSUE_PATH}/comments`};

function openIssue(number = 477, {params, ...options} = {}) {
  return renderApp(servers, {
    token: TEST_TOKENS.main,
    route: 'Issue',
    params: {repoFullName: REPOSITORY, number, ...params},
    ...options,
  });
}

function getIssue(number = 477) {
  return servers.github.getIssue(REPOSITORY, number);
}

function countComments(body) {
  return getIssue().comments.filter(comment => comment.body === body).length;
}

async function writeComment(text) {
  await pressControl('Add a comment');
  await typeInto('Your comment', text);
}

async function restartOnIssue({store, services}) {
  await act(() => store.drafts.flush());
  screen.unmount();
  return openIssue(477, {services});
}

describe('reading', () => {
  test('a signed-out user reads a public issue and is asked to sign in', async () => {
    await openIssue(477, {token: null});

    expect(await screen.findByText(/We could join tables/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Thumbs up, 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign in to comment')).toBeOnTheScreen();
  });

  test('a deleted author is shown as ghost', async () => {
    await openIssue(462);

    expect(await screen.findByText('ghost')).toBeOnTheScreen();
  });

  test('the number of a pull request opens the pull request', async () => {
    const {navigation} = await openIssue(482);

    await waitForRoute(navigation, 'PullRequest');
    expect(navigation.getCurrentRoute().params.number).toBe(482);
  });

  test('a former repository name leads to the current one', async () => {
    servers.github.renameRepository(REPOSITORY, 'acme/folder');

    await openIssue();

    expect(await screen.findByText('acme/folder')).toBeOnTheScreen();
  });

  test('a transferred issue opens at its new address', async () => {
    const repoFullName = 'acme/queuelite';
    const {number} = servers.github.transferIssue(
      REPOSITORY,
      477,
      repoFullName,
    );

    const {navigation} = await openIssue();

    await screen.findByRole('heading', {name: 'Tables lose their header row'});
    expect(navigation.getCurrentRoute().params).toMatchObject({
      repoFullName,
      number,
    });
  });

  test('a cached issue that cannot be revalidated says so', async () => {
    const app = await openIssue();
    await screen.findByText(/We could join tables/);
    servers.github.injectFault({
      path: ISSUE_PATH,
      fault: 'server_error',
      times: Infinity,
    });

    await restartOnIssue(app);

    expect(
      await screen.findByText(/^GitHub is unavailable · updated/),
    ).toBeOnTheScreen();
  });

  test('a reader is offered neither closing nor editing', async () => {
    await openIssue(477, {token: TEST_TOKENS.second});
    await screen.findAllByLabelText('Add a reaction');

    await pressControl('More actions');

    expect(
      screen.queryByText('Edit title and description'),
    ).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Close issue')).not.toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /^Labels/}),
    ).not.toBeOnTheScreen();
  });

  test.each([
    [REPOSITORY, 455, 'Locked to collaborators'],
    ['acme/legacy-converter', 1, 'This repository is archived'],
  ])('%s #%d says "%s"', async (repoFullName, number, expectedText) => {
    await openIssue(number, {
      token: TEST_TOKENS.second,
      params: {repoFullName},
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add a comment')).not.toBeOnTheScreen();
  });
});

describe('commenting', () => {
  test('a posted comment appears in the timeline', async () => {
    const {navigation} = await openIssue(483);
    await writeComment('Fixed on main');

    await pressControl('Post comment');

    await waitForRoute(navigation, 'Issue');
    expect(await screen.findByText('Fixed on main')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a comment')).toBeOnTheScreen();
  });

  test('the preview renders Markdown', async () => {
    await openIssue();
    await writeComment('**Bold words**');

    await pressControl('Preview', 'tab');

    expect(await screen.findByText('Bold words')).toBeOnTheScreen();
  });

  test('a draft survives Back and a restart', async () => {
    const app = await openIssue();
    await writeComment('Half a thought');
    act(() => app.navigation.goBack());
    await restartOnIssue(app);

    await pressControl('Continue draft');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('a draft that cannot be stored is reported and can still be posted', async () => {
    const {navigation, services} = await openIssue();
    services.storage.isFull = true;
    await writeComment('No room');
    await screen.findByText(/^Could not save on this device/);

    await pressControl('Post comment');

    await waitForRoute(navigation, 'Issue');
    expect(countComments('No room')).toBe(1);
  });

  test('a composer takes no text once the sign-in has ended', async () => {
    const {store} = await openIssue();
    await writeComment('Half a thought');

    await act(() => store.session.signOut());

    expect(screen.queryByLabelText('Your comment')).toBeNull();
  });

  test('a refused comment keeps its text beside the reason', async () => {
    await openIssue();
    await writeComment('Refused');
    servers.github.injectFault({
      ...COMMENT_WRITE,
      fault: 'validation',
      message: 'Too fast',
    });

    await pressControl('Post comment');

    expect(await screen.findByText('Too fast')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Refused')).toBeOnTheScreen();
  });

  test('an unconfirmed comment is not sent again after a restart', async () => {
    const app = await openIssue();
    await writeComment('Once');
    servers.github.injectFault({...COMMENT_WRITE, fault: 'apply_then_drop'});
    servers.github.injectFault({
      ...COMMENT_WRITE,
      method: 'GET',
      fault: 'server_error',
    });
    await pressControl('Post comment');
    await screen.findByText(/did not confirm/);
    const {navigation} = await restartOnIssue(app);
    await pressControl('Continue draft');

    await pressControl('Post comment');

    await waitForRoute(navigation, 'Issue');
    expect(countComments('Once')).toBe(1);
  });

  test('a quote reply starts from the quoted comment', async () => {
    await openIssue();
    await pressControl('Actions for the comment by sample-dev');

    await pressControl('Quote reply', 'menuitem');

    expect(
      await screen.findByDisplayValue(/^> We could join/),
    ).toBeOnTheScreen();
  });

  test('the user edits their own comment', async () => {
    await openIssue();
    await pressControl('Actions for the comment by sample-dev');
    await pressControl('Edit', 'menuitem');
    await typeInto('Your comment', 'Second thoughts');

    await pressControl('Save comment');

    expect(await screen.findByText('Second thoughts')).toBeOnTheScreen();
    expect(getIssue().comments).toHaveLength(3);
  });

  test('the user deletes their own comment after confirming', async () => {
    await openIssue();
    await pressControl('Actions for the comment by sample-dev');
    await pressControl('Delete', 'menuitem');

    await pressControl('Delete');

    await waitFor(() =>
      expect(screen.queryByText(/We could join/)).not.toBeOnTheScreen(),
    );
    expect(getIssue().comments).toHaveLength(2);
  });
});

describe('reacting', () => {
  test('pressing a reaction adds the user’s own', async () => {
    await openIssue();

    await pressControl('Thumbs up, 3');

    expect(
      await screen.findByRole('button', {name: 'Thumbs up, 4', selected: true}),
    ).toBeOnTheScreen();
  });

  test('pressing the user’s own reaction removes it', async () => {
    await openIssue();
    await screen.findByRole('button', {name: 'Eyes, 1', selected: true});

    await pressControl('Eyes, 1');

    await waitFor(() =>
      expect(screen.queryByLabelText('Eyes, 1')).not.toBeOnTheScreen(),
    );
    expect(getIssue().reactions).toHaveLength(3);
  });
});

describe('editing', () => {
  async function openEditor() {
    await openIssue();
    await screen.findByLabelText('Close issue');
    await pressControl('More actions');
    await pressControl('Edit title and description', 'menuitem');
  }

  async function saveOverConcurrentEdit(concurrentBody) {
    getIssue().body = 'One\n\nTwo\n\nThree';
    await openEditor();
    await typeInto('Description', 'First\n\nTwo\n\nThree');
    getIssue().body = concurrentBody;
    await pressControl('Save changes');
  }

  test('a description keeps the lines that were edited elsewhere meanwhile', async () => {
    await saveOverConcurrentEdit('One\r\n\r\nTwo\r\n\r\nThird');

    await screen.findByText('First');
    expect(getIssue().body).toBe('First\n\nTwo\n\nThird');
  });

  test('a description that conflicts with another edit is not saved', async () => {
    await saveOverConcurrentEdit('Theirs');

    await screen.findByText(/Someone changed the same lines/);
    expect(getIssue().body).toBe('Theirs');
  });

  test('saving again after a conflict replaces the description', async () => {
    await saveOverConcurrentEdit('Theirs');
    await screen.findByText(/Someone changed the same lines/);

    await pressControl('Save changes');

    await screen.findByText('First');
    expect(getIssue().body).toBe('First\n\nTwo\n\nThree');
  });

  test('a new title leaves a concurrent edit of the body alone', async () => {
    await openEditor();
    await typeInto('Title', ' Header rows are lost ');
    getIssue().body = 'Edited elsewhere';

    await pressControl('Save changes');

    expect(await screen.findByText('Edited elsewhere')).toBeOnTheScreen();
    expect(getIssue().title).toBe('Header rows are lost');
  });

  test('a line break pasted into the title becomes a space', async () => {
    await openEditor();
    await typeInto('Title', 'Header rows\r\nare lost');

    await pressControl('Save changes');

    await waitFor(() => expect(getIssue().title).toBe('Header rows are lost'));
  });

  test('saving labels keeps one that was added meanwhile', async () => {
    await openIssue();
    await pressControl('Labels: bug, tables');
    await pressControl(/^performance/);
    getIssue().labels.push(servers.github.addLabel(REPOSITORY, 'question'));

    await pressControl('Save');

    expect(
      await screen.findByLabelText(
        'Labels: bug, tables, question, performance',
      ),
    ).toBeOnTheScreen();
  });

  test('a change that GitHub drops is reported and not shown', async () => {
    await openIssue(470);
    await pressControl('Milestone: None');
    await pressControl('v4.0');
    servers.github.getRepository(REPOSITORY).collaborators['sample-dev'] =
      'read';

    await pressControl('Save');

    expect(
      await screen.findByText(/did not keep your change/),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Milestone: v4.0')).not.toBeOnTheScreen();
  });

  test('deselecting the milestone removes it', async () => {
    await openIssue();
    await pressControl('Milestone: v3.3');
    await pressControl(/^Due /);

    await pressControl('Save');

    expect(await screen.findByLabelText('Milestone: None')).toBeOnTheScreen();
  });

  test('the user assigns another person', async () => {
    await openIssue(483);
    await pressControl('Assignees: None');
    await pressControl(/reviewer$/);

    await pressControl('Save');

    expect(
      await screen.findByLabelText('Assignees: reviewer'),
    ).toBeOnTheScreen();
  });

  test('closing sends the chosen reason', async () => {
    await openIssue();
    await pressControl('Close issue');

    await pressControl(/^Not planned/);

    expect(await screen.findByLabelText('Reopen issue')).toBeOnTheScreen();
    expect(getIssue().stateReason).toBe('not_planned');
  });

  test('a closed issue can be reopened', async () => {
    await openIssue(468);

    await pressControl('Reopen issue');

    expect(await screen.findByLabelText('Close issue')).toBeOnTheScreen();
    expect(getIssue(468).state).toBe('open');
  });
});
