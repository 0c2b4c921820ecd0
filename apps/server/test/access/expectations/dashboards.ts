import { DASHBOARD_KEYS } from '@company-manager/contract';
import { createAsset } from '../../factories/assets.ts';
import { createMember } from '../../factories/companies.ts';
import { buildCashSale, createContact, createPos, createProduct, postPurchase } from '../../factories/trade.ts';
import { createCompEntry, startShift } from '../../factories/workforce.ts';
import { ALLOWED } from '../cases.ts';
import { PRIVATE_MARKER } from '../scenario.ts';

const FORBIDDEN_KEYS_BY_CALLER = {
  otherOwner: [],
  otherManager: ['finance'],
  accountant: ['attendance', 'location'],
  employee: ['purchases', 'stock', 'pos', 'customers', 'suppliers', 'location', 'assets', 'finance'],
};

export async function createFixtures({ server, company, owner, branch }) {
  const privateFields = { name: PRIVATE_MARKER, branchId: branch.id };
  const pos = await createPos(owner, privateFields);
  const product = await createProduct(owner);
  const supplier = await createContact(owner, { ...privateFields, type: 'supplier' });
  const customer = await createContact(owner, privateFields);
  await postPurchase(owner, { pos, product, qty: 1, contactId: supplier.id });
  await owner.callRoute('createSale', buildCashSale({ pos, product, contactId: customer.id }));
  const { client, member } = await createMember(server, company, {
    role: 'agent',
    name: PRIVATE_MARKER,
    branchIds: [branch.id],
  });
  await createCompEntry(owner, member);
  const asset = await createAsset(owner, privateFields);
  return { pos, product, supplier, customer, member, asset, shift: await startShift(client) };
}

function buildBranchCases(params) {
  return ['otherOwner', 'otherManager'].map((caller) => ({
    name: 'branch outside the scope',
    caller,
    status: 404,
    buildInput: ({ branch }) => ({ params, query: { branch: branch.id } }),
  }));
}

const dashboardCases = Object.entries(FORBIDDEN_KEYS_BY_CALLER).flatMap(([caller, forbiddenKeys]) =>
  DASHBOARD_KEYS.map((key) => ({
    name: `${key} dashboard`,
    caller,
    status: forbiddenKeys.includes(key) ? 403 : 200,
    buildInput: () => ({ params: { key } }),
  })),
);

export const expectations = {
  listDashboards: { ...ALLOWED, extraCases: buildBranchCases({}) },
  getDashboard: {
    ...ALLOWED,
    buildInput: () => ({ params: { key: 'sales' } }),
    extraCases: [...buildBranchCases({ key: 'sales' }), ...dashboardCases],
  },
};
