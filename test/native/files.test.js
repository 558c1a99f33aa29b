import {nativeModules} from './support/native_modules';
import fs from 'node:fs';
import {Platform} from 'react-native';
import {cacheFiles, filePicker} from '../../src/native/files';
import {share} from '../../src/native/share';
import {CACHES_DIRECTORY} from './support/fake_file_module';

const {ReactNativeFs, RNShare} = nativeModules;
const TEXT = '{"reason":"认证 🔐"}';
const TEXT_SIZE_BYTES = Buffer.byteLength(TEXT);
const TEXT_FILE = {
  fileName: 'a.json',
  text: TEXT,
  mimeType: 'application/json',
};

function getSharedPath() {
  const [{url, urls = [url]}] = RNShare.open.mock.lastCall;
  return urls[0].replace('file://', '');
}

describe('cacheFiles', () => {
  test('reads back what it wrote', async () => {
    await cacheFiles.write('a.json', TEXT);

    expect(await cacheFiles.read('a.json')).toBe(TEXT);
  });

  test('measures a write in bytes', async () => {
    expect(await cacheFiles.write('a.json', TEXT)).toBe(TEXT_SIZE_BYTES);
  });

  test('lists sizes and times, and no shared file', async () => {
    await cacheFiles.write('a.json', TEXT);
    await share.shareTextFile({...TEXT_FILE, fileName: 'b.json'});

    expect(await cacheFiles.list()).toEqual([
      {
        name: 'a.json',
        sizeBytes: TEXT_SIZE_BYTES,
        modifiedAt: expect.closeTo(Date.now(), -5),
      },
    ]);
  });

  test('lists nothing on a fresh install', async () => {
    expect(await cacheFiles.list()).toEqual([]);
  });

  test('removing twice leaves a miss', async () => {
    await cacheFiles.write('a.json', TEXT);

    await cacheFiles.remove('a.json');
    await cacheFiles.remove('a.json');

    expect(await cacheFiles.read('a.json')).toBeNull();
  });
});

describe('filePicker', () => {
  test('measures and reads the picked file', async () => {
    const path = `${CACHES_DIRECTORY}/picked.json`;
    fs.writeFileSync(path, TEXT);
    ReactNativeFs.pickFile.mockResolvedValue([
      Platform.select({android: `content://${path}`, ios: path}),
    ]);

    const file = await filePicker.pickFile();

    expect(file.sizeBytes).toBe(TEXT_SIZE_BYTES);
    expect(await file.readText()).toBe(TEXT);
  });

  test('a dismissed picker gives null', async () => {
    expect(await filePicker.pickFile()).toBeNull();
  });
});

describe('share', () => {
  test('shares an image as a decoded file', async () => {
    await share.shareImage({fileName: 'card.png', base64: 'iVBORw0KGgo='});

    expect(fs.readFileSync(getSharedPath(), 'latin1').slice(1, 4)).toBe('PNG');
  });

  test('deletes the previously shared file', async () => {
    await share.shareTextFile(TEXT_FILE);
    const firstPath = getSharedPath();

    await share.shareTextFile({...TEXT_FILE, fileName: 'b.json'});

    expect(fs.existsSync(firstPath)).toBe(false);
  });

  test.each([true, false])(
    'resolves with the sheet’s success, %s',
    async success => {
      RNShare.open.mockResolvedValue({success});

      expect(await share.shareUrl('https://github.com/a/b')).toBe(success);
    },
  );
});
