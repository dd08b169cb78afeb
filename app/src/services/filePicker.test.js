import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { filePicker } from './filePicker.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const BYTES = new ArrayBuffer(8);

function mockPickedFile() {
  const cachedCopy = { size: 8, arrayBuffer: async () => BYTES, delete: jest.fn() };
  const assets = [{ name: 'run.fit', uri: 'file:///cache/1.fit' }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  File.mockImplementation(() => cachedCopy);
  return cachedCopy;
}

test('returns the name and the bytes of the picked file', async () => {
  mockPickedFile();

  const result = await filePicker.pickFile({ maxBytes: 8 });

  expect(result).toEqual({ status: 'picked', name: 'run.fit', bytes: BYTES });
});

test('leaves no copy of the file in the cache', async () => {
  const cachedCopy = mockPickedFile();

  await filePicker.pickFile({ maxBytes: 8 });

  expect(cachedCopy.delete).toHaveBeenCalledTimes(1);
});

test('refuses a file over maxBytes', async () => {
  mockPickedFile();

  expect(await filePicker.pickFile({ maxBytes: 7 })).toEqual({ status: 'tooLarge' });
});

test('reports a closed picker as cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile({ maxBytes: 8 })).toEqual({ status: 'cancelled' });
});
