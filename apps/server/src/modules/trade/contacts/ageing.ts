import { matchBranches, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchValues } from '#platform/database/conditions.ts';
import type { ContactAgeing, ContactType } from '@company-manager/contract';
import { sql, type RawBuilder } from 'kysely';
import { getContactInScope } from './contacts.ts';

export const EMPTY_AGEING: ContactAgeing = {
  days0To30Minor: 0,
  days31To60Minor: 0,
  days61To90Minor: 0,
  over90DaysMinor: 0,
  creditMinor: 0,
  balanceMinor: 0,
};

interface AgeingCriteria {
  /** Balances and ages are as of the end of this date. */
  date: string;
  /** Null includes every branch. */
  branchIds: string[] | null;
  contactType?: ContactType;
  contactId?: string;
}

/** Credits settle the oldest items first, so a contact's balance consists of their newest items. */
function sumOpenAmount(date: string, maxAgeDays: number): RawBuilder<number> {
  return sql`greatest(0, least(sum(amount_minor), coalesce(
    sum(amount_minor) filter (where amount_minor > 0 and item_date >= ${date}::date - ${sql.lit(maxAgeDays)}), 0)))`;
}

/**
 * Builds a query with one row per contact that has an open item. It reads `contact_open_items`, and recalculates the
 * items of the contacts that have changed since its last refresh. The caller checks access.
 */
export function buildAgeingQuery({
  date,
  branchIds,
  contactType,
  contactId,
}: AgeingCriteria): RawBuilder<ContactAgeing & { contactId: string }> {
  return sql`
    with items as (
      select * from contact_open_items where contact_id not in (select contact_id from pending_contacts)
      union all
      select current_items.* from contacts, calculate_open_items(contacts.id) as current_items
      where contacts.id = any(array(select contact_id from pending_contacts))
        and ${matchValues({ 'contacts.type': contactType, 'contacts.id': contactId })}
    ), balances as (
      select contact_id, sum(amount_minor) as balance_minor, ${sumOpenAmount(date, 30)} as within_30_days,
        ${sumOpenAmount(date, 60)} as within_60_days, ${sumOpenAmount(date, 90)} as within_90_days
      from items
      where ${matchValues({ contactType, contactId })} and ${matchBranches('branchId', branchIds)}
        and valid_from <= ${date} and (valid_until is null or valid_until > ${date})
      group by contact_id
    )
    select contact_id, balance_minor,
      within_30_days as days0_to30_minor,
      within_60_days - within_30_days as days31_to60_minor,
      within_90_days - within_60_days as days61_to90_minor,
      greatest(balance_minor, 0) - within_90_days as over90_days_minor,
      least(balance_minor, 0) as credit_minor
    from balances`;
}

export async function getContactAgeing(context: RequestContext, contactId: string): Promise<ContactAgeing> {
  requirePermission(context.actor, 'contacts.read');
  await getContactInScope(context, contactId);
  const query = buildAgeingQuery({ date: context.today, branchIds: context.actor.scopeBranchIds, contactId });
  const { rows } = await query.execute(context.transaction);
  return rows[0] ?? EMPTY_AGEING;
}
