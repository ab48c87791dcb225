import { once } from 'node:events';
import { Readable } from 'node:stream';
import type { Log } from '../log';

/** A download that is made while it is sent, so its size is not known. A failure on the way cuts the connection. */
export class StreamedFile extends File {
  constructor(
    private readonly content: AsyncIterable<Uint8Array>,
    name: string,
    type: string,
  ) {
    super([], name, { type });
  }

  /** Waits for the first bytes, so that a failure before them is still answered like any other. */
  async begin(log: Log): Promise<Readable> {
    const body = Readable.from(this.content, { objectMode: false });
    await once(body, 'readable');
    return body.on('error', (err) => log.error({ err }, 'download cut short'));
  }
}
