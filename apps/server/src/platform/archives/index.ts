import { randomUUID } from 'node:crypto';
import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ReadableStream } from 'node:stream/web';
import { ZipFile } from 'yazl';

export interface ArchiveEntry {
  path: string;
  content: Uint8Array | AsyncIterable<string>;
  /** False for what is compressed already, such as a photo. */
  compress: boolean;
}

/** Can be streamed once. Its bytes have no name on disk, so they go when it is sent or the process ends. */
class SpooledZip extends File {
  constructor(
    private readonly handle: FileHandle,
    name: string,
    size: number,
  ) {
    super([], name, { type: 'application/zip' });
    Object.defineProperty(this, 'size', { value: size });
  }

  override stream() {
    return ReadableStream.from(this.handle.createReadStream({ start: 0 })) as ReturnType<File['stream']>;
  }
}

async function addEach(zip: ZipFile, entries: AsyncIterable<ArchiveEntry>): Promise<void> {
  for await (const { path, content, compress } of entries) {
    // yazl keeps every entry's stream to the end, so a stream must not keep what it was made from.
    const stream =
      content instanceof Uint8Array ? new PassThrough().end(content) : Readable.from(content, { objectMode: false });
    zip.addReadStream(stream, path, { compress });
    await finished(stream);
  }
  zip.end();
}

/** Zips one entry at a time into a temporary file, so that memory does not grow with the archive. */
export async function spoolZip(name: string, entries: AsyncIterable<ArchiveEntry>): Promise<File> {
  const path = join(tmpdir(), `cloud-hr-${randomUUID()}.zip`);
  const handle = await open(path, 'wx+', 0o600);
  try {
    await rm(path);
    const zip = new ZipFile();
    const output = zip.outputStream as Readable;
    zip.on('error', (error: Error) => output.destroy(error));
    await Promise.all([writeFile(handle, output), addEach(zip, entries)]);
    return new SpooledZip(handle, name, (await handle.stat()).size);
  } catch (error) {
    await handle.close();
    throw error;
  }
}
