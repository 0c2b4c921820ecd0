import { beforeAll, expect, test } from 'vitest';
import { createTestTeam } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let team;
let manager;

beforeAll(async () => {
  team = await createTestTeam(server);
  manager = await team.addMember({ role: 'manager', name: 'Mia' });
});

function submitReview(client, member, fields = {}) {
  return client.sendRequest('createPerformanceReview', { body: { memberId: member.id, score: 3, ...fields } });
}

test('a member reads their own reviews, newest first', async () => {
  const { client, member } = await team.addMember({ role: 'agent' });
  await submitReview(manager.client, member, { score: 5, note: 'Reliable' });
  await submitReview(manager.client, member, { score: 2, date: '2026-01-10' });

  const { items } = await client.callRoute('listPerformanceReviews', { params: member });

  expect(items).toMatchObject([{ score: 5, note: 'Reliable', date: '2026-03-15', reviewerName: 'Mia' }, { score: 2 }]);
});

test.each([0, 6, 3.5, '3'])('rejects the score %j', async (score) => {
  expect((await submitReview(team.owner, team.member, { score })).body.fields).toMatchObject([{ path: 'score' }]);
});

test('rejects a future date', async () => {
  expect((await submitReview(team.owner, team.member, { date: '2026-03-16' })).body.error).toBe('date_in_future');
});

test('a manager cannot review themselves', async () => {
  expect((await submitReview(manager.client, manager.member)).status).toBe(403);
});

test("a manager cannot read the reviews of the branch's other manager", async () => {
  const { member } = await team.addMember({ role: 'manager' });

  expect((await manager.client.sendRequest('listPerformanceReviews', { params: member })).status).toBe(403);
});

test.each(['updatePerformanceReview', 'deletePerformanceReview'])(
  '%s refuses the reviewed member',
  async (routeName) => {
    const { body: review } = await submitReview(manager.client, team.member);

    expect((await team.employee.sendRequest(routeName, { params: review })).status).toBe(403);
  },
);

test('the author corrects a score', async () => {
  const { body: review } = await submitReview(manager.client, team.member, { score: 3 });

  const updatedReview = await manager.client.callRoute('updatePerformanceReview', {
    params: review,
    body: { score: 4 },
  });

  expect(updatedReview).toEqual({ ...review, score: 4 });
});
