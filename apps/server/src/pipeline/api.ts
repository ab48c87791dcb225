import { API_PREFIX, refusals, routeOf } from '@cloud-hr/contract/core';
import compress from '@fastify/compress';
import type { FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { MAX_MULTIPART_BYTES, type Http } from '#platform/http';
import type { Metrics } from '#platform/metrics';
import { toRefusal } from './failures';
import type { Endpoint } from './module';
import { readMultipart } from './multipart';
import { perform } from './perform';
import { serveReference } from './reference';
import { bodyOfFile, refuse } from './replies';
import { requestReader } from './requests';
import type { Caller } from './scope';
import type { Services } from './services';

/** Anything smaller arrives in a round trip or two as it is. */
const COMPRESS_FROM_BYTES = 32 * 1024;

const REPLY_HEADERS = { 'cache-control': 'no-store', 'content-security-policy': "default-src 'none'" };

function routeTo(endpoint: Endpoint, services: Services, metrics: Metrics): RouteOptions {
  const { operation } = endpoint;
  const { method, path } = routeOf(operation);
  const read = requestReader(operation);

  async function handler(request: FastifyRequest, reply: FastifyReply) {
    const started = performance.now();
    const { ip, headers } = request;
    const caller: Caller = { ip, headers, setHeader: (name, value) => void reply.header(name, value) };
    reply.headers(REPLY_HEADERS);
    try {
      const output = await perform(services, endpoint, caller, read(request));
      reply.send(output instanceof File ? await bodyOfFile(reply, output, services.log) : output);
    } catch (error) {
      refuse(reply, toRefusal(services, error, method));
    }

    // The address is left out, as its query can hold a name.
    const [status, ms] = [reply.statusCode, performance.now() - started];
    metrics.countCall({ operation: operation.name, status }, ms / 1000);
    services.log.info({ operation: operation.name, status, ms: Math.round(ms) }, 'request');
    return reply;
  }

  return { method, url: API_PREFIX + path.replace(/\{(\w+)\}/g, ':$1'), exposeHeadRoute: false, handler };
}

export async function serveApi(http: Http, services: Services, metrics: Metrics): Promise<void> {
  await http.register(async (api) => {
    await api.register(compress, {
      threshold: COMPRESS_FROM_BYTES,
      encodings: ['br', 'gzip'],
      globalDecompression: false,
    });
    api.removeContentTypeParser('text/plain');
    // Read whole, so that the limit holds for a body that gives no length too.
    api.addContentTypeParser(
      'multipart/form-data',
      { parseAs: 'buffer', bodyLimit: MAX_MULTIPART_BYTES },
      readMultipart,
    );
    api.setErrorHandler((error, request, reply) => refuse(reply, toRefusal(services, error, request.method)));
    for (const { endpoints } of services.modules)
      for (const endpoint of endpoints) api.route(routeTo(endpoint, services, metrics));
    api.all(`${API_PREFIX}/*`, (_request, reply) => refuse(reply.headers(REPLY_HEADERS), refusals.notFound()));
    await serveReference(api, services.settings);
  });
}
