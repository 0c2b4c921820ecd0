import * as v from 'valibot';
import { idSchema } from './fields.ts';

export type WithClientId<Input> = Input & { id?: string };

/** Returns the properties of a create route that is safe to repeat. Its body has `entries` and an optional `id`. */
export function defineCreateRoute<Entries extends v.ObjectEntries>(entries: Entries) {
  const body = v.object({ id: v.optional(idSchema), ...entries });
  return { method: 'POST', isIdempotent: true, storesResponse: true, body } as const;
}
