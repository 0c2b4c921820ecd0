import { ApiError } from '@company-manager/contract';
import { hasPermission, type Permission } from '@company-manager/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Actor } from './context.ts';

export function requirePermission(actor: Actor, permission: Permission): void {
  if (!hasPermission(actor, permission)) {
    throw new ApiError('forbidden');
  }
}

/** Pass to `executeTakeFirstOrThrow`. A record outside the actor's scope gets the same error as a missing one. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found');
}

export function isBranchInScope(actor: Actor, branchId: string | null): boolean {
  return actor.scopeBranchIds === null || (branchId !== null && actor.scopeBranchIds.includes(branchId));
}

/** SQL condition: `column` is one of `branchIds`. Null for `branchIds` matches every row. */
export function matchBranches(column: string, branchIds: string[] | null): Expression<SqlBool> {
  return branchIds === null ? sql`true` : sql`${sql.ref(column)} = any(${branchIds}::uuid[])`;
}
