import {fireEvent, screen} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import RefPickerSheet from '../../../src/components/sheets/ref_picker_sheet';
import {renderComponent} from '../../support/render_app';
import {expectText, pressControl, typeInto} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const NAME = 'sample-dev/dotfiles';
const UNLOADED_BRANCH = 'zsh/new-prompt';

function openPicker(token) {
  return renderComponent(
    servers,
    <RefPickerSheet isOpen repoFullName={NAME} onClose={jest.fn()} />,
    {token},
  );
}

function listSearchTerms() {
  return servers.github.requests
    .filter(({path}) => path === '/graphql')
    .map(({body}) => body.variables.term);
}

test('the Tags tab lists tags', async () => {
  servers.github.addRelease(NAME, {tag: 'v1.0.0'});
  await openPicker();

  await pressControl('Tags', 'tab');

  await expectText('v1.0.0');
});

describe('with more branches than the picker loads', () => {
  beforeEach(() => {
    for (let index = 0; index < 400; index += 1) {
      servers.github.createBranch(NAME, `bot/update-${index}`);
    }
    servers.github.createBranch(NAME, UNLOADED_BRANCH);
  });

  test.each([
    ['signed in, any part', 'prompt', TEST_TOKENS.main],
    ['signed out, the start', 'zsh/', undefined],
  ])('%s of a name finds its branch', async (_, term, token) => {
    await openPicker(token);

    await typeInto('Search branches', term);

    await expectText(UNLOADED_BRANCH);
  });

  test('typing without a pause sends one search', async () => {
    await openPicker(TEST_TOKENS.main);
    const field = await screen.findByLabelText('Search branches');

    ['z', 'zs', 'zsh'].forEach(text => fireEvent.changeText(field, text));

    await expectText(UNLOADED_BRANCH);
    expect(listSearchTerms()).toEqual(['zsh']);
  });

  test('a failed search is not reported as no match', async () => {
    servers.github.injectFault({path: '/graphql', fault: 'server_error'});
    await openPicker(TEST_TOKENS.main);

    await typeInto('Search branches', 'prompt');

    await expectText('GitHub is unavailable');
    expect(screen.queryByText(/^No match/)).toBeNull();
  });

  test('a name that GitHub does not have is no match', async () => {
    await openPicker(TEST_TOKENS.main);

    await typeInto('Search branches', 'fish');

    await expectText('No match for “fish”');
  });
});
