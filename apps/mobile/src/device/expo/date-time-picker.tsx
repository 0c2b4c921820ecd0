import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { layout } from '../../theme';
import type { DateTimePickerProps } from '../adapters';

function AndroidDateTimePicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps) {
  // The component API would reopen the dialog on each render of its parent.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ mode, value, onDismiss, onValueChange: (_event, date) => onConfirm(date) }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDateTimePicker({ label, mode, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet title={label} onClose={onDismiss}>
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        value={selectedValue}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={{ alignSelf: 'center' }}
      />
      <View style={layout.paddedStack}>
        <Button label="Done" onPress={() => onConfirm(selectedValue)} />
      </View>
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
