// PostgreSQL timestamps audit events with its own clock. While the seed runs, a trigger applies the simulated time.
import type { Database } from '#platform/database/connection.ts';
import { sql } from 'kysely';

// The trigger fires only for the seed's connections, so it has no effect if an interrupted seed leaves it behind.
const APPLICATION_NAME = 'demo-seed';

export function buildSeedDatabaseUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.searchParams.set('application_name', APPLICATION_NAME);
  return url.href;
}

/** Sets the timestamp of the audit events that the seed writes next. */
export async function setAuditTime(database: Database, time: Date): Promise<void> {
  await sql`
    create or replace function set_demo_audit_time() returns trigger language plpgsql
      as 'begin NEW.at := TG_ARGV[0]; return NEW; end';
    create or replace trigger demo_audit_time before insert on audit_events for each row
      when (current_setting('application_name') = ${sql.lit(APPLICATION_NAME)})
      execute function set_demo_audit_time(${sql.lit(time.toISOString())})`.execute(database);
}

export async function resetAuditTime(database: Database): Promise<void> {
  await sql`drop function if exists set_demo_audit_time cascade`.execute(database);
}
