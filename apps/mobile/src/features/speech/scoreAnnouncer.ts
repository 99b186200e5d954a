import type { UserContext } from '../../runtime/userRuntime';

export type ScoreAnnouncer = { stop: () => void };

export function startScoreAnnouncer(_context: UserContext): ScoreAnnouncer {
  return { stop: () => undefined };
}
