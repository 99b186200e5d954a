import type { PairedDevice } from '@table-tennis/contract';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import type { ButtonPairing } from './buttonPairings';

type PairedButton = ButtonPairing & { device: PairedDevice; isConnected: boolean };

export function usePairedButtons(): PairedButton[] {
  const { buttonService, deviceRegistry } = useUserRuntime().services;
  const pairings = useStore(buttonService.pairings);
  const connectedPeripheralIds = useStore(buttonService.connectedPeripheralIds);
  const devices = useStore(deviceRegistry.devices);

  return pairings.flatMap((pairing) => {
    const device = devices.find(({ id }) => id === pairing.deviceId);
    const isConnected = connectedPeripheralIds.includes(pairing.peripheralId);
    return device === undefined ? [] : [{ ...pairing, device, isConnected }];
  });
}
