import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { getErrorMessage } from '../api/error-messages';
import { useIsOnline } from '../offline/hooks';
import { layout } from '../theme';
import { Button } from './button';
import { TextInput } from './form/text-input';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { useExclusiveAction } from './use-exclusive-action';

export interface Confirmation {
  /** Names the record. */
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** If set, the user must enter a reason. */
  reasonLabel?: string;
  /** Further inputs or details. */
  content?: ReactNode;
}

interface ConfirmationDialogProps extends Confirmation {
  worksOffline?: boolean;
  onConfirm: (reason: string) => unknown;
  onClose: () => void;
}

/** Stays open with the error and the entered reason if `onConfirm` fails. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  reasonLabel,
  content,
  worksOffline = false,
  onConfirm,
  onClose,
}: ConfirmationDialogProps) {
  const isAvailable = useIsOnline() || worksOffline;
  const [reason, setReason] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { isRunning, runExclusively } = useExclusiveAction();

  async function confirmAction() {
    try {
      await onConfirm(reason.trim());
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={layout.paddedStack}>
        <Text variant="bodyLarge">{message}</Text>
        {content}
        {reasonLabel && <TextInput label={reasonLabel} value={reason} onChangeText={setReason} />}
        {errorMessage && <Notice tone="error" message={errorMessage} />}
        <Button
          label={isAvailable ? confirmLabel : `${confirmLabel} (needs a connection)`}
          variant={isDestructive ? 'destructive' : 'primary'}
          isDisabled={!isAvailable || (reasonLabel !== undefined && reason.trim() === '')}
          isLoading={isRunning}
          onPress={() => runExclusively(confirmAction)}
        />
        <Button label={cancelLabel} variant="text" onPress={onClose} />
      </View>
    </Sheet>
  );
}
