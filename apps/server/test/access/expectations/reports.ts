import { runBackfill } from '../../factories/ledger.ts';
import { createContact, createPos, createProduct, postPurchase } from '../../factories/trade.ts';
import { ALLOWED_FOR_LEDGER_ROLES, ALLOWED_FOR_OWNERS } from '../cases.ts';
import { PRIVATE_MARKER } from '../scenario.ts';

const REPORT_EXPECTATION = {
  ...ALLOWED_FOR_LEDGER_ROLES,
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
  listFigureLines: { ...ALLOWED_FOR_LEDGER_ROLES, buildInput: () => ({ query: { figure: 'assets' } }) },
  getReconciliation: ALLOWED_FOR_LEDGER_ROLES,
  getLedgerStatus: ALLOWED_FOR_LEDGER_ROLES,
  previewOpeningEntries: ALLOWED_FOR_OWNERS,
  setLockDate: { ...ALLOWED_FOR_LEDGER_ROLES, buildInput: () => ({ body: { lockDate: '2026-01-31' } }) },
  getBackfill: {
    ...ALLOWED_FOR_LEDGER_ROLES,
    otherOwner: 404,
    buildInput: ({ backfill }) => ({ params: { id: backfill.id } }),
  },
  createBackfill: { ...ALLOWED_FOR_OWNERS, buildInput: () => ({ body: { startDate: '2026-03-01' } }) },
  setFinancialMode: { ...ALLOWED_FOR_OWNERS, buildInput: () => ({ body: { financialMode: true } }) },
};
