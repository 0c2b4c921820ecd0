import { addDays } from '@company-manager/domain';
import * as ledger from './ledger-operations.ts';
import * as money from './money-operations.ts';
import { createSimulatedCompany, RejectedOperationError } from './simulated-company.ts';
import * as stock from './stock-operations.ts';

// The days cross the fiscal year end, and fit within the lifetime of a session.
const START_DATE = '2026-03-18';
const DAY_COUNT = 28;
export const END_DATE = addDays(START_DATE, DAY_COUNT - 1);

/** Sends the latest request that had a client id again. It must succeed, whatever has changed since. */
async function retryLastCreation({ owner, lastCreation }) {
  await owner.callRoute(lastCreation.routeName, lastCreation.input);
}

/** An operation occurs `weight` times in each cycle, in random order. */
export const OPERATIONS = [
  { kind: 'sale', weight: 26, run: stock.createSale },
  { kind: 'queued sale', weight: 4, run: stock.createQueuedSale },
  { kind: 'held sale posting', weight: 1, run: stock.postHeldSale },
  { kind: 'purchase', weight: 12, run: stock.postPurchase },
  { kind: 'transfer', weight: 5, run: stock.postTransfer },
  { kind: 'adjustment', weight: 3, run: stock.postAdjustment },
  { kind: 'stock write-off', weight: 1, run: stock.writeOffStockLevel },
  { kind: 'manufacture', weight: 3, run: stock.postManufacture },
  { kind: 'sale return', weight: 4, run: (company) => stock.createReturn(company, 'sale') },
  { kind: 'purchase return', weight: 3, run: (company) => stock.createReturn(company, 'purchase') },
  { kind: 'document void', weight: 7, run: stock.voidDoc },
  { kind: 'linked payment', weight: 4, run: money.createLinkedPayment },
  { kind: 'unlinked payment', weight: 4, run: money.createUnlinkedPayment },
  { kind: 'opening balance', weight: 2, run: (company) => money.createBalanceAdjustment(company, 'opening') },
  { kind: 'write-off', weight: 2, run: (company) => money.createBalanceAdjustment(company, 'write_off') },
  { kind: 'compensation', weight: 5, run: money.createCompEntry },
  { kind: 'payment void', weight: 2, run: (company) => money.voidRecord(company, 'voidPayment') },
  { kind: 'document payment void', weight: 1, run: money.voidDocPayment },
  { kind: 'balance adjustment void', weight: 1, run: (company) => money.voidRecord(company, 'voidBalanceAdjustment') },
  { kind: 'compensation void', weight: 1, run: (company) => money.voidRecord(company, 'voidCompEntry') },
  { kind: 'retry', weight: 4, run: retryLastCreation },
  { kind: 'manual entry', weight: 2, run: ledger.createManualEntry },
  { kind: 'manual entry reversal', weight: 1, run: ledger.reverseManualEntry },
  { kind: 'lock date change', weight: 1, run: ledger.moveLockDate },
  { kind: 'mode switch', weight: 4, run: (company) => ledger.switchMode(company, !company.isModeOn) },
  { kind: 'backfill', weight: 1, run: ledger.backfillRecentDays },
];

function* generateOperations(random) {
  const cycle = OPERATIONS.flatMap((operation) => Array(operation.weight).fill(operation));
  for (;;) {
    yield* random.pickItems(cycle, cycle.length);
  }
}

async function runOperations(company, operations, operationCount) {
  for (let index = 0; index < operationCount; index++) {
    const { kind, run } = operations.next().value;
    try {
      await run(company);
      company.outcomes.push({ kind, error: null });
    } catch (error) {
      if (!(error instanceof RejectedOperationError)) {
        throw new Error(`operation ${company.outcomes.length} (${kind}) failed`, { cause: error });
      }
      company.outcomes.push({ kind, error: error.message });
    }
  }
}

/**
 * Runs the same random operations in two companies. `switching` starts without a ledger and changes its mode at random,
 * and `alwaysOn` has one throughout. Both end in financial mode, on `END_DATE`, with no lock date.
 */
export async function runSimulation(server, { seed, operationCount }) {
  server.clock.setTime(`${START_DATE}T12:00:00Z`);
  const switching = await createSimulatedCompany(server, { seed, isAlwaysOn: false });
  const alwaysOn = await createSimulatedCompany(server, { seed, isAlwaysOn: true });
  const runs = [switching, alwaysOn].map((company) => ({ company, operations: generateOperations(company.random) }));
  await Promise.all(runs.map(({ company }) => stock.postOpeningStock(company)));

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    server.clock.setTime(`${addDays(START_DATE, dayIndex)}T12:00:00Z`);
    const dayOperationCount = Math.round((operationCount * (dayIndex + 1)) / DAY_COUNT) - switching.outcomes.length;
    await Promise.all(runs.map(({ company, operations }) => runOperations(company, operations, dayOperationCount)));
    if (dayIndex % 4 === 0) {
      await server.runScheduledJob('merge_account_totals');
    }
  }

  for (const { company } of runs) {
    await company.owner.callRoute('setLockDate', { body: { lockDate: null } });
    await ledger.switchMode(company, true);
    await ledger.recordReconciliation(company);
  }
  return { switching, alwaysOn };
}
