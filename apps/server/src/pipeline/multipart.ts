import { refusals } from '@cloud-hr/contract/core';
import type { FastifyRequest } from 'fastify';
import { MIMEType } from 'node:util';

// A body is read before its sender is known, and these two are what make reading it slow.
const [MAX_PARTS, MAX_NAME_LENGTH] = [100, 100];

function hasTooManyParts(body: Buffer, contentType: string): boolean {
  const boundary = `\r\n--${new MIMEType(contentType).params.get('boundary')}`;
  let count = 0;
  for (let at = body.indexOf(boundary); at >= 0 && count <= MAX_PARTS; at = body.indexOf(boundary, at + 1)) count++;
  return count > MAX_PARTS;
}

export async function readMultipart({ headers }: FastifyRequest, body: Buffer): Promise<FormData> {
  const contentType = headers['content-type'] ?? '';
  if (hasTooManyParts(body, contentType)) throw refusals.tooLarge();
  const form = await new Response(body as Buffer<ArrayBuffer>, { headers: { 'content-type': contentType } })
    .formData()
    .catch(() => Promise.reject(refusals.malformed()));
  if ([...form.keys()].some((name) => name.length > MAX_NAME_LENGTH)) throw refusals.malformed();
  return form;
}
