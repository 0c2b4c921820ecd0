import { resolveMemberContext } from '#modules/core/organisation';
import { runCompanyTransaction } from '#platform/database/transactions.ts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createDashboardContext } from '../../../../src/modules/reporting/dashboards/dashboard-context.ts';
import { selectDailyTotals } from '../../../../src/modules/reporting/dashboards/trade-totals.ts';
import { createTestCompany } from '../../../factories/companies.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

test('reading pending sales starts no parallel worker, however cheap the planner thinks one is', async () => {
  const { owner, company } = await createTestCompany(server);
  const { memberships } = await owner.callRoute('getCurrentUser');

  const plan = await runCompanyTransaction(server, { companyId: company.id }, async (companyContext) => {
    const { transaction } = companyContext;
    await sql`set local parallel_setup_cost = 0; set local parallel_tuple_cost = 0; set local min_parallel_table_scan_size = 0`.execute(
      transaction,
    );
    const context = await createDashboardContext(
      await resolveMemberContext(companyContext, memberships[0].memberId),
      {},
    );
    return sql`explain select * from ${selectDailyTotals(context, 'pos')}`.execute(transaction);
  });

  expect(JSON.stringify(plan.rows)).not.toContain('Gather');
});
