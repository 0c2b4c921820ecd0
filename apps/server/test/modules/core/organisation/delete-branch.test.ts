import { beforeEach, describe, expect, test } from 'vitest';
import { createBranch, generateEmail, inviteMember } from '../../../factories/companies.ts';
import { getClosingBalances } from '../../../factories/ledger.ts';
import { buildCashSale, createTestShop } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

test('a refused deletion names every blocker', async () => {
  const { owner, pos } = await createTestShop(server);
  await inviteMember(owner, { name: 'Sam', branchIds: [pos.branchId] });
  await createBranch(owner, { name: 'Kiosk', parentId: pos.branchId });

  const response = await owner.sendRequest('deleteBranch', { params: { id: pos.branchId } });

  expect(response.body).toEqual({
    error: 'branch_in_use',
    members: ['Sam'],
    posUnits: [pos.name],
    warehouses: [pos.warehouseName],
    childBranches: ['Kiosk'],
  });
});

describe('after a branch has sold its stock and been deleted', () => {
  let owner;
  let pos;
  let sale;
  let draft;
  let formerMember;

  beforeEach(async () => {
    const shop = await createTestShop(server, { settings: { financialMode: true }, qty: 1, basePriceMinor: 1000 });
    ({ owner, pos } = shop);
    sale = await owner.callRoute('createSale', buildCashSale({ pos, product: shop.product }));
    draft = await owner.callRoute('createStockDoc', {
      body: {
        type: 'purchase',
        toWarehouseId: pos.warehouseId,
        contactId: shop.purchase.contactId,
        lines: [{ productId: shop.product.id, qty: 1 }],
      },
    });
    formerMember = await inviteMember(owner, { branchIds: [pos.branchId] });
    await owner.callRoute('offboardMember', { params: formerMember });
    await owner.callRoute('updatePosUnit', { params: pos, body: { active: false } });
    await owner.callRoute('deleteBranch', { params: { id: pos.branchId } });
  });

  test('it is not listed', async () => {
    expect((await owner.callRoute('listBranches')).items).toEqual([]);
  });

  test('its sales stay in reports', async () => {
    expect(await getClosingBalances(owner, { branch: pos.branchId })).toMatchObject({ sales: -1000 });
  });

  test('a former member who is invited again does not return to it', async () => {
    await owner.callRoute('resendInvitation', { params: { memberId: formerMember.id } });

    const { rows } = await server.pool.query('select branch_ids from members where id = $1', [formerMember.id]);
    expect(rows).toEqual([{ branch_ids: [] }]);
  });

  test.each([
    [
      'inviteMember',
      'not_found',
      () => ({ body: { name: 'Kim', email: generateEmail(), role: 'agent', branchIds: [pos.branchId] } }),
    ],
    ['createBranch', 'not_found', () => ({ body: { name: 'Kiosk', parentId: pos.branchId } })],
    ['postStockDoc', 'warehouse_unavailable', () => ({ params: draft })],
    ['voidStockDoc', 'warehouse_unavailable', () => ({ params: sale, body: { reason: 'Mistake' } })],
    [
      'createReturn',
      'warehouse_unavailable',
      () => ({ params: sale, body: { lines: [{ lineId: sale.lines[0].id, qty: 1 }] } }),
    ],
  ])('%s responds %s', async (routeName, expectedError, buildInput) => {
    expect((await owner.sendRequest(routeName, buildInput())).body.error).toBe(expectedError);
  });
});
