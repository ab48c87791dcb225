import { refusals, type Refusal } from '@cloud-hr/contract/core';
import { generateContentDisposition } from '@orpc/standard-server';
import type { FastifyReply } from 'fastify';
import { Readable } from 'node:stream';
import { StreamedFile } from '#platform/http';
import type { Log } from '#platform/log';

export function refuse(reply: FastifyReply, { body }: Refusal): FastifyReply {
  const { retryAfterSeconds } = body.facts;
  if (typeof retryAfterSeconds === 'number') reply.header('retry-after', retryAfterSeconds);
  if (body.status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.code(body.status).send(body);
}

export const refuseAsMalformed = (reply: FastifyReply) => refuse(reply, refusals.malformed());

/** Also sets the headers that name the file. */
export async function bodyOfFile(reply: FastifyReply, file: File, log: Log): Promise<Readable | Buffer> {
  const body = file instanceof StreamedFile ? await file.begin(log) : Buffer.from(await file.arrayBuffer());
  reply.headers({ 'content-type': file.type, 'content-disposition': generateContentDisposition(file.name) });
  // Fastify would never read, and so never free, a stream whose caller has already gone.
  if (body instanceof Readable && reply.raw.destroyed) body.destroy();
  return body;
}
