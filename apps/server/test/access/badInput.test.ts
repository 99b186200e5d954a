import { createApiClient } from '@table-tennis/client';
import { request as sendHttpRequest } from 'undici';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../setUpTestServer';
import { ACCESS_TABLE } from './accessTable';
import { callRoute } from './callRoute';
import { createFixture, ROLES } from './fixture';

const server = await setUpTestServer();
const fixture = await createFixture(server);

// JSON.stringify cannot produce these, so they replace their placeholder in the request body.
const RAW_JSON = { DEEP_NESTING: '['.repeat(50_000) + ']'.repeat(50_000), INFINITY: '1e999' };

const BAD_VALUES = [
  ...['ab\u0000cd', 'ab\ud800cd', 'x'.repeat(5_000), '', "%_\\'", '\u0301\u0301', '\ufdfa'.repeat(30)],
  ...[
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00Z',
    '2199-12-31T23:59:59Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-31T00:00:00Z',
  ],
  ...[2 ** 31 - 1, 2 ** 31, 1e308, 5e-324, -1, null, {}],
  ...Object.keys(RAW_JSON),
];

/** Returns only the status, which is much cheaper than `fetch`. A dropped connection counts as a server error. */
async function sendWithRawJson(request: Request) {
  const body = (await request.text()).replace(/"(DEEP_NESTING|INFINITY)"/, (_match, name) => RAW_JSON[name]);
  try {
    const response = await sendHttpRequest(request.url, { method: request.method, headers: request.headers, body });
    await response.body.dump();
    return new Response(null, { status: response.statusCode });
  } catch {
    return new Response(null, { status: 502 });
  }
}

function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceField(input: object, [key, ...remainingKeys]: string[], value: unknown): object {
  return Object.assign(structuredClone(input), {
    [key]: remainingKeys.length === 0 ? value : replaceField(input[key], remainingKeys, value),
  });
}

const rowsWithInput = Object.entries(ACCESS_TABLE).filter(([, [, getInput]]) => getInput !== undefined);

test.each(rowsWithInput)(
  '%s never answers a bad value in any field with a server error',
  async (routeName, [statuses, getInput]) => {
    const role = ROLES[statuses.lastIndexOf(200)] ?? 'participant';
    const api = createApiClient({
      baseUrl: server.url,
      getToken: () => fixture.getToken(role),
      fetch: sendWithRawJson,
    });
    const failures: string[] = [];

    for (const path of listFieldPaths(getInput(fixture))) {
      await server.db.deleteFrom('rateLimits').execute();
      await Promise.all(
        BAD_VALUES.map(async (value) => {
          const { status } = await callRoute(api, routeName, replaceField(getInput(fixture), path, value));
          if (status >= 500) failures.push(`${path.join('.')} = ${JSON.stringify(value).slice(0, 40)}`);
        }),
      );
    }

    expect(failures).toEqual([]);
  },
);
