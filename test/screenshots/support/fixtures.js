const path = require('node:path');
const {PROJECT_ROOT} = require('../../../dev/scripts/support/paths');
const {test: baseTest, expect} = require('../../e2e/support/fixtures');

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');
const RELAYOUT_DELAY_MS = 350;
const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};
const VARIANTS = [
  {name: 'light', colorScheme: 'light', viewport: PHONE},
  {name: 'dark', colorScheme: 'dark', viewport: PHONE},
  {name: '320', colorScheme: 'light', viewport: SMALL_PHONE},
  {
    name: 'large_text',
    colorScheme: 'light',
    viewport: PHONE,
    hasLargeText: true,
  },
];

// react-native-web ignores the system's text size. The exceptions repeat the
// `allowFontScaling` and `maxFontSizeMultiplier` props, which do not reach the DOM.
const LARGE_TEXT_CSS = `
  .large-text {
    text-size-adjust: 200%;
    [role='tab'] {text-size-adjust: 140%}
    a[role='tab'], h1[aria-level='1'], svg, [role='img'], [aria-hidden='true'] {text-size-adjust: 100%}
  }`;

async function applyVariant(
  page,
  {colorScheme, viewport, hasLargeText = false},
) {
  await page.evaluate(
    isLarge => document.body.classList.toggle('large-text', isLarge),
    hasLargeText,
  );
  await page.emulateMedia({colorScheme});
  await page.setViewportSize(viewport);
  // Layout callbacks and JavaScript-driven transitions signal no completion.
  await page.waitForTimeout(RELAYOUT_DELAY_MS);
  for (const sheet of await page.getByRole('dialog').elementHandles()) {
    await sheet.waitForElementState('stable');
  }
}

/** Saves PNG images of `VARIANTS` side by side in one file. */
async function saveSheet(sheetPage, images, filePath) {
  const imageTags = images.map(
    (image, index) =>
      `<img width="${VARIANTS[index].viewport.width}" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheetPage.setContent(
    `<body style="display: inline-flex; align-items: start; gap: 12px; margin: 0; padding: 12px; background: #8b929c">${imageTags.join('')}</body>`,
  );
  await sheetPage.locator('body').screenshot({path: filePath});
}

/**
 * Provides `capture(name)`, which saves the current state in every variant under
 * screenshots/<variant>/, and all together as screenshots/<name>.png.
 */
async function provideCapture({browser, page}, use) {
  const sheetPage = await browser.newPage({
    viewport: {width: 1600, height: 900},
    deviceScaleFactor: 1.25,
  });
  await use(async name => {
    const fileName = `${name}.png`;
    const images = [];
    await page.mouse.move(0, 0);
    await page.addStyleTag({content: LARGE_TEXT_CSS});
    for (const variant of VARIANTS) {
      await applyVariant(page, variant);
      const filePath = path.join(OUTPUT_DIRECTORY, variant.name, fileName);
      images.push(await page.screenshot({path: filePath}));
    }
    await Promise.all([
      applyVariant(page, VARIANTS[0]),
      saveSheet(sheetPage, images, path.join(OUTPUT_DIRECTORY, fileName)),
    ]);
  });
  await sheetPage.close();
}

const test = baseTest.extend({capture: provideCapture});

module.exports = {expect, test};
