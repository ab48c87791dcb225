import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import helmet from 'helmet';
import type { Socket } from 'node:net';
import type { Settings } from '../settings';

export type Http = FastifyInstance;

const MAX_JSON_BYTES = 10 * 1024 * 1024;
export const MAX_MULTIPART_BYTES = 32 * 1024 * 1024;

/** Long enough for the largest upload on a weak signal. */
const RECEIVE_WITHIN_MS = 300_000;

/**
 * Two kinds would hold up the stop: one that is busy now and kept alive after its reply, and one that a client opened
 * ahead and never used, which Node does not count as idle.
 */
function closeIdleConnectionsOnStop(http: Http): void {
  const sockets = new Set<Socket>();
  http.server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
  function closeIdle() {
    http.server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }
  http.addHook('preClose', async () => {
    const sweep = setInterval(closeIdle, 100).unref();
    http.server.once('close', () => clearInterval(sweep));
  });
}

/** `refuseUrl` answers an address that cannot be decoded, and so reaches no route. */
export async function createHttp(
  { APP_URL, TRUSTED_PROXIES }: Settings,
  refuseUrl: (reply: FastifyReply) => void,
): Promise<Http> {
  const http = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: RECEIVE_WITHIN_MS,
    trustProxy: TRUSTED_PROXIES.length > 0 && TRUSTED_PROXIES,
    return503OnClosing: false,
    routerOptions: { ignoreTrailingSlash: true, maxParamLength: 1000 },
    frameworkErrors: (_error, _request, reply) => refuseUrl(reply),
  });
  // Fastify's own plugin for Helmet builds this again for every request.
  const addSafeHeaders = helmet({
    // Pages and API replies each state their own.
    contentSecurityPolicy: false,
    strictTransportSecurity: APP_URL.startsWith('https:') && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    // A map key can be restricted to the site that it is used from.
    referrerPolicy: { policy: 'strict-origin' },
  });
  http.addHook('onRequest', ({ raw }, reply, done) => addSafeHeaders(raw, reply.raw, () => done()));
  closeIdleConnectionsOnStop(http);
  return http;
}
