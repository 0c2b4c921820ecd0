import { beforeAll, expect, test } from 'vitest';
import { createBranch, createMember } from '../../../factories/companies.ts';
import { createSentDocument } from '../../../factories/documents.ts';
import { buildCashSale, createSeller, createTestShop } from '../../../factories/trade.ts';
import { startShift } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let clients;

// The agent has a posted sale, a held sale, a shift without location, and a document to sign that expires soon.
beforeAll(async () => {
  const { owner, company, pos, product } = await createTestShop(server, { qty: 2 });
  const agent = await createSeller(server, company, pos);
  await agent.client.callRoute('createSale', buildCashSale({ pos, product, qty: 1 }));
  await agent.client.callRoute('createSale', buildCashSale({ pos, product, qty: 5, isOffline: true }));
  await startShift(agent.client);
  await createSentDocument(server, owner, [{ memberId: agent.member.id }], { expiresAt: '2026-03-20' });
  const otherManager = await createMember(server, company, {
    role: 'manager',
    branchIds: [(await createBranch(owner)).id],
  });
  const accountant = await createMember(server, company, { role: 'accountant' });
  clients = { owner, agent: agent.client, otherManager: otherManager.client, accountant: accountant.client };
});

test.each([
  ['owner', 'sales purchases stock pos customers suppliers attendance location compensation assets finance'],
  ['otherManager', 'sales purchases stock pos customers suppliers attendance location compensation assets'],
  ['accountant', 'sales purchases stock pos customers suppliers compensation assets finance'],
  ['agent', 'sales attendance compensation'],
])('%s gets the tiles of their role', async (caller, expectedKeys) => {
  const { items } = await clients[caller].callRoute('listDashboards');

  expect(items.map((item) => item.key).join(' ')).toBe(expectedKeys);
});

test("a manager's tiles exclude the other branches", async () => {
  const { items } = await clients.otherManager.callRoute('listDashboards');

  expect(items.filter((item) => item.primaryMetric.value)).toEqual([]);
});

test.each([
  ['owner', { salesToReviewCount: 1, flaggedShiftCount: 1, documentsToSignCount: 0, expiringDocumentCount: 1 }],
  ['agent', { salesToReviewCount: 0, flaggedShiftCount: 0, documentsToSignCount: 1, expiringDocumentCount: 1 }],
  ['otherManager', { salesToReviewCount: 0, flaggedShiftCount: 0, documentsToSignCount: 0, expiringDocumentCount: 0 }],
])('%s is told only what they can act on', async (caller, expectedCounts) => {
  expect((await clients[caller].callRoute('listDashboards')).attention).toEqual(expectedCounts);
});
