import { hasAtMostDecimals } from '@company-manager/domain';
import * as v from 'valibot';
import { defineCreateRoute } from '../create-route.ts';
import {
  amountSchema,
  codeSchema,
  createPageSchema,
  dateSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';

const assetStatusSchema = v.picklist(['available', 'allocated', 'maintenance', 'retired']);
export type AssetStatus = v.InferOutput<typeof assetStatusSchema>;

export const ASSET_STATUS_LABELS: Record<AssetStatus, string> = {
  available: 'Available',
  allocated: 'Allocated',
  maintenance: 'In maintenance',
  retired: 'Retired',
};

const holderTypeSchema = v.picklist(['member', 'branch'], 'Choose one');

const assetSchema = v.object({
  id: v.string(),
  tag: v.string(),
  name: v.string(),
  category: v.string(),
  purchaseCostMinor: v.pipe(v.optional(v.number()), v.description('Omitted for a caller who only holds the asset')),
  purchaseDate: v.string(),
  branchId: v.nullable(v.string()),
  branchName: v.nullable(v.string()),
  status: assetStatusSchema,
  allocatedToType: v.nullable(holderTypeSchema),
  allocatedToId: v.nullable(v.string()),
  allocatedToName: v.nullable(v.string()),
  canManage: v.boolean(),
});
export type Asset = v.InferOutput<typeof assetSchema>;

export const assetInputSchema = v.object({
  tag: codeSchema,
  name: nameSchema,
  category: nameSchema,
  purchaseCostMinor: amountSchema,
  purchaseDate: dateSchema,
  branchId: v.nullish(idSchema),
});
export type AssetInput = v.InferOutput<typeof assetInputSchema>;

const assetQuerySchema = v.object({
  ...listQuerySchema.entries,
  status: v.optional(assetStatusSchema),
  category: v.optional(nameSchema),
  branch: v.optional(idSchema),
  allocatedToId: v.optional(idSchema),
});
export type AssetQuery = v.InferOutput<typeof assetQuerySchema>;

export const assetAllocationInputSchema = v.object({ allocatedToType: holderTypeSchema, allocatedToId: idSchema });
export type AssetAllocationInput = v.InferOutput<typeof assetAllocationInputSchema>;

const assetAllocationSchema = v.object({
  id: v.string(),
  allocatedToType: holderTypeSchema,
  allocatedToId: v.string(),
  allocatedToName: v.nullable(v.string()),
  allocatedAt: v.string(),
  returnedAt: v.nullable(v.string()),
});
export type AssetAllocation = v.InferOutput<typeof assetAllocationSchema>;

export const assetUsageInputSchema = v.object({
  memberId: v.nullish(idSchema),
  note: noteSchema,
  hours: v.nullish(
    v.pipe(
      v.number('Enter a number of hours'),
      v.gtValue(0, 'Enter more than zero'),
      v.maxValue(10_000, 'Enter at most 10,000 hours'),
      v.check((hours) => hasAtMostDecimals(hours, 2), 'Use at most 2 decimals'),
    ),
  ),
  date: v.optional(dateSchema),
});
export type AssetUsageInput = v.InferOutput<typeof assetUsageInputSchema>;

const assetUsageSchema = v.object({
  id: v.string(),
  assetId: v.string(),
  memberId: v.string(),
  memberName: v.nullable(v.string()),
  note: v.string(),
  hours: v.nullable(v.number()),
  date: v.string(),
});
export type AssetUsage = v.InferOutput<typeof assetUsageSchema>;

const assetAction = { method: 'POST', params: idParamsSchema, response: assetSchema } as const;

export const assetRoutes = {
  listAssets: {
    method: 'GET',
    path: '/assets',
    summary: 'List assets by name',
    query: assetQuerySchema,
    response: createPageSchema(assetSchema),
  },
  listAssetCategories: {
    method: 'GET',
    path: '/asset-categories',
    summary: "List the categories in use. A category's id is its name",
    query: listQuerySchema,
    response: createPageSchema(v.object({ id: v.string(), name: v.string() })),
  },
  getAsset: {
    method: 'GET',
    path: '/assets/:id',
    summary: 'Get an asset',
    params: idParamsSchema,
    response: assetSchema,
  },
  createAsset: {
    ...defineCreateRoute(assetInputSchema.entries),
    path: '/assets',
    summary: 'Register an asset',
    response: assetSchema,
  },
  updateAsset: {
    ...assetAction,
    method: 'PATCH',
    path: '/assets/:id',
    summary: 'Edit an asset',
    body: v.partial(assetInputSchema),
  },
  allocateAsset: {
    ...assetAction,
    path: '/assets/:id/allocate',
    summary: 'Allocate an available asset to a person or a branch',
    body: assetAllocationInputSchema,
  },
  returnAsset: {
    ...assetAction,
    path: '/assets/:id/return',
    summary: 'Make an asset available after an allocation or maintenance',
  },
  startAssetMaintenance: {
    ...assetAction,
    path: '/assets/:id/maintenance',
    summary: 'Send an asset to maintenance, which ends its allocation',
  },
  retireAsset: { ...assetAction, path: '/assets/:id/retire', summary: 'Retire an asset, which ends its allocation' },
  listAssetAllocations: {
    method: 'GET',
    path: '/assets/:id/allocations',
    summary: "List an asset's allocations, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(assetAllocationSchema),
  },
  listAssetUsages: {
    method: 'GET',
    path: '/assets/:id/usages',
    summary: "List an asset's usage log, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(assetUsageSchema),
  },
  createAssetUsage: {
    ...defineCreateRoute(assetUsageInputSchema.entries),
    path: '/assets/:id/usages',
    summary: 'Log the use of an asset, by default for the caller and today',
    params: idParamsSchema,
    response: assetUsageSchema,
  },
  deleteAssetUsage: {
    method: 'DELETE',
    path: '/asset-usages/:id',
    summary: 'Delete a wrong usage entry',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies RouteTable;

export interface AssetErrors {
  asset_not_available: { status: AssetStatus };
  invalid_asset_status: { status: AssetStatus };
}
