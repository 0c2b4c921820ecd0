import { isApiError } from '@company-manager/contract';
import type { SecureStorage } from '../device/adapters';
import type { ApiClient } from './client';

const STORAGE_KEY = 'pending-revocation';

interface Revocation {
  serverUrl: string;
  token: string | null;
}

/** Remembers the token of a sign-out until the server has revoked it, because signing out works offline. */
export class PendingRevocation {
  private readonly secureStorage: SecureStorage;
  private readonly api: ApiClient;

  constructor(secureStorage: SecureStorage, api: ApiClient) {
    this.secureStorage = secureStorage;
    this.api = api;
  }

  storeRevocation(revocation: Revocation): Promise<void> {
    return this.secureStorage.setItem(STORAGE_KEY, JSON.stringify(revocation));
  }

  /** Sends the stored revocation if it belongs to `serverUrl`. After a failure it stays stored for the next call. */
  async sendRevocation(serverUrl: string): Promise<void> {
    const revocation = JSON.parse((await this.secureStorage.getItem(STORAGE_KEY)) ?? 'null') as Revocation | null;
    if (revocation?.serverUrl !== serverUrl) {
      return;
    }
    const isRevoked = await this.api.callRoute('signOut', {}, revocation).then(
      () => true,
      (error: unknown) => isApiError(error, 'unauthenticated'),
    );
    if (isRevoked) {
      await this.secureStorage.deleteItem(STORAGE_KEY);
    }
  }
}
