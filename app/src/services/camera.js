import { MAX_PHOTO_SIDE_PX } from '@kilomile/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

const JPEG_QUALITY = 0.8;
const PICKER_DISMISSAL_MS = 600;

// On iOS the picker resolves before its closing animation, and sends no event after it.
async function waitForPickerDismissal() {
  if (Platform.OS === 'ios')
    await new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
}

// A cached copy would outlive a deleted account. A `content:` URI is the athlete's own file.
function deleteCachedCopy(uri) {
  if (uri.startsWith('file:')) new File(uri).delete();
}

async function encodePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the decoded image is measured instead.
  const originalImage = await context.renderAsync();
  const { width, height } = originalImage;
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PX)
    context.resize(width > height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX });

  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  [context, originalImage, image].forEach((nativeObject) => nativeObject.release());
  [uri, jpeg.uri].forEach(deleteCachedCopy);
  return jpeg.base64;
}

export const camera = {
  /**
   * `source` is 'camera' or 'library'. Resolves to a `status` of 'denied', 'cancelled' or 'picked',
   * the last with the `imageBase64` of a JPEG. The system's photo picker needs no permission.
   */
  async pickPhoto(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
      return { status: 'denied' };

    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    try {
      const { canceled, assets } = await launchPicker({ mediaTypes: ['images'] });
      if (canceled) return { status: 'cancelled' };
      return { status: 'picked', imageBase64: await encodePhoto(assets[0].uri) };
    } catch (error) {
      // Before Android 10 the camera also asks for storage, and rejects if that is denied.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
      throw error;
    } finally {
      await waitForPickerDismissal();
    }
  },
};
