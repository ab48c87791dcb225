import { allOperations } from '@cloud-hr/contract';
import {
  API_PREFIX,
  COMPANY_HEADER,
  RefusalBody,
  scopeFor,
  shown,
  toProcedure,
  type Operation,
} from '@cloud-hr/contract/core';
import { webhookBody, webhookEventLabels } from '@cloud-hr/contract/integrations';
import { keysOf } from '@cloud-hr/rules/lists';
import { OpenAPIGenerator, toOpenAPISchema, type OpenAPI } from '@orpc/openapi';
import { ZodToJsonSchemaConverter } from '@orpc/zod/zod4';
import { IDEMPOTENCY_HEADER, takesIdempotencyKey } from './idempotency';

const INTRODUCTION = `These are the operations that the Cloud HR app itself calls.

- **Keys.** An HR Admin creates one under Settings, Integrations. Send it as \`Authorization: Bearer chr_…\`. Each operation names the scope that it needs.
- **Values.** Money is whole rupiah, a date is \`YYYY-MM-DD\`, and a moment is ISO 8601 with its offset.
- **Pages.** Send \`limit\` (up to 1,000) and \`offset\`, and follow \`nextOffset\` until it is null. Lists that are synced take \`changedSince\`.
- **Repeats.** A write with an \`Idempotency-Key\` header happens once, however often it is sent in 24 hours.
- **Errors** all have the shape \`Refusal\`. Match on \`code\`. After a 429, wait for \`Retry-After\` seconds.
- **Webhooks** are signed as the Standard Webhooks specification says.`;

const refused = (description: string): OpenAPI.ResponseObject => ({
  description,
  content: { 'application/json': { schema: { $ref: '#/components/schemas/Refusal' } } },
});

const components = {
  securitySchemes: {
    apiKey: { type: 'http', scheme: 'bearer', description: 'An API key, which belongs to one company.' },
    session: { type: 'http', scheme: 'bearer', description: "A person's token, from signing in." },
  },
  parameters: {
    company: {
      name: COMPANY_HEADER,
      in: 'header',
      description: 'The company to work in. A session needs it; a key does not.',
      schema: { type: 'string', format: 'uuid' },
    },
    idempotencyKey: {
      name: IDEMPOTENCY_HEADER,
      in: 'header',
      description: 'Any unique text. A repeat within 24 hours gets the first reply and changes nothing.',
      schema: { type: 'string' },
    },
  },
  responses: {
    Refused: refused('Refused, and nothing was changed. `code` says why.'),
    TooManyCalls: {
      ...refused('Over the rate limit.'),
      headers: { 'Retry-After': { description: 'Seconds to wait.', schema: { type: 'integer' } } },
    },
    Failed: refused('A fault of the server. Try again.'),
  },
} satisfies OpenAPI.ComponentsObject;

const parameter = (name: keyof typeof components.parameters) => ({ $ref: `#/components/parameters/${name}` });
const response = (name: keyof typeof components.responses) => ({ $ref: `#/components/responses/${name}` });

function describeAccess({ access }: Operation): Pick<OpenAPI.OperationObject, 'description' | 'security'> {
  if (access === 'public') return { description: 'Needs no sign-in.', security: [] };
  const scope = access === 'account' ? null : scopeFor(access);
  if (!scope) return { description: 'For a signed-in person, not for a key.', security: [{ session: [] }] };
  return { description: `A key needs the scope \`${scope}\`.`, security: [{ apiKey: [scope] }, { session: [] }] };
}

function headersOf(operation: Operation) {
  if (operation.access === 'public' || operation.access === 'account') return [];
  return [parameter('company'), ...(takesIdempotencyKey(operation) ? [parameter('idempotencyKey')] : [])];
}

/** Adds what the pipeline does for every operation to what its schemas say. */
function documented(operation: Operation) {
  return toProcedure(operation).route({
    spec: (generated) => ({
      ...generated,
      ...describeAccess(operation),
      parameters: [...(generated.parameters ?? []), ...headersOf(operation)],
      responses: {
        ...(operation.output.type === shown.nothing.type ? { 200: { description: 'Done.' } } : generated.responses),
        429: response('TooManyCalls'),
        '4XX': response('Refused'),
        '5XX': response('Failed'),
      },
    }),
  });
}

function describeWebhooks(converter: ZodToJsonSchemaConverter): OpenAPI.Document['webhooks'] {
  const described = keysOf(webhookEventLabels).map((event) => {
    const schema = toOpenAPISchema(converter.convert(webhookBody(event), { strategy: 'output' })[1]);
    const post = {
      summary: webhookEventLabels[event].en,
      requestBody: { content: { 'application/json': { schema } } },
      responses: { '2XX': { description: 'Received. Any other answer is retried.' } },
    };
    return [event, { post }];
  });
  return Object.fromEntries(described);
}

export function describeApi(appUrl: string): Promise<OpenAPI.Document> {
  const converter = new ZodToJsonSchemaConverter();
  const router = Object.fromEntries(allOperations.map((operation) => [operation.name, documented(operation)]));
  return new OpenAPIGenerator({ schemaConverters: [converter] }).generate(router, {
    info: { title: 'Cloud HR API', version: '1', description: INTRODUCTION },
    servers: [{ url: new URL(API_PREFIX, appUrl).href }],
    components,
    webhooks: describeWebhooks(converter),
    commonSchemas: {
      Refusal: { schema: RefusalBody, strategy: 'output' },
      Phrase: { schema: shown.phrase, strategy: 'output' },
    },
  });
}
