import { describe, expect, test } from 'vitest';
import { createTestCompany } from '../../../factories/companies.ts';
import { createContact, createPos } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

/** Creates one customer per entry of `amountByDate`, with that opening balance. */
async function createCompanyWithDebts(amountByDate) {
  const { owner } = await createTestCompany(server, { financialMode: true });
  await createPos(owner);
  for (const [date, amountMinor] of Object.entries(amountByDate)) {
    const contact = await createContact(owner);
    await owner.callRoute('createBalanceAdjustment', {
      body: { contactId: contact.id, kind: 'opening', date, amountMinor },
    });
  }
  return owner;
}

test('an ageing bucket lists only the contacts that have an amount in it', async () => {
  const owner = await createCompanyWithDebts({ '2026-03-01': 20, '2025-01-01': 100 });

  const { items } = await owner.callRoute('getAgeingReport', { query: { bucket: 'over90DaysMinor' } });

  expect(items).toMatchObject([{ over90DaysMinor: 100 }]);
});

test('a later page of an ageing bucket has the smaller amount', async () => {
  const owner = await createCompanyWithDebts({ '2026-03-01': 20, '2026-03-02': 100 });
  const query = { bucket: 'days0To30Minor', limit: 1 };
  const { nextCursor } = await owner.callRoute('getAgeingReport', { query });

  const { items } = await owner.callRoute('getAgeingReport', { query: { ...query, cursor: nextCursor } });

  expect(items).toMatchObject([{ days0To30Minor: 20 }]);
});

describe('the second page', () => {
  async function getSecondPage(amountByDate) {
    const owner = await createCompanyWithDebts(amountByDate);
    const { nextCursor } = await owner.callRoute('getAgeingReport', { query: { limit: 1 } });
    return owner.callRoute('getAgeingReport', { query: { cursor: nextCursor } });
  }

  test('has the smaller balance', async () => {
    const { items } = await getSecondPage({ '2026-03-01': 20, '2025-01-01': 100 });

    expect(items).toMatchObject([{ balanceMinor: 20 }]);
  });

  test('has the totals of all pages', async () => {
    const { totals } = await getSecondPage({ '2026-03-01': 20, '2025-01-01': 100 });

    expect(totals).toMatchObject({ days0To30Minor: 20, over90DaysMinor: 100, balanceMinor: 120 });
  });
});
