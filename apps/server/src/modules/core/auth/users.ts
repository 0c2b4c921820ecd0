import type { SystemContext } from '#platform/context.ts';

export function findOrCreateUser(context: SystemContext, email: string): Promise<{ id: string }> {
  return context.transaction
    .insertInto('users')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
}
