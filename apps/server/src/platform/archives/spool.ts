import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const READ_AT_ONCE = 256 * 1024;

/** Throws once nobody is reading. */
export type Write = (bytes: Uint8Array) => Promise<void>;

/**
 * Gives bytes as they are produced. They pass through a temporary file, so that a slow reader neither fills memory nor
 * keeps the producer's transaction open. The file has no name, so it goes when it is read or the process ends.
 */
export async function* spool(produce: (write: Write) => Promise<void>): AsyncGenerator<Uint8Array> {
  const path = join(tmpdir(), `cloud-hr-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  const news = new EventEmitter();
  const state = { written: 0, isProducing: true, isAbandoned: false };

  async function write(bytes: Uint8Array): Promise<void> {
    if (state.isAbandoned) throw new Error('The download was abandoned');
    await file.appendFile(bytes);
    state.written += bytes.length;
    news.emit('change');
  }

  const production = rm(path).then(() => produce(write));
  const ended = Promise.allSettled([production]).then(() => {
    state.isProducing = false;
    news.emit('change');
  });
  try {
    for (let position = 0; state.isProducing || position < state.written;) {
      const length = Math.min(READ_AT_ONCE, state.written - position);
      if (length === 0) {
        await once(news, 'change');
        continue;
      }
      const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
      position += bytesRead;
      yield buffer.subarray(0, bytesRead);
    }
    await production;
  } finally {
    state.isAbandoned = true;
    await ended;
    await file.close();
  }
}
