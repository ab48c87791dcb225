import Fastify, { type FastifyInstance } from 'fastify';

export type Http = FastifyInstance;

export const MAX_JSON_BYTES = 10 * 1024 * 1024;
export const MAX_MULTIPART_BYTES = 32 * 1024 * 1024;

export function createHttp(): Http {
  const http = Fastify({ bodyLimit: MAX_JSON_BYTES });
  http.get('/healthz', () => ({ status: 'ok' }));
  return http;
}
