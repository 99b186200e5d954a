import { DeviceNameSchema } from '@table-tennis/contract';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import type { DiscoveredPeripheral } from '../../../adapters/bluetooth';
import { useAdapters } from '../../../runtime/contexts';
import { useHasDelayElapsed } from '../../common/time';
import { SCANNED_SERVICE_UUIDS } from '../buttonProtocols';
import { usePairedButtons } from '../usePairedButtons';

export const SCAN_DURATION_MS = 12_000;

// A peripheral chooses its own name, which may be padded, empty or too long.
const AdvertisedNameSchema = v.fallback(v.nullable(DeviceNameSchema), null);

/** A peripheral keeps its index, so that no row moves under the player's finger. */
function upsertPeripheral(
  peripherals: DiscoveredPeripheral[],
  discovered: DiscoveredPeripheral,
): DiscoveredPeripheral[] {
  if (!peripherals.some(({ id }) => id === discovered.id)) return [...peripherals, discovered];
  return peripherals.map((listedPeripheral) =>
    listedPeripheral.id === discovered.id
      ? { ...discovered, name: discovered.name ?? listedPeripheral.name }
      : listedPeripheral,
  );
}

/** Scans for unpaired buttons for `SCAN_DURATION_MS` after the component mounts. */
export function useButtonScan(): { peripherals: DiscoveredPeripheral[]; isScanning: boolean } {
  const { bluetooth } = useAdapters();
  const pairedIds = usePairedButtons().map((button) => button.peripheralId);
  const isScanning = !useHasDelayElapsed(SCAN_DURATION_MS);
  const [peripherals, setPeripherals] = useState<DiscoveredPeripheral[]>([]);

  useEffect(() => {
    if (!isScanning) return;
    return bluetooth.startScan(SCANNED_SERVICE_UUIDS, (discovered) => {
      const name = v.parse(AdvertisedNameSchema, discovered.name);
      setPeripherals((listedPeripherals) => upsertPeripheral(listedPeripherals, { ...discovered, name }));
    });
  }, [bluetooth, isScanning]);

  return { peripherals: peripherals.filter(({ id }) => !pairedIds.includes(id)), isScanning };
}
