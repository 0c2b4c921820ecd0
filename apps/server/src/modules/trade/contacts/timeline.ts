import { matchBranches, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { selectName } from '#platform/database/names.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import type { ContactActivity, ListQuery, Page } from '@company-manager/contract';
import { sql } from 'kysely';
import { getContactInScope } from './contacts.ts';

export async function listContactActivity(
  context: RequestContext,
  contactId: string,
  query: ListQuery,
): Promise<Page<ContactActivity>> {
  requirePermission(context.actor, 'contacts.read');
  await getContactInScope(context, contactId);

  const isVisible = sql`contact_id = ${contactId} and ${matchBranches('branchId', context.actor.scopeBranchIds)}`;
  const activity = sql<ContactActivity>`(
    select source_id, kind, number, date, occurred_at, amount_minor, void_date is not null as is_voided, note,
      null as author_name, source_type = 'payment' as is_payment
    from contact_transactions where ${isVisible}
    union all
    select id, 'note', null, date, created_at, null, false, note, ${selectName('members', 'contactNotes.createdBy')}, false
    from contact_notes where ${isVisible}
  )`;
  return fetchPage(context.transaction.selectFrom(activity.as('activity')).selectAll(), query, {
    // A sale and its payment have the same instant, and the payment counts as the later.
    columns: ['date', 'occurredAt', 'isPayment', 'sourceId'],
    direction: 'desc',
  });
}
