import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import type { UnreadableImage } from './reading';

export const SIDE = 640;
export const CHANNELS = 3;

/** Rows of RGB bytes, padded with black to `SIDE` each way: the detector would stretch any other shape. */
export type Square = Uint8Array;

// Just above a 50-megapixel phone camera.
const MAX_PIXELS = 52_000_000;

const supportedTypes = new Set(['image/jpeg', 'image/png', 'image/webp']);

export async function decode(image: Uint8Array): Promise<{ kind: 'decoded'; square: Square } | UnreadableImage> {
  try {
    // Checked first so that uploads never reach sharp's other decoders, such as SVG and TIFF.
    const type = await fileTypeFromBuffer(image);
    if (!type || !supportedTypes.has(type.mime)) return { kind: 'unreadable', cause: 'unsupported' };

    // By default sharp also fails on mere warnings, which some phones' JPEGs always raise.
    const photo = sharp(image, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
    const { width, height } = await photo.metadata();
    if (width * height > MAX_PIXELS) return { kind: 'unreadable', cause: 'tooLarge' };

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
