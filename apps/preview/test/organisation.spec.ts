import { expect } from '@playwright/test';
import { backend } from '../../mobile/test/support/backend';
import { inviteMember, signInUser } from '../../server/test/factories/companies.ts';
import { registerPasskey } from '../../server/test/factories/passkeys.ts';
import { createTestTeam } from '../../server/test/factories/workforce.ts';
import { test } from './support/preview-page';

test('an invited Owner joins, organises a branch and its people, and reads the Audit Log', async ({ app }) => {
  const { owner, member } = await createTestTeam(backend, { name: 'Harbour Coffee' });
  const { email } = await inviteMember(owner, {
    name: 'Noor Haddad',
    email: `noor.${Date.now()}@example.com`,
    role: 'owner',
    branchIds: [],
  });
  await registerPasskey(await signInUser(backend, email));
  await owner.callRoute('createPerformanceReview', {
    body: { memberId: member.id, score: 3, date: '2026-01-05', note: 'A solid first quarter.' },
  });

  async function openScreen(label, screenshotName) {
    await app.pressControls(label);
    await app.captureScreen(`organisation-${screenshotName}`);
  }

  async function visitScreen(label, screenshotName) {
    await openScreen(label, screenshotName);
    await app.goBack();
  }

  await test.step('accept the invitation', async () => {
    await app.signIn(email);
    await app.getControl('Accept').waitFor();
    await app.captureScreen('organisation-invitation');
    await app.pressControls('Accept');
  });

  await test.step('add a sub-branch, a department and a position', async () => {
    await app.pressControls('Organisation tab', 'North', 'Add a sub-branch');
    await app.fillFields({ 'Branch name': 'Station kiosk' });
    await app.pressControls('Save', 'Add department');
    await app.fillFields({ Name: 'Delivery' });
    await app.captureScreen('organisation-department-form');
    await app.pressControls('Save', 'Add position');
    await app.fillFields({ Name: 'Driver' });
    await app.pressControls('Save');
    await visitScreen('Driver, 0 people', 'position');
    await app.captureScreen('organisation-branch');
    await app.pressControls('Delete branch', 'Delete');
    await expect(app.getText(/Sub-branches: Station kiosk/)).toBeVisible();
    await app.captureScreen('organisation-branch-blockers');
    await app.pressControls('Cancel');
    await app.goBack();
    await app.captureScreen('organisation-tree');
  });

  await test.step('invite an agent', async () => {
    await app.pressControls('Invite a person');
    await app.fillFields({ Name: 'Kim Andersson', Email: 'kim@example.com' });
    await app.pressControls('Agent', 'North', 'Driver', /^Department/, /^Delivery/);
    await app.captureScreen('organisation-invite-form');
    await app.pressControls('Send invitation');
    await visitScreen('Kim Andersson, Agent · Driver · North, Invited', 'invited-person');
    await app.captureScreen('organisation-people');
  });

  await test.step('review and promote an employee', async () => {
    await app.pressControls(/^Sam,/, 'Add review', '5');
    await app.fillFields({ 'Note (optional)': 'Trained two new sellers.' });
    await app.captureScreen('organisation-review-form');
    await app.pressControls('Save');
    await expect(app.getText('Up 2 on the review before')).toBeVisible();
    await visitScreen(/^Trained two/, 'review');
    await openScreen('Edit', 'person-form');
    await app.pressControls('Manager', 'Save');
    await expect(app.getText(/Role: Employee → Manager/)).toBeVisible();
    await app.captureScreen('organisation-person');
    await app.goBack();
    await app.goBack();
  });

  await test.step('create an API key in Settings', async () => {
    await app.pressControls('More tab');
    await openScreen('Settings', 'settings');
    await visitScreen('Passkeys', 'passkeys');
    await visitScreen('Signed-in devices', 'devices');
    await visitScreen('Company settings', 'company-settings');
    await visitScreen('Switch company', 'companies');
    await app.pressControls('API keys', 'Create first API key', 'Manager', 'North');
    await app.fillFields({ Name: 'Web shop' });
    await app.pressControls('Create key');
    await expect(app.getText(/^cmk_/)).toBeVisible();
    await app.captureScreen('organisation-api-key-secret');
    await visitScreen('Done', 'api-keys');
  });

  await test.step('find the promotion in the Audit Log', async () => {
    await openScreen('Audit Log', 'audit-log');
    await app.pressControls(/Role: Employee → Manager/);
    await expect(app.getControl('By, Noor Haddad')).toBeVisible();
    await app.captureScreen('organisation-audit-event');
  });
});
