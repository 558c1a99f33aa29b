import {screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {pressControl, typeInto} from '../../support/screen_actions';

export const REPOSITORY = 'acme/pagefold';
export const BRANCH = 'review-target';
export const PATH = 'docs/steps.txt';

/** Opens a pull request that turns the line `two` of PATH into `second` and `third`. */
export function addPullRequest(github, fields) {
  github.commitFiles(REPOSITORY, {
    message: 'Add the steps',
    files: {[PATH]: 'one\ntwo\nlast\n'},
  });
  return github.addPullRequest(REPOSITORY, {
    title: 'Change the steps',
    headRef: BRANCH,
    files: {[PATH]: 'one\nsecond\nthird\nlast\n'},
    ...fields,
  });
}

export function pushFiles(github, files) {
  return github.commitFiles(REPOSITORY, {
    branch: BRANCH,
    message: 'Push meanwhile',
    files,
  });
}

export async function openFiles(servers, {number}, options) {
  const app = await renderApp(servers, {
    token: TEST_TOKENS.main,
    route: 'PullRequest',
    params: {repoFullName: REPOSITORY, number, tab: 'files'},
    ...options,
  });
  await screen.findAllByLabelText(/^docs\/steps.txt/);
  return app;
}

/** Selects the lines with `lineLabels` and types `body` into the composer. */
export async function writeComment(lineLabels, body) {
  for (const label of lineLabels) {
    await pressControl(label);
  }
  await pressControl(/^Comment on (old )?line/);
  await typeInto('Your comment', body);
}

export function waitUntilClosed(fieldLabel) {
  return waitFor(() =>
    expect(screen.queryByLabelText(fieldLabel)).not.toBeOnTheScreen(),
  );
}
