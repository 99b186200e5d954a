import { expect, test } from 'vitest';
import { shouldShowNotice } from './notificationRoutes';

const MESSAGE = { kind: 'message', conversationId: 'c1' } as const;
const RESULT = { kind: 'result', matchId: 'm1' } as const;
const JOIN_REQUEST = { kind: 'joinRequest', clubId: 'k1' } as const;

test.each([
  [MESSAGE, '/', true],
  [MESSAGE, '/chats', false],
  [MESSAGE, '/chats/c1', false],
  [MESSAGE, '/chats/c2', true],
  [MESSAGE, '/matches/m1/live', false],
  [RESULT, '/chats', true],
  [RESULT, '/matches/m1', false],
  [RESULT, '/matches/m2/live', false],
  [JOIN_REQUEST, '/clubs/k1', true],
  [JOIN_REQUEST, '/clubs/k1/requests', false],
])('a notice of %j on %s is shown: %s', (subject, pathname, expected) => {
  expect(shouldShowNotice(subject, pathname)).toBe(expected);
});
