import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureStore } from './secureStore.js';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('reads a value from the platform’s secure storage', async () => {
  getItemAsync.mockResolvedValue('stored value');

  expect(await secureStore.getItem('key')).toBe('stored value');
});

test('writes a value that stays on this phone', async () => {
  await secureStore.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 1 });
});

test('deletes a value by its key', async () => {
  await secureStore.deleteItem('key');

  expect(deleteItemAsync).toHaveBeenCalledWith('key');
});
