import { getMemberInScope, matchMemberScope } from '#modules/core/organisation';
import { getContactInScope, matchContactScope } from '#modules/trade/contacts';
import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchSearch, matchValues } from '#platform/database/conditions.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import {
  createFieldError,
  type Page,
  type PriceRule,
  type PriceRuleInput,
  type PriceRuleQuery,
  type PriceRuleUpdate,
  type WithClientId,
} from '@company-manager/contract';
import { sql, type SqlBool } from 'kysely';
import { getProduct } from './products.ts';

export function selectPriceRules({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('priceRules')
    .innerJoin('products', 'products.id', 'priceRules.productId')
    .leftJoin('contacts', 'contacts.id', 'priceRules.scopeId')
    .leftJoin('members', 'members.id', 'priceRules.scopeId')
    .selectAll('priceRules')
    .select(['products.name as productName', sql<string>`coalesce(contacts.name, members.name)`.as('scopeName')])
    .where('priceRules.deletedAt', 'is', null)
    .where(
      sql<SqlBool>`case scope when 'customer' then ${matchContactScope(actor)} else ${matchMemberScope(actor)} end`,
    );
}

export function listPriceRules(context: RequestContext, query: PriceRuleQuery): Promise<Page<PriceRule>> {
  requirePermission(context.actor, 'catalogue.read');
  const { productId, scopeId, search } = query;
  let rules = selectPriceRules(context).where(matchValues({ productId, scopeId }));
  if (search) {
    const selectMatchingIds = (table: string) =>
      sql`select id from ${sql.table(table)} where ${matchSearch('searchText', search)}`;
    rules = rules.where(sql<SqlBool>`(product_id in (${selectMatchingIds('products')})
      or scope_id in (${selectMatchingIds('contacts')} union all ${selectMatchingIds('members')}))`);
  }
  return fetchPage(rules, query, { columns: ['sequenceNumber'], direction: 'desc' });
}

export function getPriceRule(context: RequestContext, ruleId: string): Promise<PriceRule> {
  requirePermission(context.actor, 'catalogue.read');
  return selectPriceRules(context).where('priceRules.id', '=', ruleId).executeTakeFirstOrThrow(createNotFoundError);
}

function getPriceRuleForUpdate(context: RequestContext, ruleId: string): Promise<PriceRule> {
  return selectPriceRules(context)
    .where('priceRules.id', '=', ruleId)
    .forNoKeyUpdate('priceRules')
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function requireValidPeriod({ validFrom, validTo }: Pick<PriceRuleInput, 'validFrom' | 'validTo'>): void {
  if (validTo && validTo < validFrom) {
    throw createFieldError('validTo', 'Choose a date on or after the start');
  }
}

export async function createPriceRule(
  context: RequestContext,
  input: WithClientId<PriceRuleInput>,
): Promise<PriceRule> {
  requirePermission(context.actor, 'priceRules.manage');
  requireValidPeriod(input);
  await getProduct(context, input.productId);
  if (input.scope === 'customer') {
    await getContactInScope(context, input.scopeId, 'customer');
  } else {
    await getMemberInScope(context, input.scopeId);
  }
  const { id } = await context.transaction
    .insertInto('priceRules')
    .values(input)
    .returning('id')
    .executeTakeFirstOrThrow();
  return getPriceRule(context, id);
}

export async function updatePriceRule(
  context: RequestContext,
  ruleId: string,
  input: PriceRuleUpdate,
): Promise<PriceRule> {
  requirePermission(context.actor, 'priceRules.manage');
  const rule = { ...(await getPriceRuleForUpdate(context, ruleId)), ...input };
  requireValidPeriod(rule);
  const { priceMinor, validFrom, validTo } = rule;
  await context.transaction
    .updateTable('priceRules')
    .set({ priceMinor, validFrom, validTo })
    .where('id', '=', ruleId)
    .execute();
  return rule;
}

/** The row stays, so that phones learn of the deletion when they synchronise. */
export async function deletePriceRule(context: RequestContext, ruleId: string): Promise<void> {
  requirePermission(context.actor, 'priceRules.manage');
  await getPriceRuleForUpdate(context, ruleId);
  await context.transaction
    .updateTable('priceRules')
    .set({ deletedAt: context.now.toISOString() })
    .where('id', '=', ruleId)
    .execute();
}
