// npm run icons:generate: renders assets/mark.svg into the icons and launch images of both apps.
const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {PROJECT_ROOT} = require('./support/paths');
const {getChromiumPath} = require('./support/prerequisites');
const {runScript} = require('./support/processes');

const SLATE = '#1D2530';
const IOS_ASSETS = 'ios/Starwake/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
// Keeps the mark inside the circle that every launcher mask and splash screen shows.
const ANDROID_SAFE_SCALE = 0.52;

/** `size` is in pixels, and `scale` is the mark's share of it. */
const IMAGES = [
  {
    file: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    size: 1024,
    scale: 0.72,
    background: SLATE,
  },
  ...[2, 3].map(density => ({
    file: `${IOS_ASSETS}/LaunchMark.imageset/mark@${density}x.png`,
    size: 160 * density,
    scale: 0.9,
  })),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([name, density]) => [
    {
      file: `${ANDROID_RESOURCES}/mipmap-${name}/ic_launcher.png`,
      size: 48 * density,
      scale: 0.72,
      background: SLATE,
      radius: '20%',
    },
    {
      file: `${ANDROID_RESOURCES}/mipmap-${name}/ic_launcher_foreground.png`,
      size: 108 * density,
      scale: ANDROID_SAFE_SCALE,
    },
    {
      file: `${ANDROID_RESOURCES}/drawable-${name}/ic_notification.png`,
      size: 24 * density,
      scale: 1,
    },
  ]),
  {
    file: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_mark.png`,
    size: 288 * ANDROID_DENSITIES.xxxhdpi,
    scale: ANDROID_SAFE_SCALE,
  },
];

async function renderImage(page, markSvg, image) {
  const {file, size, scale, background = 'none', radius = 0} = image;
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`<style>
    body {margin: 0}
    div {display: grid; place-items: center; height: 100vh; background: ${background}; border-radius: ${radius}}
    svg {width: ${scale * 100}%}
  </style><div>${markSvg}</div>`);
  await page.screenshot({
    path: path.join(PROJECT_ROOT, file),
    // The App Store rejects an icon with an alpha channel.
    omitBackground: background === 'none' || radius !== 0,
  });
}

async function main() {
  const markSvg = fs.readFileSync(
    path.join(PROJECT_ROOT, 'assets/mark.svg'),
    'utf8',
  );
  const browser = await chromium.launch({executablePath: getChromiumPath()});
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await renderImage(page, markSvg, image);
    }
  } finally {
    await browser.close();
  }
}

runScript(main);
