import { AUDIT_ENTITY_NAMES } from '@company-manager/contract';
import { addDays, getBusinessDate } from '@company-manager/domain';
import { describe, expect, test } from 'vitest';
import { listEntityTables } from '../../../../src/modules/reporting/audit/entity-registry.ts';
import { createAllocatedAsset } from '../../../factories/assets.ts';
import { createBranch, createTestCompany, inviteMember } from '../../../factories/companies.ts';
import { buildCashSale, createSeller, createTestShop } from '../../../factories/trade.ts';
import { createTestTeam } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

async function listHistory(client, entity, { id }) {
  return (await client.callRoute('listRecordHistory', { params: { entity, id } })).items;
}

async function listAuditLog(client, query) {
  return (await client.callRoute('listAuditEvents', { query })).items;
}

function listFields(events) {
  return events.flatMap((event) => event.changes.map((change) => change.field));
}

describe("a record's history", () => {
  test('names the actor and the old and new values, newest first', async () => {
    const { owner } = await createTestCompany(server);
    const branch = await createBranch(owner, { name: 'Old' });
    await owner.callRoute('updateBranch', { params: branch, body: { name: 'New' } });

    expect(await listHistory(owner, 'branches', branch)).toMatchObject([
      { action: 'update', actorName: 'Olivia', changes: [{ label: 'Name', before: 'Old', after: 'New' }] },
      { action: 'create' },
    ]);
  });

  test("shows a sale's cost to the Owner and not to its agent", async () => {
    const { owner, company, pos, product } = await createTestShop(server);
    const { client } = await createSeller(server, company, pos);
    const sale = await client.callRoute('createSale', buildCashSale({ pos, product }));

    expect(listFields(await listHistory(owner, 'stock_docs', sale))).toContain('costMinor');
    expect(listFields(await listHistory(client, 'stock_docs', sale))).not.toContain('costMinor');
  });

  test('names the record that a field refers to', async () => {
    const { owner, pos, product } = await createTestShop(server);
    const sale = await owner.callRoute('createSale', buildCashSale({ pos, product }));

    const [{ changes }] = await listHistory(owner, 'payments', sale.payments[0]);

    expect(changes).toContainEqual(expect.objectContaining({ label: 'Document', after: sale.number }));
  });

  test("does not name a department outside the viewer's scope", async () => {
    const { owner, branch, addMember } = await createTestTeam(server);
    const manager = await addMember({ role: 'manager' });
    const south = await createBranch(owner, { name: 'South' });
    const department = await owner.callRoute('createDepartment', { body: { branchId: south.id, name: 'Legal' } });

    const member = await inviteMember(owner, { branchIds: [branch.id, south.id], departmentId: department.id });

    expect(listFields(await listHistory(manager.client, 'members', member))).not.toContain('departmentId');
  });

  test("omits other people's usage from a manager who only holds the asset", async () => {
    const { owner, addMember } = await createTestTeam(server);
    const manager = await addMember({ role: 'manager' });
    const asset = await createAllocatedAsset(owner, manager.member, { branchId: null });

    await owner.callRoute('createAssetUsage', { params: asset, body: { note: 'Inspection' } });

    expect(listFields(await listHistory(owner, 'assets', asset))).toContain('note');
    expect(listFields(await listHistory(manager.client, 'assets', asset))).not.toContain('note');
  });

  test('names the child row that changed', async () => {
    const { owner, company, pos } = await createTestShop(server);
    await createSeller(server, company, pos);
    await owner.callRoute('updatePosUnit', { params: pos, body: { memberIds: [] } });

    const [event] = await listHistory(owner, 'pos_units', pos);

    expect(event).toMatchObject({
      childLabel: 'Seller',
      changes: [
        { label: 'Active', after: 'No' },
        { label: 'Person', after: 'Sam' },
      ],
    });
  });

  test('omits an update whose fields the viewer may not read', async () => {
    const { owner, addMember } = await createTestTeam(server);
    const accountant = await addMember({ role: 'accountant' });
    const member = await inviteMember(owner);
    await owner.callRoute('updateMember', { params: member, body: { position: 'Driver' } });

    expect(await listHistory(accountant.client, 'members', member)).toMatchObject([{ action: 'create' }]);
  });
});

describe('the audit log', () => {
  test('covers every audited table', async () => {
    const { rows } = await server.pool.query(
      "select tgrelid::regclass::text as name from pg_trigger where tgname = 'audit'",
    );

    expect(AUDIT_ENTITY_NAMES.flatMap(listEntityTables).sort()).toEqual(rows.map(({ name }) => name).sort());
  });

  test('names a document by its number', async () => {
    const { owner, pos, product } = await createTestShop(server);

    const sale = await owner.callRoute('createSale', buildCashSale({ pos, product }));

    expect((await listAuditLog(owner, { entity: 'stock_docs' }))[0].recordName).toBe(sale.number);
  });

  test('filters by branch, including descendants', async () => {
    const { owner } = await createTestTeam(server);
    const south = await createBranch(owner, { name: 'South' });
    await createBranch(owner, { name: 'Kiosk', parentId: south.id });

    expect(await listAuditLog(owner, { branch: south.id })).toMatchObject([
      { recordName: 'Kiosk' },
      { recordName: 'South' },
    ]);
  });

  test('lists a move under the previous branch too', async () => {
    const { owner, member, branch } = await createTestTeam(server);
    const south = await createBranch(owner, { name: 'South' });
    await owner.callRoute('updateMember', { params: member, body: { branchIds: [south.id] } });

    const [event] = await listAuditLog(owner, { branch: branch.id });

    expect(event.changes).toMatchObject([{ before: 'North', after: 'South' }]);
  });

  test('filters by person', async () => {
    const { owner, addMember } = await createTestTeam(server);
    const { member } = await addMember({ role: 'agent' });

    expect(await listAuditLog(owner, { actorId: member.id })).toMatchObject([
      { changes: [{ before: 'Invited', after: 'Active' }] },
    ]);
  });

  // At any time, at least one of these zones has a different date than UTC.
  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('filters by the date in %s', async (timeZone) => {
    const { owner } = await createTestCompany(server, { timeZone });
    const [event] = await listAuditLog(owner, { entity: 'members' });
    const date = getBusinessDate(new Date(event.at), timeZone);

    expect(await listAuditLog(owner, { entity: 'members', from: date, to: date })).toEqual([event]);
    expect(await listAuditLog(owner, { entity: 'members', from: addDays(date, 1) })).toEqual([]);
    expect(await listAuditLog(owner, { entity: 'members', to: addDays(date, -1) })).toEqual([]);
  });

  test("lists a journal entry's lines", async () => {
    const { owner } = await createTestShop(server, { settings: { financialMode: true }, qty: 1, unitCostMinor: 400 });

    const [{ changes }] = await listAuditLog(owner, { entity: 'journal_entries' });

    expect(changes.filter(({ type }) => type === 'money')).toMatchObject([
      { label: 'Debit Inventory', after: 400 },
      { label: 'Credit Payable', after: 400 },
    ]);
  });

  test('shows performance reviews to the Owner and not to an accountant', async () => {
    const { owner, member, addMember } = await createTestTeam(server);
    const accountant = await addMember({ role: 'accountant' });
    await owner.callRoute('createPerformanceReview', { body: { memberId: member.id, score: 1 } });

    expect(listFields(await listAuditLog(owner))).toContain('score');
    expect(listFields(await listAuditLog(accountant.client))).not.toContain('score');
  });
});
