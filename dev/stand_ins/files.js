function downloadFile(fileName, url) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
  return true;
}

/** Shared files become downloads, and a shared URL is recorded in `sharedUrls`. */
export function createShareStandIn() {
  const sharedUrls = [];
  return {
    sharedUrls,
    async shareUrl(url) {
      sharedUrls.push(url);
      return true;
    },
    shareImage: async ({fileName, base64}) =>
      downloadFile(fileName, `data:image/png;base64,${base64}`),
    shareTextFile: async ({fileName, text, mimeType}) =>
      downloadFile(
        fileName,
        URL.createObjectURL(new Blob([text], {type: mimeType})),
      ),
  };
}

export const filePicker = {
  pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    return new Promise(resolve => {
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({sizeBytes: file.size, readText: () => file.text()});
      };
      input.click();
    });
  },
};
