import { getPosUnit } from '#modules/trade/inventory';
import type { RequestContext } from '#platform/context.ts';
import { matchIds, matchValues } from '#platform/database/conditions.ts';
import type { DailySummary } from '@company-manager/contract';
import { hasPermission, sumMinor } from '@company-manager/domain';
import { sql } from 'kysely';

type MethodTotals = DailySummary['sellers'][number]['methods'][number] & { memberId: string };

/** A payment without `request_hash` was created together with its sale or return. A void counts on its own date. */
async function listMethodTotals(
  { transaction }: RequestContext,
  pos: { id: string; branchId: string },
  date: string,
): Promise<MethodTotals[]> {
  const { rows } = await sql<MethodTotals>`
    with totals as (
      select created_by as member_id, method,
        coalesce(sum(amount_minor) filter (where date = ${date} and direction = 'in' and request_hash is null), 0)
          as sales_minor,
        coalesce(sum(amount_minor) filter (where date = ${date} and direction = 'in' and request_hash is not null), 0)
          as collections_minor,
        coalesce(sum(amount_minor) filter (where date = ${date} and direction = 'out'), 0) as refunds_minor,
        coalesce(sum(case direction when 'in' then amount_minor else -amount_minor end)
          filter (where void_date = ${date}), 0) as voids_minor
      from payments
      where (date = ${date} or void_date = ${date}) and branch_id = ${pos.branchId}
        and coalesce(pos_id, (select pos_id from stock_docs where id = payments.doc_id)) = ${pos.id}
      group by created_by, method
    )
    select *, sales_minor + collections_minor - refunds_minor - voids_minor as net_minor
    from totals
    order by array_position(array['cash', 'card', 'bank'], method)
  `.execute(transaction);
  return rows;
}

/** Sales and money belong to the member who recorded them. A seller sees only their own figures. */
export async function getDailySummary(
  context: RequestContext,
  posId: string,
  date = context.today,
): Promise<DailySummary> {
  const { transaction, actor } = context;
  const pos = await getPosUnit(context, posId);
  const methodTotals = await listMethodTotals(context, pos, date);
  // A held sale can post on a later date than its payments, so they are matched by document.
  const paidMinor = sql`(select coalesce(sum(amount_minor), 0) from payments
    where doc_id = stock_docs.id and request_hash is null)`;
  const saleTotals = await transaction
    .selectFrom('stockDocs')
    .select(({ fn }) => [
      'createdBy as memberId',
      fn.countAll<number>().as('saleCount'),
      fn.sum<number>('totalMinor').as('salesTotalMinor'),
      sql<number>`sum(total_minor - ${paidMinor})`.as('onAccountMinor'),
      sql<number>`coalesce(sum(total_minor) filter (where void_date = date), 0)`.as('voidedSalesMinor'),
    ])
    .where(matchValues({ posId, date, type: 'sale' }))
    .groupBy('createdBy')
    .execute();

  const memberIds = [...methodTotals, ...saleTotals]
    .map((row) => row.memberId)
    .filter((memberId) => memberId === actor.memberId || hasPermission(actor, 'payments.manage'));
  const members = await transaction
    .selectFrom('members')
    .select(['id', 'name'])
    .where(matchIds('id', memberIds))
    .orderBy('searchText')
    .execute();
  const sellers = members.map(({ id, name }) => {
    const {
      saleCount = 0,
      salesTotalMinor = 0,
      onAccountMinor = 0,
      voidedSalesMinor = 0,
    } = saleTotals.find((row) => row.memberId === id) ?? {};
    const methods = methodTotals.filter((row) => row.memberId === id);
    return { memberId: id, name, saleCount, salesTotalMinor, onAccountMinor, voidedSalesMinor, methods };
  });
  const netMinor = sumMinor(sellers.flatMap((seller) => seller.methods).map((row) => row.netMinor));
  return { date, posName: pos.name, netMinor, sellers };
}
