import { API_PREFIX, refusals, routeOf, type Refusal } from '@cloud-hr/contract/core';
import compress from '@fastify/compress';
import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { ORPCError, os } from '@orpc/server';
import { generateContentDisposition } from '@orpc/standard-server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { MAX_MULTIPART_BYTES, StreamedFile, type Http } from '#platform/http';
import type { Metrics } from '#platform/metrics';
import { toRefusal } from './failures';
import type { Endpoint } from './module';
import { readMultipart } from './multipart';
import { perform } from './perform';
import { serveReference } from './reference';
import type { Caller } from './scope';
import type { Services } from './services';
import { textReader } from './text-input';

interface Call {
  caller: Caller;
  isJson: boolean;
  operation: string;
}

/** Anything smaller arrives in a round trip or two as it is. */
const COMPRESS_FROM_BYTES = 32 * 1024;

const REPLY_HEADERS = { 'cache-control': 'no-store', 'content-security-policy': "default-src 'none'" };

/** oRPC states the length of any file, and passes a bare stream on as it comes. */
async function toStream({ log }: Services, file: StreamedFile, caller: Caller) {
  const stream = await file.begin(log);
  caller.setHeader('content-type', file.type);
  caller.setHeader('content-disposition', generateContentDisposition(file.name));
  return stream;
}

function routeTo(services: Services, endpoint: Endpoint) {
  const { operation } = endpoint;
  const fromText = textReader(operation.input);
  return os
    .$context<{ call: Call }>()
    .route(routeOf(operation))
    .handler(async ({ context: { call }, input }) => {
      call.operation = operation.name;
      // A query string and a multipart body hold only text, and so does a path.
      const isTyped = call.isJson && !operation.route.includes('{');
      const output = await perform(services, endpoint, call.caller, isTyped ? input : fromText(input));
      return output instanceof StreamedFile ? toStream(services, output, call.caller) : output;
    });
}

function createHandler(services: Services) {
  const endpoints = services.modules.flatMap((module) => module.endpoints);
  const router = Object.fromEntries(
    endpoints.map((endpoint) => [endpoint.operation.name, routeTo(services, endpoint)]),
  );
  return new OpenAPIHandler<{ call: Call }>(router, {
    interceptors: [
      ({ next, request, context }) =>
        next().catch((error: unknown) => {
          const { body } = toRefusal(services, error, request.method);
          const { caller } = context.call;
          const { retryAfterSeconds } = body.facts;
          if (typeof retryAfterSeconds === 'number') caller.setHeader('retry-after', `${retryAfterSeconds}`);
          if (body.status === 401) caller.setHeader('www-authenticate', 'Bearer');
          throw new ORPCError(body.code, { status: body.status, data: body });
        }),
    ],
    customErrorResponseBodyEncoder: (error): unknown => error.data,
  });
}

const refuse = (reply: FastifyReply, { body }: Refusal) => reply.code(body.status).send(body);

export const refuseAsMalformed = (reply: FastifyReply) => refuse(reply, refusals.malformed());

export async function serveApi(http: Http, services: Services, metrics: Metrics): Promise<void> {
  const handler = createHandler(services);

  async function answer(request: FastifyRequest, reply: FastifyReply) {
    const started = performance.now();
    const { body, ip, headers } = request;
    const caller: Caller = { ip, headers, setHeader: (name, value) => void reply.header(name, value) };
    const call: Call = { caller, isJson: body !== undefined && !(body instanceof FormData), operation: 'unread' };
    reply.headers(REPLY_HEADERS);
    const { matched } = await handler.handle(request, reply, { prefix: API_PREFIX, context: { call } });
    if (!matched) return refuse(reply, refusals.notFound());

    // The address is left out, as its query can hold a name.
    const outcome = { operation: call.operation, status: reply.statusCode };
    const ms = performance.now() - started;
    metrics.countCall(outcome, ms / 1000);
    services.log.info({ ...outcome, ms: Math.round(ms) }, 'request');
    return reply;
  }

  await http.register(async (api) => {
    await api.register(compress, {
      threshold: COMPRESS_FROM_BYTES,
      encodings: ['br', 'gzip'],
      globalDecompression: false,
    });
    api.removeContentTypeParser('text/plain');
    // Read here and not by oRPC, so that the limit holds for a body that gives no length too.
    api.addContentTypeParser(
      'multipart/form-data',
      { parseAs: 'buffer', bodyLimit: MAX_MULTIPART_BYTES },
      readMultipart,
    );
    api.setErrorHandler((error, request, reply) => refuse(reply, toRefusal(services, error, request.method)));
    api.all(`${API_PREFIX}/*`, answer);
    await serveReference(api, services.settings);
  });
}
