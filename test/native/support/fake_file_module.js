import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const CACHES_DIRECTORY = fs.mkdtempSync(
  path.join(os.tmpdir(), 'starwake-caches-'),
);

function describeFile(filePath) {
  const {size, mtimeMs} = fs.statSync(filePath);
  return {size, mtime: mtimeMs / 1000, ctime: mtimeMs / 1000, type: '0'};
}

/** The native half of react-native-fs, on a temporary directory. As on Android, only `copyFile` reads a content URI. */
export function createFakeFileModule() {
  return {
    getConstants: () => ({CachesDirectoryPath: CACHES_DIRECTORY}),
    copyFile: async (from, to) =>
      fs.copyFileSync(from.replace('content://', ''), to),
    exists: async filePath => fs.existsSync(filePath),
    mkdir: async directory => fs.mkdirSync(directory, {recursive: true}),
    pickFile: jest.fn(async () => []),
    readDir: async directory =>
      fs
        .readdirSync(directory)
        .map(name => ({name, ...describeFile(path.join(directory, name))})),
    readFile: async filePath => fs.readFileSync(filePath, 'base64'),
    stat: async filePath => describeFile(filePath),
    unlink: async filePath => fs.rmSync(filePath, {recursive: true}),
    writeFile: async (filePath, base64) =>
      fs.writeFileSync(filePath, base64, 'base64'),
  };
}
