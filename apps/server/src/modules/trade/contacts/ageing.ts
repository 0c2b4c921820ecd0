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

/**
 * Builds a query with one row per contact that has an open item. Linked payments and returns settle their own
 * document. Every other credit settles the oldest open amount first. The caller checks access.
 */
export function buildAgeingQuery({
  date,
  branchIds,
  contactType,
  contactId,
}: AgeingCriteria): RawBuilder<ContactAgeing & { contactId: string }> {
  return sql`
    with open_items as (
      select entry.contact_id, sum(entry.amount_minor) as amount_minor,
        coalesce(min(entry.date) filter (where entry.linked_doc_id is null), min(entry.date)) as date
      from contact_transactions as entry
      left join stock_docs as refunded_return
        on refunded_return.id = entry.linked_doc_id and refunded_return.original_doc_id is not null
      where entry.contact_id is not null
        and entry.date <= ${date} and (entry.void_date is null or entry.void_date > ${date})
        and ${matchBranches('entry.branchId', branchIds)}
        and ${matchValues({ 'entry.contactType': contactType, 'entry.contactId': contactId })}
      group by entry.contact_id, coalesce(refunded_return.original_doc_id, entry.linked_doc_id, entry.source_id)
      having sum(entry.amount_minor) <> 0
    ), aged_items as (
      -- Credits sort first, so the running total turns positive at the oldest amount that they do not cover.
      select contact_id, amount_minor, ${date}::date - date as age_days,
        greatest(0, least(amount_minor, sum(amount_minor) over (
          partition by contact_id order by amount_minor > 0, date rows unbounded preceding))) as unsettled_minor
      from open_items
    )
    select contact_id,
      coalesce(sum(unsettled_minor) filter (where age_days <= 30), 0) as days0_to30_minor,
      coalesce(sum(unsettled_minor) filter (where age_days between 31 and 60), 0) as days31_to60_minor,
      coalesce(sum(unsettled_minor) filter (where age_days between 61 and 90), 0) as days61_to90_minor,
      coalesce(sum(unsettled_minor) filter (where age_days > 90), 0) as over90_days_minor,
      least(sum(amount_minor), 0) as credit_minor,
      sum(amount_minor) as balance_minor
    from aged_items
    group by contact_id`;
}

export async function getContactAgeing(context: RequestContext, contactId: string): Promise<ContactAgeing> {
  requirePermission(context.actor, 'contacts.read');
  await getContactInScope(context, contactId);
  const query = buildAgeingQuery({ date: context.today, branchIds: context.actor.scopeBranchIds, contactId });
  const { rows } = await query.execute(context.transaction);
  return rows[0] ?? EMPTY_AGEING;
}
