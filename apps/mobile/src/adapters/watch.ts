export type WatchAdapter = object;
