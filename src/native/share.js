import {writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {createTransferPath} from './files';

async function openShareSheet(options) {
  return (await Share.open({...options, failOnCancel: false})).success;
}

async function shareFile({fileName, content, encoding, ...options}) {
  const path = await createTransferPath(fileName);
  await writeFile(path, content, encoding);
  return openShareSheet({...options, url: `file://${path}`});
}

export const share = {
  shareUrl: url => openShareSheet({url}),

  shareImage: ({fileName, base64, message}) =>
    shareFile({
      fileName,
      content: base64,
      encoding: 'base64',
      type: 'image/png',
      message,
    }),

  shareTextFile: ({fileName, text, mimeType}) =>
    shareFile({fileName, content: text, encoding: 'utf8', type: mimeType}),
};
