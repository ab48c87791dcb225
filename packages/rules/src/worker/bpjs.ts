import type { Phrase } from '../text';

export const bpjsProgrammes = ['kesehatan', 'jht', 'jp', 'jkk', 'jkm'] as const;
export type BpjsProgramme = (typeof bpjsProgrammes)[number];

export const bpjsProgrammeLabels: Record<BpjsProgramme, Phrase> = {
  kesehatan: { id: 'BPJS Kesehatan', en: 'BPJS health' },
  jht: { id: 'Jaminan Hari Tua (JHT)', en: 'Old-age savings (JHT)' },
  jp: { id: 'Jaminan Pensiun (JP)', en: 'Pension (JP)' },
  jkk: { id: 'Jaminan Kecelakaan Kerja (JKK)', en: 'Work accident cover (JKK)' },
  jkm: { id: 'Jaminan Kematian (JKM)', en: 'Death cover (JKM)' },
};

/** BPJS assigns one to each company, and it sets the JKK rate. PP 44/2015 Pasal 16. */
export const riskClasses = ['veryLow', 'low', 'medium', 'high', 'veryHigh'] as const;
export type RiskClass = (typeof riskClasses)[number];

export const riskClassLabels: Record<RiskClass, Phrase> = {
  veryLow: { id: 'Sangat rendah', en: 'Very low' },
  low: { id: 'Rendah', en: 'Low' },
  medium: { id: 'Sedang', en: 'Medium' },
  high: { id: 'Tinggi', en: 'High' },
  veryHigh: { id: 'Sangat tinggi', en: 'Very high' },
};
