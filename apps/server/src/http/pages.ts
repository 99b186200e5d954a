import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerAccountPages } from '../features/account/pages';
import { registerLinksPages } from '../features/links/pages';
import { registerScreensPages } from '../features/screens/pages';

/** Registers everything that is served outside the API contract. */
export function registerPages(app: FastifyInstance, context: ServerContext): void {
  registerAccountPages(app, context);
  registerLinksPages(app, context);
  registerScreensPages(app, context);
}
