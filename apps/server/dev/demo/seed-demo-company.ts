import type { Services } from '#platform/context.ts';
import { closeDatabases, openDatabases } from '#platform/database/connection.ts';
import { randomUUID } from 'node:crypto';
import { createServer } from '../../src/create-server.ts';
import { ApiClient, createInjectTransport } from '../api-client.ts';
import { RecordingMailer, signInByEmail } from '../recording-mailer.ts';

export const DEMO_OWNER_EMAIL = 'owner@demo.example';

const DEMO_PRODUCTS = [
  { sku: 'ESP-1K', name: 'Espresso blend', unit: 'kg', basePriceMinor: 2490, costMinor: 1150, taxRatePercent: 7 },
  { sku: 'ETH-250', name: 'Ethiopia Guji 250 g', unit: 'bag', basePriceMinor: 1150, costMinor: 520, taxRatePercent: 7 },
  { sku: 'FLT-100', name: 'Paper filters', unit: 'box', basePriceMinor: 450, costMinor: 160, taxRatePercent: 19 },
  { sku: 'MUG-01', name: 'Stoneware mug', unit: 'piece', basePriceMinor: 1400, costMinor: 540, taxRatePercent: 19 },
];

async function createDemoRecords(owner: ApiClient): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  await owner.callRoute('createCompany', {
    body: {
      name: 'Demo Coffee Traders',
      currency: 'EUR',
      fiscalStart: '2026-01-01',
      timeZone,
      ownerName: 'Olivia Hart',
    },
  });
  await owner.callRoute('updateCompany', { body: { pricesIncludeTax: true } });
  await owner.callRoute('setFinancialMode', { body: { financialMode: true } });
  const branch = await owner.callRoute('createBranch', { body: { name: 'Harbour' } });
  const pos = await owner.callRoute('createPosUnit', { body: { branchId: branch.id, name: 'Harbour shop' } });
  const supplier = await owner.callRoute('createContact', { body: { type: 'supplier', name: 'Highland Importers' } });
  const products = await Promise.all(DEMO_PRODUCTS.map((body) => owner.callRoute('createProduct', { body })));

  const id = randomUUID();
  const lines = products.map((product) => ({ productId: product.id, qty: 40 }));
  await owner.callRoute('createStockDoc', {
    body: { id, type: 'purchase', contactId: supplier.id, toWarehouseId: pos.warehouseId, lines },
  });
  await owner.callRoute('postStockDoc', { params: { id } });
}

/** Creates the demo company through the API, unless its Owner already has a company. */
export async function seedDemoCompany(services: Services): Promise<void> {
  const mailer = new RecordingMailer();
  await using resources = new AsyncDisposableStack();
  const databases = resources.adopt(openDatabases(services.config.DATABASE_URL, services.logger), closeDatabases);
  if (
    await databases.database.selectFrom('members').select('id').where('email', '=', DEMO_OWNER_EMAIL).executeTakeFirst()
  ) {
    return;
  }
  await using server = await createServer({ ...databases, services: { ...services, mailer } });
  await createDemoRecords(await signInByEmail(new ApiClient(createInjectTransport(server)), mailer, DEMO_OWNER_EMAIL));
}
