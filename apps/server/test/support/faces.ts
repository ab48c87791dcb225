import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import sharp from 'sharp';

const shipped = (name: string, path: string) =>
  readFileSync(join(createRequire(import.meta.url).resolve(name), '../..', path));

// Two computer renders of one character, which Human keeps as base64 in its source.
const samples = shipped('@vladmandic/human', 'src/sample.ts').toString();
export const [closeUp, fullLength] = [...samples.matchAll(/= `([^`]+)`/g)].map(([, text = '']) =>
  Buffer.from(text, 'base64'),
);
export const stranger = shipped('@vladmandic/human', 'assets/screenshot-faceid.jpg');
export const group = (n: number) => shipped('@vladmandic/face-api', `demo/sample${n}.jpg`);

export const wall = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } });
export const wallWithFacesAt = (...lefts: number[]) =>
  wall(640, 480)
    .composite(lefts.map((left) => ({ input: closeUp, left, top: 100 })))
    .jpeg()
    .toBuffer();
