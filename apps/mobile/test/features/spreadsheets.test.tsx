import { screen, waitFor } from '@testing-library/react-native';
import { createMember, createTestCompany } from '../../../server/test/factories/companies.ts';
import { buildWorkbook, readRecords } from '../../../server/test/factories/spreadsheets.ts';
import { createContact } from '../../../server/test/factories/trade.ts';
import { launchAppAs, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';

async function previewProducts(bytes) {
  const { owner } = await createTestCompany(backend);
  const device = await launchAppAs(owner);
  device.files.setNextPickedFile('Products.xlsx', bytes);
  await pressControls('More tab', 'Import and export', 'Import from Excel', 'Products', 'Choose file');
}

test('the preview reads the column that the user chooses', async () => {
  await previewProducts(
    buildWorkbook([
      ['SKU', 'Name', 'Tarif'],
      ['A1', 'Bolt', '2,50'],
    ]),
  );

  await pressControls('Base price, None', 'Tarif (C)');

  expect(await screen.findByText(/Base price: €2\.50/)).toBeOnTheScreen();
});

test.each([
  ['Import it as Tax rate', /Tax rate: 7%$/],
  ['Leave it out', /Base price: €2\.50$/],
])('the preview applies “%s” to plain numbers under VAT', async (choice, expectedText) => {
  await previewProducts(
    buildWorkbook([
      ['SKU', 'Name', 'Base price', 'VAT'],
      ['A1', 'Bolt', 2.5, 7],
    ]),
  );

  await pressControls(choice);

  await screen.findByLabelText('Import 1 row');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a refused file shows the cause', async () => {
  await previewProducts(Buffer.from('SKU,Name'));

  expect(await screen.findByText(/not an Excel workbook/)).toBeOnTheScreen();
});

test("a list's export follows its filters and opens the share sheet", async () => {
  const { owner } = await createTestCompany(backend);
  await createContact(owner, { name: 'Current' });
  const { id } = await createContact(owner, { name: 'Former' });
  await owner.callRoute('updateContact', { params: { id }, body: { archived: true } });
  const { files } = await launchAppAs(owner);

  await pressControls('More tab', 'Contacts', 'Archived', 'Export to Excel');

  await waitFor(() => expect(files.shareFile).toHaveBeenCalled());
  expect(readRecords(files.readBytes(files.shareFile.mock.calls[0][0]))).toMatchObject([{ Name: 'Former' }]);
});

test.each([
  ['accountant', 'Import from Excel'],
  ['employee', 'Export to Excel'],
])('the assets of an %s do not offer %s', async (role, label) => {
  const { company } = await createTestCompany(backend);
  await launchAppAs((await createMember(backend, company, { role })).client);

  await pressControls('More tab', 'Assets');

  await screen.findByText('No assets yet');
  expect(screen.queryByLabelText(label)).toBeNull();
});

test('an empty list without an importer opens the choice of importers', async () => {
  await launchAppAs((await createTestCompany(backend)).owner);

  await pressControls('More tab', 'Warehouses', 'Import from Excel');

  expect(await screen.findByLabelText('Export to Excel')).toBeOnTheScreen();
});
