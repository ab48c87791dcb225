import { ReadableStream } from 'node:stream/web';

/** A download that is made while it is sent, so its size is not known. A failure on the way cuts the connection. */
export class StreamedFile extends File {
  constructor(
    private readonly content: AsyncIterable<Uint8Array>,
    name: string,
    type: string,
  ) {
    super([], name, { type });
  }

  override stream() {
    return ReadableStream.from(this.content) as ReturnType<File['stream']>;
  }
}
