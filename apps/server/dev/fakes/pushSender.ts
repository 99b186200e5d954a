import type { PushSender } from '../../src/adapters/pushSender';

export type FakePushSender = PushSender;

export function createFakePushSender(_printLine: (line: string) => void): FakePushSender {
  return {};
}
