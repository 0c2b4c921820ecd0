import { SETTLING_DIRECTIONS } from '@company-manager/contract';
import { COMP_ENTRY_KINDS } from '@company-manager/domain';
import { randomUUID } from 'node:crypto';
import { generateDate, PAYMENT_METHODS, pickRecord, sendOperation } from './simulated-company.ts';

const VOID_BODY = { reason: 'Entered in error' };

/** Calls `create<entityName>` with a random date, amount and method, and records the result for `void<entityName>`. */
async function createRecord(company, entityName, fields) {
  const { random } = company;
  const { id } = await sendOperation(company, `create${entityName}`, {
    body: {
      id: randomUUID(),
      date: generateDate(company),
      amountMinor: random.generateInteger(1, 3000),
      method: random.pickItem(PAYMENT_METHODS),
      ...fields,
    },
  });
  company.voidableRecords.push({ routeName: `void${entityName}`, id });
}

function pickContactAndBranch({ random, customers, suppliers, posUnits }) {
  return { contactId: random.pickItem([...customers, ...suppliers]).id, branchId: random.pickItem(posUnits).branchId };
}

export function createUnlinkedPayment(company) {
  return createRecord(company, 'Payment', {
    ...pickContactAndBranch(company),
    direction: company.random.pickItem(['in', 'out']),
  });
}

export function createLinkedPayment(company) {
  const doc = pickRecord(
    company,
    company.docs,
    ({ status, contactId, originalDocId, payments }) =>
      status === 'posted' && contactId && !originalDocId && payments.length === 0,
  );
  return createRecord(company, 'Payment', {
    docId: doc.id,
    contactId: doc.contactId,
    direction: SETTLING_DIRECTIONS[doc.type === 'sale' ? 'customer' : 'supplier'],
    amountMinor: company.random.generateInteger(1, Math.ceil((doc.totalMinor + 1) / 2)),
  });
}

export function createBalanceAdjustment(company, kind) {
  return createRecord(company, 'BalanceAdjustment', { ...pickContactAndBranch(company), kind });
}

export function createCompEntry(company) {
  const { random, members } = company;
  return createRecord(company, 'CompEntry', {
    memberId: random.pickItem(members).id,
    kind: random.pickItem(COMP_ENTRY_KINDS),
  });
}

export async function voidRecord(company, routeName) {
  const record = pickRecord(company, company.voidableRecords, (item) => item.routeName === routeName && !item.isVoided);
  record.isVoided = true;
  await sendOperation(company, routeName, { params: { id: record.id }, body: VOID_BODY });
}

/** Voids a payment that was created with its document, and leaves the document as it is. */
export async function voidDocPayment(company) {
  const doc = pickRecord(
    company,
    company.docs,
    ({ contactId, payments }) => contactId && payments.length === 1 && payments[0].status === 'posted',
  );
  const [payment] = doc.payments;
  Object.assign(payment, await sendOperation(company, 'voidPayment', { params: { id: payment.id }, body: VOID_BODY }));
}
