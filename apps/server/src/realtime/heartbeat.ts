import type { ServerContext } from '../context';
import { selectValidCredentialIds } from '../features/auth/callers';
import { selectMatchProgress } from '../features/matches/eventQueries';
import { markScreensConnected } from '../features/screens/presence';
import type { Connection } from './connection';

const MATCH_CHANNEL_PREFIX = 'match:';

/**
 * Drops sockets that neither answered the previous ping nor authenticated, closes those whose
 * credential is gone, and sends the others each subscribed match's lastSeq.
 */
export async function sendHeartbeats(context: ServerContext, connections: readonly Connection[]): Promise<void> {
  for (const connection of connections) pingOrTerminate(connection);

  const authenticatedConnections = connections.filter((connection) => connection.isOpen && connection.caller !== null);
  const callers = authenticatedConnections.flatMap((connection) => connection.caller ?? []);
  if (callers.length === 0) return;

  const validCredentialIds = await selectValidCredentialIds(
    context,
    callers.map((caller) => caller.credentialId),
  );
  const progressByMatchId = await selectMatchProgress(
    context.db,
    authenticatedConnections.flatMap(getSubscribedMatchIds),
  );
  await markScreensConnected(
    context,
    callers.filter((caller) => caller.kind === 'screen').map((screen) => screen.id),
  );

  for (const connection of authenticatedConnections) {
    if (connection.caller !== null && validCredentialIds.has(connection.caller.credentialId)) {
      const matches = getSubscribedMatchIds(connection).flatMap((matchId) => progressByMatchId.get(matchId) ?? []);
      connection.sendMessage({ type: 'heartbeat', matches });
    } else {
      connection.closeAsUnauthorized();
    }
  }
}

function pingOrTerminate(connection: Connection): void {
  if (connection.isAwaitingPong) {
    connection.socket.terminate();
    return;
  }
  connection.isAwaitingPong = true;
  if (connection.isOpen && connection.caller !== null) connection.socket.ping();
}

function getSubscribedMatchIds(connection: Connection): string[] {
  return [...connection.channels]
    .filter((channel) => channel.startsWith(MATCH_CHANNEL_PREFIX))
    .map((channel) => channel.slice(MATCH_CHANNEL_PREFIX.length));
}
