import { openSettings, openURL } from 'expo-linking';
import { device } from './device.js';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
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
