import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { buildMatchInput } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import type { TestPlayer } from '../../../test/testServer';

const server = await setUpTestServer();
let mara: TestPlayer;
let jonas: TestPlayer;

beforeEach(async () => {
  [mara, jonas] = await Promise.all([server.createPlayer(), server.createPlayer()]);
});

test('a repeated creation leaves the stored match unchanged', async () => {
  const input = buildMatchInput(mara, jonas);
  const createdMatch = await mara.api.matches.create(input);

  expect(await mara.api.matches.create({ ...input, bestOf: 7 })).toEqual(createdMatch);
});

test("another user's match id answers 404", async () => {
  const { id: matchId } = await mara.api.matches.create(buildMatchInput(mara, jonas));
  const stranger = await server.createPlayer();

  await expect(stranger.api.matches.create(buildMatchInput(stranger, jonas, { matchId }))).rejects.toMatchObject({
    status: 404,
  });
});

test('a guest makes the match unrated', async () => {
  const match = await mara.api.matches.create(buildMatchInput(mara, jonas, { sideB: [{ guestName: ' Bob ' }] }));

  expect(match).toMatchObject({ rated: false, unratedReason: 'guest', sideB: [{ kind: 'guest', name: 'Bob' }] });
});

test('a player who has blocked the creator is stored as an anonymous guest', async () => {
  await server.db
    .insertInto('blocks')
    .values({ blockerId: jonas.id, blockedId: mara.id, createdAt: new Date() })
    .execute();

  const match = await mara.api.matches.create(buildMatchInput(mara, jonas));

  expect(match).toMatchObject({ rated: false, sideB: [{ kind: 'anonymous', userId: null, name: null }] });
});

test('a player whose account no longer exists is stored as an anonymous guest', async () => {
  expect(await mara.api.matches.create(buildMatchInput(mara, { id: randomUUID() }))).toMatchObject({
    sideB: [{ kind: 'anonymous' }],
  });
});

test('the creator may umpire instead of playing', async () => {
  const coach = await server.createPlayer({ displayName: 'Ana Ruiz' });

  expect(await coach.api.matches.create(buildMatchInput(mara, jonas))).toMatchObject({
    rated: true,
    umpireName: 'Ana Ruiz',
  });
});

test('a user cannot appear twice', async () => {
  await expect(mara.api.matches.create(buildMatchInput(mara, mara))).rejects.toMatchObject({ status: 400 });
});

test('doubles needs two players a side', async () => {
  await expect(mara.api.matches.create(buildMatchInput(mara, jonas, { type: 'doubles' }))).rejects.toMatchObject({
    status: 400,
  });
});

test('a creation time in the future becomes the arrival time', async () => {
  const match = await mara.api.matches.create(buildMatchInput(mara, jonas, { createdAt: '2099-01-01T00:00:00Z' }));

  expect(match.createdAt).toBe(server.clock.getNow().toISOString());
});
