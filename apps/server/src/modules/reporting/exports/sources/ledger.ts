import { getAccount, getAccountLedger, listJournalEntries } from '#modules/core/ledger';
import type { RequestContext } from '#platform/context.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { idSchema, routes, type AccountLedgerQuery, type JournalEntry } from '@company-manager/contract';
import * as v from 'valibot';
import { readList } from '../read-lists.ts';
import { createSheet, defineColumn, type ExportSource } from '../sheet.ts';
import { buildAboutSheet } from './about-sheet.ts';

const ENTRY_COLUMNS = {
  date: defineColumn('Date', 'date'),
  memo: defineColumn('Memo'),
  sourceType: defineColumn('Source', 'enum'),
  branchName: defineColumn('Branch'),
};
const SIDE_COLUMNS = { debitMinor: defineColumn('Debit', 'money'), creditMinor: defineColumn('Credit', 'money') };
const JOURNAL_COLUMNS = {
  ...ENTRY_COLUMNS,
  accountCode: defineColumn('Account code'),
  accountName: defineColumn('Account'),
  ...SIDE_COLUMNS,
  entryId: defineColumn('Entry ID'),
};
const LEDGER_COLUMNS = {
  ...ENTRY_COLUMNS,
  ...SIDE_COLUMNS,
  runningBalanceMinor: defineColumn('Balance (debit positive)', 'money'),
  entryId: JOURNAL_COLUMNS.entryId,
};

async function* readJournalLines(entries: AsyncIterable<JournalEntry>) {
  for await (const { id: entryId, date, memo, sourceType, branchName, lines } of entries) {
    yield* lines.map((line) => ({ entryId, date, memo, sourceType, branchName, ...line }));
  }
}

export const ledgerSources = {
  journal(context, filters, title) {
    const entries = readList(context, routes.listJournalEntries, listJournalEntries, filters);
    return [createSheet(title, JOURNAL_COLUMNS, readJournalLines(entries))];
  },

  async account_ledger(context, filters, title) {
    const { accountId } = parseRequestValue(v.object({ accountId: idSchema }), filters);
    const { code, name } = await getAccount(context, accountId);
    const listLines = (listContext: RequestContext, query: AccountLedgerQuery) =>
      getAccountLedger(listContext, accountId, query);
    const { openingMinor, closingMinor } = await listLines(
      context,
      parseRequestValue(routes.getAccountLedger.query, filters),
    );
    return [
      createSheet(title, LEDGER_COLUMNS, readList(context, routes.getAccountLedger, listLines, filters)),
      await buildAboutSheet(context, filters, [
        ['Account', `${code} ${name}`],
        ['Opening balance', { value: openingMinor, format: 'money' }],
        ['Closing balance', { value: closingMinor, format: 'money' }],
      ]),
    ];
  },
} satisfies Record<string, ExportSource>;
