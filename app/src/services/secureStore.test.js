import { setItemAsync } from 'expo-secure-store';
import { secureStore } from './secureStore.js';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('writes a value that stays on this phone', async () => {
  await secureStore.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 1 });
});
