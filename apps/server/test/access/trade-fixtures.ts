import { inviteMember } from '../factories/companies.ts';
import {
  buildCashSale,
  createContact,
  createPayment,
  createPos,
  createPriceRule,
  createProduct,
  postPurchase,
} from '../factories/trade.ts';
import { PRIVATE_MARKER } from './scenario.ts';

export async function createTradeFixtures({ owner, branch, otherBranch }) {
  const privateFields = { name: PRIVATE_MARKER, branchId: branch.id };
  const product = await createProduct(owner);
  const kit = await createProduct(owner);
  await owner.callRoute('setBom', { params: { id: kit.id }, body: { lines: [{ componentId: product.id, qty: 1 }] } });
  const agent = await inviteMember(owner, { name: PRIVATE_MARKER, role: 'agent', branchIds: [branch.id] });
  const pos = await createPos(owner, { ...privateFields, memberIds: [agent.id] });
  const customer = await createContact(owner, privateFields);
  const supplier = await createContact(owner, { ...privateFields, type: 'supplier' });
  const contactId = customer.id;
  const purchaseBody = {
    type: 'purchase',
    toWarehouseId: pos.warehouseId,
    contactId: supplier.id,
    lines: [{ productId: product.id, qty: 1 }],
  };
  return {
    agent,
    pos,
    customer,
    supplier,
    purchaseBody,
    warehouse: { id: pos.warehouseId },
    purchase: await postPurchase(owner, { pos, product, qty: 5, contactId: supplier.id }),
    draft: await owner.callRoute('createStockDoc', { body: purchaseBody }),
    sale: await owner.callRoute('createSale', buildCashSale({ pos, product, contactId, paidMinor: 0 })),
    payment: await createPayment(owner, { contactId, amountMinor: 100 }),
    adjustment: await owner.callRoute('createBalanceAdjustment', {
      body: { contactId, kind: 'opening', amountMinor: 100 },
    }),
    note: await owner.callRoute('createContactNote', { params: { id: contactId }, body: { note: PRIVATE_MARKER } }),
    customerRule: await createPriceRule(owner, { productId: product.id, scopeId: contactId }),
    agentRule: await createPriceRule(owner, { productId: product.id, scope: 'agent', scopeId: agent.id }),
    shared: {
      product,
      kit,
      otherPos: await createPos(owner, { branchId: otherBranch.id }),
      sharedCustomer: await createContact(owner),
    },
  };
}
