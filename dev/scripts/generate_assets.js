/**
 * Writes src/theme/icons.json (the Octicons whose names occur as string literals
 * in src/) and src/theme/language_colors.json (GitHub's language colours).
 * With --check, exits with status 1 if either file is stale.
 */
const fs = require('node:fs');
const path = require('node:path');
const octicons = require('@primer/octicons');

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

function findStringLiterals() {
  const source = fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(name => name.endsWith('.js'))
    .map(name => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');
  return new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
}

function getPathsByHeight(octicon) {
  return Object.fromEntries(
    ['16', '24']
      .filter(height => octicon.heights[height])
      .map(height => [
        height,
        octicon.heights[height].path.match(/(?<= d=")[^"]+/g),
      ]),
  );
}

function buildIcons() {
  const literals = findStringLiterals();
  return Object.fromEntries(
    Object.entries(octicons)
      .filter(([name]) => literals.has(name))
      .map(([name, octicon]) => [name, getPathsByHeight(octicon)]),
  );
}

async function buildLanguageColors() {
  const languages = await import('linguist-languages');
  return Object.fromEntries(
    Object.values(languages)
      .filter(language => language.color)
      .map(language => [language.name, language.color]),
  );
}

async function generateAssets() {
  const assets = {
    'icons.json': buildIcons(),
    'language_colors.json': await buildLanguageColors(),
  };
  for (const [name, content] of Object.entries(assets)) {
    const filePath = path.join(SOURCE_DIRECTORY, 'theme', name);
    const text = `${JSON.stringify(content, null, 2)}\n`;
    if (!process.argv.includes('--check')) {
      fs.writeFileSync(filePath, text);
    } else if (fs.readFileSync(filePath, 'utf8') !== text) {
      console.error(`src/theme/${name} is stale: npm run assets:generate`);
      process.exitCode = 1;
    }
  }
}

generateAssets();
