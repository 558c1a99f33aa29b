import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import {
  buildFormBody,
  buildFormUrl,
  getFieldErrors,
} from '../../src/utils/issue_forms';

const PROPERTY_OPTIONS = {seed: 6, numRuns: 300};
const OPTIONS = [{label: 'A'}, {label: 'B'}, {label: 'C'}];
const TEXT = {type: 'textarea', key: 'key', label: 'Q', initialAnswer: ''};
const INPUT = {...TEXT, type: 'input'};
const CODE = {...TEXT, language: 'shell'};
const DROPDOWN = {
  ...TEXT,
  type: 'dropdown',
  options: OPTIONS,
  initialAnswer: [],
};
const CHECKBOXES = {...DROPDOWN, type: 'checkboxes'};
const AGREEMENT = {...CHECKBOXES, options: [{label: 'A', isRequired: true}]};

test.each([
  ['an input is trimmed', INPUT, ' 3.2 ', '3.2'],
  ['blank text is no response', TEXT, ' \n ', '_No response_'],
  ['CRLF becomes LF', TEXT, 'a\r\nb\r\n', 'a\nb'],
  ['code is fenced', CODE, '\n  ls\n', '```shell\n  ls\n```'],
  ['empty code is not fenced', CODE, '', '_No response_'],
  ['choices follow the option order', DROPDOWN, ['C', 'A'], 'A, C'],
  ['a removed option is dropped', DROPDOWN, ['Z'], '_No response_'],
  ['every box is listed', CHECKBOXES, ['B'], '- [ ] A\n- [x] B\n- [ ] C'],
  ['a default is used', {...TEXT, initialAnswer: 'x'}, undefined, 'x'],
  [
    'a cleared default is not',
    {...TEXT, initialAnswer: 'x'},
    '',
    '_No response_',
  ],
])('in the body, %s', (_, field, answer, expectedText) => {
  expect(buildFormBody([field], {key: answer})).toBe(
    `### Q\n\n${expectedText}`,
  );
});

test('a markdown element is not submitted', () => {
  const fields = [{type: 'markdown', key: 'note', text: 'Read this'}, INPUT];

  expect(buildFormBody(fields, {key: '1'})).toBe('### Q\n\n1');
});

test.each([
  [{...INPUT, isRequired: true}, '  ', {key: 'This field is required'}],
  [{...INPUT, isRequired: true}, '0', {}],
  [INPUT, '', {}],
  [{...DROPDOWN, isRequired: true}, [], {key: 'Choose an option'}],
  [AGREEMENT, [], {key: 'Check every required box'}],
  [AGREEMENT, ['A'], {}],
])('validation case %#', (field, answer, expectedErrors) => {
  expect(getFieldErrors([field], {key: answer})).toEqual(expectedErrors);
});

test('the browser address carries the title and the text answers', () => {
  const url = buildFormUrl({
    webUrl: 'https://github.com',
    repoFullName: 'acme/pagefold',
    template: {fileName: 'bug.yml', fields: [{...INPUT, id: 'version'}]},
    title: 'A & B',
    answers: {key: '#1'},
  });

  expect(url).toBe(
    'https://github.com/acme/pagefold/issues/new?version=%231&template=bug.yml&title=A%20%26%20B',
  );
});

test('any code comes back whole, in one block under its own heading', () => {
  const piece = fc.constantFrom('`', '```', '\n', '### Q', ' ', '~~~', 'é');
  const code = fc.array(piece).map(pieces => `a${pieces.join('')}z`);
  fc.assert(
    fc.property(fc.array(code, {minLength: 1, maxLength: 4}), texts => {
      const fields = texts.map((_, key) => ({...CODE, key, label: `Q${key}`}));

      const tokens = new MarkdownIt().parse(buildFormBody(fields, texts), {});

      expect(tokens.map(token => token.content).filter(Boolean)).toEqual(
        texts.flatMap((text, index) => [`Q${index}`, `${text}\n`]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('exactly the chosen boxes are checked', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(['A', 'B', 'C']), labels => {
      const body = buildFormBody([CHECKBOXES], {key: labels});

      expect(body.match(/(?<=^- \[x\] ).*/gm) ?? []).toEqual(
        [...labels].sort(),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
