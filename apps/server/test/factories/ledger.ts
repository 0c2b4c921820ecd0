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
