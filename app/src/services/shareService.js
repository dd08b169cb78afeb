import { Directory, File, Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

// Android's share provider can read the internal cache, but not the external one, where both
// libraries would put a file of their own.
function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

function deleteSharedFiles() {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

// The receiving app may read the file after the share sheet closes, so it stays until the next share.
async function shareContent({ fileName, mimeType, content, encoding }) {
  deleteSharedFiles();
  const file = new File(getSharedDirectory(), fileName);
  file.create({ intermediates: true });
  file.write(content, { encoding });
  await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
}

/** Each share function resolves when the share sheet closes, also if it was cancelled. */
export const shareService = {
  deleteSharedFiles,

  shareText: (message) => Share.open({ message, failOnCancel: false }),

  shareFile: ({ fileName, mimeType, text }) =>
    shareContent({ fileName, mimeType, content: text, encoding: 'utf8' }),

  /** Shares `view` as a PNG of `widthPx` × `heightPx`. */
  async shareView({ fileName, view, widthPx, heightPx }) {
    // react-native-view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const content = await captureRef(view, {
      format: 'png',
      result: 'base64',
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit,
    });
    await shareContent({ fileName, mimeType: 'image/png', content, encoding: 'base64' });
  },
};
