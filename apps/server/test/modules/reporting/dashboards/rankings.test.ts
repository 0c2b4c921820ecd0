import { describe, expect, test } from 'vitest';
import { createBranch, createTestCompany } from '../../../factories/companies.ts';
import { getDashboardValues, updateRollups } from '../../../factories/dashboards.ts';
import { buildCashSale, createPos, createProduct, createTestShop, postPurchase } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

describe('a product that was sold in three branches, before and after the last rollup', () => {
  async function sellInEachBranch() {
    const { owner } = await createTestCompany(server);
    const root = await createBranch(owner, { name: 'Root' });
    const region = await createBranch(owner, { name: 'Region', parentId: root.id });
    const town = await createBranch(owner, { name: 'Town', parentId: region.id });
    const product = await createProduct(owner);
    const sales = [];
    for (const [branch, qty] of [
      [root, 100],
      [region, 10],
      [town, 1],
    ]) {
      const pos = await createPos(owner, { branchId: branch.id });
      await postPurchase(owner, { pos, product, qty: 1000 });
      sales.push({ pos, product, qty });
    }
    await Promise.all(sales.map((sale) => owner.callRoute('createSale', buildCashSale(sale))));
    await updateRollups(server);
    await Promise.all(sales.map((sale) => owner.callRoute('createSale', buildCashSale(sale))));
    return { owner, branches: { root, region, town } };
  }

  test.each([
    ['root', 222],
    ['region', 22],
    ['town', 2],
  ])('has one row for the %s', async (branchName, expectedQty) => {
    const { owner, branches } = await sellInEachBranch();

    const { tables } = await getDashboardValues(owner, 'sales', { branch: branches[branchName].id });

    expect(tables.products).toMatchObject([{ qty: expectedQty }]);
  });
});

describe('with 12 products sold, of which the smallest two are pending', () => {
  async function getProductTable() {
    const { owner, pos } = await createTestShop(server);
    for (let basePriceMinor = 12; basePriceMinor >= 1; basePriceMinor--) {
      const product = await createProduct(owner, { basePriceMinor });
      await postPurchase(owner, { pos, product, qty: 1 });
      await owner.callRoute('createSale', buildCashSale({ pos, product }));
      if (basePriceMinor === 3) {
        await updateRollups(server);
      }
    }
    const { tables } = await owner.callRoute('getDashboard', { params: { key: 'sales' } });
    return tables.find((table) => table.key === 'products');
  }

  test('the table lists the 10 largest in descending order', async () => {
    const { rows } = await getProductTable();

    expect(rows.map((row) => row.values.netSalesMinor)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
  });

  test('rowCount includes the rows that the table omits', async () => {
    expect((await getProductTable()).rowCount).toBe(12);
  });
});
