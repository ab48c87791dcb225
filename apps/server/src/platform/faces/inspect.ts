import { fileTypeFromBuffer } from 'file-type';
import { imageDimensionsFromData } from 'image-dimensions';
import type { UnreadableImage } from './reading';

// Just above a 50-megapixel phone camera.
const MAX_PIXELS = 52_000_000;

const [START_OF_SCAN, END_OF_IMAGE] = [Buffer.from([0xff, 0xda, 0x00]), Buffer.from([0xff, 0xd9])];

const hasItsEnd: Record<string, (bytes: Buffer) => boolean> = {
  // Not simply the last two bytes, as some phones write notes of their own after the picture.
  'image/jpeg': (bytes) =>
    bytes.subarray(-2).equals(END_OF_IMAGE) || bytes.includes(END_OF_IMAGE, bytes.lastIndexOf(START_OF_SCAN)),
  'image/png': (bytes) => bytes.lastIndexOf('IEND') > 0,
  'image/webp': (bytes) => bytes.length >= bytes.readUInt32LE(4) + 8,
};

/** Reads only a picture's header and its end, so what is cut off, huge or no picture is turned away at once. */
export async function inspectImage(image: Uint8Array): Promise<{ kind: 'whole'; type: string } | UnreadableImage> {
  try {
    // Checked first so that uploads never reach sharp's other decoders, such as SVG and TIFF.
    const type = (await fileTypeFromBuffer(image))?.mime ?? '';
    const isWhole = hasItsEnd[type]?.(Buffer.from(image.buffer, image.byteOffset, image.length));
    if (isWhole === undefined) return { kind: 'unreadable', cause: 'unsupported' };
    const { width = 0, height = 0 } = imageDimensionsFromData(image) ?? {};
    if (!isWhole || width * height === 0) return { kind: 'unreadable', cause: 'damaged' };
    return width * height > MAX_PIXELS ? { kind: 'unreadable', cause: 'tooLarge' } : { kind: 'whole', type };
  } catch {
    return { kind: 'unreadable', cause: 'damaged' };
  }
}
