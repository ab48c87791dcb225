import { sumBy } from '@cloud-hr/rules/lists';
import type { Point as MeshPoint } from '@vladmandic/human';

/** A chip is the upright, close-cropped picture of a face that the recognition net takes. */
export const CHIP_SIDE = 150;

interface Point {
  x: number;
  y: number;
}

/** Where a face's chip lies in its photo. */
export interface Alignment {
  /** The middle of the face's landmarks. */
  centre: Point;
  /** Photo pixels per chip pixel. */
  scale: number;
  /** Clockwise, in radians. */
  tilt: number;
}

// The four corners of the eyes and the base of the nose: their index in the mesh, and where the net expects them.
const landmarks = [
  { index: 33, x: 36, y: 46 },
  { index: 133, x: 59, y: 47 },
  { index: 362, x: 89, y: 48 },
  { index: 263, x: 112, y: 48 },
  { index: 2, x: 74, y: 86 },
];

const chipCentre = centreOf(landmarks);

/** The shift, scale and turn that lay the chip's landmarks on the mesh's with the least squared error. */
export function alignmentOf(mesh: readonly MeshPoint[]): Alignment {
  const centre = centreOf(landmarks.map(({ index }) => pointAt(mesh, index)));
  const pairs = landmarks.map((landmark) => ({
    chip: offsetFrom(chipCentre, landmark),
    photo: offsetFrom(centre, pointAt(mesh, landmark.index)),
  }));
  const along = sumBy(pairs, ({ chip, photo }) => chip.x * photo.x + chip.y * photo.y);
  const across = sumBy(pairs, ({ chip, photo }) => chip.x * photo.y - chip.y * photo.x);
  const spread = sumBy(pairs, ({ chip }) => chip.x ** 2 + chip.y ** 2);
  return { centre, scale: Math.hypot(along, across) / spread, tilt: Math.atan2(across, along) };
}

/** The projective matrix from a chip's pixel to the photo's, as `tf.image.transform` takes it. */
export function chipToPhoto({ centre, scale, tilt }: Alignment): number[] {
  const [cos, sin] = [scale * Math.cos(tilt), scale * Math.sin(tilt)];
  const shiftX = centre.x - cos * chipCentre.x + sin * chipCentre.y;
  const shiftY = centre.y - sin * chipCentre.x - cos * chipCentre.y;
  return [cos, -sin, shiftX, sin, cos, shiftY, 0, 0];
}

function pointAt(mesh: readonly MeshPoint[], index: number): Point {
  const point = mesh[index];
  if (!point) throw new RangeError(`The face mesh has no point ${index}`);
  return { x: point[0], y: point[1] };
}

function centreOf(points: readonly Point[]): Point {
  return { x: sumBy(points, ({ x }) => x) / points.length, y: sumBy(points, ({ y }) => y) / points.length };
}

function offsetFrom(origin: Point, { x, y }: Point): Point {
  return { x: x - origin.x, y: y - origin.y };
}
