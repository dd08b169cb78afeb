import { captureRef } from 'react-native-view-shot';

function downloadFile(fileName, url) {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

/** Downloads what a phone would hand to its share sheet. */
export function createFakeShareService() {
  return {
    deleteSharedFiles() {},

    async shareText(text) {
      downloadFile('message.txt', URL.createObjectURL(new Blob([text], { type: 'text/plain' })));
    },

    async shareFile({ fileName, mimeType, text }) {
      downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: mimeType })));
    },

    async shareView({ fileName, view, widthPx, heightPx }) {
      const options = { format: 'png', result: 'data-uri', width: widthPx, height: heightPx };
      downloadFile(fileName, await captureRef(view, options));
    },
  };
}
