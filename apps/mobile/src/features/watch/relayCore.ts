import type { Clock, KeyValueStorage, MatchStore } from '@table-tennis/client';
import type { Language } from '@table-tennis/contract';
import type { WatchLink } from '../../adapters/watch';
import { applyWatchInput, type InputDependencies } from './applyWatchInput';
import { createMatchSnapshot } from './matchSnapshot';
import {
  parseWatchMessage,
  PROTOCOL_VERSION,
  type Acknowledgement,
  type MatchSnapshot,
  type Snapshot,
  type WatchMessage,
} from './protocol';
import { createRelayState } from './relayState';
import { createWatchTimeEstimator } from './watchClock';

type RelayCoreOptions = InputDependencies & {
  matchStore: Pick<MatchStore, 'views' | 'uploadErrors'>;
  link: WatchLink;
  storage: KeyValueStorage;
  /** The relay sets no timer, since timers stop while the phone is locked. */
  clock: Pick<Clock, 'getNowMs'>;
  generateId: () => string;
  userId: string;
  getLanguage: () => Language;
  /** Called for each valid message, after its inputs are stored. */
  onMessage?: (message: WatchMessage) => void;
  /** Called when storage cannot be written. The watch keeps its unacknowledged inputs and sends them again. */
  onError: (error: unknown) => void;
};

type RelayCore = {
  sendSnapshot: () => void;
  /** Makes the watch show that there is no match, for a sign-out. */
  sendEmptySnapshot: () => void;
  stop: () => void;
};

/** Applies the watches' inputs to the match store, and sends them a snapshot whenever the current match changes. */
export function startRelayCore(options: RelayCoreOptions): RelayCore {
  const { matchStore, link } = options;
  const state = createRelayState(options.storage, options.clock, options.generateId);
  const estimateWatchTime = createWatchTimeEstimator(options.clock);
  let sentMatchJson: string | undefined;
  let isApplyingInputs = false;

  function getMatchSnapshot(): MatchSnapshot | null {
    const view = matchStore.getCurrentMatch();
    if (view === undefined) return null;
    return createMatchSnapshot(view, options.userId, matchStore.uploadErrors.getState().has(view.match.id));
  }

  function sendSnapshot(match: MatchSnapshot | null): void {
    const acknowledgements = state.listAcknowledgements();
    if (acknowledgements.length === 0) return;
    try {
      const snapshot: Snapshot = {
        protocolVersion: PROTOCOL_VERSION,
        ...state.allocateSnapshotSeq(),
        language: options.getLanguage(),
        acknowledgements,
        match,
      };
      sentMatchJson = JSON.stringify(match);
      link.sendSnapshot(JSON.stringify(snapshot));
    } catch (error) {
      options.onError(error);
    }
  }

  function sendSnapshotIfChanged(): void {
    if (isApplyingInputs) return;
    const match = getMatchSnapshot();
    if (JSON.stringify(match) !== sentMatchJson) sendSnapshot(match);
  }

  function getOrCreateAcknowledgement(watchId: string): Acknowledgement {
    const storedAcknowledgement = state.listAcknowledgements().find((entry) => entry.watchId === watchId);
    if (storedAcknowledgement !== undefined) return storedAcknowledgement;

    const acknowledgement = { watchId, localSeq: 0, rejections: [] };
    state.saveAcknowledgement(acknowledgement);
    return acknowledgement;
  }

  function applyNewInputs(message: WatchMessage): void {
    const { watchId, inputs } = message;
    const watchNowMs = estimateWatchTime(message);
    const acknowledgement = getOrCreateAcknowledgement(watchId);
    const oldestPendingSeq = inputs[0]?.localSeq ?? 0;
    let rejections = acknowledgement.rejections.filter(({ localSeq }) => localSeq >= oldestPendingSeq - 1);

    for (const input of inputs.filter(({ localSeq }) => localSeq > acknowledgement.localSeq)) {
      const reason = applyWatchInput(options, {
        ...input,
        watchId,
        waitMs: watchNowMs === null ? null : watchNowMs - input.capturedAtMs,
        previousRejection: rejections.find(({ localSeq }) => localSeq === input.localSeq - 1)?.reason ?? null,
      });
      if (reason !== null) rejections = [...rejections, { localSeq: input.localSeq, reason }];
      state.saveAcknowledgement({ watchId, localSeq: input.localSeq, rejections });
    }
  }

  function handleMessage(text: string): void {
    const message = parseWatchMessage(text);
    if (message === null) return;
    isApplyingInputs = true;
    try {
      applyNewInputs(message);
      options.onMessage?.(message);
    } catch (error) {
      options.onError(error);
    } finally {
      isApplyingInputs = false;
    }
    // A duplicate message also gets a snapshot, because the earlier one may have been lost.
    sendSnapshot(getMatchSnapshot());
  }

  const unsubscribeFunctions = [
    matchStore.views.subscribe(sendSnapshotIfChanged),
    matchStore.uploadErrors.subscribe(sendSnapshotIfChanged),
    link.subscribeToMessages(handleMessage),
  ];
  sendSnapshotIfChanged();

  return {
    sendSnapshot: () => sendSnapshot(getMatchSnapshot()),
    sendEmptySnapshot: () => sendSnapshot(null),
    stop() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    },
  };
}
