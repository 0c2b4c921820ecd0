import { calculateLineAmounts, sumLineAmounts } from '@company-manager/domain';
import { randomUUID } from 'node:crypto';
import { getStockLevel } from '../factories/trade.ts';
import { generateDate, PAYMENT_METHODS, pickRecord, sendOperation } from './simulated-company.ts';

function generateLines({ random, products }, maxQty, generateFields = () => ({})) {
  return random
    .pickItems(products, random.generateInteger(1, 3))
    .map((product) => ({ productId: product.id, qty: random.generateQty(maxQty), ...generateFields(product) }));
}

async function postDoc(company, fields) {
  const { id } = await sendOperation(company, 'createStockDoc', {
    body: { id: randomUUID(), date: generateDate(company), ...fields },
  });
  company.docs.push(await sendOperation(company, 'postStockDoc', { params: { id } }));
}

export async function postOpeningStock(company) {
  const lines = company.products.map(({ id }) => ({ productId: id, qty: 20, unitPriceMinor: 133, reason: 'Count' }));
  for (const { warehouseId } of company.posUnits) {
    await postDoc(company, { type: 'adjustment', isOpening: true, toWarehouseId: warehouseId, lines });
  }
}

export function postPurchase(company) {
  const { random, posUnits, suppliers } = company;
  return postDoc(company, {
    type: 'purchase',
    toWarehouseId: random.pickItem(posUnits).warehouseId,
    contactId: random.pickItem(suppliers).id,
    lines: generateLines(company, 30, (product) => ({
      unitPriceMinor: random.generateInteger(0, product.basePriceMinor),
    })),
  });
}

export function postTransfer(company) {
  const [source, target] = company.random.pickItems(company.posUnits, 2);
  const lines = generateLines(company, 6);
  return postDoc(company, {
    type: 'transfer',
    fromWarehouseId: source.warehouseId,
    toWarehouseId: target.warehouseId,
    lines,
  });
}

export function postAdjustment(company) {
  const { random, posUnits } = company;
  const lines = generateLines(company, 3, () => ({ reason: 'Count' })).map((line) =>
    random.generateBoolean() ? { ...line, qty: -line.qty } : { ...line, unitPriceMinor: random.pickItem([null, 91]) },
  );
  return postDoc(company, { type: 'adjustment', toWarehouseId: random.pickItem(posUnits).warehouseId, lines });
}

/** Empties one stock level, which exercises the last unit's cost and causes shortages. */
export async function writeOffStockLevel(company) {
  const { random, owner, posUnits, products } = company;
  const pos = random.pickItem(posUnits);
  const product = random.pickItem(products);
  const { qty } = await getStockLevel(owner, { pos, product });
  const lines = [{ productId: product.id, qty: -(qty || 1), reason: 'Spoiled' }];
  await postDoc(company, { type: 'adjustment', toWarehouseId: pos.warehouseId, lines });
}

export function postManufacture(company) {
  const { random, posUnits, manufacturedProduct } = company;
  const source = random.pickItem(posUnits);
  const target = random.pickItem(posUnits.filter((pos) => pos.branchId === source.branchId));
  const lines = [{ productId: manufacturedProduct.id, qty: random.generateInteger(1, 4) }];
  return postDoc(company, {
    type: 'manufacture',
    fromWarehouseId: source.warehouseId,
    toWarehouseId: target.warehouseId,
    lines,
  });
}

export async function createSale(company, { isOffline = false, maxQty = 3 } = {}) {
  const { random, posUnits, customers, pricesIncludeTax } = company;
  const lines = generateLines(company, maxQty, (product) => ({
    unitPriceMinor: product.basePriceMinor,
    taxRatePercent: product.taxRatePercent,
    discountPercent: random.pickItem([0, 0, 12.5]),
  }));
  const { totalMinor } = sumLineAmounts(lines.map((line) => calculateLineAmounts(line, pricesIncludeTax)));
  const contactId = random.generateBoolean() ? random.pickItem(customers).id : null;
  const paidMinor = contactId ? random.pickItem([0, totalMinor, random.generateInteger(0, totalMinor)]) : totalMinor;
  const firstPaymentMinor = random.pickItem([paidMinor, random.generateInteger(0, paidMinor)]);
  const payments = [firstPaymentMinor, paidMinor - firstPaymentMinor].map((amountMinor) => ({
    method: random.pickItem(PAYMENT_METHODS),
    amountMinor,
  }));
  const occurredAt = `${generateDate(company)}T12:00:00Z`;

  const sale = await sendOperation(company, 'createSale', {
    body: { id: randomUUID(), posId: random.pickItem(posUnits).id, contactId, occurredAt, isOffline, lines, payments },
  });
  company.docs.push(sale);
}

/** Its quantities often exceed the stock, so that it is held as a draft. */
export function createQueuedSale(company) {
  return createSale(company, { isOffline: true, maxQty: 60 });
}

export async function postHeldSale(company) {
  const sale = pickRecord(company, company.docs, (doc) => doc.status === 'draft');
  const lines = sale.lines.map(({ productId, qty }) => ({ productId, qty, unitPriceMinor: 150, reason: 'Found' }));
  await postDoc(company, { type: 'adjustment', toWarehouseId: sale.fromWarehouseId, lines });
  Object.assign(sale, await sendOperation(company, 'postStockDoc', { params: { id: sale.id } }));
}

export async function createReturn(company, originalType) {
  const { random, docs } = company;
  const original = pickRecord(company, docs, (doc) => doc.type === originalType && doc.status === 'posted');
  const line = random.pickItem(original.lines);
  const body = {
    id: randomUUID(),
    lines: [{ lineId: line.id, qty: Math.min(line.qty, random.generateQty(3)) }],
    refundMethod: random.pickItem(original.contactId ? [null, ...PAYMENT_METHODS] : PAYMENT_METHODS),
  };
  docs.push(await sendOperation(company, 'createReturn', { params: { id: original.id }, body }));
}

export async function voidDoc(company) {
  const doc = pickRecord(company, company.docs, ({ status }) => status !== 'voided');
  const body = { reason: 'Entered in error', keepPayments: company.random.generateBoolean() };
  Object.assign(doc, await sendOperation(company, 'voidStockDoc', { params: { id: doc.id }, body }));
}
