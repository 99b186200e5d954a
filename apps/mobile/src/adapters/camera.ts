import type { ComponentType } from 'react';

export type CameraPermission = 'granted' | 'denied';

export type QrCameraViewProps = {
  /** Called many times a second for as long as a QR code is in view. */
  onDetect: (text: string) => void;
  /** The camera could not be started. */
  onError: () => void;
};

export type CameraAdapter = {
  /** Never shows a prompt. */
  getPermission: () => Promise<CameraPermission>;
  /** Shows the system's prompt if the system still allows one. */
  requestPermission: () => Promise<CameraPermission>;
  /** The back camera's picture, which fills its parent. Render it only with the permission. */
  QrCameraView: ComponentType<QrCameraViewProps>;
};
