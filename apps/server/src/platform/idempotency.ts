import { ApiError } from '@company-manager/contract';
import { sql, type RawBuilder } from 'kysely';
import { createHash } from 'node:crypto';
import type { Actor, SystemContext, UserContext } from './context.ts';
import type { DB } from './database/schema.ts';
import { convertToSnakeCase } from './database/statements.ts';

/**
 * Hashes a validated request body, whose key order the schema has fixed. The caller is part of the hash, so that
 * repeating another caller's request does not return their record.
 */
export function hashRequest(caller: Actor | UserContext['user'], body: object): Buffer {
  const callerId = 'memberId' in caller ? caller.memberId : caller.id;
  return createHash('sha256').update(callerId).update(JSON.stringify(body)).digest();
}

/** Builds the expression that locks the client's `id`. Pass its value to `checkStoredHash`. */
export function buildClientIdLock(table: keyof DB, id: string, requestHash: Buffer): RawBuilder<boolean | null> {
  return sql`lock_client_id(${convertToSnakeCase(table)}, ${id}, ${requestHash})`;
}

/** Returns whether the request is a repeat. Throws `idempotency_conflict` if another request has used its id. */
export function checkStoredHash(hasSameHash: boolean | null): boolean {
  if (hasSameHash === false) {
    throw new ApiError('idempotency_conflict');
  }
  return hasSameHash === true;
}

/**
 * Locks the client's `id` and returns whether an earlier copy of the request created the row. Call it before
 * validation: a retry must succeed even if a price or a setting has changed since.
 */
export async function isRepeatedRequest(
  { transaction }: SystemContext,
  table: keyof DB,
  id: string,
  requestHash: Buffer,
): Promise<boolean> {
  const { hasSameHash } = await transaction
    .selectNoFrom(buildClientIdLock(table, id, requestHash).as('hasSameHash'))
    .executeTakeFirstOrThrow();
  return checkStoredHash(hasSameHash);
}
