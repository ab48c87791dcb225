import { API_PREFIX, COMPANY_HEADER, isRead, routeOf } from '@cloud-hr/contract/core';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

// The app's client cannot send what is malformed, and costs more for each call than the server does.

/** Goes into a JSON body or a path exactly as written. */
export class Raw {
  constructor(readonly text: string) {}
}

function toJson(value): string {
  if (value instanceof Raw) return value.text;
  if (Array.isArray(value)) return `[${value.map(toJson).join()}]`;
  if (typeof value !== 'object' || value === null) return JSON.stringify(value ?? null);
  const given = Object.entries(value).filter(([, inner]) => inner !== undefined);
  return `{${given.map(([key, inner]) => `${JSON.stringify(key)}:${toJson(inner)}`).join()}}`;
}

const toText = (value) => (value instanceof Raw ? value.text : String(value).toWellFormed());

/** `{ days: [{ date }] }` is the field `days[0][date]`. */
function toFields(value, name = ''): [string, string | Blob][] {
  if (value === undefined || value === null) return [];
  if (value instanceof Blob) return [[name, value]];
  if (value instanceof Raw || typeof value !== 'object') return [[name, toText(value)]];
  return Object.entries(value).flatMap(([key, inner]) => toFields(inner, name ? `${name}[${key}]` : key));
}

async function toMultipart(input) {
  const form = new FormData();
  for (const [name, value] of toFields(input)) form.append(name, value);
  const encoded = new Response(form);
  return { type: encoded.headers.get('content-type'), body: Buffer.from(await encoded.arrayBuffer()) };
}

/** Where a field of this input travels. */
export function carrierOf(operation, input, name?: string): 'path' | 'query' | 'multipart' | 'json' {
  if (operation.route.includes(`{${name}}`)) return 'path';
  if (isRead(operation)) return 'query';
  return Object.values(input).some((value) => value instanceof Blob) ? 'multipart' : 'json';
}

export async function toMessage(operation, input = {}) {
  const { method, path: template } = routeOf(operation);
  const path = template.replace(/\{(\w+)\}/g, (_, name) =>
    input[name] instanceof Raw ? input[name].text : encodeURIComponent(toText(input[name])),
  );
  const rest = Object.fromEntries(Object.entries(input).filter(([name]) => !template.includes(`{${name}}`)));
  const carrier = carrierOf(operation, input);
  if (carrier === 'query') return { method, path: `${path}?${new URLSearchParams(toFields(rest))}` };
  if (carrier === 'multipart') return { method, path, ...(await toMultipart(rest)) };
  return { method, path, type: 'application/json', body: toJson(rest) };
}

/** Gives the status and the reply's text, and for a refusal its body too. */
export async function send({ method, path, type, body }, { serverUrl, token, companyId }) {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(companyId && { [COMPANY_HEADER]: companyId }),
    ...(type && { 'content-type': type, 'content-length': Buffer.byteLength(body) }),
  };
  const [response] = await once(request(serverUrl, { method, path: API_PREFIX + path, headers }).end(body), 'response');
  const [status, reply] = [response.statusCode, await text(response)];
  return { status, reply, refusal: status === 200 ? undefined : JSON.parse(reply) };
}
