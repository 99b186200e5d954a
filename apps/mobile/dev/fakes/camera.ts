import type { CameraAdapter } from '../../src/adapters/camera';

export type FakeCamera = CameraAdapter;

export function createFakeCamera(): FakeCamera {
  return {};
}
