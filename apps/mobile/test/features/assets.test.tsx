import { screen } from '@testing-library/react-native';
import { buildAllocationInput, createAllocatedAsset, createAsset } from '../../../server/test/factories/assets.ts';
import { createTestTeam } from '../../../server/test/factories/workforce.ts';
import { fillFields, launchAppAs, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';

test('a holder logs usage from their profile', async () => {
  const { owner, employee, member } = await createTestTeam(backend);
  await createAllocatedAsset(owner, member, { name: 'Van' });
  await launchAppAs(employee);

  await pressControls('More tab', 'My profile', /^Van,/, 'Log usage');
  await fillFields({ 'Used for': 'Deliveries', 'Hours (optional)': '2,5' });
  await pressControls('Save');

  expect(await screen.findByText('2.5 h')).toBeOnTheScreen();
});

test('a holder sees no management action', async () => {
  const { owner, employee, member } = await createTestTeam(backend);
  await createAllocatedAsset(owner, member, { name: 'Van' });
  await launchAppAs(employee);

  await pressControls('More tab', 'My profile', /^Van,/);
  await screen.findByLabelText('Log usage');

  expect(screen.queryAllByLabelText(/^(Edit|Retire|Mark as returned)$/)).toEqual([]);
});

test('explains that another manager has allocated the asset meanwhile', async () => {
  const { owner, member, branch } = await createTestTeam(backend);
  const asset = await createAsset(owner, { name: 'Van' });
  await launchAppAs(owner);
  await pressControls('More tab', 'Assets', /^Van,/, 'Allocate', 'A branch');
  await screen.findByRole('button', { name: `Branch, ${branch.name}` });
  await owner.callRoute('allocateAsset', buildAllocationInput(asset, member));

  await pressControls('Allocate');

  expect(await screen.findByText(/Only an available asset can be allocated/)).toBeOnTheScreen();
});
