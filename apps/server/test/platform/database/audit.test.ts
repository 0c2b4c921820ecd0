import { expect, test } from 'vitest';
import { createBranch, createTestCompany } from '../../factories/companies.ts';
import { setUpTestServer } from '../../support/test-server.ts';

const server = setUpTestServer();

test('every table is audited, or has a comment with the reason for its exemption', async () => {
  const { rows } = await server.pool.query(`
    select relname from pg_class
    where relkind in ('r', 'p') and not relispartition and relnamespace = 'public'::regnamespace
      and relname not like 'kysely%' and not exists (select from pg_trigger where tgrelid = pg_class.oid and tgname = 'audit')
      and coalesce(obj_description(oid, 'pg_class'), '') not like 'Not audited: %'`);

  expect(rows).toEqual([]);
});

test('an update records its actor and only the changed columns', async () => {
  const { owner } = await createTestCompany(server);
  const { memberships } = await owner.callRoute('getCurrentUser');
  const { id } = await createBranch(owner, { name: 'Old' });

  await owner.callRoute('updateBranch', { params: { id }, body: { name: 'New' } });

  const events = await server.database
    .selectFrom('auditEvents')
    .select(['actorId', 'before', 'after'])
    .where('entityId', '=', id)
    .where('action', '=', 'update')
    .execute();
  expect(events).toEqual([{ actorId: memberships[0].memberId, before: { name: 'Old' }, after: { name: 'New' } }]);
});

test.each(['audit_events', 'journal_entries', 'journal_lines', 'stock_movements'])(
  '%s is append-only',
  async (tableName) => {
    await expect(server.pool.query(`delete from ${tableName}`)).rejects.toThrow('append-only');
  },
);
