import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { QrScannerProps } from '../services.ts';

export function QrScanner({ onScan, onUnavailable }: QrScannerProps): ReactNode {
  const [hasPermission, setHasPermission] = useState(false);
  // `onBarcodeScanned` repeats, and keeps its first closure on the web. Only the first result changes this state.
  const [scannedText, setScannedText] = useState<string | null>(null);
  const reportScan = useEffectEvent(onScan);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setHasPermission(true) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);
  useEffect(() => {
    if (scannedText !== null) reportScan(scannedText);
  }, [scannedText]);

  if (!hasPermission) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => setScannedText((firstText) => firstText ?? data)}
      onMountError={() => onUnavailable()}
    />
  );
}
