import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerProps } from './scanner-types';

/** Fills its parent with the back camera, and reads QR codes from it. */
export function Scanner({
  onCode,
  onProblem,
}: ScannerProps): ReactElement | null {
  const [permission] = useCameraPermissions({ request: true });
  const denied = permission?.granted === false;

  useEffect(() => {
    if (denied) onProblem('denied');
  }, [denied, onProblem]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={() => onProblem('unavailable')}
    />
  );
}
