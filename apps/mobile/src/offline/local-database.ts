import type { SqliteConnection, SqlValue } from '../device/adapters';
import { MIGRATIONS } from './migrations';

/** The phone's database. Statements run one at a time, and each is its own transaction. */
export class LocalDatabase {
  private readonly connection: SqliteConnection;
  private lastQuery: Promise<unknown> = Promise.resolve();

  constructor(connection: SqliteConnection) {
    this.connection = connection;
  }

  async applyMigrations(): Promise<void> {
    const [row] = await this.executeQuery<{ user_version: number }>('PRAGMA user_version');
    for (let version = row?.user_version ?? 0; version < MIGRATIONS.length; version++) {
      await this.connection.executeScript(
        `BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`,
      );
    }
  }

  executeQuery<Row>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const query = this.lastQuery.then(() => this.connection.executeQuery<Row>(statement, parameters));
    this.lastQuery = Promise.allSettled([query]);
    return query;
  }

  async getSetting<Value>(key: string): Promise<Value | undefined> {
    const [row] = await this.executeQuery<{ value: string }>('SELECT value FROM settings WHERE key = ?', [key]);
    return row && (JSON.parse(row.value) as Value);
  }

  async setSetting(key: string, value: unknown): Promise<void> {
    await this.executeQuery('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
  }

  async deleteSetting(key: string): Promise<void> {
    await this.executeQuery('DELETE FROM settings WHERE key = ?', [key]);
  }
}
