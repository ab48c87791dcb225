import type { Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { operation, shown } from '../core';

/** `outdated` was given for a shorter retention period than the company now has, so it is asked for again. */
export const consentStates = ['unasked', 'given', 'outdated', 'declined'] as const;
export type ConsentState = (typeof consentStates)[number];

export const consentLabels: Record<ConsentState, Phrase> = {
  unasked: { id: 'Belum menjawab', en: 'Not answered' },
  given: { id: 'Setuju', en: 'Agreed' },
  outdated: { id: 'Perlu diperbarui', en: 'To be renewed' },
  declined: { id: 'Menolak', en: 'Declined' },
};

export const hasConsented = (state: ConsentState): boolean => state === 'given' || state === 'outdated';

/** What is taken, why, for how long, and the person's rights: UU 27/2022 Pasal 21. */
export function privacyNotice(retentionDays: number): Record<'data' | 'purpose' | 'retention' | 'rights', Phrase> {
  return {
    data: {
      id: 'Setiap kali absen, perusahaan menyimpan selfie dan posisi Anda. Lokasi hanya dibaca selama layar Absen terbuka.',
      en: 'Each time you clock, your company keeps your selfie and position. Location is read only while the Clock screen is open.',
    },
    purpose: {
      id: 'Keduanya hanya dipakai untuk memastikan kehadiran. Wajah Anda (data biometrik) dapat dibandingkan dengan foto acuan. Selfie hanya dapat dilihat oleh Anda, atasan, dan HR.',
      en: 'They are used only to confirm attendance. Your face (biometric data) may be compared with a reference photo. Only you, your managers and HR can see the selfies.',
    },
    retention: {
      id: `Selfie dan koordinat dihapus setelah ${retentionDays} hari; jam absen tetap disimpan. Foto acuan dan titik rumah disimpan selama Anda bekerja di sini.`,
      en: `Selfies and coordinates are deleted after ${retentionDays} days; the times stay. A reference photo and a home point are kept while you work here.`,
    },
    rights: {
      id: 'Anda boleh menolak atau menarik persetujuan kapan saja, lalu mencatat kehadiran lewat pengajuan koreksi. Foto dan koordinat absen Anda lalu dihapus; yang sedang ditinjau, setelah tinjauannya selesai.',
      en: 'You may decline or withdraw at any time, and record attendance by a correction request instead. Your photos and clock coordinates are then deleted; any under review, once it is decided.',
    },
  };
}

export const consentOperations = {
  answerNotice: operation({
    route: 'POST /attendance/consents',
    summary: {
      id: 'Jawab persetujuan selfie dan lokasi',
      en: 'Give, decline or withdraw consent to selfies and location',
    },
    access: 'attendance.clock',
    input: z.object({ given: z.boolean() }),
    output: shown.nothing,
  }),
};
