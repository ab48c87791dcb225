import { ORPCError } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import {
  API_PREFIX,
  COMPANY_HEADER,
  Refusal,
  RefusalBody,
  toProcedure,
  type InputOf,
  type Operation,
  type OutputOf,
} from '../core';

export interface Connection {
  serverUrl: string;
  /** A session token or an API key. A browser sends its cookie instead. */
  token?: string | null;
  companyId?: string | null;
  signal?: AbortSignal;
}

/** Calls an operation over HTTP. Throws a `Refusal` if the server answered no, and another error if it never did. */
export async function callServer<Op extends Operation>(
  op: Op,
  input: InputOf<Op>,
  { serverUrl, token, companyId, signal }: Connection,
): Promise<OutputOf<Op>> {
  const link = new OpenAPILink(toProcedure(op), {
    url: `${serverUrl}${API_PREFIX}`,
    headers: { authorization: token ? `Bearer ${token}` : undefined, [COMPANY_HEADER]: companyId ?? undefined },
    customErrorResponseBodyDecoder: (body, { status }) => new ORPCError('REFUSED', { status, data: body }),
  });
  try {
    return (await link.call([], input, { context: {}, signal })) as OutputOf<Op>;
  } catch (error) {
    const body = error instanceof ORPCError ? RefusalBody.safeParse(error.data).data : undefined;
    throw body ? new Refusal(body) : error;
  }
}
