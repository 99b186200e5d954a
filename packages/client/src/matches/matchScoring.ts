import { isEndingAllowed, LIMITS, MatchEventSchema, type MatchEnding } from '@table-tennis/contract';
import type { EventOrigin, MatchEvent, ScoringInput } from '@table-tennis/scoring';
import * as v from 'valibot';
import type { MatchRecord, OwnVersion } from './matchRecord';
import type { SyncDependencies } from './syncDependencies';

/** 'recorded' means stored on this device. The replay may still ignore the input, for example as a double press. */
export type InputResult = 'recorded' | 'duplicate' | 'matchEnded' | 'notScoringDevice' | 'tooManyEvents';

/** These functions throw if the device's storage cannot be written. */
export type MatchScoring = {
  /** `origin` describes an input relayed from a watch or a button. By default it is this device's, captured now. */
  recordInput: (matchId: string, input: ScoringInput, origin?: Partial<EventOrigin>) => InputResult;
  /** Returns false if this device is not scoring, or `ending` does not fit the score. */
  endMatch: (matchId: string, ending: MatchEnding) => boolean;
  /** Makes this the scoring device, at the score it shows. Its replaced score, if any, is discarded. */
  takeOverScoring: (matchId: string) => void;
  /** Makes this the scoring device again, at the score that another device replaced. */
  restoreOwnVersion: (matchId: string) => void;
  discardOwnVersion: (matchId: string) => void;
  /** Drops the unsent events and ending, so that the match shows the server's score again. */
  discardPendingOperations: (matchId: string) => void;
};

export function createEventOrigin({ clock, generateId, deviceId, sourceDevice }: SyncDependencies): EventOrigin {
  return { id: generateId(), sourceDevice, deviceId, capturedAt: new Date(clock.getNowMs()).toISOString() };
}

export function createMatchScoring(dependencies: SyncDependencies, startUpload: () => void): MatchScoring {
  const { repository, clock, userId } = dependencies;

  function applyChanges(matchId: string, getChanges: (record: MatchRecord) => Partial<MatchRecord>): void {
    repository.updateRecord(matchId, (record) => ({
      ...record,
      ...getChanges(record),
      lastUsedAtMs: clock.getNowMs(),
    }));
    startUpload();
  }

  function recordTakeover(matchId: string, { afterSeq, unsentEvents, ending }: OwnVersion): void {
    const view = repository.views.getState().get(matchId);
    if (view === undefined || view.hasEnded || (view.isScoringDevice && view.ownVersionState === null)) return;
    const takeover: MatchEvent = { ...createEventOrigin(dependencies), type: 'takeover', afterSeq };
    applyChanges(matchId, () => ({
      pendingEvents: [takeover, ...unsentEvents],
      pendingEnding: ending,
      ownVersion: null,
    }));
  }

  return {
    recordInput(matchId, input, origin) {
      const view = repository.views.getState().get(matchId);
      // An event that the server would reject must not enter the queue, where it would block the later ones.
      const event = v.parse(MatchEventSchema, { ...createEventOrigin(dependencies), ...origin, ...input });
      if (view?.events.some(({ id }) => id === event.id)) return 'duplicate';
      if (view === undefined || view.hasEnded) return 'matchEnded';
      if (!view.isScoringDevice) return 'notScoringDevice';
      if (view.events.length >= LIMITS.eventsPerMatch) return 'tooManyEvents';

      applyChanges(matchId, (record) => ({ pendingEvents: [...record.pendingEvents, event] }));
      return 'recorded';
    },

    endMatch(matchId, ending) {
      const view = repository.views.getState().get(matchId);
      if (view === undefined || view.hasEnded || !view.isScoringDevice || !isEndingAllowed(ending, view.state))
        return false;

      applyChanges(matchId, (record) => ({ pendingEnding: ending, match: { ...record.match, endedByUserId: userId } }));
      return true;
    },

    takeOverScoring(matchId) {
      const record = repository.getRecord(matchId);
      if (record !== undefined)
        recordTakeover(matchId, { afterSeq: record.serverEvents.length, unsentEvents: [], ending: null });
    },

    restoreOwnVersion(matchId) {
      const ownVersion = repository.getRecord(matchId)?.ownVersion;
      if (ownVersion) recordTakeover(matchId, ownVersion);
    },

    discardOwnVersion: (matchId) => repository.updateRecord(matchId, (record) => ({ ...record, ownVersion: null })),

    discardPendingOperations: (matchId) => applyChanges(matchId, () => ({ pendingEvents: [], pendingEnding: null })),
  };
}
