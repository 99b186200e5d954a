import type { KeyValueStorage } from '@table-tennis/client';
import * as v from 'valibot';
import { createPersistedStore } from '../../runtime/persistedStore';
import { AcknowledgementSchema, type Acknowledgement, type Snapshot } from './protocol';

// Each installation of a watch app has its own watchId.
const MAX_WATCH_COUNT = 5;

const RelayStateSchema = v.object({
  relayId: v.string(),
  snapshotSeq: v.number(),
  acknowledgements: v.array(AcknowledgementSchema),
});

/** The functions that write throw if storage cannot be written, and then change nothing. */
export type RelayState = {
  /** Has an entry for each watch that has sent a message, the most recent last. */
  listAcknowledgements: () => Acknowledgement[];
  saveAcknowledgement: (acknowledgement: Acknowledgement) => void;
  allocateSnapshotSeq: () => Pick<Snapshot, 'relayId' | 'snapshotSeq'>;
};

export function createRelayState(storage: KeyValueStorage, generateId: () => string): RelayState {
  const store = createPersistedStore(
    storage,
    'watchRelay',
    { schema: RelayStateSchema, migrations: [] },
    { relayId: generateId(), snapshotSeq: 0, acknowledgements: [] },
  );

  return {
    listAcknowledgements: () => store.getState().acknowledgements,
    saveAcknowledgement(acknowledgement) {
      const state = store.getState();
      const others = state.acknowledgements.filter(({ watchId }) => watchId !== acknowledgement.watchId);
      store.setValue({ ...state, acknowledgements: [...others, acknowledgement].slice(-MAX_WATCH_COUNT) });
    },
    allocateSnapshotSeq() {
      const state = store.getState();
      const snapshotSeq = state.snapshotSeq + 1;
      store.setValue({ ...state, snapshotSeq });
      return { relayId: state.relayId, snapshotSeq };
    },
  };
}
