import { Directory, File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { shareService } from './shareService.js';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { cache: 'file:///cache' },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'cG5n') }));

const TEXT_FILE = { fileName: 'log.csv', mimeType: 'text/csv', text: 'Crème,1' };
const CARD = { fileName: 'card.png', view: {}, widthPx: 1080, heightPx: 1920 };
const deleteDirectory = jest.fn();
const writeFile = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  Directory.mockImplementation((parentUri, name) => ({
    uri: `${parentUri}/${name}`,
    exists: true,
    delete: deleteDirectory,
  }));
  File.mockImplementation((directory, name) => ({
    uri: `${directory.uri}/${name}`,
    create: jest.fn(),
    write: writeFile,
  }));
});

test('writes a text file as UTF-8', async () => {
  await shareService.shareFile(TEXT_FILE);

  expect(writeFile).toHaveBeenCalledWith('Crème,1', { encoding: 'utf8' });
});

test('shares from the internal cache, and lets a cancellation resolve', async () => {
  await shareService.shareFile(TEXT_FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/log.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('shares text as a message', async () => {
  await shareService.shareText('- Kale: 100 g');

  expect(Share.open).toHaveBeenCalledWith({ message: '- Kale: 100 g', failOnCancel: false });
});

test('deletes the files of earlier shares', async () => {
  await shareService.shareFile(TEXT_FILE);

  expect(deleteDirectory).toHaveBeenCalledTimes(1);
});

test('captures 1080 × 1920 pixels in the platform’s unit', async () => {
  const expectedSize = Platform.select({
    ios: { width: 360, height: 640 },
    android: { width: 1080, height: 1920 },
  });

  await shareService.shareView(CARD);

  expect(captureRef).toHaveBeenCalledWith(CARD.view, {
    format: 'png',
    result: 'base64',
    ...expectedSize,
  });
});

test('writes the captured picture to the shared file', async () => {
  await shareService.shareView(CARD);

  expect(writeFile).toHaveBeenCalledWith('cG5n', { encoding: 'base64' });
});
