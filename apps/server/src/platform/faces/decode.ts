import sharp from 'sharp';
import { inspectImage } from './inspect';
import type { UnreadableImage } from './reading';

export const SIDE = 640;
export const CHANNELS = 3;

/** Rows of RGB bytes, padded with black to `SIDE` each way: the detector would stretch any other shape. */
export type Square = Uint8Array;

export async function decode(image: Uint8Array): Promise<{ kind: 'decoded'; square: Square } | UnreadableImage> {
  const inspected = await inspectImage(image);
  if (inspected.kind === 'unreadable') return inspected;
  try {
    // By default sharp also fails on mere warnings, which some phones' JPEGs always raise.
    const photo = sharp(image, { autoOrient: true, failOn: 'error' });
    const square = await photo.resize(SIDE, SIDE, { fit: 'contain' }).flatten().toColourspace('srgb').raw().toBuffer();
    return { kind: 'decoded', square };
  } catch {
    return { kind: 'unreadable', cause: 'damaged' };
  }
}

export function turnClockwise(square: Square, degrees: number): Promise<Square> {
  const raw = { width: SIDE, height: SIDE, channels: CHANNELS } as const;
  return sharp(square, { raw }).rotate(degrees).raw().toBuffer();
}
