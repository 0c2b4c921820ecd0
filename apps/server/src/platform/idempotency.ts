import { ApiError } from '@company-manager/contract';
import { sql, type RawBuilder } from 'kysely';
import { createHash } from 'node:crypto';
import type { Actor, SystemContext, UserContext } from './context.ts';
import type { DB } from './database/schema.ts';

/**
 * Hashes a validated request body, whose key order the schema has fixed. The caller is part of the hash, so that
 * repeating another caller's request does not return their record.
 */
export function hashRequest(caller: Actor | UserContext['user'], body: object): Buffer {
  const callerId = 'memberId' in caller ? caller.memberId : caller.id;
  return createHash('sha256').update(callerId).update(JSON.stringify(body)).digest();
}

/** Builds the expression that locks the client's `id`, and returns whether the audit log has a record with it. */
export function buildClientIdLock(id: string): RawBuilder<boolean> {
  return sql`lock_client_id(${id})`;
}

/**
 * Locks the client's `id` and returns whether an earlier copy of the request created its row in `table`. Call it before
 * validation: a retry must succeed even if a price or a setting has changed since.
 *
 * Throws `idempotency_conflict` if another request has used the id, in any table. History, ageing and columns such as
 * `allocated_to_id` identify a record by its id alone.
 */
export async function isRepeatedRequest(
  { transaction }: SystemContext,
  table: keyof DB,
  id: string,
  requestHash: Buffer,
): Promise<boolean> {
  const { isIdUsed } = await transaction.selectNoFrom(buildClientIdLock(id).as('isIdUsed')).executeTakeFirstOrThrow();
  const { rows } = await sql<{ requestHash: Buffer | null }>`
    select request_hash from ${sql.table(table)} where id = ${id}
  `.execute(transaction);
  if (rows.some((row) => row.requestHash?.equals(requestHash))) {
    return true;
  }
  if (isIdUsed || rows.length > 0) {
    throw new ApiError('idempotency_conflict');
  }
  return false;
}
