import { screen } from '@testing-library/react-native';
import { createTestCompany } from '../../../server/test/factories/companies.ts';
import { findAccount, getClosingBalances } from '../../../server/test/factories/ledger.ts';
import { fillFields, launchAppAs, pressControl, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';

async function enterUnbalancedJournal() {
  const { owner } = await createTestCompany(backend, { financialMode: true });
  await launchAppAs(owner);
  await pressControls('Accounting tab', 'New manual entry', /^Account 1/, /^Cash, 1000/, /^Account 2/, /^Bank, 1020/);
  await fillFields({ Memo: 'Float', 'Debit 1': '100', 'Credit 2': '90' });
  return owner;
}

describe('8. Unbalanced journal, with debit 100 and credit 90', () => {
  test('saving is blocked, and the form names the difference', async () => {
    await enterUnbalancedJournal();

    await screen.findByText('Debits exceed credits by €10.00.');
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('the entry is saved once it balances', async () => {
    const owner = await enterUnbalancedJournal();

    await fillFields({ 'Credit 2': '100' });
    await pressControl('Save');

    await screen.findByLabelText('Total credits, €100.00');
    expect(await getClosingBalances(owner)).toEqual({ cash: 10000, bank: -10000 });
  });

  test('the server refuses the same entry', async () => {
    const { owner } = await createTestCompany(backend, { financialMode: true });
    const lines = [
      { accountId: (await findAccount(owner, 'Cash')).id, debitMinor: 10000 },
      { accountId: (await findAccount(owner, 'Bank')).id, creditMinor: 9000 },
    ];

    const response = await owner.sendRequest('createJournalEntry', {
      body: { date: '2026-03-01', memo: 'Float', lines },
    });

    expect(response).toMatchObject({ status: 409, body: { error: 'unbalanced_entry' } });
  });
});
