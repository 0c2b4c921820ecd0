import type { PostingContext } from '#modules/core/organisation';
import { buildDraft, type StockDocRecord } from '#modules/trade/stock-docs';
import { generateRecordId } from '#platform/record-ids.ts';
import { ApiError, type SaleInput } from '@company-manager/contract';
import { sumLineAmounts, sumMinor } from '@company-manager/domain';
import { priceSaleLines } from './sale-lines.ts';
import { resolveSaleAgent, resolveSaleCustomer, resolveSalePos } from './sale-parties.ts';
import { resolveSaleTime } from './sale-time.ts';
import { resolveViolations } from './violations.ts';

function buildSalePayments({ id: docId, branchId, contactId, date }: StockDocRecord, input: SaleInput) {
  const fields = {
    docId,
    branchId,
    contactId,
    date,
    contactType: 'customer',
    direction: 'in',
    status: 'posted',
  } as const;
  return input.payments
    .filter((payment) => payment.amountMinor > 0)
    .map((payment) => ({ ...payment, ...fields, id: generateRecordId() }));
}

/** Validates and prices the sale. Returns its unsaved draft and payments, and the records that they refer to. */
export async function prepareSale(context: PostingContext, input: SaleInput, requestHash: Buffer) {
  const { id, posId, contactId = null, isOffline = false } = input;
  const pos = await resolveSalePos(context, input);
  const agent = await resolveSaleAgent(context, input);
  const time = resolveSaleTime(context, input);
  const pricing = await priceSaleLines(context, input, { date: time.date, customerId: contactId, agentId: agent.id });

  const { totalMinor } = sumLineAmounts(pricing.lines);
  const unpaidMinor = totalMinor - sumMinor(input.payments.map((payment) => payment.amountMinor));
  const customer = await resolveSaleCustomer(context, input, pos.branchId, unpaidMinor);
  const violations = [pos, agent, time, pricing, customer].flatMap((result) => result?.violations ?? []);
  const reviewReasons = resolveViolations(violations, isOffline);
  if (unpaidMinor < 0) {
    throw new ApiError('payments_exceed_total', { totalMinor });
  }

  const draft = buildDraft(
    context,
    {
      id,
      requestHash,
      type: 'sale',
      date: time.date,
      occurredAt: time.occurredAt,
      branchId: pos.branchId,
      posId,
      fromWarehouseId: pos.warehouseId,
      contactId,
      agentId: agent.id,
      isOffline,
      pricesIncludeTax: pricing.pricesIncludeTax,
      reviewReasons,
      needsReview: reviewReasons.length > 0,
    },
    pricing.lines,
  );
  return { draft, payments: buildSalePayments(draft, input), pos, agent, customer, products: pricing.products };
}

export type PreparedSale = Awaited<ReturnType<typeof prepareSale>>;
