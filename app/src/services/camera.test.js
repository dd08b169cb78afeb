import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { camera } from './camera.js';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

/** Returns the manipulator context of the photo that either picker will return. */
function mockPhoto({ width = 4032, height = 3024, granted = true, canceled = false } = {}) {
  const saveAsync = async ({ format }) => ({
    base64: `${format} data`,
    uri: 'file:///resized.jpg',
  });
  const renderAsync = async () => ({ width, height, saveAsync, release: jest.fn() });
  const context = { resize: jest.fn(), renderAsync, release: jest.fn() };
  const pickerResult = { canceled, assets: canceled ? null : [{ uri: 'file:///plate.heic' }] };

  File.mockImplementation(() => ({ delete: jest.fn() }));
  ImageManipulator.manipulate.mockReturnValue(context);
  requestCameraPermissionsAsync.mockResolvedValue({ granted });
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
  launchCameraAsync.mockResolvedValue(pickerResult);
  launchImageLibraryAsync.mockResolvedValue(pickerResult);
  return context;
}

test('returns the photo as a JPEG', async () => {
  mockPhoto();

  expect(await camera.pickPhoto('camera')).toEqual({ status: 'picked', imageBase64: 'jpeg data' });
});

test.each([
  [4032, 3024, { width: 1024 }],
  [3024, 4032, { height: 1024 }],
])('shrinks the longer side of a %i × %i photo to 1024 px', async (width, height, expectedSize) => {
  const context = mockPhoto({ width, height });

  await camera.pickPhoto('library');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small photo', async () => {
  const context = mockPhoto({ width: 800, height: 600 });

  await camera.pickPhoto('library');

  expect(context.resize).not.toHaveBeenCalled();
});

test('deletes both cached copies of the photo', async () => {
  mockPhoto();
  const deletedUris = [];
  File.mockImplementation((uri) => ({ delete: () => deletedUris.push(uri) }));

  await camera.pickPhoto('camera');

  expect(deletedUris).toEqual(['file:///plate.heic', 'file:///resized.jpg']);
});

test('reports a cancelled picker', async () => {
  mockPhoto({ canceled: true });

  expect(await camera.pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

test('reports a denied camera', async () => {
  mockPhoto({ granted: false });

  expect(await camera.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('reports a denial of the permission that the camera asks for itself', async () => {
  mockPhoto();
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await camera.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('needs the library permission on iOS only', async () => {
  mockPhoto({ granted: false });

  const { status } = await camera.pickPhoto('library');

  expect(status).toBe(Platform.select({ ios: 'denied', android: 'picked' }));
});
