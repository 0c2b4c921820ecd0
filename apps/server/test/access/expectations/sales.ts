import { inviteMember } from '../../factories/companies.ts';
import { buildCashSale, createContact, createPos, createProduct, postPurchase } from '../../factories/trade.ts';
import { ALLOWED, buildManagerCase } from '../cases.ts';
import { PRIVATE_MARKER } from '../scenario.ts';

export async function createFixtures({ owner, branch, otherBranch }) {
  const pos = await createPos(owner, { name: PRIVATE_MARKER, branchId: branch.id });
  const otherPos = await createPos(owner, { branchId: otherBranch.id });
  const product = await createProduct(owner);
  await postPurchase(owner, { pos, product, qty: 5 });
  await postPurchase(owner, { pos: otherPos, product, qty: 5 });
  return {
    pos,
    warehouse: { id: pos.warehouseId },
    sale: await owner.callRoute('createSale', buildCashSale({ pos, product })),
    customer: await createContact(owner, { name: PRIVATE_MARKER, branchId: branch.id }),
    agent: await inviteMember(owner, { name: PRIVATE_MARKER, branchIds: [branch.id] }),
    shared: { product, otherPos },
  };
}

/** A sale at the manager's own POS, with the fields from `buildFields`. */
function buildManagerSaleCase(name, status, buildFields) {
  const buildInput = (fixtures) =>
    buildCashSale({ pos: fixtures.otherPos, product: fixtures.product, ...buildFields(fixtures) });
  return buildManagerCase(name, status, buildInput);
}

export const expectations = {
  createSale: {
    otherOwner: 404,
    otherManager: 404,
    employee: 404,
    accountant: 403,
    buildInput: ({ pos, product }) => buildCashSale({ pos, product }),
    extraCases: [
      buildManagerSaleCase('every id in scope', 200, () => ({})),
      buildManagerSaleCase('contactId out of scope', 404, ({ customer }) => ({ contactId: customer.id })),
      buildManagerSaleCase('agentId out of scope', 404, ({ agent }) => ({ agentId: agent.id })),
      buildManagerSaleCase('queued sale with posId out of scope', 404, ({ pos }) => ({ pos, isOffline: true })),
      buildManagerSaleCase("id of another branch's sale", 409, ({ sale }) => ({ id: sale.id })),
    ],
  },
  getSaleDataChanges: { ...ALLOWED, accountant: 403 },
};
