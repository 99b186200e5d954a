import { expect, test } from 'vitest';
import { buildTimeline } from './timeline';

const content = { kind: 'text', body: 'Hi' };

/** Times without an offset are in the local time zone. */
function createMessage(seq: number, sentAt = '2027-01-15T12:00', senderId = 'lena') {
  return { id: `message-${seq}`, seq, senderId, sentAt, content };
}

function createOutboxEntry(messageId: string, createdAt = '2027-01-15T12:00') {
  return { messageId, createdAt, content, refusalCode: null };
}

test('a message that is both loaded and still in the outbox is shown once', () => {
  const timeline = buildTimeline([createMessage(1)], [createOutboxEntry('message-1')], 'mara');

  expect(timeline).toMatchObject([{ id: 'message-1', status: 'sent' }]);
});

test('a day starts at local midnight', () => {
  const messages = ['2027-01-14T23:58', '2027-01-14T23:59', '2027-01-15T00:00'].map((sentAt, index) =>
    createMessage(index + 1, sentAt),
  );

  expect(buildTimeline(messages, [], 'mara').map((item) => item.startsDay)).toEqual([true, false, true]);
});

test("yesterday's unsent message goes last, without a day label", () => {
  const timeline = buildTimeline([createMessage(1)], [createOutboxEntry('unsent', '2027-01-14T12:00')], 'mara');

  expect(timeline.at(-1)).toMatchObject({ id: 'unsent', startsDay: false });
});

test.each([
  ['the same sender a minute later', false, '2027-01-15T12:01', 'lena'],
  ['the same sender an hour later', true, '2027-01-15T13:00', 'lena'],
  ['another sender', true, '2027-01-15T12:01', 'jonas'],
])('a message from %s starts a group: %s', (_description, startsGroup, sentAt, senderId) => {
  const timeline = buildTimeline([createMessage(1), createMessage(2, sentAt, senderId)], [], 'mara');

  expect(timeline.at(-1)).toMatchObject({ startsGroup });
});
