import type { CompanyContext } from '#platform/context.ts';
import { acquireAdvisoryLock } from '#platform/database/transactions.ts';

/**
 * Serialises changes to branches, staff groups and members. Concurrent changes could each pass their check and together
 * form a branch cycle, remove the last Owner or assign a member to a deleted branch.
 */
export function lockOrganisation(context: CompanyContext): Promise<void> {
  return acquireAdvisoryLock(context, `organisation:${context.company.id}`);
}
