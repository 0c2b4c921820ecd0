import type { CurrentUser, Membership } from '@company-manager/contract';
import { DAY_MS } from '@company-manager/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceAdapters, SecureStorage } from '../device/adapters';
import { coalesceCalls } from '../offline/coalesce-calls';
import type { ConnectivityStore } from '../offline/connectivity';
import type { LocalDatabase } from '../offline/local-database';
import { createApiClient, type ApiClient } from './client';
import { PendingRevocation } from './pending-revocation';

const TOKEN_KEY = 'session-token';
const SESSION_SETTING = 'session';

export interface SessionState {
  serverUrl: string;
  token: string | null;
  tokenIssuedAtMs: number;
  /** The latest response of `GET /me`, so that the app can start offline. */
  user: CurrentUser | null;
  companyId: string | null;
}

export function selectMembership({
  user,
  companyId,
}: Pick<SessionState, 'user' | 'companyId'>): Membership | undefined {
  return user?.memberships.find((membership) => membership.companyId === companyId);
}

/** The signed-in user and their API client. The token is in secure storage, and the rest in SQLite. */
export class Session {
  readonly store: StoreApi<SessionState>;
  readonly api: ApiClient;
  private readonly database: LocalDatabase;
  private readonly secureStorage: SecureStorage;
  private readonly pendingRevocation: PendingRevocation;

  constructor(adapters: DeviceAdapters, database: LocalDatabase, connectivity: ConnectivityStore) {
    this.database = database;
    this.secureStorage = adapters.secureStorage;
    this.store = createStore<SessionState>(() => ({
      serverUrl: adapters.defaultServerUrl.replace(/\/+$/, ''),
      token: null,
      tokenIssuedAtMs: 0,
      user: null,
      companyId: null,
    }));
    this.api = createApiClient({
      connectivity,
      getCredentials: this.store.getState,
      onAccessRefused: () => void Promise.allSettled([this.refreshSession()]),
      // A late 401 for an earlier token must not end the current session.
      onTokenRefused: async (token) => (token === this.store.getState().token ? this.clearSession() : undefined),
    });
    this.pendingRevocation = new PendingRevocation(adapters.secureStorage, this.api);
  }

  async restoreSession(): Promise<void> {
    const storedState = await this.database.getSetting<Omit<SessionState, 'token'>>(SESSION_SETTING);
    if (!storedState) {
      // The iOS keychain outlives the installation that wrote to it.
      await this.secureStorage.deleteItem(TOKEN_KEY);
      return;
    }
    const token = storedState.user && (await this.secureStorage.getItem(TOKEN_KEY));
    this.store.setState({ ...storedState, token, user: token ? storedState.user : null });
  }

  setServerUrl(serverUrl: string): Promise<void> {
    return this.saveState({ serverUrl });
  }

  async signIn(token: string): Promise<void> {
    const user = await this.api.callRoute('getCurrentUser', {}, { token });
    await this.saveToken(token);
    await this.saveUser(user);
  }

  selectCompany(companyId: string): Promise<void> {
    return this.saveState({ companyId });
  }

  /** Reloads the user's memberships, and renews a token that is more than a day old. */
  readonly refreshSession = coalesceCalls(async () => {
    await this.pendingRevocation.sendRevocation(this.store.getState().serverUrl);
    const { token, tokenIssuedAtMs } = this.store.getState();
    if (!token) {
      return;
    }
    const user = await this.api.callRoute('getCurrentUser', {}, { token });
    const isRenewalDue = Math.abs(Date.now() - tokenIssuedAtMs) > DAY_MS;
    const renewal = isRenewalDue ? await this.api.callRoute('renewSession', {}, { token }) : null;
    // The user may have signed out during the requests.
    if (token === this.store.getState().token) {
      await Promise.all([this.saveUser(user), renewal && this.saveToken(renewal.token)]);
    }
  });

  /** Signs out at once. The server revokes the session as soon as it can be reached. */
  async signOut(): Promise<void> {
    const { token, serverUrl } = this.store.getState();
    await this.pendingRevocation.storeRevocation({ token, serverUrl });
    await this.clearSession();
    await this.pendingRevocation.sendRevocation(serverUrl);
  }

  private async clearSession(): Promise<void> {
    await this.saveState({ token: null, user: null });
    await this.secureStorage.deleteItem(TOKEN_KEY);
  }

  private async saveToken(token: string): Promise<void> {
    await Promise.all([
      this.secureStorage.setItem(TOKEN_KEY, token),
      this.saveState({ token, tokenIssuedAtMs: Date.now() }),
    ]);
  }

  private saveUser(user: CurrentUser): Promise<void> {
    const state = this.store.getState();
    const membership = selectMembership({ ...state, user }) ?? user.memberships[0];
    return this.saveState({ user: replaceEqualDeep(state.user, user), companyId: membership?.companyId ?? null });
  }

  private saveState(changes: Partial<SessionState>): Promise<void> {
    this.store.setState(changes);
    return this.database.setSetting(SESSION_SETTING, { ...this.store.getState(), token: undefined });
  }
}
