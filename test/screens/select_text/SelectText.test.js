import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();

async function openPage(source) {
  await renderApp(servers, {route: 'SelectText', params: {source}});
  return (await screen.findByLabelText('Selectable text')).props.html;
}

test('the web view holds every paragraph, folded ones included', async () => {
  const html = await openPage(
    'One\n\n<details>\n\nTwo\n\n</details>\n\n```\n<b>\n```',
  );
  expect(html).toMatch(/>One<.*>Two<.*<pre>&lt;b&gt;</);
});

test('the page names no remote content and no script', async () => {
  const html = await openPage(
    '![a](https://example.com/a.png)<link href="https://example.com"><p onclick="example()" style="background:url(https://example.com)">b</p>',
  );
  expect(html).not.toContain('example');
});

test("the page's policy forbids every request", async () => {
  expect(await openPage('a')).toContain("default-src 'none'");
});
