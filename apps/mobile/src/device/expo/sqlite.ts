import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../adapters';

export async function openDatabase(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('company-manager.db');
  await database.execAsync(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
  );
  return {
    executeScript: (script) => database.execAsync(script),
    executeQuery: (statement, parameters) => database.getAllAsync(statement, parameters),
  };
}
