import { getMemberInScope, rejectFutureDate } from '#modules/core/organisation';
import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchValues } from '#platform/database/conditions.ts';
import { selectName } from '#platform/database/names.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import {
  ApiError,
  type AssetUsage,
  type AssetUsageInput,
  type ListQuery,
  type Page,
  type WithClientId,
} from '@company-manager/contract';
import { getAsset, getAssetForUpdate, isAssetInScope } from './assets.ts';

/** A caller who only holds the asset sees their own entries. */
export async function listAssetUsages(
  context: RequestContext,
  assetId: string,
  query: ListQuery,
): Promise<Page<AssetUsage>> {
  const { transaction, actor } = context;
  const asset = await getAsset(context, assetId);
  const usages = transaction
    .selectFrom('assetUsages')
    .selectAll()
    .select(selectName('members', 'assetUsages.memberId').as('memberName'))
    .where(matchValues({ assetId, memberId: isAssetInScope(actor, asset) ? undefined : actor.memberId }));
  return fetchPage(usages, query, { columns: ['date', 'sequenceNumber'], direction: 'desc' });
}

export async function createAssetUsage(
  context: RequestContext,
  assetId: string,
  input: WithClientId<AssetUsageInput>,
): Promise<AssetUsage> {
  const { transaction, actor, today } = context;
  const asset = await getAsset(context, assetId);
  const member = await getMemberInScope(context, input.memberId ?? actor.memberId);
  const isHoldersOwnUsage = member.id === actor.memberId && asset.allocatedToId === actor.memberId;
  if (!asset.canManage && !isHoldersOwnUsage) {
    throw new ApiError('forbidden');
  }
  if (asset.status === 'retired') {
    throw new ApiError('invalid_asset_status', { status: asset.status });
  }
  const date = input.date ?? today;
  rejectFutureDate(context, date);

  const usage = await transaction
    .insertInto('assetUsages')
    .values({ ...input, assetId, branchId: asset.branchId, memberId: member.id, date })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...usage, memberName: member.name };
}

export async function deleteAssetUsage(context: RequestContext, usageId: string): Promise<void> {
  const { transaction, actor } = context;
  requirePermission(actor, 'assets.manage');
  const { assetId } = await transaction
    .selectFrom('assetUsages')
    .select('assetId')
    .where('id', '=', usageId)
    .executeTakeFirstOrThrow(createNotFoundError);
  await getAssetForUpdate(context, assetId);
  await transaction.deleteFrom('assetUsages').where('id', '=', usageId).execute();
}
