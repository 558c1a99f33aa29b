import {fireEvent, screen} from '@testing-library/react-native';
import Markdown from '../../../src/components/markdown/markdown';
import {renderComponent} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();

test('a soft line break is a line break', async () => {
  await renderComponent(servers, <Markdown source={'a\nb'} />);
  expect(
    screen.getByText('a\nb', {normalizer: text => text}),
  ).toBeOnTheScreen();
});

test('a long comment is shown to its end', async () => {
  await renderComponent(
    servers,
    <Markdown source={`${'- a\n'.repeat(70)}- End`} />,
  );
  expect(await screen.findByText('End')).toBeOnTheScreen();
});

test('a formula opens the page of its comment', async () => {
  const url = `${servers.github.webUrl}/acme/pagefold/issues/1#issuecomment-2`;
  const {services} = await renderComponent(
    servers,
    <Markdown source="$$a$$" context={{url}} />,
  );
  fireEvent.press(screen.getByRole('button', {name: 'View on GitHub'}));
  expect(services.browser.openUrl).toHaveBeenCalledWith(url);
});
