import { randomUUID } from 'node:crypto';
import { LIMITS, type CoachProfileInput } from '@table-tennis/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
const viewer = await server.createPlayer();

const GRAZ = { latitude: 47.07, longitude: 15.44 };
const PROFILE: CoachProfileInput = {
  specialisations: ['serve'],
  bio: 'Former league player.',
  rateNote: '€40 an hour',
  location: { kind: 'city', name: 'Graz', ...GRAZ },
  isActive: true,
};

beforeEach(() => server.db.deleteFrom('coachProfiles').execute());

async function createCoach(overrides = {}) {
  const coach = await server.createPlayer({ tier: 'pro' });
  await coach.api.coaches.saveProfile({ ...PROFILE, ...overrides });
  return coach;
}

async function listCoachIds(input = {}) {
  const { coaches } = await viewer.api.coaches.listNearby({ ...GRAZ, ...input });
  return coaches.map(({ userId }) => userId);
}

function expireTier(userId: string) {
  return server.db
    .updateTable('users')
    .set({ tierExpiresAt: server.clock.getNow() })
    .where('id', '=', userId)
    .execute();
}

describe('the coach list', () => {
  test('the specialisation filter keeps only coaches who have it', async () => {
    const serveCoach = await createCoach({ specialisations: ['juniors', 'serve'] });
    await createCoach({ specialisations: ['footwork'] });

    expect(await listCoachIds({ specialisation: 'serve' })).toEqual([serveCoach.id]);
  });

  test('lists coaches within 100 km, nearest first', async () => {
    const [farCoach, nearCoach] = await Promise.all(
      [47.9, 47.1, 48.1].map((latitude) => createCoach({ location: { ...PROFILE.location, latitude } })),
    );

    expect(await listCoachIds()).toEqual([nearCoach.id, farCoach.id]);
  });

  test('paging lists each coach of one city once', async () => {
    const coaches = await Promise.all(Array.from({ length: LIMITS.pageSize + 2 }, () => createCoach()));
    const origin = { latitude: 47.123, longitude: 15.456 };

    const firstPage = await viewer.api.coaches.listNearby(origin);
    const secondPageIds = await listCoachIds({ ...origin, cursor: firstPage.nextCursor });

    expect([...firstPage.coaches.map(({ userId }) => userId), ...secondPageIds]).toEqual(
      coaches.map(({ id }) => id).sort(),
    );
  });

  test('omits an inactive coach', async () => {
    await createCoach({ isActive: false });

    expect(await listCoachIds()).toEqual([]);
  });

  test('omits a coach who blocked the viewer', async () => {
    const coach = await createCoach();

    await coach.api.blocks.create({ userId: viewer.id });

    expect(await listCoachIds()).toEqual([]);
  });
});

describe('when Pro lapses', () => {
  test('the coach is unlisted', async () => {
    await expireTier((await createCoach()).id);

    expect(await listCoachIds()).toEqual([]);
  });

  test('the public profile has no coach details', async () => {
    const coach = await createCoach();

    await expireTier(coach.id);

    expect(await viewer.api.profiles.get({ userId: coach.id })).toMatchObject({ coachProfile: null });
  });

  test('the coach keeps the profile', async () => {
    const coach = await createCoach();

    await expireTier(coach.id);

    expect(await coach.api.coaches.getOwnProfile()).toMatchObject({ coachProfile: { bio: PROFILE.bio } });
  });
});

describe('saving a coach profile', () => {
  test.each(['free', 'plus'] as const)('is refused for tier %s', async (tier) => {
    const player = await server.createPlayer({ tier });

    await expect(player.api.coaches.saveProfile(PROFILE)).rejects.toMatchObject({ code: 'TIER_REQUIRED' });
  });

  test.each([
    ['no specialisation', { specialisations: [] }, 'BAD_REQUEST'],
    ['an unknown specialisation', { specialisations: ['chess'] }, 'BAD_REQUEST'],
    ['a bio of 501 characters', { bio: 'a'.repeat(501) }, 'BAD_REQUEST'],
    ['an unknown venue', { location: { kind: 'venue', venueId: randomUUID() } }, 'NOT_FOUND'],
  ])('is refused with %s', async (_description, overrides, code) => {
    await expect(createCoach(overrides)).rejects.toMatchObject({ code });
  });
});

describe('a coach at a venue', () => {
  async function getLocationAfterVenueUpdate(changes) {
    const { id: venueId } = await server.db
      .insertInto('venues')
      .values({ name: 'Murhalle', ...GRAZ })
      .returning('id')
      .executeTakeFirstOrThrow();
    const coach = await createCoach({ location: { kind: 'venue', venueId } });
    await server.db.updateTable('venues').set(changes).where('id', '=', venueId).execute();
    return (await viewer.api.profiles.get({ userId: coach.id })).coachProfile?.location;
  }

  test('moves with the venue', async () => {
    expect(await getLocationAfterVenueUpdate({ latitude: 46 })).toMatchObject({ name: 'Murhalle', latitude: 46 });
  });

  test('does not show the name of a removed venue', async () => {
    expect(await getLocationAfterVenueUpdate({ removedAt: new Date() })).toMatchObject({ name: null, venueId: null });
  });
});
