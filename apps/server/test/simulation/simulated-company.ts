import { addDays } from '@company-manager/domain';
import { createBranch, createTestCompany, inviteMember } from '../factories/companies.ts';
import { createContact, createPos, createProduct } from '../factories/trade.ts';
import { SeededRandom } from './seeded-random.ts';

export const FISCAL_YEAR_START = '2026-04-01';
export const MAX_BACKDATING_DAYS = 6;
export const PAYMENT_METHODS = ['cash', 'card', 'bank'];

const PRODUCTS = [
  { name: 'Gift', basePriceMinor: 1295, taxRatePercent: 19 },
  { name: 'Beans', basePriceMinor: 1899, taxRatePercent: 7 },
  { name: 'Tin', basePriceMinor: 249, taxRatePercent: 8.875 },
  { name: 'Sample', basePriceMinor: 0, taxRatePercent: 0 },
  { name: 'Filter', basePriceMinor: 3, taxRatePercent: 0 },
];

/** The server answered 409: a business rule, such as a shortage, refused the operation. */
export class RejectedOperationError extends Error {}

/** Creates the master data and the state that operations read and extend. An `isAlwaysOn` company skips mode switches. */
export async function createSimulatedCompany(server, { seed, isAlwaysOn }) {
  const random = new SeededRandom(seed);
  const { owner, company } = await createTestCompany(server, {
    financialMode: isAlwaysOn,
    fiscalStart: FISCAL_YEAR_START,
    pricesIncludeTax: random.generateBoolean(),
  });
  const north = await createBranch(owner, { name: 'North' });
  const south = await createBranch(owner, { name: 'South' });
  const kiosk = await createBranch(owner, { name: 'Kiosk', parentId: south.id });
  const posUnits = [];
  for (const branch of [north, north, south, kiosk]) {
    posUnits.push(await createPos(owner, { branchId: branch.id }));
  }
  const products = await Promise.all(PRODUCTS.map((product) => createProduct(owner, product)));
  const [gift, beans, tin] = products;
  const lines = [
    { componentId: beans.id, qty: 0.255 },
    { componentId: tin.id, qty: 1 },
  ];
  await owner.callRoute('setBom', { params: { id: gift.id }, body: { lines } });
  const createContacts = (type) => Promise.all(['A', 'B', 'C'].map((name) => createContact(owner, { type, name })));

  return {
    ...company,
    server,
    owner,
    random,
    isAlwaysOn,
    posUnits,
    products,
    manufacturedProduct: gift,
    customers: await createContacts('customer'),
    suppliers: await createContacts('supplier'),
    members: [await inviteMember(owner, { branchIds: [south.id] }), await inviteMember(owner)],
    /** The mode of the company that switches. Both companies track it, so that they draw the same random numbers. */
    isModeOn: false,
    docs: [],
    /** The `{ routeName, id }` of each payment, balance adjustment and compensation entry that can be voided. */
    voidableRecords: [],
    manualEntries: [],
    lastCreation: undefined,
    reconciliations: [],
    outcomes: [],
  };
}

/** Returns the body of a successful response. Any failure other than a business rule ends the simulation. */
export async function sendOperation(company, routeName, input) {
  const { status, body } = await company.owner.sendRequest(routeName, input);
  if (status === 409) {
    throw new RejectedOperationError(body.error);
  }
  if (status !== 200) {
    throw new Error(
      `${routeName} responded with status ${status} to ${JSON.stringify(input)}: ${JSON.stringify(body)}`,
    );
  }
  // A manual entry cannot be retried once the mode is off.
  if (input.body?.id && routeName !== 'createJournalEntry') {
    company.lastCreation = { routeName, input };
  }
  return body;
}

export function getToday({ server }) {
  return server.clock.getTime().toISOString().slice(0, 10);
}

/** Returns today, or for one operation in five an earlier date. */
export function generateDate(company) {
  const { random } = company;
  return addDays(getToday(company), random.generateBoolean(20) ? -random.generateInteger(1, MAX_BACKDATING_DAYS) : 0);
}

/** Returns one of the latest records that match `predicate`, or sometimes an older one. */
export function pickRecord({ random }, records, predicate = () => true) {
  const candidates = (random.generateBoolean(80) ? records.slice(-60) : records).filter(predicate);
  if (candidates.length === 0) {
    throw new RejectedOperationError('no_candidate');
  }
  return random.pickItem(candidates);
}
