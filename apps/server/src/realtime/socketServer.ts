import type { IncomingMessage, Server } from 'node:http';
import { LIMITS, REALTIME_PATH } from '@table-tennis/contract';
import { WebSocketServer, type WebSocket } from 'ws';
import type { ServerContext } from '../context';
import { markScreenDisconnected } from '../features/screens/presence';
import { handleClientFrame, unsubscribeConnection } from './clientMessages';
import { Connection } from './connection';
import { sendHeartbeats } from './heartbeat';
import { startHeartbeatScheduler } from './heartbeatScheduler';

type SocketServer = {
  /** Closes every socket. The clients reconnect and refetch. */
  disconnectAllSockets: () => void;
  stop: () => Promise<void>;
};

export function attachSocketServer(httpServer: Server, context: ServerContext): SocketServer {
  const runningTasks = new Set<Promise<void>>();
  const heartbeatScheduler = startHeartbeatScheduler((connections) => trackTask(sendHeartbeats(context, connections)));
  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: REALTIME_PATH,
    maxPayload: LIMITS.socketFrameBytes,
  });

  /** Keeps `task` until it settles, so that a shutdown can wait for it. */
  function trackTask(task: Promise<void>): void {
    const trackedTask = task
      .catch((error: unknown) => context.logger.error({ err: error }, 'Socket task failed'))
      .finally(() => runningTasks.delete(trackedTask));
    runningTasks.add(trackedTask);
  }

  function addConnection(socket: WebSocket, request: IncomingMessage): void {
    const connection = new Connection(socket, request.socket, context.metrics);
    heartbeatScheduler.addConnection(connection);
    context.metrics.openSockets.inc();
    socket.on('message', (data: Buffer) => {
      if (connection.isOpen) trackTask(handleClientFrame(context, connection, data.toString()));
    });
    socket.on('pong', () => {
      if (connection.caller !== null) connection.isAwaitingPong = false;
    });
    socket.on('error', logSocketError);
    socket.on('close', () => removeConnection(connection));
  }

  function logSocketError(error: Error): void {
    context.logger.debug({ err: error }, 'Socket failed');
  }

  function removeConnection(connection: Connection): void {
    heartbeatScheduler.removeConnection(connection);
    context.metrics.openSockets.dec();
    for (const channel of connection.channels) unsubscribeConnection(context, connection, channel);

    const { caller } = connection;
    if (caller === null) return;
    const remainingSocketCount = context.realtime.removeCredentialSocket(caller.credentialId, connection);
    if (caller.kind === 'screen' && remainingSocketCount === 0) {
      trackTask(markScreenDisconnected(context, caller.id));
    }
  }

  function disconnectAllSockets(): void {
    for (const socket of webSocketServer.clients) socket.terminate();
  }

  httpServer.on('upgrade', (request, socket, head) =>
    webSocketServer.handleUpgrade(request, socket, head, addConnection),
  );

  return {
    disconnectAllSockets,
    async stop() {
      heartbeatScheduler.stop();
      const closed = new Promise((resolve) => webSocketServer.close(resolve));
      disconnectAllSockets();
      await closed;
      await Promise.all(runningTasks);
    },
  };
}
