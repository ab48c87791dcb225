import { ReadableStream } from 'node:stream/web';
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
  async begin(log: Log): Promise<ReadableStream<Uint8Array>> {
    const chunks = this.content[Symbol.asyncIterator]();
    let ahead: IteratorResult<Uint8Array> | null = await chunks.next();
    function logAndRethrow(err: unknown): never {
      log.error({ err }, 'download cut short');
      throw err;
    }
    return new ReadableStream({
      async pull(controller) {
        const chunk = ahead ?? (await chunks.next().catch(logAndRethrow));
        ahead = null;
        if (chunk.done) controller.close();
        else controller.enqueue(chunk.value);
      },
      cancel: async () => void (await chunks.return?.()),
    });
  }
}
