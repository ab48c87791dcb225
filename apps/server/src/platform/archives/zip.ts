import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ArchiveEntry {
  path: string;
  content: Uint8Array | AsyncIterable<Uint8Array>;
  /** False for what is compressed already, such as a photo. */
  compress: boolean;
}

/** The usual level takes three times as long over a year of records, to save a sixth of the size. */
const FASTEST = 1;

async function addEach(zip: ZipFile, entries: AsyncIterable<ArchiveEntry>): Promise<void> {
  for await (const { path, content, compress } of entries) {
    // yazl keeps every entry's stream to the end, so a stream must not keep what it was made from.
    const stream =
      content instanceof Uint8Array ? new PassThrough().end(content) : Readable.from(content, { objectMode: false });
    zip.addReadStream(stream, path, { compressionLevel: compress ? FASTEST : 0 });
    await finished(stream);
  }
  zip.end();
}

/** Zips one entry at a time and no faster than it is read, so that memory does not grow with the archive. */
export async function* zipped(entries: AsyncIterable<ArchiveEntry>): AsyncGenerator<Uint8Array> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error) => output.destroy(error);
  addEach(zip.on('error', fail), entries).catch(fail);
  yield* output;
}
