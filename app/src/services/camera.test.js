import { describeOnPlatform } from '@kilomile/test/app/platformTests.js';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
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
  launchCameraAsync.mockResolvedValue(pickerResult);
  launchImageLibraryAsync.mockResolvedValue(pickerResult);
  return context;
}

async function pickPhoto(source) {
  const [result] = await Promise.all([camera.pickPhoto(source), jest.runAllTimersAsync()]);
  return result;
}

beforeEach(() => jest.useFakeTimers());

test('returns the photo as a JPEG', async () => {
  mockPhoto();

  expect(await pickPhoto('camera')).toEqual({ status: 'picked', imageBase64: 'jpeg data' });
});

test.each([
  [4032, 3024, { width: 1024 }],
  [3024, 4032, { height: 1024 }],
])('shrinks the longer side of a %i × %i photo to 1024 px', async (width, height, expectedSize) => {
  const context = mockPhoto({ width, height });

  await pickPhoto('library');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small photo', async () => {
  const context = mockPhoto({ width: 800, height: 600 });

  await pickPhoto('library');

  expect(context.resize).not.toHaveBeenCalled();
});

test('deletes both cached copies of the photo', async () => {
  mockPhoto();
  const deletedUris = [];
  File.mockImplementation((uri) => ({ delete: () => deletedUris.push(uri) }));

  await pickPhoto('camera');

  expect(deletedUris).toEqual(['file:///plate.heic', 'file:///resized.jpg']);
});

test('reports a cancelled picker', async () => {
  mockPhoto({ canceled: true });

  expect(await pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

test('reports a denied camera', async () => {
  mockPhoto({ granted: false });

  expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('reports a denial of the permission that the camera asks for itself', async () => {
  mockPhoto();
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('picks from the library without any permission', async () => {
  mockPhoto({ granted: false });

  const { status } = await pickPhoto('library');

  expect(status).toBe('picked');
});

describeOnPlatform('ios', () => {
  test('stays pending during the closing animation of the picker', async () => {
    mockPhoto();
    const onResolve = jest.fn();

    camera.pickPhoto('library').then(onResolve);
    await jest.advanceTimersByTimeAsync(500);

    expect(onResolve).not.toHaveBeenCalled();
  });
});
