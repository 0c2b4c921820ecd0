import { requireLedgerAccess } from '#modules/core/ledger';
import { resolveBranchFilter } from '#modules/core/organisation';
import { buildAgeingQuery, EMPTY_AGEING } from '#modules/trade/contacts';
import type { RequestContext } from '#platform/context.ts';
import { selectName } from '#platform/database/names.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import type { AgeingQuery, AgeingReport, ContactAgeing } from '@company-manager/contract';
import { sql } from 'kysely';

/** Each row carries the totals of all pages, so that the ageing query runs once. */
function selectTotals() {
  const entries = Object.keys(EMPTY_AGEING).map((field) => sql`${sql.lit(field)}, sum(${sql.ref(field)}) over ()`);
  return sql<ContactAgeing>`json_build_object(${sql.join(entries)})`.as('totals');
}

export async function getAgeingReport(context: RequestContext, query: AgeingQuery): Promise<AgeingReport> {
  requireLedgerAccess(context);
  const amountColumn = query.bucket ?? 'balanceMinor';
  const ageingQuery = buildAgeingQuery({
    date: query.to ?? context.today,
    branchIds: await resolveBranchFilter(context, query.branch),
    contactType: query.contactType,
  });
  const balances = context.transaction
    .selectFrom(sql<ContactAgeing & { contactId: string }>`(${ageingQuery})`.as('ageing'))
    .selectAll()
    .select(selectTotals())
    .where(amountColumn, '<>', 0);
  const rows = context.transaction
    .selectFrom(balances.as('balances'))
    .selectAll()
    .select(selectName('contacts', 'balances.contactId').$notNull().as('contactName'));
  const page = await fetchPage(rows, query, { columns: [amountColumn, 'contactId'], direction: 'desc' });
  return { ...page, totals: page.items[0]?.totals ?? EMPTY_AGEING };
}
