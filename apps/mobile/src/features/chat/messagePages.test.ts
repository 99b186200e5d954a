import { expect, test } from 'vitest';
import { upsertMessage } from './messagePages';

const createMessage = (seq: number) => ({ id: `message-${seq}`, seq });
const pages = [
  { messages: [9, 7].map(createMessage), nextCursor: 7 },
  { messages: [6, 4].map(createMessage), nextCursor: 4 },
];

test.each([
  ['a new message goes first', 10, '10 9 7 | 6 4'],
  ['a late message fills its gap', 8, '9 8 7 | 6 4'],
  ['a loaded message is not repeated', 6, '9 7 | 6 4'],
  ['a message older than the loaded pages is left out', 2, '9 7 | 6 4'],
])('%s', (_description, seq, expectedSeqs) => {
  const newPages = upsertMessage(pages, createMessage(seq));

  expect(newPages.map(({ messages }) => messages.map((message) => message.seq).join(' ')).join(' | ')).toBe(
    expectedSeqs,
  );
});
