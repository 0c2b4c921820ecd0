import type { CompanyContext } from '#platform/context.ts';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

/** Builds the balance of the row of `contacts` in the enclosing query, over the branches that match `branchCondition`. */
export function buildBalanceExpression(branchCondition: Expression<SqlBool>): RawBuilder<number> {
  return sql<number>`(
    select coalesce(sum(amount_minor), 0) from contact_transactions
    where contact_id = contacts.id and void_date is null and ${branchCondition})`;
}

/** Returns the company-wide balance, which the credit limit applies to. */
export async function getContactBalance(context: CompanyContext, contactId: string): Promise<number> {
  const { balanceMinor } = await context.transaction
    .selectFrom('contacts')
    .select(buildBalanceExpression(sql`true`).as('balanceMinor'))
    .where('id', '=', contactId)
    .executeTakeFirstOrThrow();
  return balanceMinor;
}
