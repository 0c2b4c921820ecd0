import { describe, expect, test } from 'vitest';
import { createMember, createTestCompany } from '../../../factories/companies.ts';
import { listEntryAmounts } from '../../../factories/ledger.ts';
import {
  buildCashSale,
  createPos,
  createProduct,
  createTestShop,
  getStockLevel,
  postPurchase,
  postStockDoc,
  voidStockDoc,
} from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

function buildTransfer(source, target, lines) {
  return { type: 'transfer', fromWarehouseId: source.warehouseId, toWarehouseId: target.warehouseId, lines };
}

function buildAdjustment({ pos, product }, line) {
  return {
    type: 'adjustment',
    toWarehouseId: pos.warehouseId,
    lines: [{ productId: product.id, reason: 'Recount', ...line }],
  };
}

async function createAndSendPosting(client, body) {
  const { id } = await client.callRoute('createStockDoc', { body });
  return (await client.sendRequest('postStockDoc', { params: { id } })).body;
}

describe('a transfer', () => {
  test('cannot name one warehouse twice', async () => {
    const { owner, pos, product } = await createTestShop(server);

    const response = await owner.sendRequest('createStockDoc', {
      body: buildTransfer(pos, pos, [{ productId: product.id, qty: 1 }]),
    });

    expect(response.body).toMatchObject({ error: 'invalid_request', fields: [{ path: 'toWarehouseId' }] });
  });

  test('is short by the demand of all lines of a product', async () => {
    const { owner, pos, product } = await createTestShop(server, { sku: 'BOLT', qty: 10 });
    const lines = [
      { productId: product.id, qty: 6 },
      { productId: product.id, qty: 7 },
    ];

    const body = await createAndSendPosting(owner, buildTransfer(pos, await createPos(owner), lines));

    expect(body).toMatchObject({ error: 'insufficient_stock', lines: [{ sku: 'BOLT', short: 3 }] });
  });

  test("by a manager may target another branch's warehouse", async () => {
    const { owner, company, pos, product } = await createTestShop(server, { unitCostMinor: 400 });
    const target = await createPos(owner);
    const manager = await createMember(server, company, { role: 'manager', branchIds: [pos.branchId] });

    await postStockDoc(manager.client, buildTransfer(pos, target, [{ productId: product.id, qty: 2 }]));

    expect(await getStockLevel(owner, { pos: target, product })).toEqual({ qty: 2, valueMinor: 800 });
  });

  test('does not deadlock with concurrent transfers in the opposite direction and line order', async () => {
    const { owner } = await createTestCompany(server, { financialMode: true });
    const [north, south] = [await createPos(owner), await createPos(owner)];
    const lines = [await createProduct(owner), await createProduct(owner)].map(({ id }) => ({ productId: id, qty: 1 }));
    for (const { warehouseId } of [north, south]) {
      await postStockDoc(owner, {
        type: 'adjustment',
        toWarehouseId: warehouseId,
        lines: lines.map((line) => ({ ...line, qty: 50, reason: 'Count' })),
      });
    }
    const transfers = Array.from({ length: 8 }, () => [
      buildTransfer(north, south, lines),
      buildTransfer(south, north, lines.toReversed()),
    ]).flat();

    const results = await Promise.all(transfers.map((body) => createAndSendPosting(owner, body)));

    expect(results.map((result) => result.status)).toEqual(Array(16).fill('posted'));
  });

  test("between branches, when voided, posts the target's cost difference to Cost variance", async () => {
    const { owner, pos, product } = await createTestShop(server, {
      settings: { financialMode: true },
      unitCostMinor: 400,
    });
    const target = await createPos(owner);
    const transfer = await postStockDoc(owner, buildTransfer(pos, target, [{ productId: product.id, qty: 1 }]));
    await postPurchase(owner, { pos: target, product, qty: 1, unitPriceMinor: 600 });
    await owner.callRoute('createSale', buildCashSale({ pos: target, product, qty: 1 }));

    await voidStockDoc(owner, transfer);

    expect((await listEntryAmounts(owner, transfer.id)).slice(2)).toEqual([
      { inventory: 400, inter_branch: -400 },
      { inventory: -500, inter_branch: 400, cost_variance: 100 },
    ]);
  });
});

describe('an adjustment', () => {
  test.each([
    { name: 'a gain at its entered cost', line: { qty: 1, unitPriceMinor: 700 }, expectedValueMinor: 4700 },
    { name: 'a gain without a cost at average', line: { qty: 1 }, expectedValueMinor: 4400 },
    {
      name: 'a loss at average, whatever cost is entered',
      line: { qty: -1, unitPriceMinor: 700 },
      expectedValueMinor: 3600,
    },
  ])('values $name', async ({ line, expectedValueMinor }) => {
    const shop = await createTestShop(server, { qty: 10, unitCostMinor: 400 });

    await postStockDoc(shop.owner, buildAdjustment(shop, line));

    expect((await getStockLevel(shop.owner, shop)).valueMinor).toBe(expectedValueMinor);
  });

  test("values a gain into empty stock at the product's cost", async () => {
    const { owner, pos } = await createTestShop(server);
    const product = await createProduct(owner, { costMinor: 250 });

    expect((await postStockDoc(owner, buildAdjustment({ pos, product }, { qty: 2 }))).costMinor).toBe(500);
  });

  test('requires a reason', async () => {
    const shop = await createTestShop(server);

    const response = await shop.owner.sendRequest('createStockDoc', {
      body: buildAdjustment(shop, { qty: 1, reason: ' ' }),
    });

    expect(response.body.fields).toMatchObject([{ path: 'lines.0.reason' }]);
  });
});

describe('a manufacture', () => {
  /** One kit is made from 4 bolts, and 10 bolts are in stock. */
  async function createWorkshop({ kitQty }) {
    const shop = await createTestShop(server, { sku: 'BOLT', qty: 10, unitCostMinor: 400 });
    const kit = await createProduct(shop.owner);
    await shop.owner.callRoute('setBom', {
      params: { id: kit.id },
      body: { lines: [{ componentId: shop.product.id, qty: 4 }] },
    });
    const { warehouseId } = shop.pos;
    const body = {
      type: 'manufacture',
      fromWarehouseId: warehouseId,
      toWarehouseId: warehouseId,
      lines: [{ productId: kit.id, qty: kitQty }],
    };
    return { ...shop, body };
  }

  test('previews the required and available quantity of each component', async () => {
    const { owner, body } = await createWorkshop({ kitQty: 3 });

    expect((await owner.callRoute('previewManufacture', { body })).components).toMatchObject([
      { requiredQty: 12, availableQty: 10 },
    ]);
  });

  test('is refused with its short components', async () => {
    const { owner, body } = await createWorkshop({ kitQty: 3 });

    expect((await createAndSendPosting(owner, body)).lines).toMatchObject([{ sku: 'BOLT', short: 2 }]);
  });

  test('is refused for a product without a BOM', async () => {
    const { owner, product, body } = await createWorkshop({ kitQty: 1 });

    expect((await createAndSendPosting(owner, { ...body, lines: [{ productId: product.id, qty: 1 }] })).error).toBe(
      'bom_missing',
    );
  });

  test('cannot span two branches', async () => {
    const { owner, body } = await createWorkshop({ kitQty: 1 });
    const { warehouseId: toWarehouseId } = await createPos(owner);

    const response = await owner.sendRequest('createStockDoc', { body: { ...body, toWarehouseId } });

    expect(response.body.fields).toMatchObject([{ path: 'toWarehouseId' }]);
  });

  test('restores its components when voided', async () => {
    const workshop = await createWorkshop({ kitQty: 2 });
    const { owner, body } = workshop;

    await voidStockDoc(owner, await postStockDoc(owner, body));

    expect(await getStockLevel(owner, workshop)).toEqual({ qty: 10, valueMinor: 4000 });
  });
});

describe('a draft', () => {
  async function createLossDraft(qty) {
    const shop = await createTestShop(server, { qty: 10 });
    const { id } = await shop.owner.callRoute('createStockDoc', { body: buildAdjustment(shop, { qty }) });
    return { ...shop, params: { id } };
  }

  test('posts its edited lines', async () => {
    const shop = await createLossDraft(-11);
    const { owner, params } = shop;

    await owner.callRoute('updateStockDoc', { params, body: { lines: buildAdjustment(shop, { qty: -3 }).lines } });
    await owner.callRoute('postStockDoc', { params });

    expect((await getStockLevel(owner, shop)).qty).toBe(7);
  });

  test('has a history event for a line that an edit added', async () => {
    const shop = await createLossDraft(-2);
    const { owner, params } = shop;
    const lines = [-2, 5].flatMap((qty) => buildAdjustment(shop, { qty }).lines);

    await owner.callRoute('updateStockDoc', { params, body: { lines } });

    const { items } = await owner.callRoute('listRecordHistory', { params: { ...params, entity: 'stock_docs' } });
    expect(items.filter((event) => event.childLabel === 'Line')).toMatchObject([{ action: 'create' }]);
  });

  test('keeps its lines when an edit omits them', async () => {
    const { owner, params } = await createLossDraft(-2);

    expect((await owner.callRoute('updateStockDoc', { params, body: {} })).lines).toMatchObject([
      { qty: -2, reason: 'Recount' },
    ]);
  });

  test('refuses an edit that breaks a rule of its type', async () => {
    const { owner, product, params } = await createLossDraft(-2);

    const response = await owner.sendRequest('updateStockDoc', {
      params,
      body: { lines: [{ productId: product.id, qty: 1 }] },
    });

    expect(response.body.fields).toMatchObject([{ path: 'lines.0.reason' }]);
  });

  test('no longer exists after it is discarded', async () => {
    const { owner, params } = await createLossDraft(-2);

    await owner.callRoute('discardStockDoc', { params });

    expect((await owner.sendRequest('getStockDoc', { params })).status).toBe(404);
  });
});

test.each(['updateStockDoc', 'discardStockDoc'])('%s refuses a posted document', async (routeName) => {
  const { owner, purchase } = await createTestShop(server);

  expect((await owner.sendRequest(routeName, { params: { id: purchase.id } })).body).toEqual({ error: 'not_a_draft' });
});
