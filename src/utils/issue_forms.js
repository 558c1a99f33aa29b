import {fenceCode} from './issue_text';
import {buildQueryString, encodePath} from './urls';

const EMPTY_ANSWER = '_No response_';

/** `answers` maps field keys to text, or to the labels of the chosen options. */
export function getAnswer(field, answers) {
  const answer = answers[field.key] ?? field.initialAnswer;
  return field.options
    ? field.options
        .map(option => option.label)
        .filter(label => answer.includes(label))
    : answer;
}

function getAnswerError(field, answer) {
  if (!field.options) {
    return field.isRequired && answer.trim() === ''
      ? 'This field is required'
      : null;
  }
  if (
    field.options.some(
      option => option.isRequired && !answer.includes(option.label),
    )
  ) {
    return 'Check every required box';
  }
  return field.isRequired && answer.length === 0 ? 'Choose an option' : null;
}

function getInputFields(fields) {
  return fields.filter(field => field.type !== 'markdown');
}

/** Returns the message of each field that blocks submission, by its key and in form order. */
export function getFieldErrors(fields, answers) {
  return Object.fromEntries(
    getInputFields(fields)
      .map(field => [
        field.key,
        getAnswerError(field, getAnswer(field, answers)),
      ])
      .filter(([, error]) => error !== null),
  );
}

function formatAnswer(field, answer) {
  if (field.type === 'checkboxes') {
    return field.options
      .map(({label}) => `- [${answer.includes(label) ? 'x' : ' '}] ${label}`)
      .join('\n');
  }
  if (field.type === 'dropdown') {
    return answer.join(', ');
  }
  if (field.type === 'input') {
    return answer.trim();
  }
  // The first line keeps its indentation, which matters in code.
  const text = answer
    .replace(/\r\n?/g, '\n')
    .replace(/^\s*\n/, '')
    .trimEnd();
  return field.language && text ? fenceCode(text, field.language) : text;
}

/** Builds the Markdown that GitHub's website submits for a form. */
export function buildFormBody(fields, answers) {
  return getInputFields(fields)
    .map(field => {
      const text = formatAnswer(field, getAnswer(field, answers));
      return `### ${field.label}\n\n${text || EMPTY_ANSWER}`;
    })
    .join('\n\n');
}

/** Returns the address of a form on the website, which prefills text fields by their ids. */
export function buildFormUrl({webUrl, repoFullName, template, title, answers}) {
  const textAnswers = getInputFields(template.fields)
    .filter(field => field.id && !field.options)
    .map(field => [field.id, getAnswer(field, answers) || null]);
  const query = buildQueryString({
    ...Object.fromEntries(textAnswers),
    template: template.fileName,
    title: title || null,
  });
  return `${webUrl}/${encodePath(repoFullName)}/issues/new${query}`;
}
