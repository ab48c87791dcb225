import { Refusal, refusals } from '@cloud-hr/contract/core';
import type { FastifyRequest } from 'fastify';
import { decodeField, make as makeParser, type PartInfo } from 'multipasta';

// A body is read before its sender is known, and these two are what make reading it slow.
const [MAX_PARTS, MAX_NAME_LENGTH] = [100, 100];

type Field = [name: string, value: string | File];

export class MultipartBody {
  constructor(readonly fields: Field[]) {}
}

/** Browsers and curl write a quote in a file's name as `%22`. */
const toFile = (chunks: Uint8Array[], { filename = '', contentType }: PartInfo) =>
  new File(chunks as Uint8Array<ArrayBuffer>[], filename.replaceAll('%22', '"'), { type: contentType });

/** Node's own `Response.formData` adds a tenth to the work of a clock, and refuses what .NET sends. */
function fieldsOf(bytes: Buffer, contentType: string): Field[] {
  const read = { fields: [] as Field[], isWhole: false };
  makeParser({
    headers: { 'content-type': contentType },
    maxParts: MAX_PARTS,
    isFile: ({ filename }) => filename !== undefined,
    onField: (part, value) => read.fields.push([part.name, decodeField(part, value)]),
    onFile(part) {
      const chunks: Uint8Array[] = [];
      return (chunk) => (chunk ? chunks.push(chunk) : read.fields.push([part.name, toFile(chunks, part)]));
    },
    onError({ _tag }) {
      throw _tag === 'ReachedLimit' ? refusals.tooLarge() : refusals.malformed();
    },
    onDone: () => (read.isWhole = true),
  }).write(bytes);
  if (!read.isWhole || read.fields.some(([name]) => !name || name.length > MAX_NAME_LENGTH)) throw refusals.malformed();
  return read.fields;
}

export async function readMultipart({ headers }: FastifyRequest, bytes: Buffer): Promise<MultipartBody> {
  try {
    return new MultipartBody(fieldsOf(bytes, headers['content-type'] ?? ''));
  } catch (error) {
    throw error instanceof Refusal ? error : refusals.malformed();
  }
}
