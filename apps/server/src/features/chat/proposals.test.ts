import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createDirectChat, createGroupChat, listContents, sendProposal } from '../../../test/chat';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
const proposalAt = '2027-01-21T18:00:00.000Z';

/** Lena proposes a match to Mara. */
async function createProposal() {
  const chat = await createDirectChat(server);
  return { ...chat, key: await sendProposal(chat.lena, chat.conversationId, { proposalAt }) };
}

async function listUpcomingTimes(player) {
  const { proposals } = await player.api.chat.listUpcomingProposals();
  return proposals.map(({ proposal }) => proposal.proposalAt);
}

describe('sending', () => {
  test('a proposal is stored in UTC, with its venue', async () => {
    const { mara, lena, conversationId } = await createDirectChat(server);
    const venue = { id: randomUUID(), name: 'Test Hall' };
    await server.db
      .insertInto('venues')
      .values({ ...venue, latitude: 48, longitude: 11 })
      .execute();

    await sendProposal(lena, conversationId, { proposalAt: '2027-01-21T19:00:00+01:00', venueId: venue.id });

    expect(await listContents(mara, conversationId)).toMatchObject([{ state: 'open', proposalAt, venue }]);
  });

  test.each([
    [{ proposalAt: '2027-01-15T19:59:00Z' }, 'PROPOSAL_EXPIRED'],
    [{ proposalAt: '2028-02-01T18:00:00Z' }, 'LIMIT_EXCEEDED'],
    [{ proposalAt, venueId: '00000000-0000-4000-8000-000000000000' }, 'PROPOSAL_VENUE_NOT_FOUND'],
  ])('%j is refused with %s', async (proposal, code) => {
    const { lena, conversationId } = await createDirectChat(server);

    await expect(sendProposal(lena, conversationId, proposal)).rejects.toMatchObject({ code });
  });

  test('a repeat after the proposed time succeeds, and shows the proposal as expired', async () => {
    const { lena, key } = await createProposal();
    server.clock.setTime(proposalAt);

    const message = await lena.api.chat.sendMessage({ ...key, content: { kind: 'proposal', proposalAt } });

    expect(message.content).toMatchObject({ state: 'expired' });
  });
});

describe('answering', () => {
  test.each([
    ['mara', 'accepted'],
    ['mara', 'declined'],
    ['lena', 'cancelled'],
  ])("%s's answer '%s' sets the state and is posted once, also if repeated", async (playerKey, answer) => {
    const chat = await createProposal();

    await chat[playerKey].api.chat.answerProposal({ ...chat.key, answer });
    await chat[playerKey].api.chat.answerProposal({ ...chat.key, answer });

    expect(await listContents(chat.lena, chat.conversationId)).toMatchObject([
      { kind: 'proposal', state: answer },
      { kind: 'answer', answer, proposalAt },
    ]);
  });

  test('the sender cannot accept', async () => {
    const { lena, key } = await createProposal();

    const request = lena.api.chat.answerProposal({ ...key, answer: 'accepted' });

    await expect(request).rejects.toMatchObject({ code: 'ANSWER_NOT_ALLOWED' });
  });

  test('a past proposal cannot be accepted', async () => {
    const { mara, key } = await createProposal();
    server.clock.setTime(proposalAt);

    const request = mara.api.chat.answerProposal({ ...key, answer: 'accepted' });

    await expect(request).rejects.toMatchObject({ code: 'PROPOSAL_EXPIRED' });
  });

  test('of two different answers at the same moment, one is refused', async () => {
    const { mara, lena, jonas, conversationId } = await createGroupChat(server);
    const key = await sendProposal(lena, conversationId, { proposalAt });

    const results = await Promise.allSettled([
      mara.api.chat.answerProposal({ ...key, answer: 'accepted' }),
      jonas.api.chat.answerProposal({ ...key, answer: 'declined' }),
    ]);

    const rejections = results.filter(({ status }) => status === 'rejected');
    expect(rejections).toMatchObject([{ reason: { code: 'PROPOSAL_ANSWERED' } }]);
  });
});

describe('upcoming proposals', () => {
  test('an open proposal is not listed', async () => {
    const { mara } = await createProposal();

    expect(await listUpcomingTimes(mara)).toEqual([]);
  });

  test('an accepted proposal is listed for both members', async () => {
    const { mara, lena, key } = await createProposal();

    await mara.api.chat.answerProposal({ ...key, answer: 'accepted' });

    expect([await listUpcomingTimes(mara), await listUpcomingTimes(lena)]).toEqual([[proposalAt], [proposalAt]]);
  });

  test.each([
    ['it is cancelled', ({ mara, key }) => mara.api.chat.answerProposal({ ...key, answer: 'cancelled' })],
    ['its time is an hour past', () => server.clock.setTime('2027-01-21T19:00:00Z')],
    ['the other member blocks the sender', ({ mara, lena }) => mara.api.blocks.create({ userId: lena.id })],
  ])('an accepted proposal is no longer listed once %s', async (_description, changeState) => {
    const chat = await createProposal();
    await chat.mara.api.chat.answerProposal({ ...chat.key, answer: 'accepted' });

    await changeState(chat);

    expect(await listUpcomingTimes(chat.lena)).toEqual([]);
  });
});
