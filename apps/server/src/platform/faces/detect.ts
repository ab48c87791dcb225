import type { FaceResult } from '@vladmandic/human';
import { alignmentOf, type Alignment } from './align';
import { turnClockwise, type Square } from './decode';
import { human, toTensor } from './models';

/** A photo turned one way, and the faces found that way. */
interface View {
  square: Square;
  faces: Face[];
}

interface Face {
  alignment: Alignment;
  /** About 0.9 for a clear, upright face; less when it is doubtful or tilted. */
  clarity: number;
}

// An upside-down face can pass for an upright one, at a clarity of up to about 0.75.
const CLEARLY_UPRIGHT = 0.8;

/**
 * Some phones store a photo on its side and do not say so. Faces are then missed or misplaced,
 * so the photo is turned until one is clearly upright, and otherwise its clearest view counts.
 */
export async function findFaces(square: Square): Promise<View> {
  let best = await look(square);
  for (const degrees of [90, 270, 180]) {
    if (clarityOf(best) >= CLEARLY_UPRIGHT) break;
    const turned = await look(await turnClockwise(square, degrees));
    if (clarityOf(turned) > clarityOf(best)) best = turned;
  }
  return best;
}

function clarityOf({ faces }: View): number {
  return Math.max(...faces.map((face) => face.clarity));
}

async function look(square: Square): Promise<View> {
  const tensor = toTensor(square);
  try {
    const { face: found, error } = await human.detect(tensor);
    if (error) throw new Error(`Face detection failed: ${error}`);
    return { square, faces: found.map(toFace) };
  } finally {
    tensor.dispose();
  }
}

function toFace({ mesh, boxScore, faceScore }: FaceResult): Face {
  const alignment = alignmentOf(mesh);
  return { alignment, clarity: boxScore * faceScore * Math.cos(alignment.tilt) };
}
