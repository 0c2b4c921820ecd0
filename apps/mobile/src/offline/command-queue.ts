import {
  isApiError,
  type InputOf,
  type ResponseOf,
  type RouteName,
  type StockDoc,
  type UntypedInput,
} from '@company-manager/contract';
import * as v from 'valibot';
import { createStore } from 'zustand';
import type { ApiClient } from '../api/client';
import { ConnectionError } from '../api/connection-error';
import { getErrorMessage } from '../api/error-messages';
import type { Session } from '../api/session';
import type { SqlValue } from '../device/adapters';
import { coalesceCalls } from './coalesce-calls';
import { selectIsOnline, type ConnectivityStore } from './connectivity';
import type { LocalDatabase } from './local-database';
import type { SaleDataCache } from './sale-data-cache';

// After this long the user stops waiting, and the command stays in the queue.
const INTERACTIVE_TIMEOUT_MS = 6000;
// A command that causes this many 500 responses is marked as rejected, so that it cannot block the queue.
const MAX_SERVER_ERROR_COUNT = 5;
const REJECTION_STATUSES = [400, 403, 404, 409, 413];
const recordSchema = v.object({ id: v.string() });

/** A request to an idempotent route that must reach the server even if the phone is offline or restarts. */
export interface Command<Name extends RouteName = RouteName> {
  id: string;
  /** A command never overtakes an earlier one of its stream. */
  stream: 'sales' | 'attendance';
  routeName: Name;
  input: InputOf<Name>;
  /** Shown on the queue screen. */
  title: string;
  /** What the command's feature needs in order to show it before it is sent. */
  localData?: unknown;
}

interface CommandMetadata {
  companyId: string;
  createdAt: string;
  /** Attempts that got no answer or a temporary error. `serverErrorCount` of them got a 500. */
  failureCount: number;
  serverErrorCount: number;
  /** Null while the command is pending. */
  rejectionMessage: string | null;
}

export type StoredCommand = Command & CommandMetadata;

function isRejection(error: unknown): boolean {
  return isApiError(error) && REJECTION_STATUSES.includes(error.status);
}

/** A proxy's maintenance response can be JSON with status 200. Only the server returns the requested record. */
function requireMatchingRecord({ body, params }: UntypedInput, response: unknown): void {
  const record = [body, params].find((value) => v.is(recordSchema, value));
  if (record && !(v.is(recordSchema, response) && response.id === record.id)) {
    throw new ConnectionError(`response must have id ${record.id}`);
  }
}

/** The durable queue. A command belongs to the user and company that created it, and survives sign-out. */
export class CommandQueue {
  /** `changeCount` rises on every change, and `deliveredCount` when the server accepts a command. */
  readonly store = createStore(() => ({ changeCount: 0, deliveredCount: 0 }));
  /** Commands that `submitCommand` is sending. `flushCommands` must not send them as well. */
  private readonly submittingIds = new Set<string>();
  private readonly database: LocalDatabase;
  private readonly api: ApiClient;
  private readonly session: Session;
  private readonly connectivity: ConnectivityStore;
  private readonly saleDataCache: SaleDataCache;

  constructor(
    database: LocalDatabase,
    session: Session,
    connectivity: ConnectivityStore,
    saleDataCache: SaleDataCache,
  ) {
    this.database = database;
    this.api = session.api;
    this.session = session;
    this.connectivity = connectivity;
    this.saleDataCache = saleDataCache;
  }

  /** Stores a command for the next flush. */
  async enqueueCommand<Name extends RouteName>(command: Command<Name>): Promise<void> {
    const { user, companyId } = this.session.store.getState();
    if (!user || !companyId) {
      throw new Error(`command ${command.id} cannot be enqueued without a signed-in member`);
    }
    await this.applyChange(
      'INSERT OR IGNORE INTO commands (id, userId, companyId, stream, content, createdAt) VALUES (?, ?, ?, ?, ?, ?)',
      [command.id, user.id, companyId, command.stream, JSON.stringify(command), new Date().toISOString()],
    );
  }

  /**
   * Stores a command and, if possible, sends `interactiveInput` while the user waits. Returns the response, or null if
   * the command stays queued. If the server rejects it, the command is removed and the error is thrown. It never throws
   * for a command that stays queued, because the user would then enter it a second time.
   */
  async submitCommand<Name extends RouteName>(
    command: Command<Name>,
    interactiveInput = command.input,
  ): Promise<ResponseOf<Name> | null> {
    this.submittingIds.add(command.id);
    try {
      await this.enqueueCommand(command);
      return await this.sendInteractively({ ...command, input: interactiveInput });
    } finally {
      this.submittingIds.delete(command.id);
    }
  }

  /**
   * Sends the pending commands. A failure that a later attempt could overcome stops only its own stream, so a location
   * batch that times out on a slow connection cannot block the sales. That failure is thrown at the end.
   */
  readonly flushCommands = coalesceCalls(() => this.flushStream('sales').finally(() => this.flushStream('attendance')));

  /** Returns the signed-in user's pending and rejected commands, oldest first. */
  listCommands(): Promise<StoredCommand[]> {
    return this.selectCommands('true', []);
  }

  /** Counts the pending commands of every user of this phone. */
  async countPendingCommands(): Promise<number> {
    const rows = await this.database.executeQuery('SELECT id FROM commands WHERE rejectionMessage IS NULL');
    return rows.length;
  }

  retryCommands(commandIds: string[]): Promise<void> {
    return this.applyChange(
      'UPDATE commands SET rejectionMessage = NULL, serverErrorCount = 0 WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(commandIds)],
    );
  }

  /** Adds `fields` to the request body of a command, if it is still queued. */
  extendCommandBody(commandId: string, fields: object): Promise<void> {
    const patch = JSON.stringify({ input: { body: fields } });
    return this.applyChange('UPDATE commands SET content = json_patch(content, ?) WHERE id = ?', [patch, commandId]);
  }

  deleteCommand(commandId: string): Promise<void> {
    return this.applyChange('DELETE FROM commands WHERE id = ?', [commandId]);
  }

  private async flushStream(stream: Command['stream']): Promise<void> {
    for (;;) {
      const { user } = this.session.store.getState();
      const command = await this.findNextCommand(stream);
      const hasUserChanged = user?.id !== this.session.store.getState().user?.id;
      if (!command || hasUserChanged || this.submittingIds.has(command.id)) {
        return;
      }
      await this.sendStoredCommand(command);
    }
  }

  private async findNextCommand(stream: Command['stream']): Promise<StoredCommand | undefined> {
    const [command] = await this.selectCommands('stream = ? AND rejectionMessage IS NULL', [stream], 1);
    return command;
  }

  private async sendInteractively<Name extends RouteName>(command: Command<Name>): Promise<ResponseOf<Name> | null> {
    try {
      const nextCommand = await this.findNextCommand(command.stream);
      if (nextCommand?.id !== command.id || !selectIsOnline(this.connectivity.getState())) {
        return null;
      }
      const response = await this.api.callRoute(command.routeName, command.input, {
        timeoutMs: INTERACTIVE_TIMEOUT_MS,
        retryLimit: 0,
      });
      await this.acknowledgeCommand(command, response);
      return response;
    } catch (error) {
      if (isRejection(error) && (await this.tryDeleteCommand(command.id))) {
        throw error;
      }
      return null;
    }
  }

  private tryDeleteCommand(commandId: string): Promise<boolean> {
    return this.deleteCommand(commandId).then(
      () => true,
      () => false,
    );
  }

  private async sendStoredCommand(command: StoredCommand): Promise<void> {
    const { id, routeName, input, companyId, serverErrorCount } = command;
    try {
      const response = await this.api.callRoute(routeName, input, { companyId, retryLimit: 0 });
      await this.acknowledgeCommand(command, response);
    } catch (error) {
      const isServerError = isApiError(error, 'internal_error');
      if (isRejection(error) || (isServerError && serverErrorCount + 1 >= MAX_SERVER_ERROR_COUNT)) {
        await this.applyChange('UPDATE commands SET rejectionMessage = ? WHERE id = ?', [getErrorMessage(error), id]);
        return;
      }
      await this.applyChange(
        'UPDATE commands SET failureCount = failureCount + 1, serverErrorCount = serverErrorCount + ? WHERE id = ?',
        [Number(isServerError), id],
      );
      throw error;
    }
  }

  private async acknowledgeCommand(command: Command, response: unknown): Promise<void> {
    requireMatchingRecord(command.input, response);
    const sale = command.routeName === 'createSale' ? (response as StockDoc) : null;
    // A sale that the server holds as a draft, or that was voided since, has not lowered its stock.
    if (sale?.status === 'posted') {
      await this.saleDataCache.applyPostedSale(command.id, sale);
      this.signalChange();
    } else {
      await this.deleteCommand(command.id);
    }
    this.store.setState(({ deliveredCount }) => ({ deliveredCount: deliveredCount + 1 }));
  }

  private async applyChange(statement: string, parameters: SqlValue[]): Promise<void> {
    await this.database.executeQuery(statement, parameters);
    this.signalChange();
  }

  private signalChange(): void {
    this.store.setState(({ changeCount }) => ({ changeCount: changeCount + 1 }));
  }

  private async selectCommands(condition: string, parameters: string[], limit = -1): Promise<StoredCommand[]> {
    const rows = await this.database.executeQuery<CommandMetadata & { content: string }>(
      `SELECT content, companyId, createdAt, failureCount, serverErrorCount, rejectionMessage FROM commands
       WHERE userId = ? AND ${condition} ORDER BY sequenceNumber LIMIT ?`,
      [this.session.store.getState().user?.id ?? null, ...parameters, limit],
    );
    return rows.map(({ content, ...metadata }) => ({ ...(JSON.parse(content) as Command), ...metadata }));
  }
}
