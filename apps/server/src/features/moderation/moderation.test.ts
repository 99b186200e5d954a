import { beforeEach, describe, expect, test } from 'vitest';
import { createDirectChat, listContents, listTexts, sendText } from '../../../test/chat';
import { CLUB_FIELDS } from '../../../test/clubs';
import { playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer, TEST_START_TIME } from '../../../test/setUpTestServer';
import { REPORT_LIMIT } from '../reports/createReport';
import { parseModerationCommand, runModerationCommand } from './commands';

const server = await setUpTestServer();
const position = { latitude: 48, longitude: 11 };

beforeEach(async () => {
  await server.db.deleteFrom('moderationRecords').execute();
});

async function runCommand(...args: string[]) {
  return runModerationCommand(server.context, parseModerationCommand(args));
}

async function listOpenRecordIds() {
  return [...(await runCommand('list')).matchAll(/^#(\d+)/gm)].map(([, id]) => id);
}

async function resolveFirstRecord(action: string) {
  const [recordId] = await listOpenRecordIds();
  return runCommand('resolve', recordId, action);
}

function sendReport(reporter, subject, subjectId, details = '') {
  return reporter.api.reports.create({ subject, subjectId, reason: 'other', details });
}

/** Mara reports a message from Lena. */
async function reportMessage(body = 'An insult') {
  const chat = await createDirectChat(server);
  const { id: messageId } = await sendText(chat.lena, chat.conversationId, body);
  await sendReport(chat.mara, 'message', messageId);
  return { ...chat, messageId };
}

describe('reporting', () => {
  test('the list shows a reported message with its sender', async () => {
    const { lena } = await reportMessage();

    expect(await runCommand()).toMatch(new RegExp(`responsible .*${lena.id}[^]*body +"An insult"`));
  });

  test("a user's text cannot imitate a record", async () => {
    await reportMessage('Hi\n#999 user');

    expect(await listOpenRecordIds()).toHaveLength(1);
  });

  test('a repeated report adds no record', async () => {
    const { mara, messageId } = await reportMessage();

    await sendReport(mara, 'message', messageId);

    expect(await listOpenRecordIds()).toHaveLength(1);
  });

  test('a player outside the conversation cannot report its message', async () => {
    const { messageId } = await reportMessage();
    const nonMember = await server.createPlayer();

    await expect(sendReport(nonMember, 'message', messageId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('a user who has blocked the reporter can be reported', async () => {
    const { mara, lena } = await createDirectChat(server);
    await lena.api.blocks.create({ userId: mara.id });

    await sendReport(mara, 'user', lena.id);

    expect(await runCommand()).toContain(`user ${lena.id}`);
  });

  test('a match that was not abandoned cannot be reported', async () => {
    const { mara, lena } = await createDirectChat(server);
    const match = await playMatch(lena, mara);

    await expect(sendReport(mara, 'match', match.id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('a report past the rate limit is refused', async () => {
    const { mara, lena } = await createDirectChat(server);
    for (let index = 0; index < REPORT_LIMIT.maxCount; index += 1)
      await server.context.rateLimiter.consume(REPORT_LIMIT, mara.id);

    await expect(sendReport(mara, 'user', lena.id)).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  });
});

describe('resolving', () => {
  test('dismiss leaves the message', async () => {
    const { mara, conversationId } = await reportMessage();

    await resolveFirstRecord('dismiss');

    expect(await listTexts(mara, conversationId)).toEqual(['An insult']);
  });

  test.each([
    ['dismiss', 1],
    ['remove', 0],
  ])('%s leaves %i of two reports of one message open', async (action, expectedCount) => {
    const { mara, messageId } = await reportMessage();
    await sendReport(mara, 'message', messageId, 'More details');

    await resolveFirstRecord(action);

    expect(await listOpenRecordIds()).toHaveLength(expectedCount);
  });

  test("remove erases a message's content", async () => {
    const { mara, conversationId } = await reportMessage();

    await resolveFirstRecord('remove');

    expect(await listContents(mara, conversationId)).toEqual([{ kind: 'removed' }]);
  });

  test('remove marks a venue as removed', async () => {
    const venue = await server.db.insertInto('venues').values(position).returning('id').executeTakeFirstOrThrow();
    await sendReport(await server.createPlayer(), 'venue', venue.id);

    await resolveFirstRecord('remove');

    const venues = await server.db.selectFrom('venues').select('removedAt').where('id', '=', venue.id).execute();
    expect(venues).toEqual([{ removedAt: TEST_START_TIME }]);
  });

  test('remove deletes a club', async () => {
    const club = await (await server.createPlayer()).api.clubs.create(CLUB_FIELDS);
    await sendReport(await server.createPlayer(), 'club', club.id);

    await resolveFirstRecord('remove');

    expect(await server.db.selectFrom('clubs').select('id').where('id', '=', club.id).execute()).toEqual([]);
  });

  test("suspend ends the sessions of a message's sender", async () => {
    const { lena } = await reportMessage();

    await resolveFirstRecord('suspend');

    await expect(lena.api.me.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  test('suspend applies to the player who abandoned a reported match', async () => {
    const { mara, lena } = await createDirectChat(server);
    const match = await startMatch(mara, lena, { points: 'AAA' });
    await lena.api.matches.finish({ ...match, outcome: 'abandoned' });
    await sendReport(mara, 'match', match.matchId);

    await resolveFirstRecord('suspend');

    await expect(lena.api.me.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  test.each([
    ['reinstate', 1216],
    ['uphold', 1200],
  ])('%s leaves the winner of a disputed match at %i', async (action, expectedRating) => {
    const { mara, lena } = await createDirectChat(server);
    const match = await playMatch(mara, lena);
    await lena.api.disputes.dispute({ matchId: match.id });

    await resolveFirstRecord(action);

    expect((await mara.api.me.get()).rating).toBe(expectedRating);
  });

  test('a dispute can be closed after all its players have deleted their accounts', async () => {
    const { mara, lena } = await createDirectChat(server);
    const match = await playMatch(mara, lena);
    await lena.api.disputes.dispute({ matchId: match.id });
    await mara.api.account.delete();
    await lena.api.account.delete();

    await resolveFirstRecord('uphold');

    expect(await listOpenRecordIds()).toEqual([]);
  });

  test('an action that does not fit the subject names those that do', async () => {
    await reportMessage();

    await expect(resolveFirstRecord('reinstate')).rejects.toThrow('use dismiss, remove, suspend');
  });
});

test.each(['resolve 1', 'resolve one remove', 'resolve 1 remove now', 'suspend lena', 'list 99999999999'])(
  '%j is answered with the usage',
  async (commandLine) => {
    await expect(runCommand(...commandLine.split(' '))).rejects.toThrow('Usage:');
  },
);
