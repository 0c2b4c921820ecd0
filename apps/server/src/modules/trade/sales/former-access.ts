// An offline phone keeps selling with the access that it last synchronised. The audit log shows whether the seller
// really had that access, so `isOffline` cannot reach a record that was never in their scope.
import { listBranchSubtreeIds } from '#modules/core/organisation';
import type { RequestContext } from '#platform/context.ts';
import { MAX_QUEUE_AGE_DAYS } from '@company-manager/domain';
import { sql } from 'kysely';

/** Returns `currentState` and each state that the member or contact had in the last `MAX_QUEUE_AGE_DAYS`. */
export async function listRecentStates<State extends object>(
  context: RequestContext,
  recordId: string,
  currentState: State,
): Promise<State[]> {
  const { rows } = await sql<{ before: Partial<State> }>`
    select before from audit_events
    where entity_id = ${recordId} and entity in ('members', 'contacts') and action = 'update'
      and at > now() - make_interval(days => ${MAX_QUEUE_AGE_DAYS})
    order by id desc
  `.execute(context.transaction);

  const states = [currentState];
  let state = currentState;
  for (const { before } of rows) {
    state = { ...state, ...before };
    states.push(state);
  }
  return states;
}

/** Returns whether the actor is, or recently was, an Owner or a manager of one of `branchIds`. */
export async function hasManagedBranch(context: RequestContext, branchIds: string[]): Promise<boolean> {
  const { actor } = context;
  const states = await listRecentStates(context, actor.memberId, { ...actor, status: 'active' });
  const activeStates = states.filter((state) => state.status === 'active');
  const assignedIds = activeStates.flatMap((state) => (state.role === 'manager' ? state.branchIds : []));
  const managedIds = await listBranchSubtreeIds(context, assignedIds);
  return activeStates.some((state) => state.role === 'owner') || branchIds.some((id) => managedIds.includes(id));
}
