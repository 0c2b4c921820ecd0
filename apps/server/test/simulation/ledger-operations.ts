import { addDays } from '@company-manager/domain';
import { randomUUID } from 'node:crypto';
import { runBackfill, setFinancialMode } from '../factories/ledger.ts';
import { generateDate, getToday, MAX_BACKDATING_DAYS, pickRecord, sendOperation } from './simulated-company.ts';

export async function recordReconciliation(company) {
  company.reconciliations.push(await company.owner.callRoute('getReconciliation'));
}

export async function switchMode(company, isModeOn) {
  if (company.isModeOn && !isModeOn) {
    // The next opening entry would hide any difference that has built up.
    await recordReconciliation(company);
  }
  company.isModeOn = isModeOn;
  await setFinancialMode(company.owner, company.isAlwaysOn || isModeOn);
}

export async function backfillRecentDays(company) {
  await switchMode(company, true);
  const startDate = addDays(getToday(company), -company.random.generateInteger(0, 3));
  if (!company.isAlwaysOn) {
    await runBackfill(company.server, company.owner, startDate);
    await recordReconciliation(company);
  }
}

/** Locks a date that backdated operations sometimes reach, and `backfillRecentDays` does not. */
export async function moveLockDate(company) {
  const lockDate = company.random.pickItem([null, addDays(getToday(company), -MAX_BACKDATING_DAYS)]);
  await sendOperation(company, 'setLockDate', { body: { lockDate } });
}

export async function createManualEntry(company) {
  const { random, owner, posUnits } = company;
  await switchMode(company, true);
  const { items: accounts } = await owner.callRoute('listAccounts', { query: { isControl: false } });
  const [debitedAccount, creditedAccount] = random.pickItems(accounts, 2);
  const amountMinor = random.generateInteger(1, 50_000);
  const body = {
    id: randomUUID(),
    date: generateDate(company),
    branchId: random.pickItem([null, ...posUnits.map((pos) => pos.branchId)]),
    memo: 'Manual',
    lines: [
      { accountId: debitedAccount.id, debitMinor: amountMinor },
      { accountId: creditedAccount.id, creditMinor: amountMinor },
    ],
  };
  company.manualEntries.push(await sendOperation(company, 'createJournalEntry', { body }));
}

export async function reverseManualEntry(company) {
  await switchMode(company, true);
  const entry = pickRecord(company, company.manualEntries, ({ counterpartId }) => counterpartId === null);
  entry.counterpartId = (await sendOperation(company, 'reverseJournalEntry', { params: { id: entry.id } })).id;
}
