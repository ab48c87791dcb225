import type { GeoPoint, Metres } from '@cloud-hr/rules/attendance';

export interface Fix extends GeoPoint {
  accuracyM: Metres | null;
  /** Only Android can tell. */
  mocked: boolean | null;
}

export type LocationProblem = 'denied' | 'unavailable';

export interface Locator {
  /** Asks for permission, then reports new positions, never a remembered one. Returns the way to stop. */
  watch(onFix: (fix: Fix) => void, onProblem: (problem: LocationProblem) => void): () => void;
  /** A browser lets no page open its settings. */
  openSettings?(): Promise<void>;
}

/** Indoors a position may never come, and the user is told so after this long. */
export const LOCATING_PATIENCE_MS = 15_000;
