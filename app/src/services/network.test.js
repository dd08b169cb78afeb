import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from './network.js';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [undefined, true],
])('reads isConnected %s as isOnline %s', async (isConnected, expected) => {
  getNetworkStateAsync.mockResolvedValue({ isConnected });

  expect(await network.isOnline()).toBe(expected);
});

test('reports a lost connection', () => {
  const listener = jest.fn();
  network.subscribeToChanges(listener);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;

  emitNetworkState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test('removes the native listener on unsubscribing', () => {
  const subscription = { remove: jest.fn() };
  addNetworkStateListener.mockReturnValue(subscription);
  const unsubscribe = network.subscribeToChanges(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
