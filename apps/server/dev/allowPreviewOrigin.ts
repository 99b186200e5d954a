import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** Lets the browser preview, which Metro serves on another loopback port, call the API. */
export function allowPreviewOrigin(app: FastifyInstance): void {
  void app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3_600,
  });
}
