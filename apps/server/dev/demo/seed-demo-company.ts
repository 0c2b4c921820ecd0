import type { Services } from '#platform/context.ts';
import { closeDatabases, openDatabases } from '#platform/database/connection.ts';
import { addDays, getBusinessDate, MINUTE_MS } from '@company-manager/domain';
import { createServer } from '../../src/create-server.ts';
import { ApiClient, createInjectTransport } from '../api-client.ts';
import { RecordingMailer, signInByEmail } from '../recording-mailer.ts';
import { buildSeedDatabaseUrl, resetAuditTime, setAuditTime } from './audit-time.ts';
import { createDocuments } from './create-documents.ts';
import { createOrganisation, type DemoCompany, type DemoShop } from './create-organisation.ts';
import { DEMO_OWNER_EMAIL } from './demo-data.ts';
import type { DemoDay } from './demo-day.ts';
import { createPriceRules, simulateSales, simulateStockCorrections, simulateWeeklyTrade } from './simulate-trade.ts';
import { simulateMonthlyStaffRecords, simulateShift, simulateWeeklyAssetUsage } from './simulate-workforce.ts';

const PAST_DAY_COUNT = 94;
const HOUR_MS = 60 * MINUTE_MS;

/** Shops open from 9 to 17, local time. Today they opened 3 hours ago, so that people are on shift at any hour. */
function buildDay(startDate: string, index: number, now: Date): DemoDay {
  const date = addDays(startDate, index);
  const isToday = index === PAST_DAY_COUNT;
  const closingTimeMs = isToday ? now.getTime() : Date.parse(`${date}T17:00`);
  return { index, date, isToday, closingTimeMs, openingTimeMs: closingTimeMs - (isToday ? 3 : 8) * HOUR_MS };
}

/** Posts a manual entry between Bank and the account named `memo`. A positive amount debits Bank. */
async function postBankEntry(
  owner: ApiClient,
  entry: { branchId: string; date: string; memo: string },
  amountMinor: number,
): Promise<void> {
  const { items: accounts } = await owner.callRoute('listAccounts');
  const lines = accounts
    .filter((account) => account.name === entry.memo || account.systemKey === 'bank')
    .map(({ id: accountId, systemKey }) => {
      const debitMinor = systemKey === 'bank' ? amountMinor : -amountMinor;
      return { accountId, debitMinor: Math.max(debitMinor, 0), creditMinor: Math.max(-debitMinor, 0) };
    });
  await owner.callRoute('createJournalEntry', { body: { ...entry, lines } });
}

async function simulateShopDay(company: DemoCompany, shop: DemoShop, day: DemoDay): Promise<void> {
  const entry = { branchId: shop.pos.branchId, date: day.date };
  if (day.index === 0) {
    await postBankEntry(company.owner, { ...entry, memo: 'Capital' }, 3_000_000);
  }
  if (day.index % 7 === 0) {
    await simulateWeeklyTrade(company, shop);
    await simulateWeeklyAssetUsage(company.owner, shop, day);
  }
  const isSunday = new Date(day.date).getUTCDay() === 0;
  if (!isSunday || day.isToday) {
    await simulateShift(shop, day);
    await simulateSales(company, shop, day);
  }
  if (day.index % 30 === 25) {
    await simulateMonthlyStaffRecords(company.owner, shop, day);
    await postBankEntry(company.owner, { ...entry, memo: 'Rent' }, -120_000);
  }
}

/** Creates the demo company through the API, on a clock that runs from three months ago to now. It runs only once. */
export async function seedDemoCompany(services: Services): Promise<void> {
  await using resources = new AsyncDisposableStack();
  const databaseUrl = buildSeedDatabaseUrl(services.config.DATABASE_URL);
  const databases = resources.adopt(openDatabases(databaseUrl, services.logger), closeDatabases);
  resources.defer(() => resetAuditTime(databases.database));
  const demoOwners = databases.database.selectFrom('members').select('id').where('email', '=', DEMO_OWNER_EMAIL);
  if (await demoOwners.executeTakeFirst()) {
    return;
  }

  const now = services.getCurrentTime();
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const today = getBusinessDate(now, timeZone);
  const startDate = addDays(today, -PAST_DAY_COUNT);
  const startTime = new Date(`${startDate}T07:00`);
  let simulatedTime = startTime;
  const mailer = new RecordingMailer();
  await using server = await createServer({
    ...databases,
    services: { ...services, mailer, getCurrentTime: () => simulatedTime },
  });

  // A token that is issued at the end of the period is valid throughout it.
  async function signIn(email: string): Promise<ApiClient> {
    simulatedTime = now;
    const client = await signInByEmail(new ApiClient(createInjectTransport(server)), mailer, email);
    simulatedTime = startTime;
    return client;
  }

  await setAuditTime(databases.database, startTime);
  const company = await createOrganisation(signIn, startDate, timeZone);
  await createPriceRules(company, startDate);
  for (let index = 0; index <= PAST_DAY_COUNT; index++) {
    const day = buildDay(startDate, index, now);
    simulatedTime = new Date(day.closingTimeMs);
    await setAuditTime(databases.database, simulatedTime);
    await Promise.all(company.shops.map((shop) => simulateShopDay(company, shop, day)));
  }
  await simulateStockCorrections(company);
  await createDocuments(server, company, today);
}
