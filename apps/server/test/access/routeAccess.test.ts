import { beforeAll, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../setUpTestServer';
import { ACCESS_TABLE, NON_DESTRUCTIVE_WRITE_ROUTES } from './accessTable';
import { callRoute, isReadRoute, ROUTE_NAMES } from './callRoute';
import { createFixture, GEOHASH, ROLES, type Fixture, type Role } from './fixture';

const server = await setUpTestServer();
const readOnlyFixture = await createFixture(server);
const sharedWriteFixture = await createFixture(server);

// These name the caller's own blocks and cell.
const OWN_DATA_ROUTES = ['blocks.list', 'account.exportData'];

async function getFixture(routeName: string) {
  if (isReadRoute(routeName)) return readOnlyFixture;
  return NON_DESTRUCTIVE_WRITE_ROUTES.includes(routeName) ? sharedWriteFixture : createFixture(server);
}

test('every route has a row in the access table', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(ROUTE_NAMES.toSorted());
});

describe.each(Object.entries(ACCESS_TABLE))('%s', (routeName, [statuses, getInput]) => {
  const expectedStatuses = Object.fromEntries(ROLES.map((role, index) => [role, statuses[index]]));
  const responses = new Map<Role, { status?: number; body: string }>();
  let fixture: Fixture;

  beforeAll(async () => {
    await server.db.deleteFrom('rateLimits').execute();
    fixture = await getFixture(routeName);
    // The roles that should be refused go first, while the resource is unchanged.
    for (const role of ROLES.toSorted((first, second) => expectedStatuses[second] - expectedStatuses[first])) {
      responses.set(role, await callRoute(server.createApi(fixture.getToken(role)), routeName, getInput?.(fixture)));
    }
  });

  test('answers each role with the status in its row', () => {
    expect(Object.fromEntries([...responses].map(([role, { status }]) => [role, status]))).toEqual(expectedStatuses);
  });

  test("reveals no other user's email address or geohash", () => {
    for (const [role, { body }] of responses) {
      const otherPlayers = Object.values(fixture.players).filter((player) => player !== fixture.players[role]);
      const mayHoldOwnGeohash = routeName === 'account.exportData' && ['participant', 'blocked'].includes(role);
      const secrets = [...otherPlayers.map((player) => player.email), ...(mayHoldOwnGeohash ? [] : [GEOHASH])];
      expect(
        secrets.filter((secret) => body.includes(secret)),
        role,
      ).toEqual([]);
    }
  });

  test('shows neither side of a block to the other', () => {
    const findMentions = (viewer: Role, hiddenRole: Role) => {
      const { status, body } = responses.get(viewer);
      const { id, displayName } = fixture.players[hiddenRole];
      return status === 200 ? [id, displayName].filter((text) => body.includes(text)) : [];
    };

    expect(findMentions('blocked', 'participant')).toEqual([]);
    if (!OWN_DATA_ROUTES.includes(routeName)) expect(findMentions('participant', 'blocked')).toEqual([]);
  });
});
