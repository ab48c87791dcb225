export type FaceProblem = { code: 'faceNotDetected' | 'multipleFaces' };

export function checkFaceCount(faceCount: number): FaceProblem | null {
  if (faceCount === 1) return null;
  return { code: faceCount === 0 ? 'faceNotDetected' : 'multipleFaces' };
}
