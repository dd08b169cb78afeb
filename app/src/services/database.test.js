import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { database } from './database.js';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

test('opens a database by its file name', async () => {
  await database.openDatabase('user.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('user.db');
});

test('deletes a database by its file name', async () => {
  await database.deleteDatabase('user.db');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('user.db');
});
