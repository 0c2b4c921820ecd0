import { ApiError } from '@company-manager/contract';
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import type { Actor, CompanyContext } from './context.ts';
import type { DB } from './database/schema.ts';
import { convertToSnakeCase } from './database/statements.ts';

/**
 * Hashes a validated request body, whose key order the schema has fixed. The member is part of the hash, so that
 * repeating another member's request does not return their record.
 */
export function hashRequest(actor: Actor, body: object): Buffer {
  return createHash('sha256').update(actor.memberId).update(JSON.stringify(body)).digest();
}

/**
 * Locks the client's `id` and returns whether an earlier copy of the request created the row. Call it before
 * validation: a retry must succeed even if a price or a setting has changed since.
 */
export async function isRepeatedRequest(
  { transaction }: CompanyContext,
  table: keyof DB,
  id: string,
  requestHash: Buffer,
): Promise<boolean> {
  const query = sql<{ requestHash: Buffer | null }>`select * from lock_client_id(${convertToSnakeCase(table)}, ${id})`;
  const [storedRow] = (await query.execute(transaction)).rows;
  if (storedRow && !storedRow.requestHash?.equals(requestHash)) {
    throw new ApiError('idempotency_conflict');
  }
  return storedRow !== undefined;
}
