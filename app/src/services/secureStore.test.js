import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureStore } from './secureStore.js';

jest.mock('expo-secure-store', () => ({
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('reads a value from the platform’s secure storage', async () => {
  getItemAsync.mockResolvedValue('stored value');

  expect(await secureStore.getItem('key')).toBe('stored value');
});

test('writes a value under its key', async () => {
  await secureStore.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value');
});

test('deletes a value by its key', async () => {
  await secureStore.deleteItem('key');

  expect(deleteItemAsync).toHaveBeenCalledWith('key');
});
