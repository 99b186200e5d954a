import { coalesceCalls, type ApiClient, type KeyValueStorage, type ReadonlyStore } from '@table-tennis/client';
import { PairedDeviceSchema, type PairedDevice } from '@table-tennis/contract';
import * as v from 'valibot';
import type { AppAdapters } from '../../adapters/appAdapters';
import { createPersistedStore } from '../../runtime/persistedStore';

// Keeps each press from causing a storage write and a request.
const LAST_SEEN_RESOLUTION_MS = 60_000;

/** The watches and buttons paired with this phone. Every change works offline and is uploaded later. */
export type DeviceRegistry = {
  devices: ReadonlyStore<PairedDevice[]>;
  /** Does nothing if `id` is registered already, so a name that the player chose stays. */
  addDevice: (device: Pick<PairedDevice, 'id' | 'kind' | 'name'>) => void;
  /** Sets `lastSeenAt`, and `batteryPercent` (a whole number) if given. Ignores an unknown `deviceId`. */
  updateLastSeen: (deviceId: string, batteryPercent?: number | null) => void;
  renameDevice: (deviceId: string, name: string) => void;
  forgetDevice: (deviceId: string) => void;
  /** Sends the changes that the server does not have yet. It never rejects. */
  uploadChanges: () => Promise<void>;
  /** Returns the account's devices that this phone has neither paired nor just forgotten. */
  fetchOtherDevices: () => Promise<PairedDevice[]>;
  stop: () => void;
};

type DeviceRegistryContext = {
  storage: KeyValueStorage;
  api: Pick<ApiClient, 'devices'>;
  realtime: { status: ReadonlyStore<{ isConnected: boolean }> };
  adapters: Pick<AppAdapters, 'clock'>;
};

export function startDeviceRegistry({ storage, api, realtime, adapters }: DeviceRegistryContext): DeviceRegistry {
  const { clock } = adapters;
  const devices = createPersistedStore(storage, 'devices', { schema: v.array(PairedDeviceSchema), migrations: [] }, []);
  const unsentIds = createPersistedStore(
    storage,
    'unsentDeviceIds',
    { schema: v.array(v.string()), migrations: [] },
    [],
  );
  let isStopped = false;

  const findDevice = (deviceId: string): PairedDevice | undefined =>
    devices.getState().find(({ id }) => id === deviceId);
  const getTimestamp = (): string => new Date(clock.getNowMs()).toISOString();

  async function uploadDevice(deviceId: string): Promise<void> {
    const device = findDevice(deviceId);
    await (device === undefined ? api.devices.delete({ id: deviceId }) : api.devices.save(device));
    const isUnchanged = findDevice(deviceId) === device;
    if (isUnchanged && !isStopped) unsentIds.setValue(unsentIds.getState().filter((id) => id !== deviceId));
  }

  // A failed upload stays in unsentIds until the next change or reconnect.
  const uploadChanges = coalesceCalls(async () => {
    if (!isStopped) await Promise.allSettled(unsentIds.getState().map(uploadDevice));
  });

  function saveDevices(changedDeviceId: string, newDevices: PairedDevice[]): void {
    if (!unsentIds.getState().includes(changedDeviceId)) unsentIds.setValue([...unsentIds.getState(), changedDeviceId]);
    devices.setValue(newDevices);
    void uploadChanges();
  }

  function updateDevice(deviceId: string, changes: Partial<PairedDevice>): void {
    const applyChanges = (device: PairedDevice): PairedDevice =>
      device.id === deviceId ? v.parse(PairedDeviceSchema, { ...device, ...changes }) : device;
    saveDevices(deviceId, devices.getState().map(applyChanges));
  }

  const stopObservingConnection = realtime.status.subscribe(({ isConnected }) => {
    if (isConnected) void uploadChanges();
  });

  return {
    devices,
    addDevice(identity) {
      if (findDevice(identity.id) !== undefined) return;
      const device = v.parse(PairedDeviceSchema, { ...identity, lastSeenAt: getTimestamp(), batteryPercent: null });
      saveDevices(device.id, [...devices.getState(), device]);
    },
    updateLastSeen(deviceId, reportedBatteryPercent) {
      const device = findDevice(deviceId);
      if (device === undefined) return;
      const batteryPercent = reportedBatteryPercent ?? device.batteryPercent;
      const wasJustSeen = Math.abs(clock.getNowMs() - Date.parse(device.lastSeenAt)) < LAST_SEEN_RESOLUTION_MS;
      if (wasJustSeen && batteryPercent === device.batteryPercent) return;
      updateDevice(deviceId, { lastSeenAt: getTimestamp(), batteryPercent });
    },
    renameDevice: (deviceId, name) => updateDevice(deviceId, { name }),
    forgetDevice: (deviceId) =>
      saveDevices(
        deviceId,
        devices.getState().filter(({ id }) => id !== deviceId),
      ),
    uploadChanges,
    async fetchOtherDevices() {
      const ownIds = [...devices.getState().map(({ id }) => id), ...unsentIds.getState()];
      const response = await api.devices.list();
      return response.devices.filter(({ id }) => !ownIds.includes(id) && findDevice(id) === undefined);
    },
    stop() {
      isStopped = true;
      stopObservingConnection();
    },
  };
}
