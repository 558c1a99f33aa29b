import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Image} from 'react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {LIGHT_SYNTAX_COLORS} from '../../../src/components/code/syntax_colors';
import MarkdownDocument from '../../../src/components/markdown/markdown_document';
import {renderComponent} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const CONTEXT = {
  repoFullName: 'acme/pagefold',
  ref: 'main',
  path: 'docs/guide.md',
};
const SVG = '<svg width="90" height="20"><rect width="90" height="20"/></svg>';

async function renderDocument(
  source,
  {context = CONTEXT, anchor, ...options} = {},
) {
  const result = await renderComponent(
    servers,
    <MarkdownDocument source={source} context={context} anchor={anchor} />,
    options,
  );
  await act(async () => {});
  return result;
}

function listRequestPaths(host) {
  return servers.github.requests
    .filter(request => request.host === host)
    .map(request => request.path);
}

describe('content', () => {
  test('details fold and unfold', async () => {
    await renderDocument(
      '<details><summary>More</summary>\n\nHidden\n\n</details>',
    );
    expect(screen.queryByText('Hidden')).toBeNull();

    fireEvent.press(screen.getByRole('button', {name: 'More'}));

    expect(screen.getByText('Hidden')).toBeOnTheScreen();
  });

  test('an anchor inside closed details unfolds them', async () => {
    await renderDocument('<details>\n\n## Options\n\n</details>', {
      anchor: 'options',
    });
    expect(await screen.findByText('Options')).toBeOnTheScreen();
  });

  test('an HTML header is centred', async () => {
    await renderDocument('<h1 align="center">Title</h1>');
    expect(screen.getByText('Title')).toHaveStyle({
      textAlign: 'center',
      fontSize: 24,
    });
  });

  test("code in a heading has the heading's size", async () => {
    await renderDocument('## Use `convert`');
    expect(screen.getByText('convert')).toHaveStyle({fontSize: 20});
  });

  test('a task list shows which tasks are done', async () => {
    await renderDocument('- [x] a\n- [ ] b');
    expect(
      screen.getAllByRole('checkbox').map(box => box.props['aria-checked']),
    ).toEqual([true, false]);
  });

  test('an alert shows its title in place of its marker', async () => {
    await renderDocument('> [!WARNING]\n> Back up first.');
    expect(screen.getByTestId('markdown-document')).toHaveTextContent(
      'WarningBack up first.',
    );
  });

  test('an alert of an unknown kind is a note', async () => {
    await renderDocument('<blockquote data-alert="constructor">a</blockquote>');
    expect(screen.getByText('Note')).toBeOnTheScreen();
  });

  test('a table has header and body cells', async () => {
    await renderDocument('a|b\n-|-\nc|d');
    expect(screen.getByText('b')).toHaveStyle({fontWeight: '700'});
    expect(screen.getByText('d')).toBeOnTheScreen();
  });

  test('fenced code is highlighted', async () => {
    await renderDocument('```py\nimport a\n```');
    expect(screen.getByText('import')).toHaveStyle({
      color: LIGHT_SYNTAX_COLORS.keyword,
    });
  });

  test('fenced code can be copied', async () => {
    const {services} = await renderDocument('```\na\n\tb\n```');
    fireEvent.press(screen.getByRole('button', {name: 'Copy code'}));
    expect(services.clipboard.setText).toHaveBeenCalledWith('a\n\tb');
  });

  test('a diagram opens its file on GitHub', async () => {
    const {services} = await renderDocument('```mermaid\ngraph LR\n```');
    fireEvent.press(screen.getByRole('button', {name: 'View on GitHub'}));
    expect(services.browser.openUrl).toHaveBeenCalledWith(
      `${servers.github.webUrl}/acme/pagefold/blob/main/docs/guide.md`,
    );
  });

  test('an external link opens in the browser', async () => {
    const {services} = await renderDocument(
      '[Site](https://example.com/?a=1&b=2)',
    );
    fireEvent.press(screen.getByRole('link', {name: 'Site'}));
    expect(services.browser.openUrl).toHaveBeenCalledWith(
      'https://example.com/?a=1&b=2',
    );
  });

  test('a long document mounts only nearby rows', async () => {
    await renderDocument('Paragraph\n\n'.repeat(2000));
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Loading').length).toBe(0),
    );
    expect(screen.getAllByTestId('markdown-row').length).toBeLessThan(40);
  });
});

describe('images', () => {
  test("a relative image loads from the file's directory and ref", async () => {
    await renderDocument('![Page](./images/conversion.png)');
    expect(await screen.findByTestId('bitmap-image')).toHaveProp('source', {
      uri: `${servers.github.webUrl}/acme/pagefold/raw/main/docs/images/conversion.png`,
    });
  });

  test.each(['light', 'dark'])(
    'a picture follows the %s theme',
    async theme => {
      await renderDocument(
        '<picture><source media="(prefers-color-scheme: dark)" srcset="images/logo-dark.svg 2x"><img src="images/logo-light.svg"></picture>',
        {theme},
      );
      await screen.findByTestId('svg-image');
      expect(listRequestPaths('web')).toEqual([
        `/acme/pagefold/raw/main/docs/images/logo-${theme}.svg`,
      ]);
    },
  );

  test("third-party badges draw as SVG through GitHub's proxy", async () => {
    await renderDocument(
      '![a](https://badges.example.com/a-1) ![b](https://badges.example.com/b-2.svg)',
    );
    await waitFor(() =>
      expect(screen.getAllByTestId('svg-image')).toHaveLength(2),
    );
    expect(listRequestPaths('api')).toEqual(['/markdown']);
    expect(listRequestPaths('web')).toEqual(
      Array(2).fill(expect.stringMatching(/^\/camo\//)),
    );
  });

  test('an embedded bitmap is measured from its bytes', async () => {
    await renderDocument('![Dot](data:image/gif;base64,R0lGODlhAwACAAAAADs=)');
    await screen.findByTestId('bitmap-image');
    expect(screen.getByRole('img', {name: 'Dot'})).toHaveStyle({width: 3});
  });

  test('a URL that GitHub rewrites still loads through the proxy', async () => {
    await renderDocument('<img src="https://badges.example.com/a b-1.svg">');
    expect(await screen.findByTestId('svg-image')).toBeOnTheScreen();
  });

  test('without the proxy a third-party image loads only after a tap', async () => {
    const getSize = jest.spyOn(Image, 'getSize').mockClear();
    servers.github.injectFault({path: '/markdown', fault: 'server_error'});
    await renderDocument('![Chart](https://example.com/a.png)');
    const button = await screen.findByRole('button', {
      name: 'Load Chart from example.com',
    });
    expect(getSize).not.toHaveBeenCalled();

    fireEvent.press(button);

    expect(await screen.findByTestId('bitmap-image')).toHaveProp('source', {
      uri: 'https://example.com/a.png',
    });
  });

  test('a private image loads with the token sent only to the API', async () => {
    servers.github.addRepository({
      fullName: 'sample-dev/plans',
      isPrivate: true,
      files: {'a.svg': SVG},
    });
    await renderDocument('![Plan](a.svg)', {
      context: {repoFullName: 'sample-dev/plans'},
      token: TEST_TOKENS.main,
    });
    await screen.findByTestId('svg-image');
    expect(
      servers.github.requests
        .filter(({path}) => path.endsWith('a.svg'))
        .map(({host, headers}) => [host, Boolean(headers.authorization)]),
    ).toEqual([
      ['web', false],
      ['api', true],
    ]);
  });

  test('a bad SVG costs only itself', async () => {
    servers.github.commitFiles('acme/pagefold', {
      files: {'good.svg': SVG, 'bad.svg': 'svg>'},
    });
    await renderDocument('![Bad](/bad.svg) ![Good](/good.svg)');
    expect(
      await screen.findByRole('button', {name: /^Bad, not loaded/}),
    ).toBeOnTheScreen();
    expect(await screen.findByTestId('svg-image')).toBeOnTheScreen();
  });
});
