import { GEOHASH_LENGTH, getVenueSearchText, type CoachProfileInput } from '@table-tennis/contract';
import ngeohash from 'ngeohash';
import type { ServerContext } from '../../src/context';
import { saveCoachProfile } from '../../src/features/coaches/saveCoachProfile';
import { setSharedGeohash } from '../../src/features/discover/sharedLocation';
import type { DemoPlayerKey, DemoPlayers } from './players';

/** Mara keeps the default and shares nothing. */
const SHARED_AREAS: { latitude: number; longitude: number; playerKeys: DemoPlayerKey[] }[] = [
  { latitude: 48.14, longitude: 11.58, playerKeys: ['jonas', 'lena', 'yusuf', 'ana'] },
  { latitude: 48.14, longitude: 11.535, playerKeys: ['sofia', 'greta', 'theo'] },
  { latitude: 48.14, longitude: 11.625, playerKeys: ['max', 'chen'] },
  { latitude: 48.1, longitude: 11.535, playerKeys: ['paul', 'nora'] },
  { latitude: 48.25, longitude: 11.65, playerKeys: ['emil'] },
  { latitude: 45.46, longitude: 9.19, playerKeys: ['luca'] },
  { latitude: 48.86, longitude: 2.35, playerKeys: ['camille'] },
  { latitude: 40.42, longitude: -3.7, playerKeys: ['diego'] },
];

type DemoVenue = [
  name: string | null,
  address: string | null,
  latitude: number,
  longitude: number,
  tableCount: number,
  isIndoor: boolean,
];

/** Invented venues around Munich. */
const VENUES: DemoVenue[] = [
  ['Riverside Sports Hall', 'Uferallee 12, München', 48.1265, 11.5855, 6, true],
  ['Nordpark', 'Am Nordpark, München', 48.1585, 11.604, 2, false],
  ['Spin & Tonic', 'Kellergasse 3, München', 48.131, 11.5455, 4, true],
  ['Lindengarten', 'Lindenweg, München', 48.1465, 11.512, 3, false],
  ['Sportzentrum Ostfeld', 'Ostfeldring 40, München', 48.122, 11.642, 12, true],
  ['Alte Gärtnerei', null, 48.1185, 11.6375, 2, false],
  [null, null, 48.1205, 11.648, 1, false],
  [null, null, 48.149, 11.518, 2, false],
  ['Seewiese', 'Starnberg', 47.999, 11.349, 2, false],
];

export async function loadDemoDiscover(context: ServerContext, players: DemoPlayers): Promise<void> {
  for (const { latitude, longitude, playerKeys } of SHARED_AREAS) {
    const geohash = ngeohash.encode(latitude, longitude, GEOHASH_LENGTH);
    for (const key of playerKeys) await setSharedGeohash(context.db, players.getUserId(key), geohash);
  }

  for (const [name, address, latitude, longitude, tableCount, isIndoor] of VENUES) {
    const searchText = getVenueSearchText({ name, address });
    await context.db
      .insertInto('venues')
      .values({ name, address, latitude, longitude, tableCount, isIndoor, searchText })
      .execute();
  }

  await loadDemoCoaches(context, players);
}

async function loadDemoCoaches(context: ServerContext, players: DemoPlayers): Promise<void> {
  async function getVenueLocation(name: string): Promise<CoachProfileInput['location']> {
    const venue = await context.db.selectFrom('venues').select('id').where('name', '=', name).executeTakeFirstOrThrow();
    return { kind: 'venue', venueId: venue.id };
  }

  await saveCoachProfile(context, players.getUserId('ana'), {
    specialisations: ['serve', 'receive', 'tactics'],
    bio: 'Twelve seasons of league play. We film your serve in the first session and build your third-ball attack from there.',
    rateNote: '€45 an hour',
    location: await getVenueLocation('Riverside Sports Hall'),
    isActive: true,
  });
  await saveCoachProfile(context, players.getUserId('theo'), {
    specialisations: ['footwork', 'topspin', 'juniors'],
    bio: 'Multiball drills for players who want to attack from both wings. I also run two junior groups.',
    rateNote: '€40 an hour',
    location: await getVenueLocation('Sportzentrum Ostfeld'),
    isActive: true,
  });
  await saveCoachProfile(context, players.getUserId('emil'), {
    specialisations: ['serve', 'defence', 'beginners'],
    bio: 'New to the game, or back after years? I come to your park or office and bring the bats.',
    rateNote: 'First session free',
    location: { kind: 'city', name: 'München', latitude: 48.137, longitude: 11.575 },
    isActive: true,
  });
}
