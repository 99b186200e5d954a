import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { DEFAULT_PROFILE } from '../../../test/testServer';

const server = await setUpTestServer();
const { api } = await server.createPlayer();

test.each([
  ['  Mara   Keller ', 'Mara Keller'],
  ['The\u0301o', 'Théo'],
  ['\u202AMara\u202C', 'Mara'],
  ['🏓'.repeat(30), '🏓'.repeat(30)],
  ["<b>O'Neil</b>", "<b>O'Neil</b>"],
])('the display name %j is stored as %j', async (displayName, expectedName) => {
  expect(await api.me.saveProfile({ ...DEFAULT_PROFILE, displayName })).toMatchObject({ displayName: expectedName });
});

test.each([
  ['displayName', ' M '],
  ['displayName', 'M'.repeat(31)],
  ['displayName', 'Ma\u0000ra'],
  ['regionCode', 'FR-IDF'],
  ['timeZone', 'Europe/Atlantis'],
])('%s %j is refused with a message that names the field', async (field, value) => {
  await expect(api.me.saveProfile({ ...DEFAULT_PROFILE, [field]: value })).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(field),
  });
});

test("the quota resets at the start of next month in the user's time zone", async () => {
  const user = await api.me.saveLocale({ language: 'es', timeZone: 'America/Mexico_City' });

  expect(user.quotaResetsAt).toBe('2027-02-01T06:00:00.000Z');
});
