import type { ClubFields } from '@table-tennis/contract';
import type { TestPlayer } from './testServer';

export const CLUB_FIELDS: ClubFields = {
  name: 'TTC Isartal',
  city: 'München',
  regionCode: 'DE-BY',
  latitude: 48.13,
  longitude: 11.58,
  language: 'en',
};

/** Creates a club that has `admin` as its only member, and one table. */
export async function createTestClub(admin: TestPlayer, fields: Partial<ClubFields> = {}) {
  const { id: clubId } = await admin.api.clubs.create({ ...CLUB_FIELDS, ...fields });
  const table = await admin.api.tables.create({ clubId, label: 'Table 1' });

  async function addMember(player: TestPlayer) {
    await player.api.clubs.requestToJoin({ clubId });
    await admin.api.clubs.answerJoinRequest({ clubId, userId: player.id, isApproved: true });
    return player;
  }

  async function createPairingCode(tableId: string | null = table.id) {
    return (await admin.api.screens.createPairingCode({ clubId, tableId })).pairingCode;
  }

  /** A `tableId` of null pairs the hall view. */
  async function pairScreen(tableId: string | null = table.id) {
    return admin.api.screens.pair({ pairingCode: await createPairingCode(tableId) });
  }

  async function getCurrentMatchId() {
    return (await admin.api.tables.getStatus({ tableId: table.id })).currentMatchId;
  }

  return {
    admin,
    clubId,
    tableId: table.id,
    tableCode: table.code,
    addMember,
    createPairingCode,
    pairScreen,
    getCurrentMatchId,
  };
}
