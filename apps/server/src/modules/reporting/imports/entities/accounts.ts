import { createAccount, requireAllowedAccountChange, updateAccount } from '#modules/core/ledger';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { accountInputSchema, accountTypeSchema, routes } from '@company-manager/contract';
import { sql } from 'kysely';
import { buildNameOrCodeSynonyms } from '../columns/ambiguous-synonyms.ts';
import { BOOLEAN, createEnumType, ID_COLUMN, TEXT } from '../columns/column-types.ts';
import { ROW_BY_ROW_WRITER, type Importer } from '../planning/importer.ts';
import { RowMatcher } from '../planning/row-matcher.ts';
import { pickChanges } from '../planning/row-rules.ts';

const columns = {
  code: {
    ...TEXT,
    label: 'Code',
    isRequired: true,
    synonyms: ['Account code', 'Account number', 'Account no', 'Code', 'Number'],
    hint: 'An existing code updates that account',
  },
  name: {
    ...TEXT,
    label: 'Name',
    isRequired: true,
    synonyms: ['Account name', buildNameOrCodeSynonyms(['Account']), 'Description'],
  },
  type: {
    ...createEnumType(accountTypeSchema.options, {
      assets: 'asset',
      liabilities: 'liability',
      capital: 'equity',
      revenue: 'income',
      expenses: 'expense',
    }),
    label: 'Type',
    isRequired: true,
    synonyms: ['Account type', 'Class', 'Category'],
  },
  archived: { ...BOOLEAN, label: 'Archived' },
  id: ID_COLUMN,
};

export const accountImporter: Importer<typeof columns> = {
  columns,
  ...ROW_BY_ROW_WRITER,

  async createPlanner({ transaction }) {
    const accounts = await transaction
      .selectFrom('accounts')
      .selectAll()
      .select(sql<boolean>`exists (select from account_daily_totals where account_id = accounts.id)`.as('hasEntries'))
      .execute();
    const matcher = new RowMatcher('code', accounts, (account) => account.code);

    return {
      planRow({ id, ...values }, rowNumber) {
        const stored = matcher.matchRow(rowNumber, id, values.code);
        if (!stored) {
          const input = parseRequestValue(accountInputSchema, values);
          return {
            outcome: 'created',
            async write(context) {
              const account = await createAccount(context, input);
              if (values.archived) {
                await updateAccount(context, account.id, { archived: true });
              }
            },
          };
        }
        const changes = pickChanges(stored, { ...values, code: id ? values.code : undefined });
        if (!changes) {
          return null;
        }
        const input = parseRequestValue(routes.updateAccount.body, changes);
        requireAllowedAccountChange(stored, input);
        return { outcome: 'updated', write: (context) => updateAccount(context, stored.id, input) };
      },
    };
  },
};
