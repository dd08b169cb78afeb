import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { device } from './device.js';

jest.mock('expo-crypto', () => ({}));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ measurementSystem: 'us' }, { measurementSystem: 'metric' }],
}));

test('reads the measurement system of the preferred locale', () => {
  expect(device.getMeasurementSystem()).toBe('us');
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
