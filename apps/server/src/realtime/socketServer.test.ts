import { LIMITS, UNAUTHORIZED_CLOSE_CODE } from '@table-tennis/contract';
import { createPointEvents } from '@table-tennis/scoring/test';
import { describe, expect, test, vi } from 'vitest';
import { startMatch } from '../../test/matches';
import { setUpTestServer } from '../../test/setUpTestServer';
import { openTestSocket } from '../../test/testSocket';
import { MAX_SOCKETS_PER_TOKEN } from './clientMessages';

const server = await setUpTestServer();
const otherInstance = await server.startInstance();
const mara = await server.createPlayer({ tier: 'plus' });
const jonas = await server.createPlayer();

describe('delivery', () => {
  test.each([
    { name: 'the same instance', instance: server },
    { name: 'another instance', instance: otherInstance },
  ])('a point reaches a subscriber on $name', async ({ instance }) => {
    const position = await startMatch(mara, jonas, { points: 'A' });
    await server.context.realtime.flush();
    const socket = await openTestSocket(instance, jonas.token);
    await socket.subscribeTo(`match:${position.matchId}`);
    const events = createPointEvents('B');

    await mara.api.matches.appendEvents({ ...position, events });

    expect(await socket.waitForPayload('matchEvents')).toMatchObject({ afterSeq: 1, events });
  });

  test('a batch that is too large for NOTIFY is announced instead', async () => {
    const position = await startMatch(mara, jonas, { points: 'A' });
    await server.context.realtime.flush();
    const socket = await openTestSocket(otherInstance, jonas.token);
    await socket.subscribeTo(`match:${position.matchId}`);

    await mara.api.matches.appendEvents({ ...position, events: createPointEvents('BA'.repeat(100)) });

    expect(await socket.waitForPayload('matchUpdated')).toMatchObject({ matchId: position.matchId });
  });

  test('a new match is announced to its participants', async () => {
    const socket = await openTestSocket(server, jonas.token);
    await socket.subscribeTo(`user:${jonas.id}`);

    const { matchId } = await startMatch(mara, jonas);

    expect(await socket.waitForPayload('matchUpdated')).toMatchObject({ matchId });
  });
});

describe('append over the socket', () => {
  test('is acknowledged with the last seq', async () => {
    const input = { ...(await startMatch(mara, jonas)), events: createPointEvents('AB') };
    const socket = await openTestSocket(server, mara.token);

    socket.sendMessage({ type: 'append', requestId: 7, input });

    expect(await socket.waitForMessage('appended')).toMatchObject({ requestId: 7, lastSeq: 2 });
  });

  test("is rejected with the HTTP route's error code", async () => {
    const { matchId } = await startMatch(mara, jonas);
    const socket = await openTestSocket(server, mara.token);

    socket.sendMessage({
      type: 'append',
      requestId: 7,
      input: { matchId, expectedSeq: 5, events: createPointEvents('A') },
    });

    expect(await socket.waitForMessage('appendRejected')).toMatchObject({ requestId: 7, code: 'SEQ_CONFLICT' });
  });
});

describe('limits', () => {
  test.each([
    {
      situation: 'an invalid token',
      frame: '{"type":"authenticate","token":"x"}',
      expectedCloseCode: UNAUTHORIZED_CLOSE_CODE,
    },
    {
      situation: 'a subscription before authentication',
      frame: `{"type":"subscribe","channel":"user:${mara.id}"}`,
      expectedCloseCode: 1008,
    },
    { situation: 'malformed JSON', frame: '{', expectedCloseCode: 1008 },
    { situation: 'an oversized frame', frame: ' '.repeat(LIMITS.socketFrameBytes + 1), expectedCloseCode: 1009 },
  ])('$situation closes the socket with code $expectedCloseCode', async ({ frame, expectedCloseCode }) => {
    const { socket, closeCode } = await openTestSocket(server, null);

    socket.send(frame);

    expect(await closeCode).toBe(expectedCloseCode);
  });

  test('a subscription past LIMITS.subscriptionsPerSocket is rejected', async () => {
    const socket = await openTestSocket(server, mara.token);
    const matches = await Promise.all(
      Array.from({ length: LIMITS.subscriptionsPerSocket }, () => startMatch(mara, jonas)),
    );
    await Promise.all(matches.map(({ matchId }) => socket.subscribeTo(`match:${matchId}`)));

    expect(await socket.subscribeTo(`user:${mara.id}`)).toMatchObject({ code: 'LIMIT_EXCEEDED' });
  });

  test('a socket past MAX_SOCKETS_PER_TOKEN is closed', async () => {
    const { token } = await server.createPlayer();
    await Promise.all(Array.from({ length: MAX_SOCKETS_PER_TOKEN }, () => openTestSocket(server, token)));
    const socket = await openTestSocket(server, null);

    socket.sendMessage({ type: 'authenticate', token });

    expect(await socket.closeCode).toBe(1008);
  });

  test('a socket that stops reading is dropped', async () => {
    const { realtime, metrics } = server.context;
    const socket = await openTestSocket(server, mara.token);
    await socket.subscribeTo(`user:${mara.id}`);
    socket.socket.pause();

    await vi.waitFor(
      async () => {
        realtime.deliverToLocalSubscribers({
          channels: [`user:${mara.id}`],
          payload: { type: 'matchUpdated', matchId: 'x'.repeat(1_000_000) },
        });
        expect((await metrics.droppedSlowSockets.get()).values[0]?.value).toBe(1);
      },
      { timeout: 20_000, interval: 1 },
    );
  });
});
