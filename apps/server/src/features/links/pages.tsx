import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export function registerLinksPages(_app: FastifyInstance, _context: ServerContext): void {}
