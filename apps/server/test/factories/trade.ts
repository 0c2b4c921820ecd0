import { randomUUID } from 'node:crypto';
import { createBranch, createMember, createTestCompany, getOwnerClient } from './companies.ts';

export function createProduct(client, overrides = {}) {
  return client.callRoute('createProduct', {
    body: { sku: randomUUID().slice(0, 8), name: 'Bolt', unit: 'piece', basePriceMinor: 1000, ...overrides },
  });
}

export function createContact(client, overrides = {}) {
  return client.callRoute('createContact', { body: { type: 'customer', name: 'Luna', ...overrides } });
}

/** Creates a POS with its own warehouse, in a new branch unless `branchId` is given. */
export async function createPos(client, overrides = {}) {
  const branchId = overrides.branchId ?? (await createBranch(client)).id;
  return client.callRoute('createPosUnit', { body: { name: 'Till', ...overrides, branchId } });
}

export async function postStockDoc(client, body) {
  const draft = await client.callRoute('createStockDoc', { body });
  return client.callRoute('postStockDoc', { params: { id: draft.id } });
}

/** Posts a purchase of one product into the warehouse of `pos`, from a new supplier unless `contactId` is given. */
export async function postPurchase(client, { pos, product, qty, unitPriceMinor = 400, ...header }) {
  const contactId = header.contactId ?? (await createContact(client, { type: 'supplier', name: 'Andes' })).id;
  const lines = [{ productId: product.id, qty, unitPriceMinor }];
  return postStockDoc(client, { type: 'purchase', toWarehouseId: pos.warehouseId, lines, ...header, contactId });
}

export function voidStockDoc(client, doc, fields = {}) {
  return client.callRoute('voidStockDoc', { params: { id: doc.id }, body: { reason: 'Entered in error', ...fields } });
}

/** Builds the input of `createReturn`. `quantities` are in the order of the document's lines. */
export function buildReturn(doc, quantities, fields = {}) {
  const lines = quantities.map((qty, index) => ({ lineId: doc.lines[index].id, qty }));
  return { params: { id: doc.id }, body: { lines, ...fields } };
}

/** Records a payment, by default in cash from a customer. */
export function createPayment(client, fields) {
  return client.callRoute('createPayment', { body: { direction: 'in', method: 'cash', ...fields } });
}

export async function getContactBalance(client, contactId) {
  return (await client.callRoute('getContact', { params: { id: contactId } })).balanceMinor;
}

/** Creates a POS and a product, and purchases `qty` of it at `unitCostMinor`. */
export async function createPosWithStock(client, { qty = 10, unitCostMinor = 400, ...productFields } = {}) {
  const pos = await createPos(client);
  const product = await createProduct(client, productFields);
  const purchase = await postPurchase(client, { pos, product, qty, unitPriceMinor: unitCostMinor });
  return { pos, product, purchase };
}

/** Creates a company with one stocked POS. `settings` go to `createTestCompany`, the rest to `createPosWithStock`. */
export async function createTestShop(server, { settings = {}, ...stock } = {}) {
  const { owner, company } = await createTestCompany(server, settings);
  return { owner, company, ...(await createPosWithStock(owner, stock)) };
}

/** Adds an agent who is assigned to `pos`. */
export async function createSeller(server, company, pos) {
  const seller = await createMember(server, company, { role: 'agent', branchIds: [pos.branchId] });
  const owner = getOwnerClient(company);
  const params = { id: pos.id };
  const { sellers } = await owner.callRoute('getPosUnit', { params });
  const memberIds = [...sellers, seller.member].map((member) => member.id);
  await owner.callRoute('updatePosUnit', { params, body: { memberIds } });
  return seller;
}

/** Builds the input of `createSale` for one line, paid in cash at the base price unless `paidMinor` is given. */
export function buildCashSale({
  pos,
  product,
  qty = 1,
  line = {},
  paidMinor = product.basePriceMinor * qty,
  ...fields
}) {
  return {
    body: {
      id: randomUUID(),
      posId: pos.id,
      lines: [{ productId: product.id, qty, ...line }],
      payments: [{ method: 'cash', amountMinor: paidMinor }],
      ...fields,
    },
  };
}

export async function getStockLevel(client, { pos, product }) {
  const { items } = await client.callRoute('listStockLevels', {
    query: { warehouseId: pos.warehouseId, productId: product.id },
  });
  return { qty: items[0]?.qty ?? 0, valueMinor: items[0]?.valueMinor ?? 0 };
}

/** Creates a rule, by default a customer's price of 8.00 that has no end date. */
export function createPriceRule(client, fields) {
  return client.callRoute('createPriceRule', {
    body: { scope: 'customer', priceMinor: 800, validFrom: '2026-01-01', ...fields },
  });
}
