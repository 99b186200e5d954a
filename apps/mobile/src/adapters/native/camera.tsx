import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraAdapter, QrCameraViewProps } from '../camera';

const QR_ONLY_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function QrCameraView({ onDetect, onError }: QrCameraViewProps): ReactNode {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={QR_ONLY_SETTINGS}
      onBarcodeScanned={({ data }) => onDetect(data)}
      onMountError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createNativeCamera(): CameraAdapter {
  return {
    getPermission: async () => ((await Camera.getCameraPermissionsAsync()).granted ? 'granted' : 'denied'),
    requestPermission: async () => ((await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied'),
    QrCameraView,
  };
}
