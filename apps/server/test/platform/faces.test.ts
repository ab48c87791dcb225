import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { DEFAULT_FACE_THRESHOLD, faceDistance } from '../../src/platform/faces';
import { tf } from '../../src/platform/faces/models';
import readFaces from '../../src/workers/faces';
import { closeUp, fullLength, group, stranger, wall, wallWithFacesAt } from '../support/faces';

const selfie = await wallWithFacesAt(190);
const twoFaces = await wallWithFacesAt(30, 350);

const read = (image) => readFaces({ image, embed: true });
const distanceBetween = async (a, b) => faceDistance((await read(a)).embedding, (await read(b)).embedding);

describe('counting', () => {
  test('an empty wall has no face', async () => {
    expect(await read(await wallWithFacesAt())).toEqual({ kind: 'counted', count: 0, embedding: null });
  });

  test('one face is embedded only when asked', async () => {
    expect((await read(selfie)).embedding).toHaveLength(128);
    expect(await readFaces({ image: selfie, embed: false })).toEqual({ kind: 'counted', count: 1, embedding: null });
  });

  test.each([1, 2, 3, 4, 5, 6])('group photo %i has several faces and no embedding', async (n) => {
    const { count, embedding } = await read(group(n));
    expect(count).toBeGreaterThan(1);
    expect(embedding).toBeNull();
  });

  test.each([
    ['a greyscale JPEG', sharp(selfie).toColourspace('b-w')],
    ['a CMYK JPEG', sharp(selfie).toColourspace('cmyk')],
    ['a 16-bit PNG with transparency', sharp(selfie).ensureAlpha(0.9).toColourspace('rgb16').png()],
    ['a WebP', sharp(selfie).webp()],
  ])('the face in %s is found', async (_name, photo) => {
    expect((await read(await photo.toBuffer())).count).toBe(1);
  });

  test('no tensor outlives a reading', async () => {
    const before = tf.memory().numTensors;
    for (const image of [selfie, twoFaces, await wallWithFacesAt()]) await read(image);
    expect(tf.memory().numTensors).toBe(before);
  });
});

describe('comparing', () => {
  test('two pictures of one person are within the threshold, and a stranger is beyond it', async () => {
    expect(await distanceBetween(closeUp, fullLength)).toBeLessThan(DEFAULT_FACE_THRESHOLD);
    expect(await distanceBetween(closeUp, stranger)).toBeGreaterThan(DEFAULT_FACE_THRESHOLD);
  });

  test('distance is Euclidean, between embeddings of one length', () => {
    expect(faceDistance([1, 1], [4, 5])).toBe(5);
    expect(() => faceDistance([1, 1], [1])).toThrow(RangeError);
  });
});

describe('a photo stored on its side', () => {
  const taggedSideways = () => sharp(selfie).rotate(270).withMetadata({ orientation: 6 }).toBuffer();

  test('is the same face with EXIF orientation 6', async () => {
    expect(await distanceBetween(selfie, await taggedSideways())).toBeLessThan(0.15);
  });

  test('is the same face with the invalid orientation 0', async () => {
    // sharp refuses to write a 0, so the tag's value is overwritten in place.
    const image = await taggedSideways();
    const tag = Buffer.from('1201030001000000', 'hex');
    const valueAt = image.indexOf(tag) + tag.length;
    expect(image[valueAt]).toBe(6);
    image[valueAt] = 0;
    expect(await distanceBetween(selfie, image)).toBeLessThan(0.15);
  });

  test.each([90, 180, 270])('is the same face when turned %i degrees with no tag', async (degrees) => {
    expect(await distanceBetween(selfie, await sharp(selfie).rotate(degrees).toBuffer())).toBeLessThan(0.15);
  });

  test.each([90, 180, 270])('still shows both of two faces when turned %i degrees', async (degrees) => {
    expect((await read(await sharp(twoFaces).rotate(degrees).toBuffer())).count).toBe(2);
  });
});

describe('unreadable input', async () => {
  const png = await sharp(selfie).png().toBuffer();

  test.each([
    ['an empty file', 'unsupported', new Uint8Array()],
    ['text', 'unsupported', Buffer.from('bukan foto')],
    ['an SVG', 'unsupported', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a JPEG cut off in its header', 'damaged', selfie.subarray(0, 40)],
    ['a JPEG cut off near its end', 'damaged', selfie.subarray(0, -500)],
    ['a cut-off PNG', 'damaged', png.subarray(0, -5000)],
    ['a small file of 64 megapixels', 'tooLarge', await wall(8000, 8000).jpeg().toBuffer()],
  ])('%s is %s', async (_name, cause, image) => {
    expect(await read(image)).toEqual({ kind: 'unreadable', cause });
  });
});
