import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { TABLE_SCREEN_DIRECTORY } from '../../paths';
import { registerCodeSheetPage } from '../tables/codeSheetPage';

export const TABLE_SCREEN_PATH = '/screen';

/** Serves the table screen, and the printable codes for tables without one. */
export function registerScreensPages(app: FastifyInstance, context: ServerContext): void {
  void app.register(fastifyStatic, {
    root: TABLE_SCREEN_DIRECTORY,
    prefix: TABLE_SCREEN_PATH,
    redirect: true,
    decorateReply: false,
  });
  registerCodeSheetPage(app, context);
}
