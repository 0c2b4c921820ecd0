import { expect } from '@playwright/test';
import { backend } from '../../mobile/test/support/backend';
import { createCompEntry, createTestTeam, startShift, uploadPoints } from '../../server/test/factories/workforce.ts';
import { test } from './support/preview-page';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 52.53, longitude: 13.39 } });

function getPastInstant(minutesAgo) {
  return new Date(Date.now() - minutesAgo * 60_000).toISOString();
}

test("a manager clocks in, follows the team, closes a shift and records an employee's pay", async ({ app }) => {
  const { owner, employee, member, addMember } = await createTestTeam(backend);
  const { client: manager } = await addMember({ role: 'manager', name: 'Mia Lindqvist' });
  const shift = await startShift(employee, { occurredAt: getPastInstant(60) });
  const points = [55, 40, 30, 15, 4].map((minutesAgo, index) => ({
    lat: 52.5 + index * 0.004,
    lng: 13.4 + index ** 2 * 0.002,
    recordedAt: getPastInstant(minutesAgo),
  }));
  await uploadPoints(employee, shift, points);
  await createCompEntry(owner, member, { kind: 'salary', amountMinor: 100_000, date: shift.date });
  await app.signInAs(manager);

  await test.step('clock in with consent', async () => {
    await app.pressControls('Clock tab');
    await app.captureScreen('clock-off-shift');
    await app.pressControls('Clock in');
    await app.captureScreen('clock-consent');
    await app.pressControls('Agree and clock in');
    await app.getControl(/On shift$/).waitFor();
    await app.captureScreen('clock-on-shift');
    await app.pressControls('Sharing your location');
    await app.captureScreen('location-sharing');
    await app.goBack();
  });

  await test.step('see the team and a trail', async () => {
    await app.pressControls('More tab', 'Live Map');
    await app.getControl(/^Sam, .*min ago$/).waitFor();
    await app.captureScreen('live-map');
    await app.goBack();
    await app.pressControls('Attendance', /^Sam,/, 'Show trail');
    await expect(app.getControl('Positions, 5')).toBeVisible();
    await app.captureScreen('trail');
    await app.goBack();
  });

  await test.step('close a shift', async () => {
    const clockOut = getPastInstant(10);
    await app.pressControls('Close or correct', /^End date/);
    await app.fillFields({ 'End date picker': clockOut.slice(0, 10) });
    await app.pressControls('Done', /^End time/);
    await app.fillFields({ 'End time picker': clockOut.slice(11, 16) });
    await app.pressControls('Done');
    await app.fillFields({ Reason: 'Forgot to clock out' });
    await app.captureScreen('shift-correction');
    await app.pressControls('Save');
    await expect(app.getControl('Reason, Forgot to clock out')).toBeVisible();
    await app.captureScreen('shift-detail');
    await app.goBack();
  });

  await test.step('add a shift', async () => {
    await app.pressControls('New shift');
    await app.getControl('Person, Sam').waitFor();
    await app.fillFields({ Reason: 'Flat battery' });
    await app.captureScreen('shift-form');
    await app.pressControls('Save');
    await expect(app.getControl(/^Sam, .*8 h, Flagged$/)).toBeVisible();
    await app.captureScreen('shift-list');
    await app.goBack();
  });

  await test.step('record and void an advance', async () => {
    await app.pressControls('Compensation');
    await app.captureScreen('comp-balances');
    await app.pressControls(/^Sam,/, 'New entry', 'Advance');
    await app.fillFields({ Amount: '300' });
    await app.captureScreen('comp-entry-form');
    await app.pressControls('Save');
    await expect(app.getText('€700.00')).toBeVisible();
    await app.captureScreen('comp-ledger');
    await app.pressControls(/^Advance,/, 'Void');
    await app.fillFields({ Reason: 'Wrong person' });
    await app.pressControls('Void entry');
    await expect(app.getControl('Reason, Wrong person')).toBeVisible();
    await app.captureScreen('comp-entry-detail');
  });
});
