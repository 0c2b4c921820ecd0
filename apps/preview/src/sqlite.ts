import type { SqliteConnection, SqlValue } from '@company-manager/mobile/src/device/adapters';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const CACHE_KEY = '/database.sqlite';

/** An in-memory SQLite database that is copied to the browser's cache storage after each write. */
export async function openDatabase(): Promise<SqliteConnection> {
  const { Database } = await initSqlJs();
  const cache = await caches.open('preview');
  const database = new Database(await (await cache.match(CACHE_KEY))?.bytes());
  const saveDatabase = () => cache.put(CACHE_KEY, new Response(database.export().slice()));

  return {
    async executeScript(script) {
      database.exec(script);
      await saveDatabase();
    },
    async executeQuery<Row>(statement: string, parameters: SqlValue[]) {
      const [result] = database.exec(statement, parameters);
      if (!statement.startsWith('SELECT')) {
        await saveDatabase();
      }
      return (result?.values.map((values) =>
        Object.fromEntries(result.columns.map((column, index) => [column, values[index]])),
      ) ?? []) as Row[];
    },
  };
}
