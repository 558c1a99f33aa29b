import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';
import {
  PATH,
  REPOSITORY,
  addPullRequest,
  openFiles,
  pushFiles,
  waitUntilClosed,
  writeComment,
} from './helpers';

const servers = setUpTestServers();
let pull;

beforeEach(() => {
  pull = addPullRequest(servers.github);
});

function listThreads() {
  return servers.github.listReviewThreads(REPOSITORY, pull.number);
}

async function sendComment() {
  await pressControl('Comment now');
  await waitUntilClosed('Your comment');
}

test.each([
  ['an added line', [/^Added line 3/], {side: 'RIGHT', line: 3}],
  ['a removed line', [/^Removed line 2/], {side: 'LEFT', line: 2}],
  ['an unchanged line', [/^Line 4/], {side: 'RIGHT', line: 4}],
  [
    'a range across both sides',
    [/^Removed line 2/, /^Added line 3/],
    {startSide: 'LEFT', startLine: 2, side: 'RIGHT', line: 3},
  ],
  [
    'a range extended by its button',
    [/^Added line 2/, 'Add the line below'],
    {startSide: 'RIGHT', startLine: 2, side: 'RIGHT', line: 3},
  ],
])('a comment on %s reaches that side and line', async (_, taps, expected) => {
  await openFiles(servers, pull);
  await writeComment(taps, 'Why?');

  await sendComment();

  expect(listThreads()).toMatchObject([
    {path: PATH, ...expected, comments: [{body: 'Why?'}]},
  ]);
});

test('a comment stays with its line when a push moves it meanwhile', async () => {
  await openFiles(servers, pull);
  await writeComment([/^Added line 3: third/], 'Why?');
  pushFiles(servers.github, {[PATH]: 'zero\none\nsecond\nthird\nlast\n'});

  await sendComment();

  expect(listThreads()).toMatchObject([{line: 4}]);
});

test('an unsent comment shows in the diff after a restart', async () => {
  const {services, store} = await openFiles(servers, pull);
  await writeComment([/^Added line 3/], 'Half a thought');
  await act(() => store.drafts.flush());
  screen.unmount();
  await openFiles(servers, pull, {services, token: undefined});

  await pressControl('Edit draft comment, Line 3');

  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(
    'Half a thought',
  );
});

test('a suggestion starts from the selected lines', async () => {
  await openFiles(servers, pull);
  await writeComment([/^Line 1/, /^Added line 2/], 'Try:');

  await pressControl('Suggest a change');

  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(
    'Try:\n\n```suggestion\none\nsecond\n```',
    {normalizer: text => text},
  );
});

test('no suggestion is offered on a removed line', async () => {
  await openFiles(servers, pull);

  await writeComment([/^Removed line 2/], 'Why?');

  expect(screen.queryByLabelText('Suggest a change')).toBeNull();
});

test('a comment on the whole file has no line', async () => {
  await openFiles(servers, pull);
  await screen.findByRole('button', {name: /^Added line 3/});
  fireEvent.press(screen.getAllByLabelText(`Actions for ${PATH}`)[0]);
  fireEvent.press(screen.getByText('Comment on this file'));
  fireEvent.changeText(screen.getByLabelText('Your comment'), 'Move this');

  await sendComment();

  expect(pull.threads).toMatchObject([{subjectType: 'file', line: null}]);
});
