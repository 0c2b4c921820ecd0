import { TextInput } from '@company-manager/mobile/src/components/form/text-input';
import type { BarcodeScannerProps } from '@company-manager/mobile/src/device/adapters';
import { layout } from '@company-manager/mobile/src/theme';
import { View } from 'react-native';

export function BarcodeScanner({ onScan }: BarcodeScannerProps) {
  return (
    <View style={[layout.fill, layout.paddedStack]}>
      <TextInput
        label="Barcode"
        hint="The preview has no camera. Type a barcode and press Enter."
        autoFocus
        onSubmitEditing={(event) => onScan(event.nativeEvent.text)}
      />
    </View>
  );
}
