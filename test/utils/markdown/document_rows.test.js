import fc from 'fast-check';
import {generateDocumentRows} from '../../../src/utils/markdown/document_rows';
import {getColumnWidths} from '../../../src/utils/markdown/tables';

const WEB_URL = 'https://github.com';
const CONTEXT = {webUrl: WEB_URL, repoFullName: 'acme/pagefold'};
const FILLER = 'Some filler text.\n\n'.repeat(1500);

function parseRows(source, context) {
  return [...generateDocumentRows({source}, {...CONTEXT, ...context})];
}

function getText({pieces = []}) {
  return pieces.map(({text, image}) => text ?? image?.alt ?? '\n').join('');
}

function listLinks(rows) {
  const pieces = rows.flatMap(row => row.pieces ?? []);
  return pieces.filter(piece => piece.href).map(({text, href}) => [text, href]);
}

describe('text', () => {
  test.each([
    ['a soft line break is a space', 'a\r\nb', 'a b'],
    ['an emoji code is an emoji', ':rocket: :-) :nope:', '🚀 :-) :nope:'],
    ['an emoji code in HTML is an emoji', '<h1>:rocket:</h1>', '🚀'],
    ['an emoji code in code is text', '`:rocket:`', ':rocket:'],
    [
      'an emoji code in a URL is text',
      'http://a.io/:x:/b',
      'http://a.io/:x:/b',
    ],
    ['an HTML comment is hidden', 'a<!-- b -->c', 'ac'],
    ['a script block is removed', '<script>\nrun()\n</script>\n\na', 'a'],
    ['a frame is removed', '<iframe src="a"></iframe>\n\na', 'a'],
    ['an unclosed script tag is text', 'a <script> b\n\nc', 'a <script> b|c'],
    ['prices are not a formula', '$5 or *$10*', '$5 or $10'],
    ['an exponent is raised', '2<sup>10</sup>', '2¹⁰'],
    ['an alert marker may end in a backslash', '> [!NOTE]\\\n> a', '|a'],
    ['a byte order mark is ignored', '\uFEFF# a', 'a'],
  ])('%s', (title, source, expectedText) => {
    expect(parseRows(source).map(getText).join('|')).toBe(expectedText);
  });

  test('the anchor of a heading keeps the name of its emoji code', () => {
    expect(parseRows('## :rocket: Start')[0].anchors).toEqual(['rocket-start']);
  });

  test('a soft line break in a comment is a line break', () => {
    expect(getText(parseRows('a\nb', {isComment: true})[0])).toMatch(
      /^a\n ?b$/,
    );
  });

  test('repeated headings get numbered anchors', () => {
    const rows = parseRows('# Set `up`!\n# Set up\n<a name="X"></a>\n\n# 安装');
    expect(rows.map(row => row.anchors)).toEqual([
      ['set-up'],
      ['set-up-1'],
      ['x', '安装'],
    ]);
  });

  test('a centred wrapper aligns the Markdown inside it', () => {
    const rows = parseRows('<div align="center">\n\n# a\n\n</div>\n\nb');
    expect(rows.map(row => row.align)).toEqual(['center', undefined]);
  });
});

describe('links', () => {
  test.each([
    ['by @sample-dev.', '@sample-dev', '/sample-dev'],
    ['fixes #12', '#12', '/acme/pagefold/issues/12'],
    ['see acme/queuelite#7', 'acme/queuelite#7', '/acme/queuelite/issues/7'],
    ['in 1a2b3c4d5e6f', '1a2b3c4', '/acme/pagefold/commit/1a2b3c4d5e6f'],
    [`${WEB_URL}/acme/pagefold/pull/9`, '#9', '/acme/pagefold/pull/9'],
  ])('the comment %j links %s', (source, text, path) => {
    expect(listLinks(parseRows(source, {isComment: true}))).toEqual([
      [text, WEB_URL + path],
    ]);
  });

  test.each([
    '`@a #1`',
    'C#1 and #12px',
    '@types/node',
    '12345678 defaced',
    'setup.py',
    '[a](javascript:run())',
    '<a href="java&#115;cript:run()">a</a>',
  ])('the comment %j links nothing', source => {
    expect(listLinks(parseRows(source, {isComment: true}))).toEqual([]);
  });

  test('a README links a www address but no mention or number', () => {
    expect(listLinks(parseRows('@a #1 www.example.com.'))).toEqual([
      ['www.example.com', 'http://www.example.com'],
    ]);
  });

  test('an inline formula keeps its source and links to GitHub', () => {
    expect(listLinks(parseRows('Let $a_1 * b_2 * c$ hold'))).toEqual([
      ['a_1 * b_2 * c', `${WEB_URL}/acme/pagefold`],
    ]);
  });
});

describe('blocks', () => {
  test('a list in a quote keeps both frames and its numbers', () => {
    expect(parseRows('> 3. a\n> 4. b').map(row => row.frames)).toEqual([
      [{kind: 'quote'}, {kind: 'item', marker: '3.'}],
      [{kind: 'quote'}, {kind: 'item', marker: '4.'}],
    ]);
  });

  test('a display formula is a block of source', () => {
    expect(parseRows('$$\na_1 \\\\ b\n$$')[0].block).toMatchObject({
      drawingLabel: 'Formula',
      text: 'a_1 \\\\ b',
    });
  });

  test('front matter is shown as YAML', () => {
    expect(parseRows('---\na: b\n---\nc')[0].block.languageName).toBe('yaml');
  });

  test('badges leave their heading for one row of images', () => {
    const rows = parseRows('# a ![b](b.svg) | [![c](c.svg)](c.md)');
    expect(rows.map(row => [row.type, getText(row)])).toEqual([
      ['text', 'a '],
      ['images', 'bc'],
    ]);
  });

  test('a cell under a rowspan moves to the next column', () => {
    const [{tableRows}] = parseRows(
      '<table><tr><td rowspan=2>a<td>b<tr><td>c</table>',
    );
    expect(tableRows[1].map(cell => cell.rows.map(getText))).toEqual([
      [],
      ['c'],
    ]);
  });

  test('a narrow table fills the screen', () => {
    const [{table}] = parseRows('a|b\n-|-');
    expect(getColumnWidths(table.columns, 350)).toEqual([175, 175]);
  });

  test('a table of two long columns wraps to fit', () => {
    const [{table}] = parseRows(
      `${'word '.repeat(50)}|${'字'.repeat(90)}\n-|-`,
    );
    const [first, second] = getColumnWidths(table.columns, 350);
    expect(first + second).toBeCloseTo(350);
  });

  test('a wide table keeps readable columns', () => {
    const [{table}] = parseRows(
      `${'|Description'.repeat(8)}\n${'|-'.repeat(8)}`,
    );
    expect(getColumnWidths(table.columns, 350)).toEqual(Array(8).fill(112));
  });

  test("GitHub's HTML gives the same kinds of row", () => {
    const html =
      '<article><h2>A</h2><div class="highlight highlight-source-python"><pre><span>pass</span></pre></div></article>';
    expect([...generateDocumentRows({html}, CONTEXT)]).toMatchObject([
      {tag: 'h2', anchors: ['a']},
      {block: {languageName: 'python', text: 'pass'}},
    ]);
  });
});

describe('a long document', () => {
  test('resolves a link that is defined at its end', () => {
    expect(
      listLinks(parseRows(`[a]\n\n${FILLER}[a]: https://example.com`)),
    ).toEqual([['a', 'https://example.com']]);
  });

  test('puts a footnote after the text', () => {
    const rows = parseRows(`a[^n]\n\n[^n]: b\n\n${FILLER}`);
    expect([
      getText(rows[0]),
      getText(rows.at(-1)),
      rows.at(-1).anchors,
    ]).toEqual(['a[1]', 'b', ['fn-1']]);
  });

  test('keeps a code fence with blank lines whole', () => {
    const rows = parseRows(`a\n\n~~~\n${FILLER}~~~\nb`);
    expect(rows[1].block.text).toBe(FILLER.slice(0, -1));
  });

  test.each([
    ['a table', `a|b\n-|-\n${'c|d\n'.repeat(3000)}`],
    ['one paragraph', 'word '.repeat(500000)],
    ['a wrapped list', `<div>\n\n> ${'- a\n> '.repeat(3000)}`],
  ])('splits %s into short rows', (name, source) => {
    expect(parseRows(source).length).toBeGreaterThan(400);
  });
});

test.each(['<div>', '<b>', '> ', '<table><tr><td>', '<details>'])(
  '%j nested 20,000 times keeps a bounded indent',
  opener => {
    const rows = parseRows(`a\n\n${opener.repeat(20000)}b`);
    expect(Math.max(...rows.map(row => row.frames.length))).toBeLessThan(9);
  },
);

test('text after any mix of markup is kept', () => {
  const unit = fc.constantFrom(
    ...[
      '\n',
      '\n\n',
      '- ',
      '> ',
      '# ',
      '|',
      '|-|',
      '*',
      '$$',
      '[',
      '](',
      ')',
      '![',
      '[^a]',
      '[^a]: ',
      'a',
      '%',
    ],
    ...[
      '<div>',
      '</div>',
      '<details>',
      '<ul>',
      '<li>',
      '<a href=x>',
      '<img>',
      '<picture>',
      '<br>',
      '</p>',
    ],
  );
  fc.assert(
    fc.property(fc.string({unit, maxLength: 40, size: 'max'}), source => {
      expect(parseRows(`${source}\n\nend`).map(getText).join()).toContain(
        'end',
      );
    }),
    {seed: 1, numRuns: 300},
  );
});
