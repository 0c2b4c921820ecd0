import { randomUUID } from 'node:crypto';
import { PRIVATE_MARKER } from '../scenario.ts';

const LEDGER_STATUSES = { otherManager: 403, employee: 403, accountant: 200 };

export async function createFixtures({ owner }) {
  const {
    items: [cash, cardClearing],
  } = await owner.callRoute('listAccounts');
  const lines = [
    { accountId: cash.id, debitMinor: 1 },
    { accountId: cardClearing.id, creditMinor: 1 },
  ];
  const entryInput = { body: { date: '2026-03-01', memo: PRIVATE_MARKER, lines } };
  return { cash, entryInput, entry: await owner.callRoute('createJournalEntry', entryInput) };
}

export const expectations = {
  listAccounts: { ...LEDGER_STATUSES, otherOwner: 200 },
  getAccount: { ...LEDGER_STATUSES, otherOwner: 404, buildInput: ({ cash }) => ({ params: { id: cash.id } }) },
  createAccount: {
    ...LEDGER_STATUSES,
    otherOwner: 200,
    buildInput: () => ({ body: { code: randomUUID(), name: 'Fuel', type: 'expense' } }),
  },
  updateAccount: {
    ...LEDGER_STATUSES,
    otherOwner: 404,
    buildInput: ({ cash }) => ({ params: { id: cash.id }, body: { name: 'Till', code: '1000', archived: false } }),
  },
  getAccountLedger: { ...LEDGER_STATUSES, otherOwner: 404, buildInput: ({ cash }) => ({ params: { id: cash.id } }) },
  listJournalEntries: { ...LEDGER_STATUSES, otherOwner: 200 },
  getJournalEntry: { ...LEDGER_STATUSES, otherOwner: 404, buildInput: ({ entry }) => ({ params: { id: entry.id } }) },
  createJournalEntry: { ...LEDGER_STATUSES, otherOwner: 404, buildInput: ({ entryInput }) => entryInput },
  reverseJournalEntry: {
    ...LEDGER_STATUSES,
    otherOwner: 404,
    async buildInput({ owner, entryInput }) {
      const { id } = await owner.callRoute('createJournalEntry', entryInput);
      return { params: { id }, body: { date: '2026-03-02' } };
    },
  },
};
