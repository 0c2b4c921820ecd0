import type { CompanyContext } from '#platform/context.ts';
import { sql, type Expression } from 'kysely';
import assert from 'node:assert';

/** Returns the next value for `key`, from 1 and without gaps. The row stays locked until the transaction ends. */
export async function incrementCounter(
  context: CompanyContext,
  key: string | Expression<string>,
): Promise<{ key: string; value: number }> {
  const {
    rows: [counter],
  } = await sql<{ key: string; value: number }>`
    insert into counters (key, value) values (${key}, 1)
    on conflict (company_id, key) do update set value = counters.value + 1
    returning key, value
  `.execute(context.transaction);
  assert(counter, 'the upsert into counters returned no row');
  return counter;
}
