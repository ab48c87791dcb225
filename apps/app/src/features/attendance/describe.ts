import type { Day } from '@cloud-hr/contract/attendance';
import {
  clockFlagLabels,
  type ClockFlag,
  type DayStatus,
  type GeoPoint,
  type Metres,
} from '@cloud-hr/rules/attendance';
import { formatDecimal } from '@cloud-hr/rules/money';
import { joinWordings, type Phrase, type Wording } from '@cloud-hr/rules/text';
import { formatTime, localTimeAt, type Instant, type TimeZone } from '@cloud-hr/rules/time';
import type { Tone } from '#ui';
import { text } from './text';

export const statusTones: Record<DayStatus, Tone> = {
  present: 'success',
  late: 'warning',
  leftEarly: 'warning',
  missingClockIn: 'warning',
  missingClockOut: 'warning',
  absent: 'danger',
  leave: 'info',
  trip: 'info',
  holiday: 'neutral',
  restDay: 'neutral',
  notYet: 'neutral',
  notRequired: 'neutral',
  notEmployed: 'neutral',
};

export function describeShift({ shift, scheduled, holiday }: Day): Wording {
  if (!shift || !scheduled) return holiday ?? text.noShift;
  return `${shift.name} ${formatTime(shift.start)}–${formatTime(shift.end)}`;
}

/** `07.45`, where the zone is shown once nearby. */
export const wallTime = (at: Instant, zone: TimeZone): string => formatTime(localTimeAt(at, zone));

export function formatDistance(distance: Metres): Phrase {
  return joinWordings(
    distance < 1000 ? [`${Math.round(distance)}`, 'm'] : [formatDecimal(distance / 1000, 1), 'km'],
    ' ',
  );
}

export const formatPoint = ({ lat, lng }: GeoPoint): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export function describeDistance(distance: Metres, siteName?: string | null): Phrase {
  return siteName ? text.fromSite(formatDistance(distance), siteName) : text.fromHome(formatDistance(distance));
}

/** `07.55 – 17.02`, or in words the one end that there is. */
export function describeStay({ firstIn, lastOut }: Pick<Day, 'firstIn' | 'lastOut'>, zone: TimeZone): Wording | null {
  const [from, to] = [firstIn, lastOut].map((at) => at && wallTime(at, zone));
  if (!from) return to ? text.outAt(to) : null;
  return to ? `${from} – ${to}` : text.inAt(from);
}

export function describeFlags(flags: readonly ClockFlag[]): Phrase | null {
  return flags.length > 0
    ? joinWordings(
        flags.map((flag) => clockFlagLabels[flag]),
        ', ',
      )
    : null;
}
