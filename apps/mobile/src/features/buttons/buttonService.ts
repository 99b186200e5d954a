import type { KeyValueStorage, ReadonlyStore } from '@table-tennis/client';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters } from '../../adapters/appAdapters';
import { openButtonConnection, type ButtonConnection, type ConnectionEvent } from './buttonConnection';
import { assignButtonSide, createPairingStore, MAX_BUTTON_COUNT, type ButtonPairing } from './buttonPairings';
import { createPairedButtonHandler, type PairedButtonContext } from './pairedButtonEvents';
import type { ButtonSide } from './recordButtonPress';

export type NewButton = Omit<ButtonPairing, 'deviceId'> & { name: string; batteryPercent: number | null };

/** `pairButton`, `assignSide` and `forgetButton` throw if the storage cannot be written. */
export type ButtonService = {
  pairings: ReadonlyStore<ButtonPairing[]>;
  connectedPeripheralIds: ReadonlyStore<string[]>;
  /** Connects a button and passes its events to `onEvent` instead of scoring, until the returned function is called. */
  startButtonTest: (peripheralId: string, onEvent: (event: ConnectionEvent) => void) => () => void;
  /** Ends the button's test and keeps its connection. */
  pairButton: (button: NewButton) => void;
  assignSide: (deviceId: string, side: ButtonSide) => void;
  forgetButton: (deviceId: string) => void;
  stop: () => void;
};

type ButtonServiceContext = PairedButtonContext & {
  storage: KeyValueStorage;
  adapters: Pick<AppAdapters, 'bluetooth' | 'clock' | 'generateId'>;
};

/** Keeps the paired buttons connected and records their presses. Without a button, it leaves Bluetooth unused. */
export function startButtonService(context: ButtonServiceContext): ButtonService {
  const { adapters, deviceRegistry } = context;
  const pairings = createPairingStore(context.storage);
  const connectedPeripheralIds = createStore<string[]>(() => []);
  const connections = new Map<string, ButtonConnection>();
  const testListeners = new Map<string, (event: ConnectionEvent) => void>();
  const handlePairedButtonEvent = createPairedButtonHandler(context);

  function findPairing(peripheralId: string): ButtonPairing | undefined {
    return pairings.getState().find((pairing) => pairing.peripheralId === peripheralId);
  }

  function handleTestEvent(peripheralId: string, event: ConnectionEvent): void {
    if (event.type === 'press') event.sendResult(true);
    testListeners.get(peripheralId)?.(event);
  }

  function handleEvent(peripheralId: string, event: ConnectionEvent): void {
    if (event.type === 'connected') connectedPeripheralIds.setState((ids) => [...ids, peripheralId], true);
    if (event.type === 'disconnected')
      connectedPeripheralIds.setState((ids) => ids.filter((id) => id !== peripheralId), true);

    const pairing = findPairing(peripheralId);
    const isIntendedDisconnect = event.type === 'disconnected' && !connections.has(peripheralId);
    if (pairing === undefined) handleTestEvent(peripheralId, event);
    else if (!isIntendedDisconnect) handlePairedButtonEvent(pairing, event);
  }

  function openConnection(peripheralId: string): void {
    if (connections.has(peripheralId)) return;
    const link = { bluetooth: adapters.bluetooth, clock: adapters.clock, peripheralId };
    const connection = openButtonConnection(link, (event) => handleEvent(peripheralId, event));
    connections.set(peripheralId, connection);
  }

  function closeConnection(peripheralId: string): void {
    const connection = connections.get(peripheralId);
    connections.delete(peripheralId);
    connection?.close();
  }

  for (const { peripheralId } of pairings.getState()) openConnection(peripheralId);

  return {
    pairings,
    connectedPeripheralIds,
    startButtonTest(peripheralId, onEvent) {
      testListeners.set(peripheralId, onEvent);
      openConnection(peripheralId);
      return () => {
        testListeners.delete(peripheralId);
        if (findPairing(peripheralId) === undefined) closeConnection(peripheralId);
      };
    },
    pairButton({ name, batteryPercent, ...button }) {
      if (findPairing(button.peripheralId) !== undefined) return;
      if (pairings.getState().length >= MAX_BUTTON_COUNT)
        throw new Error(`${MAX_BUTTON_COUNT} buttons are paired already`);

      const deviceId = adapters.generateId();
      deviceRegistry.addDevice({ id: deviceId, kind: 'button', name });
      deviceRegistry.updateLastSeen(deviceId, batteryPercent);
      pairings.setValue(assignButtonSide([...pairings.getState(), { ...button, deviceId }], deviceId, button.side));
      openConnection(button.peripheralId);
    },
    assignSide: (deviceId, side) => pairings.setValue(assignButtonSide(pairings.getState(), deviceId, side)),
    forgetButton(deviceId) {
      const forgottenPairing = pairings.getState().find((pairing) => pairing.deviceId === deviceId);
      if (forgottenPairing === undefined) return;
      pairings.setValue(pairings.getState().filter((pairing) => pairing !== forgottenPairing));
      closeConnection(forgottenPairing.peripheralId);
      deviceRegistry.forgetDevice(deviceId);
    },
    stop: () => [...connections.keys()].forEach(closeConnection),
  };
}
