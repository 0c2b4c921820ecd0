import { createNotFoundError } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';

/** Sets the actor's own consent. Nobody can consent for another member. */
export function setLocationConsent(
  { transaction, actor }: RequestContext,
  locationConsent: boolean,
): Promise<{ locationConsent: boolean }> {
  return transaction
    .updateTable('members')
    .set({ locationConsent })
    .where('id', '=', actor.memberId)
    .where('kind', '=', 'person')
    .returning('locationConsent')
    .executeTakeFirstOrThrow(createNotFoundError);
}
