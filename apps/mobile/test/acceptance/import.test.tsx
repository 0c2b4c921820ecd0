import { screen } from '@testing-library/react-native';
import { createTestCompany } from '../../../server/test/factories/companies.ts';
import { buildWorkbook } from '../../../server/test/factories/spreadsheets.ts';
import { goBack, launchAppAs, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';

async function importThreeCustomers() {
  const { owner } = await createTestCompany(backend);
  const device = await launchAppAs(owner);
  device.files.setNextPickedFile(
    'Customers.xlsx',
    buildWorkbook([
      ['Name', 'Phone'],
      ['Luna', '111'],
      [null, '222'],
      ['Sol', '333'],
    ]),
  );
  await pressControls('More tab', 'Contacts', 'Import from Excel', 'Choose file', 'Import 2 rows');
  await screen.findByText('1 skipped');
}

describe('10. Import with errors', () => {
  test('reports the customer without a name on row 3', async () => {
    await importThreeCustomers();

    expect(screen.getByLabelText('Row 3 · Name, Fill this in')).toBeOnTheScreen();
  });

  test('creates the two other customers', async () => {
    await importThreeCustomers();

    await goBack();

    expect(await screen.findAllByLabelText(/^(Luna, 111|Sol, 333)/)).toHaveLength(2);
  });
});
