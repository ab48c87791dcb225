import type { Phrase } from '../text';
import type { EventQuota, LeavePolicy } from './types';

export interface StandardLeaveType extends LeavePolicy {
  name: Phrase;
  source: string;
}

const paidLeave: LeavePolicy = {
  isAnnual: false,
  counting: 'workingDays',
  quota: { kind: 'none' },
  pay: 'full',
  allowsHalfDays: false,
  needsAttachment: false,
  onlyFor: null,
};

function daysPerEvent(entitled: number, longest = entitled): EventQuota {
  return { kind: 'perEvent', unit: 'days', entitled, longest };
}

/** The least that the law gives. A company starts from a copy and may give more. */
export const standardLeaveTypes = {
  annual: {
    ...paidLeave,
    name: { id: 'Cuti tahunan', en: 'Annual leave' },
    isAnnual: true,
    // Pasal 118(7) leaves carry-over to the company's own rules.
    quota: { kind: 'yearly', days: 12, firstYear: 'afterTwelveMonths', carryOver: null },
    allowsHalfDays: true,
    source: 'UU 27/2026 Pasal 118(5), 123',
  },
  longRest: {
    ...paidLeave,
    name: { id: 'Istirahat panjang', en: 'Long rest' },
    counting: 'calendarDays',
    quota: { kind: 'longService', days: 30, everyYears: 5, inForceFrom: '2026-10-28' },
    source: 'UU 27/2026 Pasal 118(2)-(4)',
  },
  sickness: {
    ...paidLeave,
    name: { id: 'Sakit', en: 'Sick leave' },
    pay: 'sickness',
    needsAttachment: true,
    source: 'UU 27/2026 Pasal 149(3)',
  },
  menstrual: {
    ...paidLeave,
    name: { id: 'Cuti haid', en: 'Menstrual leave' },
    quota: daysPerEvent(2),
    onlyFor: 'female',
    source: 'UU 27/2026 Pasal 120, 149(2)b',
  },
  maternity: {
    ...paidLeave,
    name: { id: 'Cuti melahirkan', en: 'Maternity leave' },
    counting: 'calendarDays',
    quota: { kind: 'perEvent', unit: 'months', entitled: 3, longest: 6 },
    pay: 'maternity',
    needsAttachment: true,
    onlyFor: 'female',
    source: 'UU 27/2026 Pasal 121, 123',
  },
  miscarriage: {
    ...paidLeave,
    name: { id: 'Cuti keguguran', en: 'Miscarriage leave' },
    counting: 'calendarDays',
    quota: { kind: 'perEvent', unit: 'months', entitled: 1.5, longest: null },
    needsAttachment: true,
    onlyFor: 'female',
    source: 'UU 27/2026 Pasal 121(4), 123',
  },
  wifeGivesBirth: {
    ...paidLeave,
    name: { id: 'Istri melahirkan', en: 'Paternity leave' },
    quota: daysPerEvent(2, 5),
    onlyFor: 'male',
    source: 'UU 27/2026 Pasal 124, 149(4)e',
  },
  wifeMiscarries: {
    ...paidLeave,
    name: { id: 'Istri keguguran', en: "Wife's miscarriage" },
    quota: daysPerEvent(2, 5),
    onlyFor: 'male',
    source: 'UU 27/2026 Pasal 124(2), 149(4)e',
  },
  ownWedding: {
    ...paidLeave,
    name: { id: 'Menikah', en: 'Own wedding' },
    quota: daysPerEvent(3),
    source: 'UU 27/2026 Pasal 149(4)',
  },
  childWedding: {
    ...paidLeave,
    name: { id: 'Menikahkan anak', en: "Child's wedding" },
    quota: daysPerEvent(2),
    source: 'UU 27/2026 Pasal 149(4)',
  },
  childRite: {
    ...paidLeave,
    name: { id: 'Khitan atau baptis anak', en: "Child's circumcision or baptism" },
    quota: daysPerEvent(2),
    source: 'UU 27/2026 Pasal 149(4)',
  },
  familyDeath: {
    ...paidLeave,
    name: {
      id: 'Pasangan, orang tua, mertua, anak atau menantu meninggal',
      en: 'Death of a spouse, parent, child, parent-in-law or child-in-law',
    },
    quota: daysPerEvent(2),
    source: 'UU 27/2026 Pasal 149(4)',
  },
  householdDeath: {
    ...paidLeave,
    name: { id: 'Anggota keluarga serumah meninggal', en: 'Death of a relative in the household' },
    quota: daysPerEvent(1),
    source: 'UU 27/2026 Pasal 149(4)',
  },
  duty: {
    ...paidLeave,
    name: { id: 'Tugas negara, serikat atau pendidikan', en: 'State duty, union duty or assigned study' },
    needsAttachment: true,
    source: 'UU 27/2026 Pasal 149(2)',
  },
  worship: {
    ...paidLeave,
    name: { id: 'Ibadah wajib, seperti haji', en: 'Obligatory worship, such as the hajj' },
    quota: { kind: 'once' },
    needsAttachment: true,
    source: 'UU 27/2026 Pasal 149(2)e; PP 36/2021 Pasal 43',
  },
  unpaid: {
    ...paidLeave,
    name: { id: 'Cuti di luar tanggungan', en: 'Unpaid leave' },
    pay: 'unpaid',
    allowsHalfDays: true,
    source: 'UU 27/2026 Pasal 149(1)',
  },
} satisfies Record<string, StandardLeaveType>;

export type StandardLeaveCode = keyof typeof standardLeaveTypes;
