import { runBackfill } from '../../factories/ledger.ts';
import { createContact, createPos, createProduct, postPurchase } from '../../factories/trade.ts';
import { PRIVATE_MARKER } from '../scenario.ts';

const LEDGER_STATUSES = { otherOwner: 200, otherManager: 403, employee: 403, accountant: 200 };
const OWNER_STATUSES = { ...LEDGER_STATUSES, accountant: 403 };
const REPORT_EXPECTATION = {
  ...LEDGER_STATUSES,
  extraCases: [
    {
      name: 'branch of another company',
      caller: 'otherOwner',
      status: 404,
      buildInput: ({ branch }) => ({ query: { branch: branch.id } }),
    },
  ],
};

export async function createFixtures({ server, owner, branch }) {
  const pos = await createPos(owner, { branchId: branch.id });
  const supplier = await createContact(owner, { type: 'supplier', name: PRIVATE_MARKER });
  const purchase = await postPurchase(owner, {
    pos,
    product: await createProduct(owner),
    qty: 5,
    contactId: supplier.id,
  });
  const { accounts } = await owner.callRoute('getTrialBalance');
  return { supplier, purchase, account: accounts[0], backfill: await runBackfill(server, owner, '2026-03-01') };
}

export const expectations = {
  getTrialBalance: REPORT_EXPECTATION,
  getBalanceSheet: REPORT_EXPECTATION,
  getProfitAndLoss: REPORT_EXPECTATION,
  getAggregatedStatements: REPORT_EXPECTATION,
  getCashFlow: REPORT_EXPECTATION,
  getTaxSummary: REPORT_EXPECTATION,
  getAgeingReport: { ...REPORT_EXPECTATION, buildInput: () => ({ query: { contactType: 'supplier' } }) },
  listFigureLines: { ...LEDGER_STATUSES, buildInput: () => ({ query: { figure: 'assets' } }) },
  getReconciliation: LEDGER_STATUSES,
  getLedgerStatus: LEDGER_STATUSES,
  previewOpeningEntries: OWNER_STATUSES,
  setLockDate: { ...LEDGER_STATUSES, buildInput: () => ({ body: { lockDate: '2026-01-31' } }) },
  getBackfill: { ...LEDGER_STATUSES, otherOwner: 404, buildInput: ({ backfill }) => ({ params: { id: backfill.id } }) },
  createBackfill: { ...OWNER_STATUSES, buildInput: () => ({ body: { startDate: '2026-03-01' } }) },
  setFinancialMode: { ...OWNER_STATUSES, buildInput: () => ({ body: { financialMode: true } }) },
};
