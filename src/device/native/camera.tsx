import { CameraView, useCameraPermissions } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { Camera, ScannerViewProps } from '../camera';

function usePermission() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  return { permission, requestPermission, refreshPermission };
}

function ScannerView({ isTorchEnabled, onScan, onError }: ScannerViewProps) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchEnabled}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCamera: Camera = { usePermission, ScannerView };
