import { msg } from '@lingui/core/macro';
import type { ServiceNotification } from '../../adapters/backgroundScoring';
import type { UserContext } from '../../runtime/userRuntime';
import type { DeviceRegistry } from '../devices/deviceRegistry';
import { startBackgroundUploads } from './backgroundUploads';
import { startServiceController } from './serviceController';

export type BackgroundScoring = { stop: () => void };

/** Keeps scoring and uploading while the phone is locked. */
export function startBackgroundScoring(
  { matchStore, adapters, locale }: UserContext,
  { devices: pairedDevices }: DeviceRegistry,
): BackgroundScoring {
  function getNotification(): ServiceNotification {
    const { i18n } = locale.getState();
    return {
      title: i18n._(msg`Match in progress`),
      text: i18n._(msg`Your watch or button keeps scoring while the phone is locked.`),
    };
  }

  const stopServiceController = startServiceController({ matchStore, pairedDevices, adapters, getNotification });
  const stopBackgroundUploads = startBackgroundUploads(matchStore, adapters);
  return {
    stop() {
      stopServiceController();
      stopBackgroundUploads();
    },
  };
}
