import type { BackgroundScoringAdapter } from '../../src/adapters/backgroundScoring';

export type FakeBackgroundScoring = BackgroundScoringAdapter;

export function createFakeBackgroundScoring(): FakeBackgroundScoring {
  return {};
}
