import { screen } from '@testing-library/react-native';
import {
  createBranch,
  createMember,
  createTestCompany,
  generateEmail,
  inviteMember,
} from '../../../server/test/factories/companies.ts';
import { createTestTeam } from '../../../server/test/factories/workforce.ts';
import {
  fillFields,
  launchApp,
  launchAppAs,
  listTabNames,
  pressControl,
  pressControls,
  signInThroughScreens,
} from '../support/app-driver';
import { backend } from '../support/backend';
import { startServicesAs } from '../support/services';

const RESTRICTED_SETTINGS = ['Company settings', 'Financial mode', 'API keys', 'Audit Log'];

async function openMoreTabAs(role) {
  const { company } = await createTestCompany(backend, { financialMode: true });
  await launchAppAs((await createMember(backend, company, { role })).client);
  await pressControl('More tab');
}

test.each([
  ['owner', ['Home', 'Sell', 'Organisation', 'Accounting', 'More']],
  ['manager', ['Home', 'Sell', 'Organisation', 'Clock', 'More']],
  ['accountant', ['Home', 'Accounting', 'Contacts', 'More']],
  ['employee', ['Home', 'Clock', 'Sell', 'Documents', 'More']],
  ['agent', ['Home', 'Clock', 'Sell', 'Documents', 'More']],
])('the role %s sees exactly its tabs', async (role, expectedTabs) => {
  await openMoreTabAs(role);

  expect(listTabNames()).toEqual(expectedTabs);
});

test.each([
  ['owner', RESTRICTED_SETTINGS],
  ['manager', []],
  ['accountant', ['Audit Log']],
  ['employee', []],
  ['agent', []],
])('the role %s sees exactly its settings', async (role, expectedSettings) => {
  await openMoreTabAs(role);

  await pressControl('Settings');

  await screen.findByText('Passkeys');
  expect(RESTRICTED_SETTINGS.filter((title) => screen.queryByText(title))).toEqual(expectedSettings);
});

test('an invited person accepts after sign-in and enters the company', async () => {
  const { owner } = await createTestCompany(backend);
  const { email } = await inviteMember(owner, { role: 'agent' });
  await launchApp();
  await signInThroughScreens(email);

  await pressControl('Accept');

  expect(await screen.findByLabelText('Clock tab')).toBeOnTheScreen();
});

test('a member who has left loses the company but can read their rejected items', async () => {
  const { owner, employee, member } = await createTestTeam(backend);
  const { adapters, commandQueue } = await startServicesAs(employee);
  const id = adapters.createUuid();
  await commandQueue.enqueueCommand({
    id,
    stream: 'attendance',
    routeName: 'clockIn',
    input: { body: { id, occurredAt: new Date().toISOString() } },
    title: 'Morning clock-in',
  });
  await owner.callRoute('offboardMember', { params: member });

  await launchApp(adapters);
  await screen.findByLabelText('Join a company instead');
  await pressControl('1 rejected item');

  expect(await screen.findByText('Morning clock-in')).toBeOnTheScreen();
});

test('the invite form leads to People', async () => {
  await launchAppAs((await createTestCompany(backend)).owner);
  await pressControls('Organisation tab', 'Invite a person');
  await fillFields({ Name: 'Kim', Email: generateEmail() });

  await pressControls('Agent', 'Send invitation');

  expect(await screen.findByLabelText('Kim, Agent · No branch, Invited')).toBeOnTheScreen();
});

test('a manager is offered only the roles Employee and Agent', async () => {
  const { addMember } = await createTestTeam(backend);
  await launchAppAs((await addMember({ role: 'manager' })).client);

  await pressControls('Organisation tab', 'Invite a person');

  const roleChips = await screen.findAllByLabelText(/^(Owner|Manager|Accountant|Employee|Agent)$/);
  expect(roleChips.map((chip) => chip.props.accessibilityLabel)).toEqual(['Employee', 'Agent']);
});

test("a change of role and branches appears in the person's history", async () => {
  const { owner } = await createTestTeam(backend);
  await createBranch(owner, { name: 'South' });
  await launchAppAs(owner);

  await pressControls('Organisation tab', 'People', /^Sam,/, 'Edit', 'Manager', 'South', 'North', 'Save');

  expect(await screen.findByText(/Role: Employee → Manager\sBranches: North → South/)).toBeOnTheScreen();
});

test('a refused branch deletion names the blockers', async () => {
  await launchAppAs((await createTestTeam(backend)).owner);

  await pressControls('Organisation tab', 'North', 'Delete branch', 'Delete');

  expect(await screen.findByText(/cannot be deleted.*\sMembers: Sam$/)).toBeOnTheScreen();
});
