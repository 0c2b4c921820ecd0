import { requireLedgerAccess } from '#modules/core/ledger';
import { lockCompany, requireOpenDate } from '#modules/core/organisation';
import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { CompanyContext, RequestContext } from '#platform/context.ts';
import { hashRequest, isRepeatedRequest } from '#platform/idempotency.ts';
import { enqueueJob } from '#platform/jobs/job.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import { ApiError, type Backfill, type BackfillInput } from '@company-manager/contract';

export const BACKFILL_JOB_NAME = 'backfill_ledger';
export const UNFINISHED_STATUSES = ['queued', 'running'] as const;

export function selectUnfinishedBackfills({ transaction }: CompanyContext) {
  return transaction.selectFrom('backfills').selectAll().where('status', 'in', UNFINISHED_STATUSES);
}

/** The job holds no company lock, so its row keeps the mode and the lock date as they are. The caller holds that lock exclusively. */
export async function requireNoUnfinishedBackfill(context: CompanyContext): Promise<void> {
  if (await selectUnfinishedBackfills(context).executeTakeFirst()) {
    throw new ApiError('backfill_in_progress');
  }
}

export function findLatestBackfill({ transaction }: CompanyContext): Promise<Backfill | undefined> {
  return transaction.selectFrom('backfills').selectAll().orderBy('sequenceNumber', 'desc').limit(1).executeTakeFirst();
}

export function getBackfill({ transaction, actor }: RequestContext, backfillId: string): Promise<Backfill> {
  requirePermission(actor, 'ledger.manage');
  return transaction
    .selectFrom('backfills')
    .selectAll()
    .where('id', '=', backfillId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function createBackfill(requestContext: RequestContext, input: BackfillInput): Promise<Backfill> {
  const { transaction, actor, now } = requestContext;
  requirePermission(actor, 'company.manage');
  const context = await lockCompany(requestContext, 'exclusive');
  const { id = generateRecordId(), startDate } = input;
  const requestHash = hashRequest(actor, input);
  if (await isRepeatedRequest(context, 'backfills', id, requestHash)) {
    return getBackfill(context, id);
  }

  requireLedgerAccess(context);
  requireOpenDate(context, startDate);
  await requireNoUnfinishedBackfill(context);
  await transaction
    .insertInto('backfills')
    .values({ id, requestHash, startDate, createdBy: actor.memberId, createdAt: now.toISOString() })
    .execute();
  await enqueueJob(context, { name: BACKFILL_JOB_NAME }, id);
  return getBackfill(context, id);
}
