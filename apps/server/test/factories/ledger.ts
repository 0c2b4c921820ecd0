/** Returns the non-zero closing balances by system key, or by name for an ordinary account. Debits are positive. */
export async function getClosingBalances(client, query = {}) {
  const { accounts } = await client.callRoute('getTrialBalance', { query });
  return Object.fromEntries(
    accounts
      .filter((account) => account.closingMinor !== 0)
      .map((account) => [account.systemKey ?? account.name, account.closingMinor]),
  );
}

/** Returns each entry of a source, oldest first, as amounts by system key. Debits are positive. */
export async function listEntryAmounts(client, sourceId) {
  const { items } = await client.callRoute('listJournalEntries', { query: { sourceId } });
  return items
    .toReversed()
    .map((entry) =>
      Object.fromEntries(entry.lines.map((line) => [line.systemKey, line.debitMinor - line.creditMinor])),
    );
}

export function setFinancialMode(client, financialMode) {
  return client.callRoute('setFinancialMode', { body: { financialMode } });
}

/** Queues a backfill and runs its job. Throws unless it completes. */
export async function runBackfill(server, client, startDate) {
  const { id } = await client.callRoute('createBackfill', { body: { startDate } });
  await server.runPendingJobs();
  const backfill = await client.callRoute('getBackfill', { params: { id } });
  if (backfill.status !== 'done') {
    throw new Error(`status of the backfill from ${startDate} must be done, received ${backfill.status}`);
  }
  return backfill;
}

export async function findAccount(client, name) {
  const { items } = await client.callRoute('listAccounts');
  return items.find((account) => account.name === name);
}

/** Posts a manual entry between the accounts named `debit` and `credit`. */
export async function postManualEntry(client, { debit = 'Rent', credit = 'Bank', amountMinor = 100, ...header } = {}) {
  const lines = [
    { accountId: (await findAccount(client, debit)).id, debitMinor: amountMinor },
    { accountId: (await findAccount(client, credit)).id, creditMinor: amountMinor },
  ];
  return client.callRoute('createJournalEntry', { body: { date: '2026-03-01', memo: debit, lines, ...header } });
}
