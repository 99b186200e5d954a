import type { Environment } from '../config';

export type PushSender = object;

export function createExpoPushSender(_environment: Environment): PushSender {
  return {};
}
