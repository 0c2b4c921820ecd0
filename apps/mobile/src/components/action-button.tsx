import { useState } from 'react';
import { getErrorMessage } from '../api/error-messages';
import { useIsOnline } from '../offline/hooks';
import { Button, type ButtonProps } from './button';
import { ConfirmationDialog, type Confirmation } from './confirmation-dialog';
import { useToast } from './toast';
import { useExclusiveAction } from './use-exclusive-action';

interface ActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  /** `reason` is the text that the user entered, if `confirmation` asks for one. */
  onPress: (reason: string) => Promise<unknown>;
  confirmation?: Confirmation;
  worksOffline?: boolean;
}

/** Runs an asynchronous action once at a time, after an optional confirmation, and shows its failure. */
export function ActionButton({
  onPress,
  confirmation,
  worksOffline = false,
  label,
  isDisabled,
  ...buttonProps
}: ActionButtonProps) {
  const isAvailable = useIsOnline() || worksOffline;
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { isRunning, runExclusively } = useExclusiveAction();

  function handlePress() {
    if (confirmation) {
      setIsConfirming(true);
    } else {
      runExclusively(() => onPress('').catch((error: unknown) => showToast(getErrorMessage(error))));
    }
  }

  return (
    <>
      <Button
        {...buttonProps}
        label={isAvailable ? label : `${label} (needs a connection)`}
        isDisabled={isDisabled || !isAvailable}
        isLoading={isRunning}
        onPress={handlePress}
      />
      {isConfirming && confirmation && (
        <ConfirmationDialog
          {...confirmation}
          worksOffline={worksOffline}
          onConfirm={onPress}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
