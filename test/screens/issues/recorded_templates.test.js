import fs from 'node:fs';
import path from 'node:path';
import {fireEvent, screen} from '@testing-library/react-native';
import {parse} from 'yaml';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {
  pressControl,
  typeInto,
  waitForRoute,
} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const REPOSITORY = 'sample-dev/templates';
const FORM = `name: Bug
body:
  - {type: input, attributes: {label: Version}}
  - {type: upload, attributes: {label: Screenshot}}
`;

function listRecordedTemplates(sampleDataDirectory) {
  const directory = path.join(sampleDataDirectory, 'issue_templates');
  return fs
    .readdirSync(directory, {recursive: true})
    .filter(name => /\.(md|yml)$/.test(name) && !name.endsWith('config.yml'))
    .map(name => [name, fs.readFileSync(path.join(directory, name), 'utf8')]);
}

/** Reads a template without the app's parser. */
function readTemplate(fileName, text) {
  if (fileName.endsWith('.yml')) {
    const {name, body} = parse(text);
    return {name, elements: body.filter(({type}) => type !== 'markdown')};
  }
  const [, header, ...rest] = text.replaceAll('\r\n', '\n').split(/^---$/m);
  return {name: parse(header).name, elements: [], text: rest.join('---')};
}

/** Answers one element on the screen, and resolves with the text expected in the body. */
async function answerElement({type, attributes}) {
  const {label, options, render} = attributes;
  if (type === 'checkboxes') {
    for (const option of options) {
      const name = option.label.trim() + (option.required ? ', required' : '');
      fireEvent.press(screen.getByLabelText(name));
    }
    return options.map(option => `- [x] ${option.label.trim()}`).join('\n');
  }
  if (type === 'dropdown' && attributes.default !== undefined) {
    return options[attributes.default];
  }
  if (type === 'dropdown') {
    await pressControl(`${label}: none`);
    fireEvent.press((await screen.findAllByText(options[0])).at(-1));
    return options[0];
  }
  await typeInto(label, 'An answer');
  return render ? `\`\`\`${render}\nAn answer\n\`\`\`` : 'An answer';
}

const TEMPLATES = [
  ['upload.yml', FORM],
  ...(process.env.SAMPLE_DATA_DIR
    ? listRecordedTemplates(process.env.SAMPLE_DATA_DIR)
    : []),
];

test.each(TEMPLATES)('%s renders and submits', async (fileName, text) => {
  const template = readTemplate(fileName, text);
  servers.github.addRepository({
    fullName: REPOSITORY,
    files: {[`.github/ISSUE_TEMPLATE/${path.basename(fileName)}`]: text},
  });
  const {navigation} = await renderApp(servers, {
    token: TEST_TOKENS.main,
    route: 'NewIssue',
    params: {repoFullName: REPOSITORY},
  });
  fireEvent.press(await screen.findByText(template.name));
  await typeInto('Title', 'A title');
  const sections = [];
  for (const element of template.elements) {
    const answer = await answerElement(element);
    sections.push(`### ${element.attributes.label}\n\n${answer}`);
  }

  await pressControl('Create issue');

  await waitForRoute(navigation, 'Issue');
  const [{body}] = servers.github.listIssues(REPOSITORY);
  expect((body ?? '').trim()).toBe(
    template.text?.trim() ?? sections.join('\n\n'),
  );
});
