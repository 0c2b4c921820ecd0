import type { ProductInput } from '@company-manager/contract';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { IconButton } from '../../components/button';
import { TextField } from '../../components/form/fields';
import { Sheet } from '../../components/sheet';
import { useServices } from '../../services/context';

/** The `barcode` field of the enclosing product form, which the user types or scans. */
export function BarcodeField() {
  const { BarcodeScanner } = useServices().adapters;
  const { control, setValue } = useFormContext<ProductInput>();
  const [isScanning, setIsScanning] = useState(false);

  function openScanner() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function applyBarcode(barcode: string) {
    setIsScanning(false);
    setValue('barcode', barcode, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <TextField
        control={control}
        name="barcode"
        label="Barcode (optional)"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={<IconButton label="Scan barcode" icon="barcode-scan" onPress={openScanner} />}
      />
      {isScanning && (
        <Sheet title="Scan barcode" isFullHeight onClose={() => setIsScanning(false)}>
          <BarcodeScanner onScan={applyBarcode} />
        </Sheet>
      )}
    </>
  );
}
