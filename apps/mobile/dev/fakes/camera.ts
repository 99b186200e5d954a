import { useEffect, type ReactNode } from 'react';
import type { CameraAdapter, CameraPermission, QrCameraViewProps } from '../../src/adapters/camera';

export type FakeCamera = CameraAdapter & {
  setPermission: (permission: CameraPermission) => void;
  isRunning: () => boolean;
  /** Holds a QR code with `text` in front of the camera for one frame. */
  showQrCode: (text: string) => void;
  reportError: () => void;
};

/** The permission is granted until `setPermission` changes it. */
export function createFakeCamera(): FakeCamera {
  const mountedViews = new Set<QrCameraViewProps>();
  let permission: CameraPermission = 'granted';

  function QrCameraView(props: QrCameraViewProps): ReactNode {
    useEffect(() => {
      mountedViews.add(props);
      return () => void mountedViews.delete(props);
    }, [props]);
    return null;
  }

  return {
    QrCameraView,
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => Promise.resolve(permission),
    setPermission(newPermission) {
      permission = newPermission;
    },
    isRunning: () => mountedViews.size > 0,
    showQrCode(text) {
      for (const view of mountedViews) view.onDetect(text);
    },
    reportError() {
      for (const view of mountedViews) view.onError();
    },
  };
}
