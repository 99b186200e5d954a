import type { BackgroundScoringAdapter } from '../backgroundScoring';

export function createNativeBackgroundScoring(): BackgroundScoringAdapter {
  return {};
}
