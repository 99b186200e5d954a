import { LIMITS } from '@table-tennis/contract';
import { expect, test } from 'vitest';
import { createTestClub } from '../../../test/clubs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { openTestSocket } from '../../../test/testSocket';
import { MINUTE_MS } from '../../time';
import { suspendUser } from '../moderation/suspension';
import { selectAdminIds } from './access';
import { removeUserFromClub } from './membership';

const server = await setUpTestServer();
const { createPlayer, db } = server;

async function createClubWithApplicant() {
  const club = await createTestClub(await createPlayer());
  const applicant = await createPlayer();
  await applicant.api.clubs.requestToJoin({ clubId: club.clubId });
  return { ...club, applicant };
}

async function createClubWithMember() {
  const club = await createTestClub(await createPlayer());
  return { ...club, member: await club.addMember(await createPlayer()) };
}

test.each([
  { isApproved: true, expectedRole: 'member' },
  { isApproved: false, expectedRole: 'visitor' },
])('an applicant is a $expectedRole after isApproved $isApproved', async ({ isApproved, expectedRole }) => {
  const { admin, clubId, applicant } = await createClubWithApplicant();

  await admin.api.clubs.answerJoinRequest({ clubId, userId: applicant.id, isApproved });

  expect((await applicant.api.clubs.get({ clubId })).role).toBe(expectedRole);
});

test('a repeated join request is listed once', async () => {
  const { admin, clubId, applicant } = await createClubWithApplicant();

  await applicant.api.clubs.requestToJoin({ clubId });

  expect((await admin.api.clubs.listJoinRequests({ clubId })).requests).toMatchObject([{ userId: applicant.id }]);
});

test('a request to another club replaces the first', async () => {
  const { applicant } = await createClubWithApplicant();
  const { clubId } = await createTestClub(await createPlayer());

  await applicant.api.clubs.requestToJoin({ clubId });

  expect((await applicant.api.clubs.getOwnJoinRequest()).club?.id).toBe(clubId);
});

test('a withdrawn request cannot be approved', async () => {
  const { admin, clubId, applicant } = await createClubWithApplicant();
  await applicant.api.clubs.withdrawJoinRequest();

  const request = admin.api.clubs.answerJoinRequest({ clubId, userId: applicant.id, isApproved: true });

  await expect(request).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a member cannot ask to join a second club', async () => {
  const { member } = await createClubWithMember();
  const { clubId } = await createTestClub(await createPlayer());

  await expect(member.api.clubs.requestToJoin({ clubId })).rejects.toMatchObject({ code: 'ALREADY_IN_CLUB' });
});

test('an applicant learns of the answer on the socket', async () => {
  const { admin, clubId, applicant } = await createClubWithApplicant();
  const socket = await openTestSocket(server, applicant.token);
  await socket.subscribeTo(`user:${applicant.id}`);

  await admin.api.clubs.answerJoinRequest({ clubId, userId: applicant.id, isApproved: true });

  expect(await socket.waitForPayload('clubUpdated')).toMatchObject({ clubId });
});

test('members are among the suggestions that the phone caches', async () => {
  const { admin, member } = await createClubWithMember();

  expect((await admin.api.players.listSuggestions()).clubMembers).toMatchObject([{ userId: member.id }]);
});

test.each(['member', 'admin'] as const)('the %s can end a membership', async (caller) => {
  const club = await createClubWithMember();

  await club[caller].api.clubs.removeMember({ clubId: club.clubId, userId: club.member.id });

  expect((await club.member.api.me.get()).club).toBeNull();
});

test('an admin cannot remove a member of another club', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());
  const { member } = await createClubWithMember();

  await expect(admin.api.clubs.removeMember({ clubId, userId: member.id })).rejects.toMatchObject({ status: 404 });
});

test('the last admin cannot leave', async () => {
  const { admin, clubId } = await createClubWithMember();

  await expect(admin.api.clubs.removeMember({ clubId, userId: admin.id })).rejects.toMatchObject({
    code: 'LAST_ADMIN',
  });
});

test('the last admin cannot give up the role', async () => {
  const { admin, clubId } = await createClubWithMember();

  const request = admin.api.clubs.updateMember({ clubId, userId: admin.id, isAdmin: false });

  await expect(request).rejects.toMatchObject({ code: 'LAST_ADMIN' });
});

test('of two admins who leave at once, one stays', async () => {
  const { admin, member, clubId } = await createClubWithMember();
  await admin.api.clubs.updateMember({ clubId, userId: member.id, isAdmin: true });

  await Promise.allSettled([admin, member].map(({ api, id }) => api.clubs.removeMember({ clubId, userId: id })));

  expect(await selectAdminIds(db, clubId)).toHaveLength(1);
});

test('a deleted sole admin’s club passes to its longest-standing member', async () => {
  const { admin, member, clubId, addMember } = await createClubWithMember();
  server.clock.advanceBy(MINUTE_MS);
  await addMember(await createPlayer());

  await db.transaction().execute((transaction) => removeUserFromClub(transaction, admin.id));

  expect(await selectAdminIds(db, clubId)).toEqual([member.id]);
});

test('a club is deleted with its only member’s account', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());

  await db.transaction().execute((transaction) => removeUserFromClub(transaction, admin.id));

  await expect(admin.api.clubs.get({ clubId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a member who blocked the viewer is not listed', async () => {
  const { admin, member, clubId } = await createClubWithMember();
  const viewer = await createPlayer();

  await member.api.blocks.create({ userId: viewer.id });

  expect((await viewer.api.clubs.listMembers({ clubId })).members).toMatchObject([{ userId: admin.id, isAdmin: true }]);
});

test('an admin gets the id of a member who blocked them', async () => {
  const { admin, member, clubId } = await createClubWithMember();

  await member.api.blocks.create({ userId: admin.id });

  expect((await admin.api.clubs.get({ clubId })).hiddenMemberIds).toEqual([member.id]);
});

test('a member who is not an admin gets no hidden member’s id', async () => {
  const { admin, member, clubId } = await createClubWithMember();

  await admin.api.blocks.create({ userId: member.id });

  expect((await member.api.clubs.get({ clubId })).hiddenMemberIds).toEqual([]);
});

test('a blocked applicant’s request is not listed', async () => {
  const { admin, applicant, clubId } = await createClubWithApplicant();

  await admin.api.blocks.create({ userId: applicant.id });

  expect((await admin.api.clubs.listJoinRequests({ clubId })).requests).toEqual([]);
});

test('the pages of members with the same name hold each member once', async () => {
  const { admin, clubId, addMember } = await createTestClub(await createPlayer());
  for (let index = 0; index < LIMITS.pageSize; index += 1) await addMember(await createPlayer());

  const firstPage = await admin.api.clubs.listMembers({ clubId });
  const lastPage = await admin.api.clubs.listMembers({ clubId, cursor: String(firstPage.nextCursor) });

  const userIds = [...firstPage.members, ...lastPage.members].map((member) => member.userId);
  expect([userIds.length, new Set(userIds).size]).toEqual([LIMITS.pageSize + 1, LIMITS.pageSize + 1]);
});

test('the next page of join requests is found after the last one of a page was answered', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());
  for (let index = 0; index <= LIMITS.pageSize; index += 1)
    await (await createPlayer()).api.clubs.requestToJoin({ clubId });
  const { requests, nextCursor } = await admin.api.clubs.listJoinRequests({ clubId });

  await admin.api.clubs.answerJoinRequest({ clubId, userId: requests.at(-1).userId, isApproved: true });

  expect((await admin.api.clubs.listJoinRequests({ clubId, cursor: nextCursor })).requests).toHaveLength(1);
});

test('a suspended sole admin’s club gets a member as its admin', async () => {
  const { admin, member, clubId } = await createClubWithMember();

  await suspendUser(server.context, admin.id);

  expect((await member.api.clubs.get({ clubId })).role).toBe('admin');
});
