import {parseDocument} from 'yaml';

const CONFIG_FILE_PATTERN = /^config\.ya?ml$/i;
const FORM_FILE_PATTERN = /\.ya?ml$/i;
const MARKDOWN_FILE_PATTERN = /\.md$/i;
const FRONT_MATTER_PATTERN = /^\s*---[ \t]*\n([^]*?\n)?---[ \t]*(?:\n|$)/;
const DEFAULT_CONFIG = {allowsBlankIssues: true, contactLinks: []};

export const BLANK_TEMPLATE = {
  fileName: '',
  name: 'Blank issue',
  description: 'Start without a template',
  title: '',
  labels: [],
  assignees: [],
  body: '',
};

/** A template that GitHub would not offer either. `message` is shown to the user. */
class TemplateError extends Error {}

function isMapping(value) {
  return value !== null && typeof value === 'object' && !Array.isArray(value);
}

/** The failsafe schema keeps every scalar as written, so the option 1.10 does not become 1.1. */
function parseMapping(text) {
  const yamlDocument = parseDocument(text, {
    schema: 'failsafe',
    uniqueKeys: false,
    merge: true,
    logLevel: 'silent',
  });
  if (yamlDocument.errors.length > 0) {
    throw yamlDocument.errors[0];
  }
  const value = yamlDocument.toJS();
  return isMapping(value) ? value : {};
}

function toText(value) {
  return typeof value === 'string' && !/^(~|null)$/.test(value) ? value : '';
}

function toArray(value) {
  return Array.isArray(value) ? value : [];
}

// GitHub reads YAML 1.1, in which yes, no, on and off are booleans.
function isTrue(value) {
  return /^(true|yes|on)$/i.test(toText(value));
}

function isFalse(value) {
  return /^(false|no|off)$/i.test(toText(value));
}

/** Reads a list, or a comma-separated string. */
function toNames(value) {
  const names = Array.isArray(value) ? value : toText(value).split(',');
  return names.map(name => toText(name).trim()).filter(Boolean);
}

function requireText(value, description) {
  const text = toText(value).trim();
  if (text === '') {
    throw new TemplateError(`${description} is missing`);
  }
  return text;
}

function parseOptions(options, fieldLabel) {
  const parsedOptions = toArray(options).map(option => ({
    label: requireText(
      isMapping(option) ? option.label : option,
      `An option of “${fieldLabel}”`,
    ),
    isRequired: isMapping(option) && isTrue(option.required),
  }));
  if (parsedOptions.length === 0) {
    throw new TemplateError(`“${fieldLabel}” has no options`);
  }
  return parsedOptions;
}

function parseTextAttributes({placeholder, value}) {
  return {placeholder: toText(placeholder), initialAnswer: toText(value)};
}

const ATTRIBUTE_PARSERS = new Map([
  ['input', parseTextAttributes],
  [
    'textarea',
    attributes => ({
      ...parseTextAttributes(attributes),
      language: toText(attributes.render).trim(),
    }),
  ],
  ['upload', () => ({initialAnswer: ''})],
  [
    'dropdown',
    (attributes, label) => {
      const options = parseOptions(attributes.options, label);
      const defaultOption = options[parseInt(toText(attributes.default), 10)];
      return {
        options,
        isMultiple: isTrue(attributes.multiple),
        initialAnswer: defaultOption ? [defaultOption.label] : [],
      };
    },
  ],
  [
    'checkboxes',
    (attributes, label) => ({
      options: parseOptions(attributes.options, label),
      initialAnswer: [],
    }),
  ],
]);

function parseField(element, index) {
  const type = toText(element?.type);
  const attributes = isMapping(element?.attributes) ? element.attributes : {};
  if (type === 'markdown') {
    return {type, key: `markdown ${index}`, text: toText(attributes.value)};
  }
  if (!ATTRIBUTE_PARSERS.has(type)) {
    throw new TemplateError(`Field ${index + 1} has an unknown type`);
  }
  const label = requireText(
    attributes.label,
    `The label of field ${index + 1}`,
  );
  const id = toText(element.id);
  return {
    type,
    id,
    // A draft stores answers by this key, so they stay with their field when the form changes.
    key: `${type} ${id || label}`,
    label,
    description: toText(attributes.description).trim(),
    isRequired: isTrue(element.validations?.required),
    ...ATTRIBUTE_PARSERS.get(type)(attributes, label),
  };
}

function parseHeader(header) {
  return {
    name: requireText(header.name, 'Its name'),
    description: toText(header.description ?? header.about).trim(),
    title: toText(header.title),
    labels: toNames(header.labels),
    assignees: toNames(header.assignees),
    type: toText(header.type).trim(),
  };
}

function parseForm(text) {
  const form = parseMapping(text);
  const fields = toArray(form.body).map(parseField);
  if (fields.every(field => field.type === 'markdown')) {
    throw new TemplateError('It has no field to fill in');
  }
  if (new Set(fields.map(field => field.key)).size < fields.length) {
    throw new TemplateError('Two of its fields have the same id or label');
  }
  return {...parseHeader(form), fields};
}

function parseMarkdownTemplate(text) {
  const match = text.match(FRONT_MATTER_PATTERN);
  if (!match) {
    throw new TemplateError('Its front matter is missing');
  }
  return {
    ...parseHeader(parseMapping(match[1] ?? '')),
    body: text.slice(match[0].length).replace(/^\n+/, ''),
  };
}

function parseConfig(text) {
  const config = parseMapping(text);
  return {
    allowsBlankIssues: !isFalse(config.blank_issues_enabled),
    contactLinks: toArray(config.contact_links)
      .map(link => ({
        name: toText(link?.name).trim(),
        url: toText(link?.url).trim(),
        description: toText(link?.about).trim(),
      }))
      .filter(({name, url}) => name && /^https?:\/\//i.test(url)),
  };
}

function compareFiles(first, second) {
  const isMarkdown = file => MARKDOWN_FILE_PATTERN.test(file.name);
  return (
    isMarkdown(first) - isMarkdown(second) ||
    (first.name < second.name ? -1 : 1)
  );
}

export function isTemplateFileName(name) {
  return FORM_FILE_PATTERN.test(name) || MARKDOWN_FILE_PATTERN.test(name);
}

/**
 * Parses the files of an ISSUE_TEMPLATE directory. A form has `fields`, and a Markdown
 * template has `body`. A file that cannot be used goes to `brokenFiles` with its reason.
 *
 * @param {{name: string, text: string}[]} files
 * @returns {{templates: object[], brokenFiles: object[], contactLinks: object[], allowsBlankIssues: boolean}}
 */
export function parseTemplateFiles(files) {
  const templates = [];
  const brokenFiles = [];
  let config = DEFAULT_CONFIG;
  for (const {name: fileName, text: rawText} of [...files].sort(compareFiles)) {
    const text = rawText.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
    try {
      if (CONFIG_FILE_PATTERN.test(fileName)) {
        config = parseConfig(text);
      } else if (FORM_FILE_PATTERN.test(fileName)) {
        templates.push({fileName, ...parseForm(text)});
      } else {
        templates.push({fileName, ...parseMarkdownTemplate(text)});
      }
    } catch (error) {
      const reason =
        error instanceof TemplateError
          ? error.message
          : 'Its YAML is not valid';
      brokenFiles.push({fileName, reason});
    }
  }
  return {templates, brokenFiles, ...config};
}
