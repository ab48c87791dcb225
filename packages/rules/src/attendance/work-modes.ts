import type { Phrase } from '../text';
import { weekdayOf, type LocalDate } from '../time';
import type { Geofence, GeoPoint } from './geofence';

export const siteRadiusM = { least: 20, usual: 100, most: 1000 } as const;

export const workModes = ['WFO', 'WFH'] as const;
export type WorkMode = (typeof workModes)[number];

export const workModeLabels: Record<WorkMode, Phrase> = {
  WFO: { id: 'Kerja dari kantor', en: 'Work from office' },
  WFH: { id: 'Kerja dari rumah', en: 'Work from home' },
};

export interface WorkModePlan {
  /** Monday is 1 and Sunday is 7. The other days are at the office. */
  homeWeekdays: readonly number[];
  exceptions: readonly { date: LocalDate; mode: WorkMode }[];
}

export function workModeOn({ homeWeekdays, exceptions }: WorkModePlan, date: LocalDate): WorkMode {
  const usual = homeWeekdays.includes(weekdayOf(date)) ? 'WFH' : 'WFO';
  return exceptions.find((exception) => exception.date === date)?.mode ?? usual;
}

/** Where someone may clock: at any of their sites on an office day, and around their home point on a home day. */
export function allowedFences<Site extends Geofence>(
  mode: WorkMode,
  { sites, home }: { sites: readonly Site[]; home: GeoPoint | null },
): readonly (Site | Geofence)[] {
  if (mode === 'WFO') return sites;
  return home ? [{ ...home, radiusM: siteRadiusM.usual }] : [];
}
