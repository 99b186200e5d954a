export type PushAdapter = object;
