import type { CompanyContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { SETTLING_DIRECTIONS } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { sql } from 'kysely';

/** Locks the document `docId` or, for a return, its original. That lock covers its returns and all their payments. */
export async function lockOriginalDoc({ transaction }: CompanyContext, docId: string): Promise<void> {
  await transaction
    .selectFrom('stockDocs')
    .select('id')
    .where('id', '=', sql<string>`(select coalesce(original_doc_id, id) from stock_docs where id = ${docId})`)
    .forNoKeyUpdate()
    .execute();
}

interface DocSettlement {
  /** Payments less refunds, including those linked to the document's returns. */
  paidMinor: number;
  /** The total less returns and `paidMinor`. Negative if the document is overpaid. */
  dueMinor: number;
}

export async function getDocSettlement({ transaction }: CompanyContext, originalDocId: string): Promise<DocSettlement> {
  const docs = await transaction
    .selectFrom('stockDocs')
    .select(['id', 'status', 'totalMinor'])
    .where((builder) => builder.or({ id: originalDocId, originalDocId }))
    .execute();
  const docIds = docs.map((doc) => doc.id);
  const payments = await transaction
    .selectFrom('payments')
    .selectAll()
    .where(matchIds('docId', docIds))
    .where('status', '=', 'posted')
    .execute();

  const chargedMinor = sumMinor(
    docs
      .filter((doc) => doc.status !== 'voided')
      .map(({ id, totalMinor }) => (id === originalDocId ? totalMinor : -totalMinor)),
  );
  const paidMinor = sumMinor(
    payments.map(({ direction, contactType, amountMinor }) =>
      direction === SETTLING_DIRECTIONS[contactType] ? amountMinor : -amountMinor,
    ),
  );
  return { paidMinor, dueMinor: chargedMinor - paidMinor };
}
