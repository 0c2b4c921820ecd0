import type { CompanyContext } from '#platform/context.ts';
import { sql, type Expression } from 'kysely';

/** Returns the next value for `key`, from 1 and without gaps. The row stays locked until the transaction ends. */
export function incrementCounter(
  context: CompanyContext,
  key: string | Expression<string>,
): Promise<{ key: string; value: number }> {
  return context.transaction
    .insertInto('counters')
    .values({ key, value: 1 })
    .onConflict((conflict) => conflict.columns(['companyId', 'key']).doUpdateSet({ value: sql`counters.value + 1` }))
    .returning(['key', 'value'])
    .executeTakeFirstOrThrow();
}
