import { randomUUID } from 'node:crypto';
import { signInByEmail } from '../../dev/recording-mailer.ts';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function signInUser(server, email = generateEmail()) {
  return signInByEmail(server.createClient(), server.mailer, email);
}

export function buildCompanyInput(overrides = {}) {
  return {
    name: 'Acme',
    currency: 'EUR',
    fiscalStart: '2026-01-01',
    timeZone: 'UTC',
    ownerName: 'Olivia',
    ...overrides,
  };
}

/** Returns the client of a new company's Owner. `settings` are the fields of `PATCH /company`. */
export async function createTestCompany(server, { financialMode = false, currency = 'EUR', ...settings } = {}) {
  const owner = await signInUser(server);
  await owner.callRoute('createCompany', { body: buildCompanyInput({ currency }) });
  await owner.callRoute('updateCompany', { body: settings });
  const company = await owner.callRoute('setFinancialMode', { body: { financialMode } });
  return { owner, company };
}

export function createBranch(client, overrides = {}) {
  return client.callRoute('createBranch', { body: { name: 'North', ...overrides } });
}

/** Adds an active member to `company`, and returns their client. */
export async function createMember(server, company, { role, branchIds = [], name = 'Sam' }) {
  const client = await signInUser(server);
  const user = await client.callRoute('getCurrentUser');
  const member = await server.database
    .insertInto('members')
    .values({ companyId: company.id, authSubject: user.id, email: user.email, status: 'active', name, role, branchIds })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { client, member };
}
