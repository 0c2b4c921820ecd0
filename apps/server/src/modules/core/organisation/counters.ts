import type { CompanyContext } from '#platform/context.ts';
import { sql } from 'kysely';

/** Returns the next value for `key`, from 1 and without gaps. The row stays locked until the transaction ends. */
export async function incrementCounter(context: CompanyContext, key: string): Promise<number> {
  const { value } = await context.transaction
    .insertInto('counters')
    .values({ key, value: 1 })
    .onConflict((conflict) => conflict.columns(['companyId', 'key']).doUpdateSet({ value: sql`counters.value + 1` }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
