import {fireEvent, screen} from '@testing-library/react-native';
import DiffList from '../../../src/components/diff/diff_list';
import {renderComponent} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();

function buildFile(fields) {
  return {
    filename: 'src/limits.js',
    status: 'modified',
    additions: 1,
    deletions: 1,
    patch: '@@ -7,2 +7,2 @@\n // Limits\n-const max = 10;\n+const max = 3;',
    ...fields,
  };
}

async function renderFile(fields) {
  const file = buildFile(fields);
  await renderComponent(servers, <DiffList files={[file]} />);
  await screen.findAllByLabelText(`Actions for ${file.filename}`);
}

function pressFileHeader(name) {
  fireEvent.press(screen.getAllByRole('button', {name})[0]);
}

test('numbers each line on its own side', async () => {
  await renderFile();

  expect(
    screen.getAllByTestId('diff-line').map(line => line.props['aria-label']),
  ).toEqual([
    'Line 7: // Limits',
    'Removed line 8: const max = 10;',
    'Added line 8: const max = 3;',
  ]);
});

test('a tap on its header collapses a file', async () => {
  await renderFile();

  pressFileHeader(/^src\/limits.js/);

  expect(screen.queryAllByTestId('diff-line')).toEqual([]);
});

test('a generated file stays collapsed until it is tapped', async () => {
  await renderFile({filename: 'yarn.lock'});
  expect(screen.queryAllByTestId('diff-line')).toEqual([]);

  pressFileHeader(/^yarn.lock, generated/);

  expect(screen.getAllByTestId('diff-line')).toHaveLength(3);
});

test('a very long line is drawn whole, in several rows', async () => {
  await renderFile({patch: `@@ -0,0 +1 @@\n+${'x'.repeat(2500)}`});

  expect(
    screen.getAllByText(/^x+$/).map(text => text.children[0].length),
  ).toEqual([1000, 1000, 500]);
});

const NO_PATCH = {patch: undefined, additions: 0, deletions: 0};

test.each([
  ['binary', NO_PATCH, 'Binary file, or no text changes to show'],
  [
    'renamed',
    {...NO_PATCH, status: 'renamed', previous_filename: 'old.js'},
    'Renamed from old.js, with no line changes',
  ],
  [
    'oversized',
    {patch: undefined, additions: 90000},
    'This diff is too large for GitHub to show',
  ],
  ['deleted', {status: 'removed'}, 'File deleted'],
])('a %s file says what it is', async (_, fields, expectedText) => {
  await renderFile(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
