import { randomUUID } from 'node:crypto';
import type { PlayerOptions, TestServer } from './testServer';

export function createPushToken() {
  return `ExponentPushToken[${randomUUID()}]`;
}

/** Returns the pushes sent to `token`, once every job has run. */
export async function getPushesTo(server: TestServer, token: string) {
  await server.waitForJobs();
  return server.fakes.pushSender.sentPushes.filter((push) => push.token === token);
}

export async function createPlayerWithPushToken(server: TestServer, options: PlayerOptions = {}) {
  const player = await server.createPlayer(options);
  const pushToken = createPushToken();
  await player.api.notifications.savePushToken({ token: pushToken });
  return { ...player, pushToken, getPushes: () => getPushesTo(server, pushToken) };
}
