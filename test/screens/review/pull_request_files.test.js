import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {MAIN_LOGIN, TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {pressControl, typeInto} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';
import {
  PATH,
  REPOSITORY,
  addPullRequest,
  openFiles,
  pushFiles,
  waitUntilClosed,
} from './helpers';

const servers = setUpTestServers();
const SUGGESTION = '```suggestion\nthirdly\n```';
let pull;

beforeEach(() => {
  pull = addPullRequest(servers.github);
});

function addThread(fields) {
  return servers.github.addReviewThread(REPOSITORY, pull.number, {
    path: PATH,
    line: 3,
    body: 'Is this needed?',
    ...fields,
  });
}

/** Returns the label of the diff line that the first comment by `reviewer` follows. */
function getLineAboveThread() {
  const labels = screen
    .getAllByLabelText(/^(\w+ l|L)ine \d+:|^reviewer,/)
    .map(
      element =>
        element.props['aria-label'] ?? element.props.accessibilityLabel,
    );
  return labels[labels.findIndex(label => label.startsWith('reviewer,')) - 1];
}

describe('threads', () => {
  test('are drawn under their line when signed out', async () => {
    addThread();

    await openFiles(servers, pull, {token: undefined});
    await screen.findByLabelText(/^reviewer,/);

    expect(getLineAboveThread()).toBe('Added line 3: third');
  });

  test('are requested without waiting for the pull request', async () => {
    const path = `/repos/${REPOSITORY}/pulls/${pull.number}`;
    servers.github.injectFault({path, fault: 'timeout'});

    await renderApp(servers, {
      route: 'PullRequest',
      params: {repoFullName: REPOSITORY, number: pull.number, tab: 'files'},
    });

    await waitFor(() =>
      expect(servers.github.requests.map(request => request.path)).toContain(
        `${path}/comments`,
      ),
    );
  });

  test('offer no action when signed out', async () => {
    addThread({body: SUGGESTION});

    await openFiles(servers, pull, {token: undefined});
    await screen.findByText('Suggested change');

    expect(
      screen.queryAllByRole('button', {name: /^(Reply|Resolve|Apply|Added)/}),
    ).toEqual([]);
  });

  test('end up on their line when the head moves between the reads', async () => {
    addThread();
    let releaseComments;
    servers.github.injectFault({
      path: /pulls\/\d+\/comments/,
      fault: 'delay',
      until: new Promise(resolve => (releaseComments = resolve)),
    });
    await openFiles(servers, pull);

    pushFiles(servers.github, {[PATH]: 'zero\none\nsecond\nthird\nlast\n'});
    releaseComments();

    await waitFor(() =>
      expect(getLineAboveThread()).toBe('Added line 4: third'),
    );
  });

  test('show their original lines, and no Apply, when outdated', async () => {
    addThread({body: SUGGESTION});
    pushFiles(servers.github, {[PATH]: 'one\nsecond\n3rd\nlast\n'});

    await openFiles(servers, pull);
    await screen.findByRole('button', {name: 'Resolve'});

    expect(screen.getByText('Outdated')).toBeOnTheScreen();
    expect(screen.getByLabelText('Added line 3: third')).toBeOnTheScreen();
    expect(screen.queryByText('Apply suggestion')).toBeNull();
  });

  test('name a deleted author ghost', async () => {
    addThread({author: null});

    await openFiles(servers, pull);

    expect(await screen.findByText('ghost')).toBeOnTheScreen();
  });

  test('that fail to load are reported beside the diff', async () => {
    servers.github.injectFault({
      path: /pulls\/\d+\/comments/,
      fault: 'server_error',
    });

    await openFiles(servers, pull);

    expect(await screen.findByText(/^Conversations may be/)).toBeOnTheScreen();
  });

  test('take a reply after earlier replies', async () => {
    const thread = addThread({replies: [{body: 'I think so'}]});
    await openFiles(servers, pull);
    await pressControl('Reply');
    await typeInto('Your reply', 'It is');

    await pressControl('Post reply');
    await waitUntilClosed('Your reply');

    expect(thread.comments.at(-1).body).toBe('It is');
    expect(await screen.findByLabelText(/^sample-dev,/)).toBeOnTheScreen();
  });

  test('fold when resolved', async () => {
    addThread();
    await openFiles(servers, pull);

    await pressControl('Resolve');

    expect(await screen.findByText('Resolved by sample-dev')).toBeOnTheScreen();
    expect(screen.queryByText('Reply')).toBeNull();
  });

  test('can be unresolved', async () => {
    const thread = addThread({resolvedBy: 'maintainer'});
    await openFiles(servers, pull);
    await pressControl('Resolved by maintainer');

    await pressControl('Unresolve');
    await screen.findByRole('button', {name: 'Resolve'});

    expect(thread.resolvedBy).toBeNull();
  });

  test('offer a reader only Reply', async () => {
    addThread({body: SUGGESTION});

    await openFiles(servers, pull, {token: TEST_TOKENS.second});
    await screen.findByRole('button', {name: 'Reply'});

    expect(screen.queryByText(/^(Resolve|Apply suggestion)$/)).toBeNull();
  });

  test('offer one Apply for each of several suggestions', async () => {
    addThread({body: `${SUGGESTION}\nor\n\`\`\`suggestion\n\`\`\``});

    await openFiles(servers, pull);

    expect(await screen.findAllByText('Apply suggestion')).toHaveLength(2);
  });

  test('let an author edit their comment', async () => {
    const thread = addThread({author: MAIN_LOGIN});
    await openFiles(servers, pull);
    await screen.findByRole('button', {name: 'Reply'});
    await pressControl('Actions for the comment by sample-dev');
    fireEvent.press(screen.getByText('Edit'));
    await typeInto('Your comment', 'Never mind');

    await pressControl('Save comment');
    await waitUntilClosed('Your comment');

    expect(thread.comments[0].body).toBe('Never mind');
  });

  test('let an author delete their comment after confirming', async () => {
    addThread({author: MAIN_LOGIN});
    await openFiles(servers, pull);
    await screen.findByRole('button', {name: 'Reply'});
    await pressControl('Actions for the comment by sample-dev');
    await pressControl('Delete', 'menuitem');

    await pressControl('Delete');

    await waitUntilClosed('Actions for the comment by sample-dev');
    expect(pull.threads).toEqual([]);
  });
});

describe('a review comment', () => {
  test('takes a first reaction from its menu', async () => {
    addThread();
    await openFiles(servers, pull);
    await screen.findByRole('button', {name: 'Reply'});
    await pressControl('Actions for the comment by reviewer');
    await pressControl('Add a reaction', 'menuitem');

    await pressControl('Rocket, 0');

    expect(
      await screen.findByRole('button', {name: 'Rocket, 1', selected: true}),
    ).toBeOnTheScreen();
  });

  test('loses the user’s own reaction when it is pressed', async () => {
    const [comment] = addThread().comments;
    comment.reactions.push({author: MAIN_LOGIN, content: 'eyes'});
    await openFiles(servers, pull);
    await screen.findByRole('button', {name: 'Eyes, 1', selected: true});

    await pressControl('Eyes, 1');

    await waitUntilClosed('Eyes, 1');
    expect(comment.reactions).toEqual([]);
  });
});

describe('a viewed mark', () => {
  const findMark = checked =>
    screen.findAllByRole('checkbox', {name: `Viewed ${PATH}`, checked});

  async function markViewedThenPush(files) {
    const {store} = await openFiles(servers, pull);
    fireEvent.press((await findMark(false))[0]);
    await findMark(true);
    pushFiles(servers.github, files);
    act(() => store.connection.recordWrite());
  }

  test('stays when another file changes', async () => {
    await markViewedThenPush({'a.txt': 'new\n'});

    expect(await screen.findByText('1 of 2 files viewed')).toBeOnTheScreen();
  });

  test('resets, and shows the file again, when the file changes', async () => {
    await markViewedThenPush({[PATH]: 'one\nsecond\n3rd\nlast\n'});

    expect(await screen.findByLabelText('Added line 3: 3rd')).toBeOnTheScreen();
    expect(screen.queryAllByRole('checkbox', {checked: true})).toEqual([]);
  });
});

test('loads every page of files', async () => {
  const paths = Array.from({length: 230}, (_, index) => `pages/${index}.txt`);
  pushFiles(
    servers.github,
    Object.fromEntries(paths.map(path => [path, path])),
  );

  await openFiles(servers, pull);

  expect(await screen.findByText('0 of 231 files viewed')).toBeOnTheScreen();
});
