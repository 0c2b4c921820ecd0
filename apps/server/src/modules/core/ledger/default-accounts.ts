import type { CompanyContext } from '#platform/context.ts';
import type { Accounts } from '#platform/database/schema.ts';
import type { AccountType, PaymentMethod } from '@company-manager/contract';

export type SystemKey = NonNullable<Accounts['systemKey']>;

export const CASH_ACCOUNT_BY_METHOD: Record<PaymentMethod, SystemKey> = {
  cash: 'cash',
  card: 'card_clearing',
  bank: 'bank',
};

const DEFAULT_ACCOUNTS: { code: string; name: string; type: AccountType; systemKey?: SystemKey }[] = [
  { code: '1000', name: 'Cash', type: 'asset', systemKey: 'cash' },
  { code: '1010', name: 'Card clearing', type: 'asset', systemKey: 'card_clearing' },
  { code: '1020', name: 'Bank', type: 'asset', systemKey: 'bank' },
  { code: '1030', name: 'Cash in transit', type: 'asset' },
  { code: '1100', name: 'Receivable', type: 'asset', systemKey: 'receivable' },
  { code: '1200', name: 'Inventory', type: 'asset', systemKey: 'inventory' },
  { code: '1300', name: 'Input tax', type: 'asset', systemKey: 'input_tax' },
  { code: '1400', name: 'Inter-branch', type: 'asset', systemKey: 'inter_branch' },
  { code: '1500', name: 'Fixed assets', type: 'asset' },
  { code: '1510', name: 'Accumulated depreciation', type: 'asset' },
  { code: '2000', name: 'Payable', type: 'liability', systemKey: 'payable' },
  { code: '2100', name: 'Output tax', type: 'liability', systemKey: 'output_tax' },
  { code: '2200', name: 'Staff payable', type: 'liability', systemKey: 'staff_payable' },
  { code: '2300', name: 'Accrued expenses', type: 'liability' },
  { code: '2400', name: 'Loans', type: 'liability' },
  { code: '3000', name: 'Capital', type: 'equity' },
  { code: '3100', name: 'Drawings', type: 'equity' },
  { code: '3200', name: 'Opening equity', type: 'equity', systemKey: 'opening_equity' },
  { code: '4000', name: 'Sales', type: 'income', systemKey: 'sales' },
  { code: '4100', name: 'Sales returns', type: 'income', systemKey: 'sales_returns' },
  { code: '5000', name: 'Cost of goods sold', type: 'expense', systemKey: 'cogs' },
  { code: '5100', name: 'Cost variance', type: 'expense', systemKey: 'cost_variance' },
  { code: '5200', name: 'Stock adjustments', type: 'expense', systemKey: 'stock_adjustments' },
  { code: '6000', name: 'Wages', type: 'expense', systemKey: 'wages' },
  { code: '6100', name: 'Rent', type: 'expense' },
  { code: '6200', name: 'Depreciation', type: 'expense' },
  { code: '6300', name: 'Bank fees', type: 'expense' },
  { code: '6400', name: 'Write-offs', type: 'expense', systemKey: 'write_offs' },
  { code: '6900', name: 'Other expenses', type: 'expense' },
];

/** Creates the default chart of accounts, unless the company already has one. */
export async function createDefaultAccounts({ transaction }: CompanyContext): Promise<void> {
  const existingAccount = await transaction.selectFrom('accounts').select('id').limit(1).executeTakeFirst();
  if (!existingAccount) {
    await transaction.insertInto('accounts').values(DEFAULT_ACCOUNTS).execute();
  }
}

/** Returns the name of each system account, which is the default name until the chart has been created. */
export async function getSystemAccountNames({ transaction }: CompanyContext): Promise<Map<SystemKey, string>> {
  const storedAccounts = await transaction.selectFrom('accounts').select(['systemKey', 'name']).execute();
  return new Map(
    [...DEFAULT_ACCOUNTS, ...storedAccounts].flatMap(({ systemKey, name }) => (systemKey ? [[systemKey, name]] : [])),
  );
}
