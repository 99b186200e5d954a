import { LIMITS } from '@table-tennis/contract';
import { createEvent, createPointEvents, createTakeoverEvent } from '@table-tennis/scoring/test';
import { describe, expect, test } from 'vitest';
import { playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
const mara = await server.createPlayer({ tier: 'plus' });
const jonas = await server.createPlayer();

const SECOND_PHONE = { deviceId: 'phone-2' };

describe('append', () => {
  test('events are listed in order after a seq', async () => {
    const { matchId } = await startMatch(mara, jonas);
    const events = createPointEvents('ABA');

    await mara.api.matches.appendEvents({ matchId, expectedSeq: 0, events });

    expect(await jonas.api.matches.listEvents({ matchId, afterSeq: 1 })).toEqual({ events: events.slice(1) });
  });

  test('concurrent copies of one request store its events once', async () => {
    const input = { ...(await startMatch(mara, jonas)), events: createPointEvents('AB') };

    const responses = await Promise.all(Array.from({ length: 5 }, () => mara.api.matches.appendEvents(input)));

    expect(responses).toEqual(Array(5).fill({ lastSeq: 2 }));
  });

  test('a retry that has gained events appends only the new ones', async () => {
    const position = await startMatch(mara, jonas);
    const events = createPointEvents('ABA');
    await mara.api.matches.appendEvents({ ...position, events: events.slice(0, 2) });

    expect(await mara.api.matches.appendEvents({ ...position, events })).toEqual({ lastSeq: 3 });
  });

  test.each([1, 3])('expectedSeq %i conflicts with lastSeq 2', async (expectedSeq) => {
    const { matchId } = await startMatch(mara, jonas, { points: 'AB' });

    await expect(
      mara.api.matches.appendEvents({ matchId, expectedSeq, events: createPointEvents('A') }),
    ).rejects.toMatchObject({ status: 409, code: 'SEQ_CONFLICT', data: { lastSeq: 2 } });
  });

  test('a finished match takes no undo', async () => {
    const { id: matchId, lastSeq } = await playMatch(mara, jonas);

    await expect(
      mara.api.matches.appendEvents({ matchId, expectedSeq: lastSeq, events: [createEvent({ type: 'undo' })] }),
    ).rejects.toMatchObject({ code: 'MATCH_ENDED' });
  });

  test('a retry of stored events succeeds after the match has ended', async () => {
    const { id: matchId, lastSeq } = await playMatch(mara, jonas);
    const { events } = await mara.api.matches.listEvents({ matchId });

    expect(await mara.api.matches.appendEvents({ matchId, expectedSeq: 0, events })).toEqual({ lastSeq });
  });

  test('a match takes at most LIMITS.eventsPerMatch events', async () => {
    const { matchId } = await startMatch(mara, jonas);
    for (let expectedSeq = 0; expectedSeq < LIMITS.eventsPerMatch; expectedSeq += LIMITS.eventsPerAppend) {
      await mara.api.matches.appendEvents({
        matchId,
        expectedSeq,
        events: createPointEvents('AB'.repeat(LIMITS.eventsPerAppend / 2)),
      });
    }

    await expect(
      mara.api.matches.appendEvents({ matchId, expectedSeq: LIMITS.eventsPerMatch, events: createPointEvents('A') }),
    ).rejects.toMatchObject({ code: 'LIMIT_EXCEEDED' });
  });
});

describe('takeover', () => {
  test('a participant who is not scoring cannot append without one', async () => {
    const position = await startMatch(mara, jonas, { points: 'A' });

    await expect(jonas.api.matches.appendEvents({ ...position, events: createPointEvents('B') })).rejects.toMatchObject(
      { code: 'SEQ_CONFLICT' },
    );
  });

  test('is accepted at any expectedSeq, and the score continues from its afterSeq', async () => {
    const { matchId } = await startMatch(mara, jonas, { points: 'AAAA' });

    await jonas.api.matches.appendEvents({
      matchId,
      expectedSeq: 2,
      events: [createTakeoverEvent(2, SECOND_PHONE), ...createPointEvents('B')],
    });

    expect(await mara.api.matches.get({ matchId })).toMatchObject({
      games: [{ a: 2, b: 1 }],
      scoringUserId: jonas.id,
      scoringDeviceId: 'phone-2',
    });
  });

  test('its retry with more events continues after the stored takeover', async () => {
    const { matchId } = await startMatch(mara, jonas, { points: 'AAAA' });
    const takeover = createTakeoverEvent(2, SECOND_PHONE);
    await jonas.api.matches.appendEvents({ matchId, expectedSeq: 2, events: [takeover] });

    expect(
      await jonas.api.matches.appendEvents({ matchId, expectedSeq: 2, events: [takeover, ...createPointEvents('B')] }),
    ).toEqual({ lastSeq: 6 });
  });

  test('its retry does not win over a later takeover', async () => {
    const { matchId } = await startMatch(mara, jonas, { points: 'AA' });
    const takeover = createTakeoverEvent(2, SECOND_PHONE);
    await jonas.api.matches.appendEvents({ matchId, expectedSeq: 2, events: [takeover] });
    await mara.api.matches.appendEvents({ matchId, expectedSeq: 3, events: [createTakeoverEvent(3)] });

    await expect(
      jonas.api.matches.appendEvents({ matchId, expectedSeq: 2, events: [takeover, ...createPointEvents('B')] }),
    ).rejects.toMatchObject({ code: 'SEQ_CONFLICT' });
  });

  test('cannot name a seq that does not exist', async () => {
    const position = await startMatch(mara, jonas, { points: 'A' });

    await expect(
      jonas.api.matches.appendEvents({ ...position, events: [createTakeoverEvent(2, SECOND_PHONE)] }),
    ).rejects.toMatchObject({
      code: 'SEQ_CONFLICT',
    });
  });

  test('must be the first event of its batch', async () => {
    const position = await startMatch(mara, jonas);

    await expect(
      mara.api.matches.appendEvents({
        ...position,
        events: [...createPointEvents('A'), createTakeoverEvent(0, SECOND_PHONE)],
      }),
    ).rejects.toMatchObject({ status: 400 });
  });
});
