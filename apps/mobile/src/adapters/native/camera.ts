import type { CameraAdapter } from '../camera';

export function createNativeCamera(): CameraAdapter {
  return {};
}
