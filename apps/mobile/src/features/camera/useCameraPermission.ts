import { useEffect, useState } from 'react';
import type { CameraPermission } from '../../adapters/camera';
import { useAdapters } from '../../runtime/contexts';

/** Requests the permission once, and reads it again on each return to the foreground. Null until the first result. */
export function useCameraPermission(): CameraPermission | null {
  const { camera, appState } = useAdapters();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    const handleFailure = (): void => setPermission('denied');
    camera.requestPermission().then(setPermission, handleFailure);
    return appState.subscribe(({ isInForeground }, previousState) => {
      if (isInForeground && !previousState.isInForeground) camera.getPermission().then(setPermission, handleFailure);
    });
  }, [camera, appState]);
  return permission;
}
