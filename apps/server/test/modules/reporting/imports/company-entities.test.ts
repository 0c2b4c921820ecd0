import { describe, expect, test } from 'vitest';
import {
  createBranch,
  createMember,
  createTestCompany,
  generateEmail,
  inviteMember,
} from '../../../factories/companies.ts';
import { findAccount } from '../../../factories/ledger.ts';
import { importWorkbook, previewWorkbook } from '../../../factories/spreadsheets.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

describe('branches', () => {
  test('a parent may follow its child in the sheet', async () => {
    const { owner } = await createTestCompany(server);

    await importWorkbook(server, owner, 'branches', [['Name', 'Parent'], ['Kiosk', 'North'], ['North']]);

    const [kiosk, north] = (await owner.callRoute('listBranches')).items;
    expect(kiosk.parentId).toBe(north.id);
  });

  test.each([
    [
      'form a cycle',
      [
        ['A', 'B'],
        ['B', 'A'],
      ],
    ],
    ['name an unknown parent', [['A', 'Nowhere']]],
  ])('rows that %s are skipped', async (_name, rows) => {
    const { owner } = await createTestCompany(server);

    const { rowErrors } = await previewWorkbook(server, owner, 'branches', [['Name', 'Parent'], ...rows]);

    expect(rowErrors).toMatchObject(rows.map(() => ({ columnName: 'Parent' })));
  });
});

describe('points of sale', () => {
  test('rows that name one new warehouse share it', async () => {
    const { owner } = await createTestCompany(server);
    await createBranch(owner);

    await importWorkbook(server, owner, 'pos_units', [
      ['Name', 'Warehouse'],
      ['Till 1', 'Shop'],
      ['Till 2', 'Shop'],
    ]);

    const [firstPos, secondPos] = (await owner.callRoute('listPosUnits')).items;
    expect(secondPos).toMatchObject({ warehouseName: 'Shop', warehouseId: firstPos.warehouseId });
  });

  test('sellers are found by name or email address', async () => {
    const { owner } = await createTestCompany(server);
    await createBranch(owner);
    const { email } = await inviteMember(owner, { name: 'Sam' });

    await importWorkbook(server, owner, 'pos_units', [
      ['Name', 'Sellers'],
      ['Till', `Olivia, ${email}`],
    ]);

    expect((await owner.callRoute('listPosUnits')).items).toMatchObject([
      { sellers: [{ name: 'Olivia' }, { name: 'Sam' }] },
    ]);
  });
});

describe('people', () => {
  test('a person who is imported twice gets one invitation', async () => {
    const { owner } = await createTestCompany(server);
    const email = generateEmail();

    await importWorkbook(server, owner, 'people', [
      ['Name', 'Email'],
      ['Sam', email],
    ]);
    await importWorkbook(server, owner, 'people', [
      ['Name', 'Email'],
      ['Samuel', email.toUpperCase()],
    ]);

    expect(server.mailer.messages.filter((message) => message.to === email)).toHaveLength(1);
  });

  test('a row sets the role and the branches', async () => {
    const { owner } = await createTestCompany(server);
    const { id, email } = await inviteMember(owner);
    const branches = [await createBranch(owner, { name: 'North' }), await createBranch(owner, { name: 'Paris, Nord' })];

    await importWorkbook(server, owner, 'people', [
      ['Email', 'Role', 'Branches'],
      [email, 'AGENT', 'North; Paris, Nord'],
    ]);

    expect(await owner.callRoute('getMember', { params: { id } })).toMatchObject({
      role: 'agent',
      branchIds: branches.map((branch) => branch.id),
    });
  });

  test('a manager cannot add an Owner', async () => {
    const { owner, company } = await createTestCompany(server);
    const manager = await createMember(server, company, {
      role: 'manager',
      branchIds: [(await createBranch(owner)).id],
    });

    const result = await importWorkbook(server, manager.client, 'people', [
      ['Name', 'Email', 'Role'],
      ['Eve', generateEmail(), 'Owner'],
    ]);

    expect(result).toMatchObject({ rowsOk: 0, rowErrors: [{ columnName: 'Role' }] });
  });
});

describe('compensation entries', () => {
  const HEADER = ['Employee', 'Type', 'Amount', 'Date'];

  test('a payroll that is imported twice counts once', async () => {
    const { owner } = await createTestCompany(server);
    const { id } = await inviteMember(owner, { name: 'Sam' });
    const rows = [HEADER, ['Sam', 'Salary', 1000, '2026-03-01'], ['Sam', 'Advance', 300, '2026-03-02']];

    await importWorkbook(server, owner, 'comp_entries', rows);
    await importWorkbook(server, owner, 'comp_entries', rows);

    expect((await owner.callRoute('getCompensation', { params: { id } })).balanceMinor).toBe(70_000);
  });

  test.each(['2026-01-31', '2026-03-16'])('the preview reports the closed date %s', async (date) => {
    const { owner } = await createTestCompany(server);
    await owner.callRoute('setLockDate', { body: { lockDate: '2026-01-31' } });

    const { rowErrors } = await previewWorkbook(server, owner, 'comp_entries', [HEADER, ['Olivia', 'Bonus', 5, date]]);

    expect(rowErrors).toMatchObject([{ columnName: 'Date' }]);
  });
});

describe('assets', () => {
  const VAN_ROWS = [
    ['Tag', 'Name', 'Category', 'Cost', 'Purchased'],
    ['V1', 'Van', 'Vehicles', 9000, '2025-06-30'],
  ];

  test('a new tag creates an asset', async () => {
    const { owner } = await createTestCompany(server);

    await importWorkbook(server, owner, 'assets', VAN_ROWS);

    expect((await owner.callRoute('listAssets')).items).toMatchObject([
      { name: 'Van', purchaseCostMinor: 900_000, purchaseDate: '2025-06-30' },
    ]);
  });

  test('an existing tag updates its asset', async () => {
    const { owner } = await createTestCompany(server);
    await importWorkbook(server, owner, 'assets', VAN_ROWS);

    await importWorkbook(server, owner, 'assets', [
      ['Tag', 'Name'],
      ['V1', 'Blue van'],
    ]);

    expect((await owner.callRoute('listAssets')).items).toMatchObject([{ name: 'Blue van' }]);
  });
});

describe('accounts', () => {
  const HEADER = ['Code', 'Name', 'Type'];

  test('a new code creates an account', async () => {
    const { owner } = await createTestCompany(server, { financialMode: true });

    await importWorkbook(server, owner, 'accounts', [HEADER, [7777, 'Tips', 'Revenue']]);

    expect(await findAccount(owner, 'Tips')).toMatchObject({ code: '7777', type: 'income' });
  });

  test('a row that changes the type of a system account is skipped', async () => {
    const { owner } = await createTestCompany(server, { financialMode: true });
    const { code } = await findAccount(owner, 'Cash');

    const { rowErrors } = await importWorkbook(server, owner, 'accounts', [HEADER, [code, 'Cash', 'Expense']]);

    expect(rowErrors).toMatchObject([{ message: expect.stringContaining('The app posts to this account') }]);
  });
});
