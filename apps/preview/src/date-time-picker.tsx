import { Button } from '@company-manager/mobile/src/components/button';
import { Sheet } from '@company-manager/mobile/src/components/sheet';
import type { DateTimePickerProps } from '@company-manager/mobile/src/device/adapters';
import { layout } from '@company-manager/mobile/src/theme';
import { useState } from 'react';
import { View } from 'react-native';

export function DateTimePicker({ label, mode, value, onConfirm, onDismiss }: DateTimePickerProps) {
  // The Swedish locale formats dates and times as ISO 8601.
  const [parts, setParts] = useState({
    date: value.toLocaleDateString('sv'),
    time: value.toLocaleTimeString('sv').slice(0, 5),
  });
  return (
    <Sheet title={label} onClose={onDismiss}>
      <View style={layout.paddedStack}>
        <input
          aria-label={`${label} picker`}
          type={mode}
          value={parts[mode]}
          onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
          style={{ fontSize: 18, padding: 12, colorScheme: 'light dark' }}
        />
        <Button
          label="Done"
          isDisabled={!parts[mode]}
          onPress={() => onConfirm(new Date(`${parts.date}T${parts.time}`))}
        />
      </View>
    </Sheet>
  );
}
