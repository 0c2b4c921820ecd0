import { randomUUID } from 'node:crypto';
import { ALLOWED_FOR_LEDGER_ROLES } from '../cases.ts';
import { PRIVATE_MARKER } from '../scenario.ts';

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
  listAccounts: ALLOWED_FOR_LEDGER_ROLES,
  getAccount: { ...ALLOWED_FOR_LEDGER_ROLES, otherOwner: 404, buildInput: ({ cash }) => ({ params: { id: cash.id } }) },
  createAccount: {
    ...ALLOWED_FOR_LEDGER_ROLES,
    buildInput: () => ({ body: { code: randomUUID(), name: 'Fuel', type: 'expense' } }),
  },
  updateAccount: {
    ...ALLOWED_FOR_LEDGER_ROLES,
    otherOwner: 404,
    buildInput: ({ cash }) => ({ params: { id: cash.id }, body: { name: 'Till', code: '1000', archived: false } }),
  },
  getAccountLedger: {
    ...ALLOWED_FOR_LEDGER_ROLES,
    otherOwner: 404,
    buildInput: ({ cash }) => ({ params: { id: cash.id } }),
  },
  listJournalEntries: ALLOWED_FOR_LEDGER_ROLES,
  getJournalEntry: {
    ...ALLOWED_FOR_LEDGER_ROLES,
    otherOwner: 404,
    buildInput: ({ entry }) => ({ params: { id: entry.id } }),
  },
  createJournalEntry: { ...ALLOWED_FOR_LEDGER_ROLES, otherOwner: 404, buildInput: ({ entryInput }) => entryInput },
  reverseJournalEntry: {
    ...ALLOWED_FOR_LEDGER_ROLES,
    otherOwner: 404,
    async buildInput({ owner, entryInput }) {
      const { id } = await owner.callRoute('createJournalEntry', entryInput);
      return { params: { id }, body: { date: '2026-03-02' } };
    },
  },
};
