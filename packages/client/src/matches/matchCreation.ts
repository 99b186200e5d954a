import type { Match } from '@table-tennis/contract';
import { getEffectiveEvents } from '@table-tennis/scoring';
import { getErrorCode } from '../errors';
import { createLocalMatch, getCreateMatchInput, getMatchDraft, type MatchDraft } from './matchDraft';
import { createMatchRecord, getOwnVersionEvents, type MatchRecord } from './matchRecord';
import type { SyncDependencies } from './syncDependencies';

const TABLE_CLAIM_TIMEOUT_MS = 4_000;

/** Each function returns the id of the new match. */
export type MatchCreation = {
  createMatch: (draft: MatchDraft) => string;
  /**
   * Asks the server for `draft.table` first, and rejects with TABLE_IN_USE or NOT_FOUND if it refuses.
   * Without an answer the match starts anyway, and gets the table on upload if that is still free.
   */
  createMatchAtTable: (draft: MatchDraft) => Promise<string>;
  /** Turns this device's replaced score into a separate unrated match. Returns null if there is none. */
  saveOwnVersion: (matchId: string) => string | null;
};

export function createMatchCreation(
  { api, repository, clock, generateId, deviceId, userId }: SyncDependencies,
  startUpload: () => void,
): MatchCreation {
  function buildLocalMatch(draft: MatchDraft): Match {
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

  return {
    createMatch: (draft) => addMatch(buildLocalMatch(draft)),

    async createMatchAtTable(draft) {
      const match = buildLocalMatch(draft);
      const controller = new AbortController();
      const cancelTimeout = clock.setTimer(() => controller.abort(), TABLE_CLAIM_TIMEOUT_MS);
      try {
        await api.matches.create(getCreateMatchInput(match, 'required'), { signal: controller.signal });
      } catch (error) {
        if (['TABLE_IN_USE', 'NOT_FOUND'].includes(getErrorCode(error))) throw error;
      } finally {
        cancelTimeout();
      }
      return addMatch(match);
    },

    saveOwnVersion(matchId) {
      const record = repository.getRecord(matchId);
      if (!record?.ownVersion) return null;
      const newMatchId = addMatch(
        buildLocalMatch({ ...getMatchDraft(record.match), rated: false, table: null, conversationId: null }),
        {
          pendingEvents: getEffectiveEvents(getOwnVersionEvents(record, record.ownVersion)),
          pendingEnding: record.ownVersion.ending,
        },
      );
      repository.saveRecord({ ...record, ownVersion: null });
      return newMatchId;
    },
  };
}
