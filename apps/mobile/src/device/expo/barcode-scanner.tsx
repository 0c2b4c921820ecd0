import { CameraView, useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { EmptyState, LoadingState } from '../../components/states';
import type { BarcodeScannerProps } from '../adapters';

export function BarcodeScanner({ onScan }: BarcodeScannerProps) {
  const [permission] = useCameraPermissions({ request: true });
  if (!permission) {
    return <LoadingState />;
  }
  if (!permission.granted) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title="The camera is turned off"
        message="Allow camera access to scan barcodes."
        actions={[{ label: 'Open settings', onPress: () => void Linking.openSettings() }]}
      />
    );
  }
  return (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
