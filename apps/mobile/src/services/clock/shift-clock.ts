import { isApiError } from '@company-manager/contract';
import { isInTrackingPeriod, isPointDue } from '@company-manager/domain';
import { selectMembership } from '../../api/session';
import type { LocationFix } from '../../device/location';
import { coalesceCalls } from '../../offline/coalesce-calls';
import type { AppServices } from '../app-services';
import { ClockStorage, selectClockState, type ClockState } from './clock-storage';
import { bufferPoint, enqueueBufferedPoints } from './location-point-buffer';
import { findStopReason, LocationTracker } from './location-tracker';
import { waitWithTimeout } from './wait-with-timeout';

// Android ends a background task after 15 seconds.
const BACKGROUND_UPLOAD_TIMEOUT_MS = 10_000;
const FLUSH_TIMEOUT_MS = 3000;

type ShiftClockDependencies = Pick<AppServices, 'adapters' | 'database' | 'session' | 'commandQueue'>;

/** Records the signed-in member's clock events, consent and location points, with or without a connection. */
export class ShiftClock {
  readonly storage: ClockStorage;
  readonly tracker: LocationTracker;
  private readonly services: ShiftClockDependencies;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(services: ShiftClockDependencies) {
    this.services = services;
    this.storage = new ClockStorage(services.database);
    this.tracker = new LocationTracker(services.adapters.location, (fixes) => this.recordFixes(fixes));
  }

  /** Throws if the server refuses the clock-in while the user waits. */
  async startShift(): Promise<void> {
    const { adapters, commandQueue } = this.services;
    if (this.getState()?.hasConsent) {
      await Promise.allSettled([adapters.location.requestPermission()]);
    }
    await this.runUserAction(async (state) => {
      if (state.shift) {
        return;
      }
      const shift = { id: adapters.createUuid(), clockIn: new Date().toISOString() };
      // Android starts updates only in the foreground, so they start before the waits for a fix and for the server.
      await this.tracker.applyState({ ...state, shift });
      const [position] = await Promise.all([
        this.tracker.getEventPosition(state),
        // The server's answer reaches the user only if no earlier command, such as the consent, is still queued.
        waitWithTimeout(Promise.allSettled([commandQueue.flushCommands()]), FLUSH_TIMEOUT_MS),
      ]);
      const body = { id: shift.id, occurredAt: shift.clockIn, ...position };
      // The database runs statements in call order, so the command is stored first and the shift before the response.
      const submission = commandQueue.submitCommand(
        { id: shift.id, stream: 'attendance', routeName: 'clockIn', input: { body }, title: 'Clock-in' },
        { body: { ...body, isOffline: false } },
      );
      await Promise.allSettled([submission, this.storage.saveState(state.memberId, { shift, lastPoint: null })]);
      await submission.catch(async (error: unknown) => {
        await this.clearShift(state);
        throw error;
      });
    });
  }

  /** `shiftId` may be a shift that another phone started. */
  endShift(shiftId: string): Promise<void> {
    const { adapters, commandQueue } = this.services;
    return this.runUserAction(async (state) => {
      const params = { id: shiftId };
      const body = { occurredAt: new Date().toISOString(), ...(await this.tracker.getEventPosition(state)) };
      const submission = commandQueue.submitCommand(
        {
          id: adapters.createUuid(),
          stream: 'attendance',
          routeName: 'clockOut',
          input: { params, body },
          title: 'Clock-out',
        },
        { params, body: { ...body, isOffline: false } },
      );
      // A queued clock-in needs its end, or the server takes it to overlap every later shift.
      const clockInUpdate = commandQueue.extendCommandBody(shiftId, { endedAt: body.occurredAt });
      await Promise.all([submission, clockInUpdate, this.clearShift(state)]);
    });
  }

  setConsent(locationConsent: boolean): Promise<void> {
    return this.runUserAction(async ({ memberId }) => {
      // Points that were recorded with consent must reach the server before its withdrawal.
      await enqueueBufferedPoints(this.services, memberId);
      const commandId = this.services.adapters.createUuid();
      await this.services.commandQueue.enqueueCommand({
        id: commandId,
        stream: 'attendance',
        routeName: 'setLocationConsent',
        input: { body: { locationConsent } },
        title: locationConsent ? 'Consent to location sharing' : 'Withdrawal of location consent',
      });
      await this.storage.saveState(memberId, { pendingConsent: { commandId, locationConsent }, lastPoint: null });
    });
  }

  /** Stores the fixes that are due as points, then tries to send them. */
  async recordFixes(fixes: LocationFix[]): Promise<void> {
    const previousPoint = this.getState()?.lastPoint;
    const sortedFixes = [...fixes].sort((left, right) => Date.parse(left.recordedAt) - Date.parse(right.recordedAt));
    await Promise.all(sortedFixes.map((fix) => this.runSerially((state) => this.storeFix(state, fix))));

    if (findStopReason(this.getState())) {
      await this.refreshTracking();
    }
    if (this.getState()?.lastPoint !== previousPoint) {
      await waitWithTimeout(this.synchroniseState(), BACKGROUND_UPLOAD_TIMEOUT_MS);
    }
  }

  /** Starts or stops the location updates to match the shift, the consent and the phone's settings. */
  refreshTracking(options?: { shouldRestart: boolean }): Promise<void> {
    return this.runSerially((state) => this.tracker.applyState(state, options));
  }

  /** Sends the buffered points and adopts the server's state. It never rejects: the next call repeats the work. */
  readonly synchroniseState = coalesceCalls(async () => {
    await Promise.allSettled([this.uploadPoints()]);
    await Promise.allSettled([this.clearEndedShift(), this.clearDeliveredConsent()]);
  });

  private getState(): ClockState | undefined {
    const membership = selectMembership(this.services.session.store.getState());
    return membership && selectClockState(this.storage.store.getState(), membership);
  }

  /** Runs `operation` after all earlier ones, with the state that they left. */
  private runSerially(operation: (state: ClockState | undefined) => Promise<void> | undefined): Promise<void> {
    const result = this.lastOperation.then(() => operation(this.getState()));
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }

  private async runUserAction(action: (state: ClockState) => Promise<void>): Promise<void> {
    try {
      await this.runSerially((state) => {
        if (!state) {
          throw new Error('a clock action requires a signed-in member');
        }
        return action(state);
      });
    } finally {
      await this.refreshTracking();
      void this.synchroniseState();
    }
  }

  private async storeFix(state: ClockState | undefined, fix: LocationFix): Promise<void> {
    if (
      state?.hasConsent &&
      state.shift &&
      isInTrackingPeriod(state.shift, fix.recordedAt) &&
      isPointDue(state.lastPoint, fix)
    ) {
      await bufferPoint(this.services, state.memberId, { ...fix, shiftId: state.shift.id });
      await this.storage.saveState(state.memberId, { lastPoint: fix });
    }
  }

  private async clearShift({ memberId }: ClockState): Promise<void> {
    await this.storage.saveState(memberId, { shift: null, lastPoint: null });
    await this.tracker.applyState(this.getState());
  }

  private async uploadPoints(): Promise<void> {
    // This throws while an earlier command cannot be sent, so the points stay buffered and later form one batch.
    await this.services.commandQueue.flushCommands();
    await this.runSerially((state) => state && enqueueBufferedPoints(this.services, state.memberId));
    await this.services.commandQueue.flushCommands();
  }

  /** Clears a shift that a manager or another phone closed, or whose queued clock-in the server refused. */
  private async clearEndedShift(): Promise<void> {
    const shift = this.getState()?.shift;
    if (shift && !(await this.isCommandPending(shift.id)) && !(await this.isShiftOpenOnServer(shift.id))) {
      await this.runSerially((state) => (state?.shift === shift ? this.clearShift(state) : undefined));
    }
  }

  private async clearDeliveredConsent(): Promise<void> {
    const consent = this.getState()?.pendingConsent;
    // A rejected command keeps its override, so that a failed withdrawal cannot restart tracking.
    if (consent && !(await this.findCommand(consent.commandId))) {
      await this.services.session.refreshSession();
      await this.runSerially((state) =>
        state?.pendingConsent === consent
          ? this.storage.saveState(state.memberId, { pendingConsent: null })
          : undefined,
      );
    }
  }

  private async findCommand(commandId: string) {
    const commands = await this.services.commandQueue.listCommands();
    return commands.find((command) => command.id === commandId);
  }

  private async isCommandPending(commandId: string): Promise<boolean> {
    return (await this.findCommand(commandId))?.rejectionMessage === null;
  }

  private async isShiftOpenOnServer(shiftId: string): Promise<boolean> {
    try {
      const shift = await this.services.session.api.callRoute('getShift', { params: { id: shiftId } });
      return shift.clockOut === null;
    } catch (error) {
      if (isApiError(error, 'not_found')) {
        return false;
      }
      throw error;
    }
  }
}
