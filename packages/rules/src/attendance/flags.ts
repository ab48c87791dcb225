import type { Phrase } from '../text';
import { isFromTheFuture, type ClockDelivery } from './delivery';
import type { Metres } from './geofence';

/** Reasons for a person to look at a clock. None of them refuses it. */
export const clockFlags = [
  'outside',
  'lowAccuracy',
  'mockLocation',
  'faceMismatch',
  'offline',
  'resent',
  'futureTime',
] as const;
export type ClockFlag = (typeof clockFlags)[number];

export const clockFlagLabels: Record<ClockFlag, Phrase> = {
  outside: { id: 'Di luar area', en: 'Outside the area' },
  lowAccuracy: { id: 'Akurasi lokasi rendah', en: 'Low location accuracy' },
  mockLocation: { id: 'Lokasi palsu', en: 'Mock location' },
  faceMismatch: { id: 'Wajah tidak cocok', en: 'Face does not match' },
  offline: { id: 'Dicatat saat offline', en: 'Recorded offline' },
  resent: { id: 'Dikirim ulang', en: 'Sent again later' },
  futureTime: { id: 'Jam perangkat terlalu cepat', en: 'Device clock ahead' },
};

export interface ClockEvidence extends ClockDelivery {
  /** Null when the person has no site or home point to be measured against. */
  withinArea: boolean | null;
  /** Null when the device does not say. */
  accuracyM: Metres | null;
  mockLocation: boolean;
  /** Null when there is no reference photo, or the face check is off. */
  faceMatches: boolean | null;
}

const WORST_GOOD_ACCURACY: Metres = 100;

export function isLowAccuracy(accuracyM: Metres | null): boolean {
  return accuracyM === null || accuracyM > WORST_GOOD_ACCURACY;
}

export function flagsFor(evidence: ClockEvidence): ClockFlag[] {
  const raised: Record<ClockFlag, boolean> = {
    outside: evidence.withinArea === false,
    lowAccuracy: isLowAccuracy(evidence.accuracyM),
    mockLocation: evidence.mockLocation,
    faceMismatch: evidence.faceMatches === false,
    offline: evidence.sent === 'offline',
    resent: evidence.sent === 'afterBusy',
    futureTime: isFromTheFuture(evidence),
  };
  return clockFlags.filter((flag) => raised[flag]);
}
