import { IMPORT_ENTITIES } from '@company-manager/contract';
import XLSX from '@e965/xlsx';
import { beforeAll, describe, expect, test } from 'vitest';
import { createAllocatedAsset } from '../../../factories/assets.ts';
import { createBranch, createMember, createTestCompany, inviteMember } from '../../../factories/companies.ts';
import {
  downloadWorkbook,
  exportWorkbook,
  importWorkbook,
  parseWorkbook,
  previewWorkbook,
  readRecords,
} from '../../../factories/spreadsheets.ts';
import { createContact, createPos, createPriceRule, createProduct, postStockDoc } from '../../../factories/trade.ts';
import { createCompEntry } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const SPECIAL_TEXT = '=Té  <緑茶> & &amp; "_x0041_" 😀\r\nsecond\tline';

const server = setUpTestServer();
const clients = {};

/** Creates records that share names, have no natural key, or are archived, voided or negative. */
async function createRecords(owner, branch) {
  const branchId = branch.id;
  const department = await owner.callRoute('createDepartment', { body: { name: 'Sales', branchId } });
  const member = await inviteMember(owner, { name: 'Lee; Sam', branchIds: [branchId], departmentId: department.id });
  const formerMember = await inviteMember(owner, { name: member.name, branchIds: [branchId] });
  await owner.callRoute('revokeInvitation', { params: { memberId: formerMember.id } });
  const pos = await createPos(owner, { branchId, memberIds: [member.id] });
  await createAllocatedAsset(owner, member, { branchId });
  await createCompEntry(owner, member);
  await createCompEntry(owner, member);
  const voidedEntry = await createCompEntry(owner, member, { kind: 'advance', method: 'bank', note: SPECIAL_TEXT });
  await owner.callRoute('voidCompEntry', { params: { id: voidedEntry.id }, body: { reason: 'Wrong' } });

  const product = await createProduct(owner, {
    name: SPECIAL_TEXT,
    basePriceMinor: 115,
    taxRatePercent: 0.0725,
    barcode: `00${branchId.replace(/\D/g, '')}`,
  });
  const kit = await createProduct(owner, { sku: `KIT  ${branchId}` });
  await owner.callRoute('setBom', {
    params: { id: kit.id },
    body: { lines: [{ componentId: product.id, qty: 1.234 }] },
  });
  const lines = [{ qty: 5, unitPriceMinor: 199 }, { qty: -1 }].map((line) => ({
    ...line,
    productId: product.id,
    reason: 'Count',
  }));
  await postStockDoc(owner, { type: 'adjustment', isOpening: true, toWarehouseId: pos.warehouseId, lines });

  const customer = await createContact(owner, { name: 'Total', branchId, phone: '+49 30 1', creditLimitMinor: 0 });
  const supplier = await createContact(owner, { type: 'supplier', name: SPECIAL_TEXT });
  for (const { id: contactId } of [customer, supplier]) {
    await owner.callRoute('createBalanceAdjustment', {
      body: { contactId, branchId, kind: 'opening', amountMinor: -1250 },
    });
  }
  await createPriceRule(owner, { productId: product.id, scopeId: customer.id });
  await createPriceRule(owner, { productId: product.id, scopeId: customer.id, priceMinor: 700 });
  await createPriceRule(owner, { productId: kit.id, scope: 'agent', scopeId: member.id, validTo: '2026-02-01' });
}

async function countRecordChanges() {
  return (await server.pool.query(`select count(*) from audit_events where entity <> 'imports'`)).rows[0].count;
}

beforeAll(async () => {
  const { owner, company } = await createTestCompany(server, { financialMode: true });
  const parent = await createBranch(owner, { name: 'North' });
  const child = await createBranch(owner, { name: 'North', parentId: parent.id });
  await createRecords(owner, parent);
  await createRecords(owner, child);
  const manager = await createMember(server, company, { role: 'manager', branchIds: [child.id] });
  Object.assign(clients, { owner, manager: manager.client });
});

describe.each([
  ['owner', Object.keys(IMPORT_ENTITIES)],
  ['manager', ['people', 'suppliers', 'products']],
])('for the %s', (role, entities) => {
  test.each(entities)('an export of %s that is imported again changes nothing', async (entity) => {
    const bytes = await exportWorkbook(server, clients[role], entity);
    const changeCount = await countRecordChanges();

    const result = await importWorkbook(server, clients[role], entity, bytes);

    expect({ ...result, changeCount: await countRecordChanges() }).toMatchObject({
      rowErrors: [],
      unchangedCount: readRecords(bytes).length,
      changeCount,
    });
  });
});

test.each(Object.keys(IMPORT_ENTITIES))('each header of the %s template matches its own column', async (entity) => {
  const download = await clients.owner.callRoute('getImportTemplate', { params: { entity } });
  const { Sheets, SheetNames } = parseWorkbook(await downloadWorkbook(server, download));
  const [headers] = XLSX.utils.sheet_to_json(Sheets[SheetNames[0]], { header: 1 });

  const { columns } = await previewWorkbook(server, clients.owner, entity, [headers, ['Example']]);

  expect(columns.filter(({ key }) => key !== 'id').map((column) => column.sheetColumnIndex)).toEqual([
    ...headers.keys(),
  ]);
});

test('the ID matches before the SKU, so an edited export changes a SKU', async () => {
  const { owner } = await createTestCompany(server);
  const product = await createProduct(owner, { sku: 'OLD' });

  await importWorkbook(server, owner, 'products', [
    ['SKU', 'ID'],
    ['NEW', product.id],
  ]);

  expect((await owner.callRoute('listProducts')).items).toEqual([{ ...product, sku: 'NEW' }]);
});
