import type { StockDocInput } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../api-client.ts';
import { createIntegerGenerator } from '../integer-generator.ts';
import type { DemoCompany, DemoShop } from './create-organisation.ts';
import type { DemoDay } from './demo-day.ts';

const TARGET_STOCK_QTY = 90;
const WHOLESALE_DISCOUNT_MINOR = 300;
const LAPSED_CUSTOMER_END_DAY_INDEX = 5;
const NEW_CUSTOMER_START_DAY_INDEX = 75;

async function postOperation(owner: ApiClient, body: StockDocInput): Promise<void> {
  await owner.callRoute('postStockDoc', { params: await owner.callRoute('createStockDoc', { body }) });
}

/** Gives each shop's first customer a lower price for the first product. */
export async function createPriceRules(
  { owner, purchasedProducts: [product], shops }: DemoCompany,
  validFrom: string,
): Promise<void> {
  for (const {
    customers: [customer],
  } of shops) {
    if (product && customer) {
      const priceMinor = product.basePriceMinor - WHOLESALE_DISCOUNT_MINOR;
      await owner.callRoute('createPriceRule', {
        body: { productId: product.id, scope: 'customer', scopeId: customer.id, priceMinor, validFrom },
      });
    }
  }
}

/** Pays the supplier, collects from all customers but the last, and refills the shop. */
export async function simulateWeeklyTrade(
  { owner, purchasedProducts, giftBox }: DemoCompany,
  { pos, supplier, customers }: DemoShop,
): Promise<void> {
  const { warehouseId, branchId } = pos;
  for (const contact of [supplier, ...customers.slice(0, -1)]) {
    const { balanceMinor } = await owner.callRoute('getContact', { params: contact });
    if (balanceMinor > 0) {
      const direction = contact === supplier ? 'out' : 'in';
      await owner.callRoute('createPayment', {
        body: { contactId: contact.id, branchId, direction, method: 'bank', amountMinor: balanceMinor },
      });
    }
  }

  const { items: levels } = await owner.callRoute('listStockLevels', { query: { warehouseId } });
  const lines = purchasedProducts
    .map(({ id }) => ({
      productId: id,
      qty: TARGET_STOCK_QTY - (levels.find((level) => level.productId === id)?.qty ?? 0),
    }))
    .filter((line) => line.qty > 0);
  await postOperation(owner, { type: 'purchase', contactId: supplier.id, toWarehouseId: warehouseId, lines });
  if (levels.length === 0) {
    await postOperation(owner, {
      type: 'manufacture',
      fromWarehouseId: warehouseId,
      toWarehouseId: warehouseId,
      lines: [{ productId: giftBox.id, qty: 12 }],
    });
  }
}

export async function simulateStockCorrections({
  owner,
  giftBox,
  shops: [source, target],
}: DemoCompany): Promise<void> {
  if (source && target) {
    const toWarehouseId = target.pos.warehouseId;
    await postOperation(owner, {
      type: 'transfer',
      fromWarehouseId: source.pos.warehouseId,
      toWarehouseId,
      lines: [{ productId: giftBox.id, qty: 12 }],
    });
    await postOperation(owner, {
      type: 'adjustment',
      toWarehouseId,
      lines: [{ productId: giftBox.id, qty: -1, reason: 'Broken in transit' }],
    });
  }
}

/** The last customer lapses, and the one before is new in the final month. */
function listActiveCustomers(customers: DemoShop['customers'], day: DemoDay): DemoShop['customers'] {
  if (day.index < LAPSED_CUSTOMER_END_DAY_INDEX) {
    return customers.toSpliced(-2, 1);
  }
  return customers.slice(0, day.index < NEW_CUSTOMER_START_DAY_INDEX ? -2 : -1);
}

/** Sends the day's sales as a queue would. A few are then returned or voided, and one of today's needs review. */
export async function simulateSales(
  { owner, purchasedProducts }: DemoCompany,
  { pos, seller, customers, data }: DemoShop,
  day: DemoDay,
): Promise<void> {
  const generateInteger = createIntegerGenerator(`${pos.name}:${day.index}`);
  const activeCustomers = listActiveCustomers(customers, day);
  const saleCount = 3 + generateInteger(3) + Math.floor(day.index / 45);
  const saleIntervalMs = Math.floor((day.closingTimeMs - day.openingTimeMs) / saleCount);

  for (let saleIndex = 0; saleIndex < saleCount; saleIndex++) {
    const customer = activeCustomers[generateInteger(2 * activeCustomers.length)];
    const firstProductIndex = Math.min(
      generateInteger(purchasedProducts.length),
      generateInteger(purchasedProducts.length),
    );
    const hasOutdatedPrice = day.isToday && saleIndex === 0 && data.seller.role === 'agent';
    const lines = purchasedProducts
      .slice(firstProductIndex, firstProductIndex + 1 + generateInteger(3))
      .map((product) => {
        const isWholesale = customer === customers[0] && product === purchasedProducts[0];
        const discountMinor = (isWholesale ? WHOLESALE_DISCOUNT_MINOR : 0) + (hasOutdatedPrice ? 50 : 0);
        return {
          productId: product.id,
          qty: 1 + generateInteger(customer ? 7 : 3),
          unitPriceMinor: product.basePriceMinor - discountMinor,
        };
      });
    const amountMinor = sumMinor(lines.map((line) => line.qty * line.unitPriceMinor));
    const isOnAccount = customer && generateInteger(3) > 0;

    const sale = await seller.client.callRoute('createSale', {
      body: {
        id: randomUUID(),
        posId: pos.id,
        contactId: customer?.id,
        occurredAt: new Date(
          day.openingTimeMs + saleIndex * saleIntervalMs + generateInteger(saleIntervalMs),
        ).toISOString(),
        isOffline: true,
        lines,
        payments: isOnAccount ? [] : [{ method: generateInteger(2) ? 'cash' : 'card', amountMinor }],
      },
    });
    const outcome = hasOutdatedPrice ? undefined : generateInteger(70);
    if (outcome === 0) {
      await owner.callRoute('voidStockDoc', { params: sale, body: { reason: 'Entered twice' } });
    } else if (outcome === 1) {
      await owner.callRoute('createReturn', {
        params: sale,
        body: { lines: sale.lines.map((line) => ({ lineId: line.id, qty: 1 })), refundMethod: 'cash' },
      });
    }
  }
}
