import pg from 'pg';
import { StartupError } from '../startup-error.ts';

/** Opens one connection at start-up. A failure names the address, without its credentials. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const reason = (error instanceof Error && error.message) || 'connection refused';
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start PostgreSQL 15 or later, or correct DATABASE_URL.`,
    );
  }
}
