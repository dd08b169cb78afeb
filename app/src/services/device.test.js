import {
  addEventListener,
  clearInitialURL,
  getLinkingURL,
  openSettings,
  openURL,
} from 'expo-linking';
import { device } from './device.js';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ measurementSystem: 'us' }, { measurementSystem: 'metric' }],
}));

test('creates ids with the native generator', () => {
  expect(device.createId()).toBe('native-uuid');
});

test('reads the measurement system of the preferred locale', () => {
  expect(device.getMeasurementSystem()).toBe('us');
});

test('opens the app’s page in Settings', () => {
  device.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('opens a URL', () => {
  device.openUrl('https://example.com/terms');

  expect(openURL).toHaveBeenCalledWith('https://example.com/terms');
});

test('reports the link that launched the app to the first subscriber only', () => {
  const listener = jest.fn();
  getLinkingURL.mockReturnValue('kilomile://today');
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));

  device.subscribeToLinks(listener);
  device.subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([['kilomile://today']]);
});

test('reports a link that arrives while the app runs', () => {
  const listener = jest.fn();
  device.subscribeToLinks(listener);

  const [, emitLink] = addEventListener.mock.lastCall;
  emitLink({ url: 'kilomile://live' });

  expect(listener).toHaveBeenCalledWith('kilomile://live');
});
