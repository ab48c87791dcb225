import { ORPCError } from '@orpc/client';
import { oc } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import {
  API_PREFIX,
  COMPANY_HEADER,
  Refusal,
  routeOf,
  type Endpoint,
  type InputOf,
  type OutputOf,
  type RefusalBody,
} from '../core';

export interface Connection {
  serverUrl: string;
  /** A session token or an API key. A browser sends its cookie instead. */
  token?: string | null;
  companyId?: string | null;
  signal?: AbortSignal;
}

/** Any other error body is a proxy's. */
const isRefusal = (body: unknown): body is RefusalBody =>
  typeof body === 'object' &&
  body !== null &&
  ['code', 'status', 'message', 'facts', 'problems'].every((key) => key in body);

/** Calls an operation over HTTP. Throws a `Refusal` if the server answered no, and another error if it never did. */
export async function callServer<Op extends Endpoint>(
  op: Op,
  input: InputOf<Op>,
  { serverUrl, token, companyId, signal }: Connection,
): Promise<OutputOf<Op>> {
  const link = new OpenAPILink(oc.route(routeOf(op)), {
    url: `${serverUrl}${API_PREFIX}`,
    headers: { authorization: token ? `Bearer ${token}` : undefined, [COMPANY_HEADER]: companyId ?? undefined },
    customErrorResponseBodyDecoder: (body, { status }) => new ORPCError('REFUSED', { status, data: body }),
  });
  try {
    return (await link.call([], input, { context: {}, signal })) as OutputOf<Op>;
  } catch (error) {
    throw error instanceof ORPCError && isRefusal(error.data) ? new Refusal(error.data) : error;
  }
}
