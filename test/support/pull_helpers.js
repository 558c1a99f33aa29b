import {screen} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../dev/test_logins';
import {renderApp} from './render_app';

export const PAGEFOLD = 'acme/pagefold';

/** Opens a pull request and waits for its heading. A null `token` is signed out. */
export async function openPullRequest(
  servers,
  number,
  {repoFullName = PAGEFOLD, token = TEST_TOKENS.main} = {},
) {
  const app = await renderApp(servers, {
    token,
    route: 'PullRequest',
    params: {repoFullName, number},
  });
  await screen.findByRole('tab', {name: 'Summary'});
  return app;
}
