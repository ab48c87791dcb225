export interface FaceTask {
  image: Uint8Array;
  /** Counting alone is quicker, and enough when there is nothing to compare the face with. */
  embed: boolean;
}

/** 128 numbers, which lie close together for photos of one person. */
export type FaceEmbedding = number[];

export interface UnreadableImage {
  kind: 'unreadable';
  /** JPEG, PNG and WebP are supported. `tooLarge` is about pixels, not bytes. */
  cause: 'unsupported' | 'tooLarge' | 'damaged';
}

export interface CountedFaces {
  kind: 'counted';
  /** Counting stops at four. */
  count: number;
  /** Present when it was asked for and there is exactly one face. */
  embedding: FaceEmbedding | null;
}

export type FaceReading = CountedFaces | UnreadableImage;
