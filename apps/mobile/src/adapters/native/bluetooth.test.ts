import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createNativeBluetooth } from './bluetooth';

const bleManager = vi.hoisted(() => ({}));
vi.mock('react-native', () => ({ Platform: { OS: 'android', Version: 30 }, AppState: { addEventListener() {} } }));
vi.mock('react-native-ble-manager', () => ({
  default: bleManager,
  BleScanMode: {},
  BleState: { On: 'on', Off: 'off' },
}));

/** Runs the adapter on a stand-in for the library's functions and events. */
function setUpAdapter(overrides = {}) {
  const radio = { isScanning: false };
  const createEventSource = (emitterName) => (listener) => {
    radio[emitterName] = listener;
    return { remove() {} };
  };
  Object.assign(bleManager, {
    start: async () => undefined,
    checkState: async () => radio.emitState({ state: 'on' }),
    scan: async () => (radio.isScanning = true),
    stopScan: async () => (radio.isScanning = false),
    onDidUpdateState: createEventSource('emitState'),
    onDiscoverPeripheral: createEventSource('emitDiscovery'),
    ...overrides,
  });
  return { bluetooth: createNativeBluetooth(), radio };
}

test('the scan continues while another caller needs it', () => {
  const { bluetooth, radio } = setUpAdapter();
  const stopFirstScan = bluetooth.startScan(['ffe0'], () => undefined);
  bluetooth.startScan(['ffe0'], () => undefined);

  stopFirstScan();

  expect(radio.isScanning).toBe(true);
});

test.each([
  { state: 'on', isCached: true },
  { state: 'off', isCached: false },
])('after the radio reports $state, a scanned peripheral has isCached $isCached', async ({ state, isCached }) => {
  const { bluetooth, radio } = setUpAdapter();
  bluetooth.startBluetooth();
  await flushPromises();
  bluetooth.startScan(['ffe0'], () => undefined);
  radio.emitDiscovery({ id: 'button-1', rssi: -50, advertising: {} });

  radio.emitState({ state });
  await flushPromises();

  expect(bluetooth.isPeripheralCached('button-1')).toBe(isCached);
});

test('a second discovery starts only when the first has ended, also by a failure', async () => {
  const steps = [];
  const { bluetooth } = setUpAdapter({
    async retrieveServices(peripheralId) {
      steps.push(`start ${peripheralId}`);
      await flushPromises();
      steps.push(`end ${peripheralId}`);
      throw new Error('Device disconnected');
    },
  });

  await Promise.allSettled([bluetooth.discoverCharacteristics('first'), bluetooth.discoverCharacteristics('second')]);

  expect(steps).toEqual(['start first', 'end first', 'start second', 'end second']);
});

test.each([
  { descriptors: [{ uuid: '2902' }], hasClientConfiguration: true },
  { descriptors: [{ uuid: '2901' }], hasClientConfiguration: false },
  { descriptors: undefined, hasClientConfiguration: false },
])(
  'descriptors $descriptors set hasClientConfiguration to $hasClientConfiguration',
  async ({ descriptors, hasClientConfiguration }) => {
    const characteristics = [{ service: 'FFE0', characteristic: '0000ffe1-0000-1000-8000-00805f9b34fb', descriptors }];
    const { bluetooth } = setUpAdapter({ retrieveServices: async () => ({ characteristics }) });

    expect(await bluetooth.discoverCharacteristics('button-1')).toEqual([
      { serviceUuid: 'ffe0', uuid: 'ffe1', hasClientConfiguration },
    ]);
  },
);
