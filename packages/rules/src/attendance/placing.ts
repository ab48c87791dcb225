import type { Instant, LocalDate } from '../time';
import type { ClockKind } from './clocks';
import type { Geofence, GeoPoint } from './geofence';
import { workDateOf, type ClockContext } from './order';
import { allowedFences, workModeOn, type WorkMode, type WorkModePlan } from './work-modes';

/** A site has a name, and the circle around a home has none. */
export interface Place extends Geofence {
  name?: string;
}

export interface Workplaces extends WorkModePlan {
  sites: readonly Place[];
  home: GeoPoint | null;
}

/** The work date of a clock made at this moment, that day's mode, and where the person should then be. */
export function placeClock(
  kind: ClockKind,
  at: Instant,
  context: ClockContext,
  workplaces: Workplaces,
): { date: LocalDate; mode: WorkMode; places: readonly Place[] } {
  const date = workDateOf(kind, at, context);
  const mode = workModeOn(workplaces, date);
  return { date, mode, places: allowedFences(mode, workplaces) };
}
