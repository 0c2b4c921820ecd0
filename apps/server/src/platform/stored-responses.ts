import { ApiError } from '@company-manager/contract';
import { DAY_MS } from '@company-manager/domain';
import pg from 'pg';
import type { CompanyContext, RequestContext, UserContext } from './context.ts';
import { hashRequest, isRepeatedRequest } from './idempotency.ts';
import type { Job } from './jobs/job.ts';

const RESPONSE_LIFETIME_MS = 7 * DAY_MS;

/** A repeat skips the handler's access check, so the hash includes the role and branches that passed it. */
function hashCreateRequest(context: RequestContext | UserContext, request: object): Buffer {
  if ('user' in context) {
    return hashRequest(context.user, request);
  }
  const { role, branchIds } = context.actor;
  return hashRequest(context.actor, { request, role, branchIds });
}

/** True for a used id that `isRepeatedRequest` cannot see: that of a child row, or of another company's record. */
function isDuplicateIdError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    [`${error.table}_pkey`, `${error.table}_id_key`].includes(error.constraint ?? '')
  );
}

/**
 * Runs `createRecord` once per `clientId`, and stores its result as JSON. A repeat of `request` returns that result.
 * Without a `clientId`, every call creates a record.
 */
export async function createOnce<Result>(
  context: RequestContext | UserContext,
  clientId: string | undefined,
  request: object,
  createRecord: () => Promise<Result>,
): Promise<Result> {
  if (!clientId) {
    return createRecord();
  }
  const { transaction, now } = context;
  const requestHash = hashCreateRequest(context, request);
  if (await isRepeatedRequest(context, 'storedResponses', clientId, requestHash)) {
    // The expiry job can delete the row between the two statements.
    const { response } = await transaction
      .selectFrom('storedResponses')
      .select('response')
      .where('id', '=', clientId)
      .where('requestHash', '=', requestHash)
      .executeTakeFirstOrThrow(() => new ApiError('idempotency_conflict'));
    return response as Result;
  }

  const result = await createRecord().catch((error: unknown) => {
    throw isDuplicateIdError(error) ? new ApiError('idempotency_conflict') : error;
  });
  await transaction
    .insertInto('storedResponses')
    .values({ id: clientId, requestHash, response: JSON.stringify(result), createdAt: now.toISOString() })
    .execute();
  return result;
}

async function deleteExpiredResponses({ transaction, now }: CompanyContext): Promise<void> {
  const cutoff = new Date(now.getTime() - RESPONSE_LIFETIME_MS).toISOString();
  await transaction.deleteFrom('storedResponses').where('createdAt', '<', cutoff).execute();
}

export const deleteExpiredResponsesJob: Job = {
  name: 'delete_expired_responses',
  schedule: '50 * * * *',
  run: (job) => job.runTransaction(deleteExpiredResponses),
};
