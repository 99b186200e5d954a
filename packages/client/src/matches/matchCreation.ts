import type { Match, MatchEnding } from '@table-tennis/contract';
import { getEffectiveEvents, type MatchEvent } from '@table-tennis/scoring';
import { isApiError } from '../errors';
import { createLocalMatch, getCreateMatchInput, getMatchDraft, type MatchDraft } from './matchDraft';
import { createMatchRecord, getOwnVersionEvents, hasPendingOperations, type MatchRecord } from './matchRecord';
import type { SyncDependencies } from './syncDependencies';

const TABLE_CLAIM_TIMEOUT_MS = 4_000;

/** Each function returns the id of the new match. */
export type MatchCreation = {
  createMatch: (draft: MatchDraft) => string;
  /**
   * Requests `draft.table` from the server first, and rejects if that fails with TABLE_IN_USE or NOT_FOUND.
   * Without a response the match starts anyway, and gets the table on upload if that is still free.
   */
  createMatchAtTable: (draft: MatchDraft) => Promise<string>;
  /** Turns this device's replaced score into a separate unrated match. Returns null if there is none. */
  saveOwnVersion: (matchId: string) => string | null;
  /** Replaces a match whose upload was rejected with a separate unrated one. Returns null if nothing is pending. */
  saveRejectedMatch: (matchId: string) => string | null;
};

export function createMatchCreation(
  { api, repository, clock, generateId, deviceId, userId }: SyncDependencies,
  startUpload: () => void,
): MatchCreation {
  function createMatchFromDraft(draft: MatchDraft): Match {
    return createLocalMatch(draft, {
      id: generateId(),
      creatorId: userId,
      scoringDeviceId: deviceId,
      createdAt: new Date(clock.getNowMs()).toISOString(),
    });
  }

  function addMatch(match: Match, operations?: Pick<MatchRecord, 'pendingEvents' | 'pendingEnding'>): string {
    repository.saveRecord({
      ...createMatchRecord(match, []),
      ...operations,
      isCreationPending: true,
      lastUsedAtMs: clock.getNowMs(),
    });
    startUpload();
    return match.id;
  }

  function addUnratedCopy(match: Match, events: MatchEvent[], ending: MatchEnding | null): string {
    const draft = { ...getMatchDraft(match), rated: false, table: null, conversationId: null };
    return addMatch(
      { ...createMatchFromDraft(draft), createdAt: match.createdAt },
      { pendingEvents: getEffectiveEvents(events), pendingEnding: ending },
    );
  }

  return {
    createMatch: (draft) => addMatch(createMatchFromDraft(draft)),

    async createMatchAtTable(draft) {
      const match = createMatchFromDraft(draft);
      const controller = new AbortController();
      const cancelTimeout = clock.setTimer(() => controller.abort(), TABLE_CLAIM_TIMEOUT_MS);
      try {
        await api.matches.create(getCreateMatchInput(match, 'required', clock.getNowMs()), {
          signal: controller.signal,
        });
      } catch (error) {
        if (isApiError(error, ['TABLE_IN_USE', 'NOT_FOUND'])) throw error;
      } finally {
        cancelTimeout();
      }
      return addMatch(match);
    },

    saveOwnVersion(matchId) {
      const record = repository.getRecord(matchId);
      if (!record?.ownVersion) return null;
      const { match, ownVersion } = record;
      const newMatchId = addUnratedCopy(match, getOwnVersionEvents(record, ownVersion), ownVersion.ending);
      repository.saveRecord({ ...record, ownVersion: null });
      return newMatchId;
    },

    saveRejectedMatch(matchId) {
      const record = repository.getRecord(matchId);
      if (record === undefined || !hasPendingOperations(record)) return null;
      const { match, serverEvents, pendingEvents, pendingEnding } = record;
      const newMatchId = addUnratedCopy(match, [...serverEvents, ...pendingEvents], pendingEnding);
      repository.removeRecord(matchId);
      return newMatchId;
    },
  };
}
