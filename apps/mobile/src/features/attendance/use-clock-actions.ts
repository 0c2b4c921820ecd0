import { isApiError } from '@company-manager/contract';
import { useState } from 'react';
import { getErrorMessage } from '../../api/error-messages';
import { useExclusiveAction } from '../../components/use-exclusive-action';
import type { ClockState } from '../../services/clock/clock-storage';
import { useClockState } from '../../services/clock/hooks';
import { useServices } from '../../services/context';

export function useClockActions() {
  const { shiftClock, adapters } = useServices();
  const { shift } = useClockState();
  const { isRunning, runExclusively } = useExclusiveAction();
  const [shiftBeforeAction, setShiftBeforeAction] = useState<ClockState['shift']>(null);
  const [error, setError] = useState<unknown>();

  function runClockAction(action: () => Promise<void>) {
    runExclusively(() => {
      setShiftBeforeAction(shift);
      setError(undefined);
      return action().then(() => adapters.haptics.signalSuccess(), setError);
    });
  }

  return {
    /** Changes only when an action has finished, because the server may still refuse it. */
    shift: isRunning ? shiftBeforeAction : shift,
    /** The open shift for which the server refused the latest clock-in. */
    conflictingShiftId: isApiError(error, 'already_on_shift') ? error.data.openShiftId : null,
    errorMessage: error ? getErrorMessage(error) : undefined,
    isRunning,
    startShift: ({ givesConsent }: { givesConsent: boolean }) =>
      runClockAction(async () => {
        if (givesConsent) {
          await shiftClock.setConsent(true);
        }
        await shiftClock.startShift();
      }),
    endShift: (shiftId: string) => runClockAction(() => shiftClock.endShift(shiftId)),
  };
}
