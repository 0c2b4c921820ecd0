import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestCompany, inviteMember } from '../../../factories/companies.ts';
import {
  buildCashSale,
  createContact,
  createPriceRule,
  createProduct,
  createTestShop,
} from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

describe('a price rule of 8.00 on a base price of 10.00', () => {
  async function createShopWithRule() {
    const { owner, pos, product } = await createTestShop(server, { basePriceMinor: 1000 });
    const { id: contactId } = await createContact(owner);
    const rule = await createPriceRule(owner, {
      productId: product.id,
      scopeId: contactId,
      priceMinor: 800,
      validFrom: '2026-01-01',
    });
    const sellLine = async () =>
      (await owner.callRoute('createSale', buildCashSale({ pos, product, contactId, paidMinor: 0 }))).lines[0];
    return { owner, rule, sellLine, params: { id: rule.id } };
  }

  test('prices a sale with its edited price', async () => {
    const { owner, sellLine, params } = await createShopWithRule();

    await owner.callRoute('updatePriceRule', { params, body: { priceMinor: 750 } });

    expect(await sellLine()).toMatchObject({ unitPriceMinor: 750, priceSource: 'customer' });
  });

  test('no longer applies after it is deleted', async () => {
    const { owner, sellLine, params } = await createShopWithRule();

    await owner.callRoute('deletePriceRule', { params });

    expect(await sellLine()).toMatchObject({ unitPriceMinor: 1000, priceSource: 'base' });
  });

  test('keeps its product and scope when an edit names others', async () => {
    const { owner, rule, params } = await createShopWithRule();

    await owner.callRoute('updatePriceRule', {
      params,
      body: { productId: randomUUID(), scope: 'agent', scopeId: randomUUID() },
    });

    expect(await owner.callRoute('getPriceRule', { params })).toEqual(rule);
  });

  test('cannot end before it starts', async () => {
    const { owner, params } = await createShopWithRule();

    const response = await owner.sendRequest('updatePriceRule', { params, body: { validTo: '2025-12-31' } });

    expect(response.body.fields).toMatchObject([{ path: 'validTo' }]);
  });
});

test.each([
  { search: 'bolt', expectedScopeNames: ['Luna'] },
  { search: 'LUN', expectedScopeNames: ['Luna'] },
  { search: 'omar', expectedScopeNames: ['Omar'] },
  { search: 'washer', expectedScopeNames: [] },
])('a search of price rules for $search finds those of $expectedScopeNames', async ({ search, expectedScopeNames }) => {
  const { owner } = await createTestCompany(server);
  const bolt = await createProduct(owner, { name: 'Bolt' });
  const nut = await createProduct(owner, { name: 'Nut' });
  const customer = await createContact(owner, { name: 'Luna' });
  const agent = await inviteMember(owner, { name: 'Omar' });
  await createPriceRule(owner, { productId: bolt.id, scope: 'customer', scopeId: customer.id });
  await createPriceRule(owner, { productId: nut.id, scope: 'agent', scopeId: agent.id });

  const { items } = await owner.callRoute('listPriceRules', { query: { search } });

  expect(items.map((rule) => rule.scopeName)).toEqual(expectedScopeNames);
});

describe('a BOM', () => {
  async function createProducts() {
    const { owner } = await createTestCompany(server);
    const [kit, frame, bolt] = await Promise.all(
      ['Kit', 'Frame', 'Bolt'].map((name) => createProduct(owner, { name })),
    );
    const setComponent = (product, component) =>
      owner.sendRequest('setBom', {
        params: { id: product.id },
        body: { lines: [{ componentId: component.id, qty: 1 }] },
      });
    return { kit, frame, bolt, setComponent };
  }

  test('replaces the previous components', async () => {
    const { kit, frame, bolt, setComponent } = await createProducts();
    await setComponent(kit, frame);

    expect((await setComponent(kit, bolt)).body.lines).toMatchObject([{ name: 'Bolt' }]);
  });

  test('cannot form a cycle through other products', async () => {
    const { kit, frame, bolt, setComponent } = await createProducts();
    await setComponent(kit, frame);
    await setComponent(frame, bolt);

    expect((await setComponent(bolt, kit)).body).toEqual({ error: 'bom_cycle' });
  });
});
