import type { FastifyInstance } from 'fastify';
import type { ServerAdapters } from './adapters/serverAdapters';
import type { ServerConfig } from './config';
import { closeServerContext, createServerContext, type ServerContext } from './context';
import { migrateDatabase } from './database/migrate';
import { closeHttpServer, createHttpServer } from './http/httpServer';
import { allJobs } from './jobs/jobList';
import { startJobRunner } from './jobs/jobRunner';
import { startMetricsServer } from './metrics';
import { startPeerListener } from './realtime/peerListener';
import { attachSocketServer } from './realtime/socketServer';

type RunningServer = { url: string; context: ServerContext; stop: () => Promise<void> };

/** Applies migrations, then serves HTTP, sockets and jobs. `configureHttp` lets an entry point add plugins. */
export async function startServer(
  config: ServerConfig,
  adapters: ServerAdapters,
  configureHttp?: (app: FastifyInstance) => void,
  jobs = allJobs,
): Promise<RunningServer> {
  await migrateDatabase(config.databaseUrl);
  const context = await createServerContext(config, adapters);

  const app = createHttpServer(context, configureHttp);
  const socketServer = attachSocketServer(app.server, context);
  const peerListener = await startPeerListener(context, socketServer.disconnectAllSockets);
  const jobRunner = startJobRunner(context, jobs);
  const metricsServer =
    config.metricsPort === undefined
      ? null
      : await startMetricsServer(context.metrics, config.host, config.metricsPort);
  const url = await app.listen({ host: config.host, port: config.port });

  async function stopServer(): Promise<void> {
    await socketServer.stop();
    await closeHttpServer(app);
    await Promise.all([metricsServer?.close(), jobRunner.stop(), peerListener.stop()]);
    await closeServerContext(context);
  }

  return { url, context, stop: stopServer };
}
