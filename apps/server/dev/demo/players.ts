import type { Level } from '@table-tennis/contract';
import type { ServerContext } from '../../src/context';
import { findOrCreateUserByEmail } from '../../src/features/auth/emailSignIn';
import { saveProfile } from '../../src/features/me/profile';

type DemoProfile = { displayName: string; level: Level; regionCode: string; initialRating: number };

/** Invented people. Each signs in as `<key>@example.com`. */
export const DEMO_PROFILES = {
  mara: { displayName: 'Mara Keller', level: 'club', regionCode: 'DE-BY', initialRating: 1240 },
  jonas: { displayName: 'Jonas Weber', level: 'club', regionCode: 'DE-BY', initialRating: 1250 },
  lena: { displayName: 'Lena Roth', level: 'club', regionCode: 'DE-BY', initialRating: 1390 },
  sofia: { displayName: 'Sofia Conti', level: 'club', regionCode: 'DE-BY', initialRating: 1350 },
  theo: { displayName: 'Théo Martin', level: 'competitive', regionCode: 'DE-BY', initialRating: 1550 },
  ana: { displayName: 'Ana Ruiz', level: 'competitive', regionCode: 'DE-BY', initialRating: 1610 },
  emil: { displayName: 'Emil Berg', level: 'competitive', regionCode: 'DE-BY', initialRating: 1500 },
  nora: { displayName: 'Nora Lang', level: 'competitive', regionCode: 'DE-BY', initialRating: 1460 },
  paul: { displayName: 'Paul Huber', level: 'club', regionCode: 'DE-BY', initialRating: 1430 },
  chen: { displayName: 'Chen Wei', level: 'club', regionCode: 'DE-BY', initialRating: 1370 },
  max: { displayName: 'Maximiliane Oberhuber-Waldmann', level: 'casual', regionCode: 'DE-BY', initialRating: 1150 },
  yusuf: { displayName: 'Yusuf Demir', level: 'casual', regionCode: 'DE-BY', initialRating: 1180 },
  greta: { displayName: 'Greta Lindner', level: 'club', regionCode: 'DE-BY', initialRating: 1300 },
  luca: { displayName: 'Luca Bianchi', level: 'competitive', regionCode: 'IT-25', initialRating: 1680 },
  camille: { displayName: 'Camille Faure', level: 'competitive', regionCode: 'FR-IDF', initialRating: 1580 },
  diego: { displayName: 'Diego Navarro', level: 'club', regionCode: 'ES-MD', initialRating: 1320 },
} satisfies Record<string, DemoProfile>;

export type DemoPlayerKey = keyof typeof DEMO_PROFILES;

export type DemoPlayers = { getUserId: (key: DemoPlayerKey) => string };

export async function createDemoPlayers(context: ServerContext): Promise<DemoPlayers> {
  const userIdByKey = new Map<string, string>();
  for (const [key, { initialRating, ...profile }] of Object.entries(DEMO_PROFILES)) {
    const userId = await findOrCreateUserByEmail(context, `${key}@example.com`, 'en');
    await saveProfile(context, userId, {
      ...profile,
      countryCode: profile.regionCode.slice(0, 2),
      language: 'en',
      timeZone: 'Europe/Berlin',
    });
    await context.db.updateTable('players').set({ rating: initialRating }).where('id', '=', userId).execute();
    userIdByKey.set(key, userId);
  }

  function getUserId(key: DemoPlayerKey): string {
    const userId = userIdByKey.get(key);
    if (userId === undefined) throw new Error(`No demo player has key ${key}`);
    return userId;
  }

  const proUserIds = [getUserId('ana'), getUserId('theo'), getUserId('emil')];
  await context.db.updateTable('users').set({ tier: 'pro' }).where('id', 'in', proUserIds).execute();
  await context.db.updateTable('users').set({ tier: 'plus' }).where('id', '=', getUserId('lena')).execute();
  return { getUserId };
}
