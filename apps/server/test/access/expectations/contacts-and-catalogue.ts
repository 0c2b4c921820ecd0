import {
  ALLOWED,
  bindRecord,
  buildManagerCase,
  FOR_ANY_ROLE,
  FOR_MANAGERS,
  FOR_MANAGERS_AND_ACCOUNTANTS,
} from '../cases.ts';

export { createTradeFixtures as createFixtures } from '../trade-fixtures.ts';

const PRODUCT_READ = { ...FOR_MANAGERS_AND_ACCOUNTANTS, otherManager: 200 };
const PRODUCT_WRITE = { ...FOR_MANAGERS, otherManager: 403 };

function buildRuleInput(product, scope, { id: scopeId }) {
  return { body: { productId: product.id, scope, scopeId, priceMinor: 1, validFrom: '2026-01-01' } };
}

export const expectations = {
  listContacts: ALLOWED,
  getContact: { ...FOR_ANY_ROLE, buildInput: bindRecord('customer') },
  createContact: {
    ...FOR_MANAGERS,
    employee: 404,
    buildInput: ({ branch }) => ({ body: { type: 'customer', name: 'Luna', branchId: branch.id } }),
  },
  updateContact: { ...FOR_MANAGERS, buildInput: bindRecord('customer', {}) },
  getContactAgeing: { ...FOR_MANAGERS_AND_ACCOUNTANTS, buildInput: bindRecord('customer') },
  getContactStatement: { ...FOR_MANAGERS_AND_ACCOUNTANTS, buildInput: bindRecord('customer') },
  listContactActivity: { ...FOR_MANAGERS_AND_ACCOUNTANTS, buildInput: bindRecord('customer') },
  createContactNote: { ...FOR_MANAGERS, buildInput: bindRecord('customer', { note: 'Called' }) },
  deleteContactNote: { ...FOR_MANAGERS, buildInput: bindRecord('note') },
  listProducts: { ...ALLOWED, employee: 403 },
  getProduct: { ...PRODUCT_READ, buildInput: bindRecord('product') },
  createProduct: {
    ...ALLOWED,
    employee: 403,
    accountant: 403,
    buildInput: () => ({ body: { sku: crypto.randomUUID(), name: 'Nut', unit: 'piece', basePriceMinor: 1 } }),
  },
  updateProduct: { ...PRODUCT_WRITE, buildInput: bindRecord('product', {}) },
  getBom: { ...PRODUCT_READ, buildInput: bindRecord('kit') },
  setBom: {
    ...PRODUCT_WRITE,
    buildInput: ({ kit, product }) => ({
      params: { id: kit.id },
      body: { lines: [{ componentId: product.id, qty: 2 }] },
    }),
  },
  listPriceRules: { ...ALLOWED, employee: 403 },
  getPriceRule: { ...FOR_MANAGERS_AND_ACCOUNTANTS, buildInput: bindRecord('agentRule') },
  createPriceRule: {
    ...FOR_MANAGERS,
    buildInput: ({ product, customer }) => buildRuleInput(product, 'customer', customer),
    extraCases: [
      buildManagerCase('agent out of scope', 404, ({ product, agent }) => buildRuleInput(product, 'agent', agent)),
    ],
  },
  updatePriceRule: { ...FOR_MANAGERS, buildInput: bindRecord('customerRule', {}) },
  deletePriceRule: { ...FOR_MANAGERS, buildInput: bindRecord('customerRule') },
};
