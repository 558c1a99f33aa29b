import {screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import IssueList from '../../../src/screens/issues/issue_list';
import {renderComponent} from '../../support/render_app';
import {pressControl} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const TABLE_ISSUE = 'Tables lose their header row';
const OWN_ISSUE = 'Document the --pages option';

function renderList(fields, token = TEST_TOKENS.main) {
  const repository = {full_name: 'acme/pagefold', has_issues: true, ...fields};
  return renderComponent(servers, <IssueList repository={repository} />, {
    token,
  });
}

test('a signed-out user sees the issues without the pull requests', async () => {
  await renderList({}, null);

  expect(await screen.findByText(TABLE_ISSUE)).toBeOnTheScreen();
  expect(screen.queryByText('Retry failed uploads')).not.toBeOnTheScreen();
});

test('the Closed tab lists closed issues with their reason', async () => {
  await renderList();

  await pressControl('Closed', 'tab');

  expect(
    await screen.findByLabelText(/^Offer a hosted version, Not planned/),
  ).toBeOnTheScreen();
});

test.each([
  ['label', 'Label filter: any', /^Improvements/],
  ['assignee', 'Assignee filter: anyone', /docs-writer$/],
])('the %s filter narrows the list', async (_, chipName, optionName) => {
  await renderList();
  await screen.findByText(TABLE_ISSUE);
  await pressControl(chipName);

  await pressControl(optionName);

  await waitFor(() => {
    expect(screen.getByText(OWN_ISSUE)).toBeOnTheScreen();
    expect(screen.queryByText(TABLE_ISSUE)).not.toBeOnTheScreen();
  });
});

test('a repository with issues turned off says so', async () => {
  await renderList({has_issues: false});

  expect(screen.getByText('Issues are turned off')).toBeOnTheScreen();
});

test('an archived repository offers no new issue', async () => {
  await renderList({archived: true});
  await screen.findByText(TABLE_ISSUE);

  expect(screen.queryByLabelText('New issue')).not.toBeOnTheScreen();
});
