import { createApiClient } from '@table-tennis/client';
import type { PlayerOptions, TestPlayer } from '../testServer';

export function getBackendUrl(): string {
  return String(process.env.TEST_BACKEND_URL);
}

async function callControlRoute(path: string, body: unknown) {
  const response = await fetch(`${process.env.TEST_BACKEND_CONTROL_URL}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`Control route ${path} answered ${response.status}: ${text}`);
  return JSON.parse(text);
}

function addApiClient(player: Omit<TestPlayer, 'api'>): TestPlayer {
  return { ...player, api: createApiClient({ baseUrl: getBackendUrl(), getToken: () => player.token }) };
}

/** Creates a signed-in player with a profile. All test files share the backend, so each test creates its own. */
export async function createPlayer(options: PlayerOptions = {}): Promise<TestPlayer> {
  return addApiClient(await callControlRoute('/players', options));
}

/** Opens a session for `email`, such as a demo account's. A new address gets an account without a profile. */
export async function createSessionFor(email: string): Promise<TestPlayer> {
  return addApiClient(await callControlRoute('/sessions', { email }));
}

export function getLatestMail(email: string): Promise<{ subject: string; text: string; code: string }> {
  return callControlRoute('/latest-mail', { email });
}

/** Arranges a state that no route can reach quickly. */
export function runSql(text: string, values: unknown[] = []): Promise<Record<string, unknown>[]> {
  return callControlRoute('/sql', { text, values });
}
