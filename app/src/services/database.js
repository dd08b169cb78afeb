import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const database = { openDatabase: openDatabaseAsync, deleteDatabase: deleteDatabaseAsync };
