import type { Clock, KeyValueStorage } from '@table-tennis/client';
import * as v from 'valibot';
import { createPersistedStore } from '../../runtime/persistedStore';
import { AcknowledgementSchema, type Acknowledgement, type Snapshot } from './protocol';

// Each installation of a watch app has its own watchId.
const MAX_WATCH_COUNT = 5;
// Keeps a snapshotSeq that is derived from the clock within the watches' 32-bit integers.
const MS_PER_SNAPSHOT_SEQ = 5_000;

const RelayStateSchema = v.object({
  relayId: v.string(),
  createdAtMs: v.number(),
  snapshotSeq: v.number(),
  acknowledgements: v.array(AcknowledgementSchema),
});

/** The functions that write throw if storage cannot be written, and then change nothing. */
type RelayState = {
  /** Has an entry for each watch that has sent a message, the most recent last. */
  listAcknowledgements: () => Acknowledgement[];
  saveAcknowledgement: (acknowledgement: Acknowledgement) => void;
  allocateSnapshotSeq: () => Pick<Snapshot, 'relayId' | 'snapshotSeq'>;
};

export function createRelayState(
  storage: KeyValueStorage,
  clock: Pick<Clock, 'getNowMs'>,
  generateId: () => string,
): RelayState {
  const store = createPersistedStore(
    storage,
    'watchRelay',
    { schema: RelayStateSchema, migrations: [] },
    { relayId: generateId(), createdAtMs: clock.getNowMs(), snapshotSeq: 0, acknowledgements: [] },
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
      const elapsedMs = clock.getNowMs() - state.createdAtMs;
      // Restoring the phone from a backup lowers the stored value, and a watch ignores a snapshotSeq below its own.
      const snapshotSeq = Math.max(state.snapshotSeq + 1, Math.floor(elapsedMs / MS_PER_SNAPSHOT_SEQ));
      store.setValue({ ...state, snapshotSeq });
      return { relayId: state.relayId, snapshotSeq };
    },
  };
}
