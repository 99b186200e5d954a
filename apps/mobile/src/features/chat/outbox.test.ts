import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createRequestError } from '@table-tennis/client';
import { createManualClock, createMemoryStorage } from '@table-tennis/client/test';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createOutbox } from './outbox';

const MAX_RETRY_DELAY_MS = 30_000;

/** `failures` are consumed one per request: an error code, 'lostRequest', 'lostResponse', or null for a success. */
function setUpOutbox(failures: (string | null)[] = []) {
  const storage = createMemoryStorage();
  const clock = createManualClock();
  const storedMessages = new Map();

  async function sendMessage({ messageId, conversationId, content }) {
    const failure = failures.shift() ?? null;
    if (failure === 'lostRequest') throw new TypeError('Network request failed');
    if (failure !== null && failure !== 'lostResponse') throw createRequestError(failure, failure);
    if (!storedMessages.has(messageId)) storedMessages.set(messageId, { conversationId, body: content.body });
    if (failure === 'lostResponse') throw new TypeError('Network request failed');
  }

  const startOutbox = () =>
    createOutbox({ storage, clock, generateId: randomUUID, sendMessage, onSent: async () => {} });
  const phone = {
    clock,
    storage,
    outbox: startOutbox(),
    restartApp() {
      phone.outbox.stop();
      phone.outbox = startOutbox();
    },
    enqueueText: (body: string, conversationId = 'first') =>
      phone.outbox.enqueueMessage({ conversationId, content: { kind: 'text', body } }),
    listStoredTexts: (conversationId = 'first') =>
      [...storedMessages.values()]
        .filter((message) => message.conversationId === conversationId)
        .map(({ body }) => body),
  };
  return phone;
}

test('under any failures and restarts, each message arrives once and in order', async () => {
  const failure = fc.constantFrom(
    null,
    'lostRequest',
    'lostResponse',
    'TOO_MANY_REQUESTS',
    'INTERNAL_SERVER_ERROR',
    'UNAUTHORIZED',
  );
  const step = fc.constantFrom('first', 'second', 'restart', 'wait');

  await fc.assert(
    fc.asyncProperty(
      fc.array(failure, { size: 'medium' }),
      fc.array(step, { size: 'medium' }),
      async (failures, steps) => {
        const phone = setUpOutbox([...failures]);
        const expectedTexts = { first: [], second: [] };
        for (const [index, name] of steps.entries()) {
          if (name === 'restart') phone.restartApp();
          else if (name === 'wait') await flushPromises();
          else {
            phone.enqueueText(`Message ${index}`, name);
            expectedTexts[name].push(`Message ${index}`);
          }
        }

        while (phone.outbox.entries.getState().length > 0) await phone.outbox.sendPendingMessages();

        expect({ first: phone.listStoredTexts('first'), second: phone.listStoredTexts('second') }).toEqual(
          expectedTexts,
        );
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('a failed message is retried by a timer', async () => {
  const phone = setUpOutbox(['lostRequest']);
  phone.enqueueText('Hi');
  await flushPromises();

  phone.clock.advanceBy(MAX_RETRY_DELAY_MS);
  await flushPromises();

  expect(phone.listStoredTexts()).toEqual(['Hi']);
});

test('a refused message keeps its cause across a restart', async () => {
  const phone = setUpOutbox(['CONVERSATION_CLOSED']);
  phone.enqueueText('Hi');
  await flushPromises();

  phone.restartApp();
  await phone.outbox.sendPendingMessages();

  expect(phone.outbox.entries.getState()).toMatchObject([
    { content: { body: 'Hi' }, refusalCode: 'CONVERSATION_CLOSED' },
  ]);
});

test('a refused message does not block later ones', async () => {
  const phone = setUpOutbox(['NOT_FOUND']);

  phone.enqueueText('Refused');
  phone.enqueueText('Later');
  await flushPromises();

  expect(phone.listStoredTexts()).toEqual(['Later']);
});

test('retryMessage sends a refused message after the later ones', async () => {
  const phone = setUpOutbox(['NOT_FOUND']);
  phone.enqueueText('Refused');
  phone.enqueueText('Later');
  await flushPromises();

  phone.outbox.retryMessage(phone.outbox.entries.getState()[0].messageId);
  await flushPromises();

  expect(phone.listStoredTexts()).toEqual(['Later', 'Refused']);
});

test('a message that cannot be stored is not sent', async () => {
  const phone = setUpOutbox();
  vi.spyOn(phone.storage, 'setItem').mockImplementation(() => {
    throw new Error('The disk is full');
  });

  expect(() => phone.enqueueText('Hi')).toThrow('The disk is full');
  await phone.outbox.sendPendingMessages();

  expect(phone.listStoredTexts()).toEqual([]);
});
