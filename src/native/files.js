import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  pickFile,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

// Neither system backs up the caches directory, and either may empty it at any time.
const RESPONSE_DIRECTORY = `${CachesDirectoryPath}/responses`;
const TRANSFER_DIRECTORY = `${CachesDirectoryPath}/transfer`;

async function removePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Returns a path for a file that is shared or imported, and deletes the previous such file. */
export async function createTransferPath(fileName) {
  await removePath(TRANSFER_DIRECTORY);
  await mkdir(TRANSFER_DIRECTORY);
  return `${TRANSFER_DIRECTORY}/${fileName}`;
}

export const cacheFiles = {
  async read(name) {
    const path = `${RESPONSE_DIRECTORY}/${name}`;
    return (await exists(path)) ? readFile(path) : null;
  },

  async write(name, text) {
    const path = `${RESPONSE_DIRECTORY}/${name}`;
    await mkdir(RESPONSE_DIRECTORY);
    await writeFile(path, text);
    return (await stat(path)).size;
  },

  remove: name => removePath(`${RESPONSE_DIRECTORY}/${name}`),

  async list() {
    await mkdir(RESPONSE_DIRECTORY);
    const entries = await readDir(RESPONSE_DIRECTORY);
    return entries.map(({name, size, mtime}) => ({
      name,
      sizeBytes: size,
      modifiedAt: mtime.getTime(),
    }));
  },
};

/** Android's picker returns a content URI, which `stat` cannot measure. */
async function getMeasurablePath(uri) {
  if (Platform.OS !== 'android') {
    return uri;
  }
  const path = await createTransferPath('import');
  await copyFile(uri, path);
  return path;
}

export const filePicker = {
  async pickFile() {
    const [uri] = await pickFile();
    if (!uri) {
      return null;
    }
    const path = await getMeasurablePath(uri);
    return {sizeBytes: (await stat(path)).size, readText: () => readFile(path)};
  },
};
