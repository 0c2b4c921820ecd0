import type { ApiClient } from '../api/client';
import { Session } from '../api/session';
import type { DeviceAdapters } from '../device/adapters';
import { CommandQueue } from '../offline/command-queue';
import { createConnectivityStore, type ConnectivityStore } from '../offline/connectivity';
import { LocalDatabase } from '../offline/local-database';
import { SaleDataCache } from '../offline/sale-data-cache';
import { createSynchroniser, type Synchroniser } from '../offline/synchroniser';
import { ShiftClock } from './clock/shift-clock';

/** The app's long-lived objects. None of them needs React, so a background task can use them too. */
export interface AppServices {
  adapters: DeviceAdapters;
  database: LocalDatabase;
  connectivity: ConnectivityStore;
  session: Session;
  api: ApiClient;
  commandQueue: CommandQueue;
  saleDataCache: SaleDataCache;
  synchroniser: Synchroniser;
  shiftClock: ShiftClock;
}

async function createAppServices(adapters: DeviceAdapters): Promise<AppServices> {
  const database = new LocalDatabase(await adapters.openDatabase());
  await database.applyMigrations();

  const connectivity = createConnectivityStore();
  const session = new Session(adapters, database, connectivity);
  await session.restoreSession();
  const saleDataCache = new SaleDataCache(database, session);
  await saleDataCache.restoreState();
  const commandQueue = new CommandQueue(database, session, connectivity, saleDataCache);
  const synchroniser = createSynchroniser({
    session,
    commandQueue,
    saleDataCache,
    connectivity,
    network: adapters.network,
  });
  const shiftClock = new ShiftClock({ adapters, database, session, commandQueue });
  await shiftClock.storage.restoreState();
  return {
    adapters,
    database,
    connectivity,
    session,
    api: session.api,
    commandQueue,
    saleDataCache,
    synchroniser,
    shiftClock,
  };
}

const servicesByAdapters = new WeakMap<DeviceAdapters, Promise<AppServices>>();

/** Returns the one set of services for `adapters`. After a failure, the next call tries again. */
export function getAppServices(adapters: DeviceAdapters): Promise<AppServices> {
  let services = servicesByAdapters.get(adapters);
  if (!services) {
    services = createAppServices(adapters);
    servicesByAdapters.set(adapters, services);
    services.catch(() => servicesByAdapters.delete(adapters));
  }
  return services;
}
