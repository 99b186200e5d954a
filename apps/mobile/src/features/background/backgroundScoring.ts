import type { UserContext } from '../../runtime/userRuntime';

export type BackgroundScoring = { stop: () => void };

export function startBackgroundScoring(_context: UserContext): BackgroundScoring {
  return { stop: () => undefined };
}
