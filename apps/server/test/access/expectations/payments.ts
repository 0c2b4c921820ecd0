import { ALLOWED, bindRecord, buildManagerCase, FOR_ANY_ROLE, FOR_MANAGERS_AND_ACCOUNTANTS } from '../cases.ts';

export { createTradeFixtures as createFixtures } from '../trade-fixtures.ts';

function buildPaymentInput(contact, fields) {
  return { body: { contactId: contact.id, direction: 'in', method: 'cash', amountMinor: 1, ...fields } };
}

function buildAdjustmentInput(contact, branch) {
  return { body: { contactId: contact.id, branchId: branch.id, kind: 'opening', amountMinor: 1 } };
}

export const expectations = {
  listPayments: ALLOWED,
  getPayment: { ...FOR_ANY_ROLE, buildInput: bindRecord('payment') },
  createPayment: {
    ...FOR_ANY_ROLE,
    buildInput: ({ customer }) => buildPaymentInput(customer),
    extraCases: [
      buildManagerCase('every id in scope', 200, ({ sharedCustomer, otherPos }) =>
        buildPaymentInput(sharedCustomer, { posId: otherPos.id }),
      ),
      buildManagerCase('branchId out of scope', 404, ({ sharedCustomer, branch }) =>
        buildPaymentInput(sharedCustomer, { branchId: branch.id }),
      ),
      buildManagerCase('docId out of scope', 404, ({ sharedCustomer, sale }) =>
        buildPaymentInput(sharedCustomer, { docId: sale.id }),
      ),
      buildManagerCase('posId out of scope', 404, ({ sharedCustomer, pos }) =>
        buildPaymentInput(sharedCustomer, { posId: pos.id }),
      ),
    ],
  },
  voidPayment: { ...FOR_MANAGERS_AND_ACCOUNTANTS, owner: 409, buildInput: bindRecord('payment', { reason: 'Error' }) },
  getBalanceAdjustment: { ...FOR_MANAGERS_AND_ACCOUNTANTS, buildInput: bindRecord('adjustment') },
  createBalanceAdjustment: {
    ...FOR_MANAGERS_AND_ACCOUNTANTS,
    buildInput: ({ sharedCustomer, branch }) => buildAdjustmentInput(sharedCustomer, branch),
    extraCases: [
      buildManagerCase('contactId out of scope', 404, ({ customer, otherBranch }) =>
        buildAdjustmentInput(customer, otherBranch),
      ),
    ],
  },
  // The accountant's request runs first, so the Owner finds the record already voided. The same holds for voidPayment.
  voidBalanceAdjustment: {
    ...FOR_MANAGERS_AND_ACCOUNTANTS,
    owner: 409,
    buildInput: bindRecord('adjustment', { reason: 'Error' }),
  },
  getDailySummary: { ...FOR_ANY_ROLE, buildInput: bindRecord('pos') },
};
