import type { KeyValueStorage } from '@table-tennis/client';
import * as v from 'valibot';
import { createPersistedStore, type PersistedStore } from '../../runtime/persistedStore';
import { PROTOCOL_NAMES } from './buttonProtocols';
import { BUTTON_SIDES, type ButtonSide } from './recordButtonPress';

export const MAX_BUTTON_COUNT = BUTTON_SIDES.length;

const ButtonPairingSchema = v.object({
  /** The PairedDevice's id. `peripheralId` is a hardware address on Android, so it never leaves the phone. */
  deviceId: v.string(),
  peripheralId: v.string(),
  protocol: v.picklist(PROTOCOL_NAMES),
  side: v.picklist(BUTTON_SIDES),
});
export type ButtonPairing = v.InferOutput<typeof ButtonPairingSchema>;

export function createPairingStore(storage: KeyValueStorage): PersistedStore<ButtonPairing[]> {
  return createPersistedStore(storage, 'buttonPairings', { schema: v.array(ButtonPairingSchema), migrations: [] }, []);
}

export function getOtherButtonSide(side: ButtonSide): ButtonSide {
  return side === 'own' ? 'opponent' : 'own';
}

/** A side has one button, so the other button moves to the other side. */
export function assignButtonSide(pairings: ButtonPairing[], deviceId: string, side: ButtonSide): ButtonPairing[] {
  return pairings.map((pairing) => ({
    ...pairing,
    side: pairing.deviceId === deviceId ? side : getOtherButtonSide(side),
  }));
}
