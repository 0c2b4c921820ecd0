import { randomUUID } from 'node:crypto';
import { signInByEmail } from '../../dev/recording-mailer.ts';

const ownerByCompanyId = new Map();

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
  ownerByCompanyId.set(company.id, owner.withHeaders({ 'x-company-id': company.id }));
  return { owner, company };
}

/** Returns the Owner's client of a `company` from `createTestCompany`. */
export function getOwnerClient(company) {
  return ownerByCompanyId.get(company.id);
}

export function createBranch(client, overrides = {}) {
  return client.callRoute('createBranch', { body: { name: 'North', ...overrides } });
}

export function inviteMember(client, overrides = {}) {
  return client.callRoute('inviteMember', {
    body: { name: 'Sam', email: generateEmail(), role: 'employee', ...overrides },
  });
}

/** Adds an active member to a `company` from `createTestCompany`, and returns their client. */
export async function createMember(server, company, { role, branchIds = [], name = 'Sam' }) {
  const member = await inviteMember(getOwnerClient(company), { name, role, branchIds });
  const client = await signInUser(server, member.email);
  await client.callRoute('acceptInvitation', { params: { memberId: member.id } });
  return { client, member: { ...member, companyId: company.id, status: 'active' } };
}
