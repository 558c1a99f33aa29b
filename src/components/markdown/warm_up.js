const START_DELAY_MS = 1000;
const SAMPLE = '# A\n\n- **b** :tada: https://example.com\n\nc | d\n-|-\ne | f';

const STEPS = [
  () => require('./markdown'),
  () => require('../../utils/markdown/markdown_parser'),
  () => {
    const {
      generateDocumentRows,
    } = require('../../utils/markdown/document_rows');
    Array.from(generateDocumentRows({source: SAMPLE}, {}));
  },
  () => {
    const {buildTREFromConfig} = require('@native-html/render');
    buildTREFromConfig({}).buildTTree('<p><a href="#a">b</a></p>');
  },
];

/** Loads the renderer in idle time after launch, so that the first document does not wait for it. */
export function warmUpMarkdown() {
  setTimeout(
    () => STEPS.forEach(step => requestIdleCallback(step)),
    START_DELAY_MS,
  );
}
