import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import CodeView from '../../../src/components/code/code_view';
import FindBar from '../../../src/components/code/find_bar';
import {LIGHT_SYNTAX_COLORS} from '../../../src/components/code/syntax_colors';
import {useCodeFind} from '../../../src/components/code/use_code_find';
import {LIGHT_COLORS} from '../../../src/theme/tokens';
import {renderComponent} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();

function Viewer(props) {
  const find = useCodeFind(props.text);
  return (
    <>
      <FindBar find={find} onClose={() => {}} />
      <CodeView path="a.py" find={find} {...props} />
    </>
  );
}

async function renderViewer(props) {
  await renderComponent(servers, <Viewer {...props} />);
  return screen.findAllByTestId('code-line');
}

test('lines are numbered', async () => {
  const rows = await renderViewer({text: 'a\r\nb\r\n'});
  expect(rows.at(-1)).toHaveTextContent('2b');
});

test('the path chooses the highlighting', async () => {
  await renderViewer({text: 'import a'});
  expect(screen.getByText('import')).toHaveStyle({
    color: LIGHT_SYNTAX_COLORS.keyword,
  });
});

test.each([
  ['20,000 lines', 'a = 1\n'.repeat(20000)],
  ['one 500 KB line', 'a=1;'.repeat(125000)],
])('a file of %s mounts only nearby rows', async (name, text) => {
  expect((await renderViewer({text})).length).toBeLessThan(40);
});

test('the target line is tinted', async () => {
  const rows = await renderViewer({text: 'a\nb', line: 2});
  expect(rows[1]).toHaveStyle({backgroundColor: LIGHT_COLORS.note});
});

test('a row can be inserted above a line', async () => {
  await renderViewer({
    text: 'a\nb',
    renderBeforeLine: lineNumber => lineNumber === 2 && <Text>commit</Text>,
  });
  expect(
    screen.getAllByText(/^(a|b|commit)$/).map(text => text.children[0]),
  ).toEqual(['a', 'commit', 'b']);
});

test('the previous match of the first is the last', async () => {
  await renderViewer({text: 'cat\nCat\nCAT'});
  fireEvent.changeText(screen.getByLabelText('Find in file'), 'cat');
  await screen.findByText('1 of 3');

  fireEvent.press(screen.getByRole('button', {name: 'Previous match'}));

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  expect(screen.getByText('CAT')).toHaveStyle({
    backgroundColor: LIGHT_COLORS.accent,
  });
});

test('a query without a match says so', async () => {
  await renderViewer({text: 'cat'});
  fireEvent.changeText(screen.getByLabelText('Find in file'), 'dog');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});
