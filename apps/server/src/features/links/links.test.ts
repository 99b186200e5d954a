import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer({
  environment: {
    APPLICATION_ID: 'com.example.tabletennis',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
    PLAY_STORE_URL: 'https://play.example.com/table-tennis',
  },
});

async function fetchJson(path: string) {
  return (await fetch(server.url + path)).json();
}

test('the Apple file opens table, profile and club links in the app', async () => {
  const { applinks } = await fetchJson('/.well-known/apple-app-site-association');

  expect(applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.com.example.tabletennis'],
      components: [{ '/': '/t/*' }, { '/': '/p/*' }, { '/': '/clubs/*' }],
    },
  ]);
});

test('the Android file names the package and each certificate', async () => {
  expect(await fetchJson('/.well-known/assetlinks.json')).toMatchObject([
    { target: { package_name: 'com.example.tabletennis', sha256_cert_fingerprints: ['AA:BB', 'CC:DD'] } },
  ]);
});

test.each([
  { kind: 'table', path: 't/K7M4QX' },
  { kind: 'profile', path: `p/${randomUUID()}` },
  { kind: 'club', path: `clubs/${randomUUID()}` },
])('the landing page of a $kind links to the same path in the app', async ({ path }) => {
  const html = await (await fetch(`${server.url}/${path}`)).text();

  expect(html).toContain(`href="tabletennis://${path}"`);
});

test('a landing page offers only the stores that are configured', async () => {
  const html = await (await fetch(`${server.url}/t/K7M4QX`)).text();

  expect(html).toContain('href="https://play.example.com/table-tennis">Google Play');
  expect(html).not.toContain('App Store');
});

test('a landing page is in the browser’s language', async () => {
  const response = await fetch(`${server.url}/t/K7M4QX`, { headers: { 'accept-language': 'it-CH, en;q=0.5' } });

  expect(await response.text()).toContain('Apri nell’app');
});

test.each(['/t/%3Cscript%3E', '/p/123'])('%s is not found', async (path) => {
  expect((await fetch(server.url + path)).status).toBe(404);
});
