import { screen } from '@testing-library/react-native';
import { signInUser } from '../../../server/test/factories/companies.ts';
import { fillFields, launchAppAs, pressControl, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';

test('creates the company with a currency that was found by its name', async () => {
  const client = await signInUser(backend);
  await launchAppAs(client);
  await fillFields({ 'Company name': 'Acme', 'Your name': 'Olivia' });
  await pressControl(/^Currency, EUR/);

  await fillFields({ Search: 'yen' });
  await pressControls('JPY · Japanese yen', 'Create company');

  expect(await screen.findByLabelText(/^Sales, Net sales, ¥0/)).toBeOnTheScreen();
});
