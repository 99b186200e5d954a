import { beforeEach, expect, test } from 'vitest';
import { MATCH_TO_B, playMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import type { TestPlayer } from '../../../test/testServer';
import type { Mail } from '../../adapters/mailer';
import { DAY_MS } from '../../time';
import { enqueueReviewRemindersJob } from './reviewReminders';

const sentMails: Mail[] = [];
const server = await setUpTestServer({ adapters: { mailer: { sendMail: async (mail) => void sentMails.push(mail) } } });
let recorder: TestPlayer;
let player: TestPlayer;

beforeEach(async () => {
  [recorder, player] = await Promise.all([server.createPlayer(), server.createPlayer({ language: 'de' })]);
});

/** Runs the reminder job `durationMs` later, and returns all mails that `player` has received by then. */
async function listMailsAfter(durationMs: number) {
  server.clock.advanceBy(durationMs);
  await enqueueReviewRemindersJob.run(server.context);
  await server.waitForJobs();
  return sentMails.filter((mail) => mail.to === player.email);
}

test("the reminder of an unconfirmed loss names the deadline in the player's language and time zone", async () => {
  await playMatch(recorder, player);

  const [mail] = await listMailsAfter(3 * DAY_MS);

  expect(mail.text).toContain('Die erste Frist endet am 22. Januar 2027 um 21:00.');
});

test('no reminder is sent before 3 days are over', async () => {
  await playMatch(recorder, player);

  expect(await listMailsAfter(3 * DAY_MS - 1)).toEqual([]);
});

test('a later loss neither delays nor repeats the reminder', async () => {
  await playMatch(recorder, player);
  server.clock.advanceBy(2 * DAY_MS);
  await playMatch(recorder, player);

  expect(await listMailsAfter(DAY_MS)).toHaveLength(1);
  expect(await listMailsAfter(2 * DAY_MS)).toHaveLength(1);
});

test('the recorder cannot prevent the reminder by blocking the player', async () => {
  await playMatch(recorder, player);

  await recorder.api.blocks.create({ userId: player.id });

  expect(await listMailsAfter(3 * DAY_MS)).toHaveLength(1);
});

test.each([
  { result: 'a win', matchOptions: { points: MATCH_TO_B } },
  { result: 'an unrated loss', matchOptions: { rated: false } },
])('$result causes no reminder', async ({ matchOptions }) => {
  await playMatch(recorder, player, matchOptions);

  expect(await listMailsAfter(3 * DAY_MS)).toEqual([]);
});

test('a confirmed loss causes no reminder', async () => {
  const { id: matchId } = await playMatch(recorder, player);

  await player.api.disputes.confirm({ matchId });

  expect(await listMailsAfter(3 * DAY_MS)).toEqual([]);
});

test('a player who has muted results gets no reminder', async () => {
  await server.db.insertInto('mutedNotificationKinds').values({ userId: player.id, kind: 'result' }).execute();

  await playMatch(recorder, player);

  expect(await listMailsAfter(3 * DAY_MS)).toEqual([]);
});
