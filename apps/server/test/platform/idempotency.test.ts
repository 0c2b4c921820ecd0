import { beforeEach, expect, test } from 'vitest';
import { inviteMember } from '../factories/companies.ts';
import { postManualEntry } from '../factories/ledger.ts';
import { buildCashSale, createPayment, createTestShop } from '../factories/trade.ts';
import { createCompEntry, startShift } from '../factories/workforce.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
let owner, pos, product, purchase;

beforeEach(async () => {
  ({ owner, pos, product, purchase } = await createTestShop(server, { settings: { financialMode: true } }));
});

function getSupplierFields() {
  return { contactId: purchase.contactId, branchId: pos.branchId, amountMinor: 100 };
}

const CREATE_BY_RECORD_TYPE = {
  sale: (id) => owner.callRoute('createSale', buildCashSale({ id, pos, product })),
  payment: (id) => createPayment(owner, { id, direction: 'out', ...getSupplierFields() }),
  'balance adjustment': (id) =>
    owner.callRoute('createBalanceAdjustment', { body: { id, kind: 'opening', ...getSupplierFields() } }),
  'compensation entry': async (id) => createCompEntry(owner, await inviteMember(owner), { id }),
  'manual entry': (id) => postManualEntry(owner, { id }),
  shift: (id) => startShift(owner, { id }),
};

test.each(Object.keys(CREATE_BY_RECORD_TYPE))('a new %s cannot have the id of a product', async (recordType) => {
  await expect(CREATE_BY_RECORD_TYPE[recordType](product.id)).rejects.toThrow('idempotency_conflict');
});

test('a new sale cannot have the id of a discarded draft', async () => {
  const lines = [{ productId: product.id, qty: 1 }];
  const draft = await owner.callRoute('createStockDoc', {
    body: { type: 'purchase', toWarehouseId: pos.warehouseId, contactId: purchase.contactId, lines },
  });
  await owner.callRoute('discardStockDoc', { params: draft });

  await expect(CREATE_BY_RECORD_TYPE.sale(draft.id)).rejects.toThrow('idempotency_conflict');
});
