import { setImmediate as flushPromises } from 'node:timers/promises';
import { createManualClock, createMemoryStorage } from '@table-tennis/client/test';
import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { startDeviceRegistry } from './deviceRegistry';

const WATCH = { id: 'watch-1', kind: 'watch', name: 'Watch' } as const;

function setUpRegistry({ isConnected }) {
  const serverDevices = new Map();
  const status = createStore(() => ({ isConnected }));
  const createRoute = (handleRequest) => async (input) => {
    if (!status.getState().isConnected) throw new TypeError('Network request failed');
    return handleRequest(input);
  };
  const devicesApi = {
    save: createRoute((device) => serverDevices.set(device.id, device)),
    delete: createRoute(({ id }) => serverDevices.delete(id)),
    list: createRoute(() => ({ devices: [...serverDevices.values()] })),
  };
  const clock = createManualClock(Date.parse('2027-01-15T18:00:00Z'));
  const context = {
    storage: createMemoryStorage(),
    api: { devices: devicesApi },
    realtime: { status },
    adapters: { clock },
  };
  return { registry: startDeviceRegistry(context), context, clock, status, serverDevices };
}

test('a device paired offline is uploaded on the first connection after a restart', async () => {
  const { registry, context, status, serverDevices } = setUpRegistry({ isConnected: false });
  registry.addDevice(WATCH);
  registry.stop();
  startDeviceRegistry(context);

  status.setState({ isConnected: true });
  await flushPromises();

  expect([...serverDevices.values()]).toMatchObject([WATCH]);
});

test('a device forgotten offline is deleted from the server on reconnect', async () => {
  const { registry, status, serverDevices } = setUpRegistry({ isConnected: true });
  registry.addDevice(WATCH);
  status.setState({ isConnected: false });
  registry.forgetDevice(WATCH.id);
  await flushPromises();
  expect(serverDevices.size).toBe(1);

  status.setState({ isConnected: true });
  await flushPromises();

  expect(serverDevices.size).toBe(0);
});

test('a rename during an upload is uploaded too', async () => {
  const { registry, serverDevices } = setUpRegistry({ isConnected: true });
  registry.addDevice(WATCH);

  registry.renameDevice(WATCH.id, 'Left wrist');
  await flushPromises();

  expect(serverDevices.get(WATCH.id).name).toBe('Left wrist');
});

test('adding a device again keeps the name that the player chose', () => {
  const { registry } = setUpRegistry({ isConnected: false });
  registry.addDevice(WATCH);
  registry.renameDevice(WATCH.id, 'Left wrist');

  registry.addDevice(WATCH);

  expect(registry.devices.getState()).toMatchObject([{ name: 'Left wrist' }]);
});

test.each([
  [59_000, '2027-01-15T18:00:00.000Z'],
  [60_000, '2027-01-15T18:01:00.000Z'],
])('a device seen again after %i ms has lastSeenAt %s', (durationMs, expectedLastSeenAt) => {
  const { registry, clock } = setUpRegistry({ isConnected: false });
  registry.addDevice(WATCH);
  clock.advanceBy(durationMs);

  registry.updateLastSeen(WATCH.id);

  expect(registry.devices.getState()).toMatchObject([{ lastSeenAt: expectedLastSeenAt }]);
});

test('the other devices are those that this phone has not paired', async () => {
  const { registry, serverDevices } = setUpRegistry({ isConnected: true });
  serverDevices.set('watch-2', { ...WATCH, id: 'watch-2' });
  registry.addDevice(WATCH);

  expect(await registry.fetchOtherDevices()).toMatchObject([{ id: 'watch-2' }]);
});
