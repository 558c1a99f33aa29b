import {screen} from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';
import {View} from 'react-native';
import {README} from '../../../dev/sample_data/pagefold/documents';
import {WidthContext} from '../../../src/components/markdown/document_context';
import DocumentProvider from '../../../src/components/markdown/document_provider';
import {DocumentRows} from '../../../src/components/markdown/document_row';
import {generateDocumentRows} from '../../../src/utils/markdown/document_rows';
import {escapeHtml} from '../../../src/utils/markdown/html_text';
import {renderComponent} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const LEAKED_MARKUP =
  /<\/?(a|b|br|details|div|h\d|img|p|picture|span|sub|summary|table|td)\b[^>]*>|<!--|\]\(http|!\[|\[![A-Z]+\]|&(amp|nbsp|lt);|```|\|-{3}/;
const OPEN_FOLDS = {isFoldOpen: () => true};
// The app mounts only nearby rows, so a long README is rendered a window at a time.
const WINDOW_ROW_COUNT = 40;
// The longest has about 2,000 table rows.
const RENDER_TIMEOUT_MS = 10 * 60 * 1000;
const servers = setUpTestServers();

// GitHub supplies the HTML of a README in another format; plain text stands in for it.
function readRecordedReadme(directory) {
  const fileName = fs
    .readdirSync(directory)
    .find(name => name.startsWith('README'));
  const text = fs.readFileSync(path.join(directory, fileName), 'utf8');
  return fileName.endsWith('.md')
    ? {source: text}
    : {html: `<pre>${escapeHtml(text)}</pre>`};
}

function listReadmes(sampleDataDirectory) {
  const parent =
    sampleDataDirectory && path.join(sampleDataDirectory, 'repositories');
  const names = parent ? fs.readdirSync(parent) : [];
  return [
    ['acme__pagefold', {source: README}],
    ...names.map(name => [name, readRecordedReadme(path.join(parent, name))]),
  ];
}

function listProse({pieces = [], tableRows = []}) {
  return [
    ...pieces
      .filter(({text, marks}) => text && !marks.includes('code'))
      .map(piece => piece.text),
    ...tableRows.flat().flatMap(cell => cell.rows.flatMap(listProse)),
  ];
}

describe.each(listReadmes(process.env.SAMPLE_DATA_DIR))(
  'the README of %s',
  (name, content) => {
    const createContext = () => ({
      webUrl: servers.github.webUrl,
      repoFullName: name.replace('__', '/'),
    });

    test('leaks no markup', () => {
      const prose = [...generateDocumentRows(content, createContext())].flatMap(
        listProse,
      );
      expect(prose.filter(text => LEAKED_MARKUP.test(text))).toEqual([]);
    });

    test(
      'renders every row',
      async () => {
        const context = createContext();
        const rows = [...generateDocumentRows(content, context)];
        let renderedCount = 0;

        for (let start = 0; start < rows.length; start += WINDOW_ROW_COUNT) {
          const windowRows = rows.slice(start, start + WINDOW_ROW_COUNT);
          await renderComponent(
            servers,
            <DocumentProvider
              parsedDocument={{rows, context}}
              folds={OPEN_FOLDS}>
              <View testID="rows">
                <WidthContext value={350}>
                  <DocumentRows rows={windowRows} />
                </WidthContext>
              </View>
            </DocumentProvider>,
          );
          renderedCount +=
            screen.getByTestId('rows').children[0].children.length;
          screen.unmount();
        }

        expect(renderedCount).toBe(rows.length);
      },
      RENDER_TIMEOUT_MS,
    );
  },
);
