import { beforeEach, expect, test } from 'vitest';
import { buildAllocationInput, buildAssetInput, createAllocatedAsset, createAsset } from '../../../factories/assets.ts';
import { createTestTeam } from '../../../factories/workforce.ts';
import { INITIAL_TIME, setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let owner, employee, member, branch, addMember;

beforeEach(async () => {
  ({ owner, employee, member, branch, addMember } = await createTestTeam(server));
});

test('rejects a duplicate tag', async () => {
  await createAsset(owner, { tag: 'VAN-1' });

  const response = await owner.sendRequest('createAsset', { body: buildAssetInput({ tag: 'VAN-1' }) });

  expect(response.body).toEqual({ error: 'duplicate_value', field: 'tag' });
});

test.each([{ search: 'lt-7' }, { category: 'IT' }, { status: 'allocated' }])(
  'filters the register by %o',
  async (query) => {
    await createAsset(owner, { name: 'Van' });
    await createAllocatedAsset(owner, member, { name: 'Laptop', tag: 'LT-7', category: 'IT' });

    expect((await owner.callRoute('listAssets', { query })).items).toMatchObject([{ name: 'Laptop' }]);
  },
);

test('lists each category once', async () => {
  await Promise.all(['Vehicles', 'IT', 'IT'].map((category) => createAsset(owner, { category })));

  expect((await owner.callRoute('listAssetCategories')).items).toMatchObject([{ name: 'IT' }, { name: 'Vehicles' }]);
});

test('lets only one of two concurrent managers allocate an asset', async () => {
  const managers = [await addMember({ role: 'manager' }), await addMember({ role: 'manager' })];
  const asset = await createAsset(owner);

  const responses = await Promise.all(
    managers.map((manager) => manager.client.sendRequest('allocateAsset', buildAllocationInput(asset, manager.member))),
  );

  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
});

test.each([
  ['startAssetMaintenance', 'maintenance'],
  ['retireAsset', 'retired'],
])('rejects an allocation after %s', async (routeName, status) => {
  const asset = await createAsset(owner);
  await owner.callRoute(routeName, { params: asset });

  const response = await owner.sendRequest('allocateAsset', buildAllocationInput(asset, member));

  expect(response.body).toEqual({ error: 'asset_not_available', status });
});

test.each([
  ['returnAsset', 'available'],
  ['startAssetMaintenance', 'maintenance'],
  ['retireAsset', 'retired'],
])('%s clears the allocation', async (routeName, status) => {
  const asset = await createAllocatedAsset(owner, member);

  expect(await owner.callRoute(routeName, { params: asset })).toMatchObject({
    status,
    allocatedToType: null,
    allocatedToId: null,
  });
});

test('keeps a retired asset retired', async () => {
  const asset = await owner.callRoute('retireAsset', { params: await createAsset(owner) });

  expect((await owner.sendRequest('returnAsset', { params: asset })).body).toEqual({
    error: 'invalid_asset_status',
    status: 'retired',
  });
});

test('keeps the allocation history, newest first', async () => {
  const asset = await createAllocatedAsset(owner, member);
  await owner.callRoute('returnAsset', { params: asset });
  await owner.callRoute('allocateAsset', buildAllocationInput(asset, branch, 'branch'));

  expect((await owner.callRoute('listAssetAllocations', { params: asset })).items).toMatchObject([
    { allocatedToName: branch.name, returnedAt: null },
    { allocatedToName: member.name, returnedAt: INITIAL_TIME },
  ]);
});

test('lists what a member still holds after leaving', async () => {
  const asset = await createAllocatedAsset(owner, member);
  await owner.callRoute('offboardMember', { params: member });

  expect((await owner.callRoute('listAssets', { query: { allocatedToId: member.id } })).items).toEqual([asset]);
});

test('rejects an allocation to a member who has left', async () => {
  await owner.callRoute('offboardMember', { params: member });

  const response = await owner.sendRequest('allocateAsset', buildAllocationInput(await createAsset(owner), member));

  expect(response.body).toMatchObject({ fields: [{ path: 'allocatedToId' }] });
});

test('hides the purchase cost from the holder, in the history too', async () => {
  const { id } = await createAllocatedAsset(owner, member);

  const asset = await employee.callRoute('getAsset', { params: { id } });
  const history = await employee.callRoute('listRecordHistory', { params: { entity: 'assets', id } });

  expect(JSON.stringify([asset, history])).not.toContain('purchaseCostMinor');
});

test('shows the holder only their own usage', async () => {
  const asset = await createAllocatedAsset(owner, member);
  await owner.callRoute('createAssetUsage', { params: asset, body: { note: 'Inspection' } });
  await employee.callRoute('createAssetUsage', { params: asset, body: { note: 'Deliveries', hours: 2.5 } });

  expect((await employee.callRoute('listAssetUsages', { params: asset })).items).toMatchObject([
    { note: 'Deliveries', hours: 2.5, date: '2026-03-15', memberId: member.id },
  ]);
});

test('rejects usage dated in the future', async () => {
  const response = await owner.sendRequest('createAssetUsage', {
    params: await createAsset(owner),
    body: { note: 'Trip', date: '2026-03-16' },
  });

  expect(response.body.error).toBe('date_in_future');
});
