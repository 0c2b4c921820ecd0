import { runCompanyTransaction } from '#platform/database/transactions.ts';
import { expect, test } from 'vitest';
import { createBranch, createTestCompany } from '../../factories/companies.ts';
import { setUpTestServer } from '../../support/test-server.ts';

const server = setUpTestServer();

test('every table with a company_id has row-level security', async () => {
  const { rows } = await server.pool.query(`
    select relname from pg_class join pg_attribute on attrelid = pg_class.oid
    where attname = 'company_id' and relkind in ('r', 'p') and not relispartition and not relrowsecurity`);

  expect(rows).toEqual([]);
});

test("a company transaction cannot read a partition without its parent's policy", async () => {
  const { rows } = await server.pool.query(`
    select relname from pg_class
    where relkind in ('r', 'p') and relispartition and has_table_privilege('pg_database_owner', oid, 'select')`);

  expect(rows).toEqual([]);
});

test("every view applies its caller's row-level security", async () => {
  const { rows } = await server.pool.query(`
    select relname from pg_class
    where relkind = 'v' and relnamespace = 'public'::regnamespace and reloptions is distinct from '{security_invoker=true}'`);

  expect(rows).toEqual([]);
});

test("an unfiltered query returns only the current company's rows", async () => {
  const { owner, company } = await createTestCompany(server);
  await createBranch(owner, { name: 'Own' });
  await createBranch((await createTestCompany(server)).owner, { name: 'Other' });

  const branches = await runCompanyTransaction(server, { companyId: company.id }, ({ transaction }) =>
    transaction.selectFrom('branches').select('name').execute(),
  );

  expect(branches).toEqual([{ name: 'Own' }]);
});

test('a row cannot be written into another company', async () => {
  const { company } = await createTestCompany(server);
  const { company: otherCompany } = await createTestCompany(server);

  const insertion = runCompanyTransaction(server, { companyId: company.id }, ({ transaction }) =>
    transaction.insertInto('branches').values({ companyId: otherCompany.id, name: 'North' }).execute(),
  );

  await expect(insertion).rejects.toThrow('row-level security');
});
