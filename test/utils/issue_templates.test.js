import fc from 'fast-check';
import {stringify} from 'yaml';
import {buildFormBody} from '../../src/utils/issue_forms';
import {parseTemplateFiles} from '../../src/utils/issue_templates';

const PROPERTY_OPTIONS = {seed: 6, numRuns: 200};
const INPUT = '- {type: input, attributes: {label: Version}}';
const FORM = `name: Bug\nbody:\n${INPUT}\n`;

function parseFile(name, text) {
  return parseTemplateFiles([{name, text}]);
}

function parseField(element) {
  return parseFile('a.yml', `name: A\nbody:\n- ${element}`).templates[0]
    .fields[0];
}

test('forms come before Markdown templates, each ordered by file name', () => {
  const {templates} = parseTemplateFiles([
    {name: '1.md', text: '---\nname: A\n---\n'},
    {name: '2.yml', text: FORM},
    {name: '10.yaml', text: FORM},
  ]);

  expect(templates.map(({fileName}) => fileName)).toEqual([
    '10.yaml',
    '2.yml',
    '1.md',
  ]);
});

test.each([
  ['labels: bug, needs triage ', ['bug', 'needs triage']],
  ['labels: [bug, "a, b"]', ['bug', 'a, b']],
  ["labels: ''", []],
  ['labels:', []],
  ['labels: ~', []],
])('%j gives the labels %j', (line, expectedLabels) => {
  const {templates} = parseFile('a.yml', `${line}\n${FORM}`);

  expect(templates[0].labels).toEqual(expectedLabels);
});

test.each([
  ['a BOM and CRLF', '\uFEFF---\r\nname: A\r\n---\r\n\r\nOne\r\n', 'One\n'],
  ['no body', '---\nname: A\n---', ''],
  ['a rule in its body', '---\nname: A\n---\nOne\n---\nTwo', 'One\n---\nTwo'],
])('a Markdown template with %s keeps its body', (_, text, expectedBody) => {
  expect(parseFile('a.md', text).templates[0].body).toBe(expectedBody);
});

test('options that look like numbers or booleans stay as written', () => {
  const {options} = parseField(
    '{type: dropdown, attributes: {label: V, options: [1.10, 007, No]}}',
  );

  expect(options.map(({label}) => label)).toEqual(['1.10', '007', 'No']);
});

test.each([
  ['1', ['B']],
  ['9', []],
  ['first', []],
])('the dropdown default %s selects %j', (index, expectedAnswer) => {
  const field = parseField(
    `{type: dropdown, attributes: {label: V, options: [A, B], default: ${index}}}`,
  );

  expect(field.initialAnswer).toEqual(expectedAnswer);
});

test.each([
  ['a.yml', 'name: [', 'Its YAML is not valid'],
  ['a.yml', 'name: *missing', 'Its YAML is not valid'],
  ['a.yml', `body:\n${INPUT}`, 'Its name is missing'],
  ['a.yml', 'name: A', 'It has no field to fill in'],
  ['a.yml', 'name: A\nbody: [{type: slider}]', 'Field 1 has an unknown type'],
  [
    'a.yml',
    'name: A\nbody: [{type: input}]',
    'The label of field 1 is missing',
  ],
  ['a.yml', FORM + INPUT, 'Two of its fields have the same id or label'],
  ['a.md', '# No front matter', 'Its front matter is missing'],
])('%s with %j is reported as broken', (fileName, text, reason) => {
  expect(parseFile(fileName, text).brokenFiles).toEqual([{fileName, reason}]);
});

test('config.yml gives the blank option and the http(s) contact links', () => {
  const text = stringify({
    blank_issues_enabled: false,
    contact_links: [
      {name: 'Forum', url: 'https://example.com', about: 'Ask here'},
      {name: 'Phone', url: 'tel:123'},
    ],
  });

  expect(parseFile('config.yml', text)).toEqual({
    templates: [],
    brokenFiles: [],
    allowsBlankIssues: false,
    contactLinks: [
      {name: 'Forum', url: 'https://example.com', description: 'Ask here'},
    ],
  });
});

describe('for any input', () => {
  const label = fc
    .string({minLength: 1, unit: 'grapheme'})
    .map(text => `L${text}`.trim());

  test('a damaged file costs only itself', () => {
    const damagedText = fc
      .tuple(fc.nat(FORM.length), fc.nat(8), fc.string())
      .map(
        ([start, length, text]) =>
          FORM.slice(0, start) + text + FORM.slice(start + length),
      );
    const fileName = fc.constantFrom('z.yml', 'z.md', 'config.yml');
    fc.assert(
      fc.property(fileName, damagedText, (name, text) => {
        const {templates} = parseTemplateFiles([
          {name, text},
          {name: 'a.yml', text: FORM},
        ]);

        expect(templates[0]).toMatchObject({fileName: 'a.yml', name: 'Bug'});
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a form with attributes of any shape is reported or can be submitted', () => {
    const value = fc.oneof(label, fc.array(label), fc.jsonValue({maxDepth: 2}));
    const element = fc.record({
      type: fc.constantFrom('input', 'textarea', 'dropdown', 'checkboxes'),
      attributes: fc.record({
        label: fc.oneof(label, value),
        value,
        options: value,
        default: value,
        render: value,
      }),
      validations: value,
    });
    fc.assert(
      fc.property(element, each => {
        const {templates, brokenFiles} = parseFile(
          'a.yml',
          stringify({name: 'A', body: [each]}),
        );
        const outcomes = [
          ...templates.map(({fields}) => buildFormBody(fields, {})),
          ...brokenFiles.map(({reason}) => reason),
        ];

        expect(outcomes).toEqual([
          expect.stringMatching(/^### |is missing$|has no options$/),
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('labels, their order and their required flags survive parsing', () => {
    const fieldList = fc.uniqueArray(
      fc.record({label, isRequired: fc.boolean()}, {noNullPrototype: true}),
      {minLength: 1, selector: field => field.label},
    );
    const lineEnding = fc.constantFrom('\n', '\r\n');
    fc.assert(
      fc.property(fieldList, lineEnding, (expectedFields, ending) => {
        const body = expectedFields.map(field => ({
          type: 'textarea',
          attributes: {label: field.label},
          validations: {required: field.isRequired},
        }));
        const text = stringify({name: 'A', body}).replaceAll('\n', ending);

        expect(parseFile('a.yml', text).templates[0].fields).toMatchObject(
          expectedFields,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
