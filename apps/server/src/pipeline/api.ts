import { API_PREFIX, refusals, routeOf, type Refusal } from '@cloud-hr/contract/core';
import { JsonSchemaCoercer } from '@orpc/json-schema';
import { OpenAPIHandler } from '@orpc/openapi/node';
import { ORPCError, os } from '@orpc/server';
import { BodyLimitPlugin } from '@orpc/server/node';
import { ZodToJsonSchemaConverter } from '@orpc/zod/zod4';
import type { FastifyReply } from 'fastify';
import { MAX_MULTIPART_BYTES, type Http } from '#platform/http';
import { toRefusal } from './failures';
import type { Endpoint } from './module';
import { perform } from './perform';
import type { Caller } from './scope';
import type { Services } from './services';

interface Call {
  caller: Caller;
  isJson: boolean;
  operation?: string;
}

const coercer = new JsonSchemaCoercer();

function routeTo(services: Services, endpoint: Endpoint) {
  const [, inputSchema] = new ZodToJsonSchemaConverter().convert(endpoint.operation.input, { strategy: 'input' });
  return os
    .$context<{ call: Call }>()
    .route(routeOf(endpoint.operation))
    .handler(({ context: { call }, input }) => {
      call.operation = endpoint.operation.name;
      // A query string and a multipart body hold only text, and so does a path.
      const isTyped = call.isJson && !endpoint.operation.route.includes('{');
      return perform(services, endpoint, call.caller, isTyped ? input : coercer.coerce(inputSchema, input));
    });
}

function createHandler(services: Services) {
  const endpoints = services.modules.flatMap((module) => module.endpoints);
  const router = Object.fromEntries(
    endpoints.map((endpoint) => [endpoint.operation.name, routeTo(services, endpoint)]),
  );
  return new OpenAPIHandler<{ call: Call }>(router, {
    plugins: [new BodyLimitPlugin({ maxBodySize: MAX_MULTIPART_BYTES })],
    interceptors: [
      ({ next, request, context }) =>
        next().catch((error: unknown) => {
          const { body } = toRefusal(services, error, request.method);
          const { retryAfterSeconds } = body.facts;
          if (typeof retryAfterSeconds === 'number')
            context.call.caller.setHeader('retry-after', `${retryAfterSeconds}`);
          throw new ORPCError(body.code, { status: body.status, data: body });
        }),
    ],
    customErrorResponseBodyEncoder: (error): unknown => error.data,
  });
}

const refuse = (reply: FastifyReply, { body }: Refusal) => reply.code(body.status).send(body);

export async function serveApi(http: Http, services: Services): Promise<void> {
  const handler = createHandler(services);
  await http.register(async (api) => {
    // Fastify reads JSON. Multipart is left to oRPC, whose limit also stops a body that gives no length.
    api.removeContentTypeParser('text/plain');
    api.addContentTypeParser('multipart/form-data', (_request, _payload, done) => done(null));
    api.setErrorHandler((error, request, reply) => refuse(reply, toRefusal(services, error, request.method)));

    api.all(`${API_PREFIX}/*`, async ({ raw, body, ip, headers }, reply) => {
      const started = performance.now();
      const caller = { ip, headers, setHeader: (name: string, value: string) => reply.raw.setHeader(name, value) };
      const call: Call = { caller, isJson: body !== undefined };
      caller.setHeader('cache-control', 'no-store');
      const { matched } = await handler.handle(Object.assign(raw, { body }), reply.raw, {
        prefix: API_PREFIX,
        context: { call },
      });
      if (!matched) return refuse(reply, refusals.notFound());
      reply.hijack();
      // The address is left out, as its query can hold a name.
      services.log.info(
        { operation: call.operation, status: reply.raw.statusCode, ms: Math.round(performance.now() - started) },
        'request',
      );
    });
  });
}
