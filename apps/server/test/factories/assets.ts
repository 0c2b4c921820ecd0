import { randomUUID } from 'node:crypto';

export function buildAssetInput(overrides = {}) {
  return {
    tag: randomUUID(),
    name: 'Van',
    category: 'Vehicles',
    purchaseCostMinor: 1_500_000,
    purchaseDate: '2026-01-10',
    ...overrides,
  };
}

export function createAsset(client, overrides = {}) {
  return client.callRoute('createAsset', { body: buildAssetInput(overrides) });
}

export function buildAllocationInput(asset, holder, allocatedToType = 'member') {
  return { params: asset, body: { allocatedToType, allocatedToId: holder.id } };
}

export async function createAllocatedAsset(client, member, overrides = {}) {
  return client.callRoute('allocateAsset', buildAllocationInput(await createAsset(client, overrides), member));
}
