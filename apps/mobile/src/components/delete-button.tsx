import { View } from 'react-native';
import { useAppNavigation } from '../navigation/hooks';
import { layout } from '../theme';
import { ActionButton } from './action-button';

interface DeleteButtonProps {
  noun: string;
  recordName: string;
  consequence: string;
  onDelete: () => Promise<unknown>;
}

/** Deletes a detail screen's record after a confirmation, then leaves the screen. */
export function DeleteButton({ noun, recordName, consequence, onDelete }: DeleteButtonProps) {
  const navigation = useAppNavigation();

  async function deleteRecord() {
    await onDelete();
    navigation.goBack();
  }

  return (
    <View style={layout.paddedStack}>
      <ActionButton
        label={`Delete ${noun}`}
        variant="destructive"
        confirmation={{ title: `Delete ${recordName}?`, message: consequence, confirmLabel: 'Delete' }}
        onPress={deleteRecord}
      />
    </View>
  );
}
