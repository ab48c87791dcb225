import type { ComponentType } from 'react';

export type CameraAccess = 'ready' | 'denied' | 'missing';

/** The front camera. It never offers a stored picture. */
export interface Camera {
  /** Asks the user, if they have not answered yet. */
  ask(): Promise<CameraAccess>;
  /** The live picture, which must be on screen to take one. A phone opens its own camera instead. */
  Viewfinder?: ComponentType;
  /** The URI of a small JPEG, or null if the user backed out. */
  takeSelfie(): Promise<string | null>;
  /** A browser lets no page open its settings. */
  openSettings?(): Promise<void>;
}
