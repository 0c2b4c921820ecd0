import { screen } from '@testing-library/react-native';
import { createTestTeam } from '../../../server/test/factories/workforce.ts';
import { fillFields, launchAppAs, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';

describe('11. Compensation balance', () => {
  test('shows 700 after a salary of 1,000 and an advance of 300', async () => {
    const { owner } = await createTestTeam(backend);
    await launchAppAs(owner);

    await pressControls('More tab', 'Compensation', /^Sam,/, 'Create first entry', 'Salary');
    await fillFields({ Amount: '1000' });
    await pressControls('Save', 'New entry', 'Advance');
    await fillFields({ Amount: '300' });
    await pressControls('Save');

    expect(await screen.findByText('€700.00')).toBeOnTheScreen();
  });
});
