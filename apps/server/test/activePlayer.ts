import { randomUUID } from 'node:crypto';
import { sendMessageTo, sendText } from './chat';
import { CLUB_FIELDS } from './clubs';
import { playMatch } from './matches';
import { createPushToken } from './notifications';
import type { TestServer } from './testServer';

let activePlayerCount = 0;

/** Creates a player who has used every feature. `privateValues` and `tokens` occur in nobody else's data. */
export async function createActivePlayer(server: TestServer) {
  activePlayerCount += 1;
  const uniqueDigits = String(activePlayerCount).padStart(3, '0');
  const nameWord = `quirin${uniqueDigits}`;
  const geohash = `u${uniqueDigits}y`;
  const cityName = `City ${randomUUID()}`;
  const guestName = `Guest of ${nameWord}`;
  const player = await server.createPlayer({ displayName: `Dr ${nameWord}`, ratedMatchCount: 5 });
  const opponent = await server.createPlayer({ ratedMatchCount: 5 });
  const { api, id: userId, email } = player;

  const match = await playMatch(player, opponent);
  await playMatch(player, opponent, { sideB: [{ guestName }] });

  const { id: clubId } = await api.clubs.create(CLUB_FIELDS);
  await opponent.api.clubs.requestToJoin({ clubId });
  await api.clubs.answerJoinRequest({ clubId, userId: opponent.id, isApproved: true });

  const { conversationId, messageId } = await sendMessageTo(player, [opponent], { body: 'Rematch on Friday?' });
  await opponent.api.reports.create({ subject: 'message', subjectId: messageId, reason: 'spam' });
  await opponent.api.reports.create({ subject: 'user', subjectId: userId, reason: 'spam' });
  await api.reports.create({ subject: 'user', subjectId: opponent.id, reason: 'other' });
  await api.blocks.create({ userId: (await server.createPlayer()).id });

  const pushToken = createPushToken();
  await api.notifications.savePushToken({ token: pushToken });
  await api.notifications.saveSetting({ kind: 'result', isMuted: true });
  await sendText(opponent, conversationId, 'Yes');
  await api.devices.save({
    id: 'watch-1',
    kind: 'watch',
    name: `Watch of ${nameWord}`,
    lastSeenAt: '2027-01-15T19:00:00Z',
    batteryPercent: 80,
  });

  const purchaseToken = `fake:pro_annual:${userId}`;
  const authorizationCode = randomUUID();
  await api.billing.recordPurchase({ store: 'googlePlay', purchaseToken });
  await server.anonymousApi.auth.createSession({
    provider: 'apple',
    identityToken: `fake.${randomUUID()}.${email}`,
    nonce: 'nonce',
    authorizationCode,
  });
  await server.anonymousApi.auth.sendEmailCode({ email });

  const position = { latitude: 48.2, longitude: 11.6 };
  await server.db.updateTable('players').set({ geohash }).where('id', '=', userId).execute();
  await server.db
    .insertInto('venues')
    .values({ ...position, source: 'player', creatorId: userId })
    .execute();
  await server.db
    .insertInto('coachProfiles')
    .values({ ...position, userId, cityName, specialisations: ['serve'], bio: nameWord, rateNote: '', isActive: true })
    .execute();
  await server.waitForJobs();

  const refreshToken = `refresh-token-for-${authorizationCode}`;
  return {
    player,
    opponent,
    match,
    clubId,
    conversationId,
    refreshToken,
    privateValues: [email, nameWord, geohash, cityName],
    tokens: [pushToken, purchaseToken, refreshToken],
  };
}
