export type BackgroundScoringAdapter = object;
