import type { BasisPoints, Rupiah } from '../../../money';
import type { RiskClass } from '../../../worker';
import type { LegalTable } from '../../dated';

export interface SharedRates {
  employerRate: BasisPoints;
  employeeRate: BasisPoints;
}

export interface ContributionDue {
  day: number;
  /** Zero is the contribution month itself. */
  monthsLater: number;
}

export const healthRates: LegalTable<SharedRates> = {
  title: { id: 'Iuran BPJS Kesehatan', en: 'BPJS health rates' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2020-01-01',
      to: null,
      value: { employerRate: 400, employeeRate: 100 },
      source: 'Perpres 82/2018 Pasal 30(1)',
    },
  ],
};

export const healthExtraMemberRate: LegalTable<BasisPoints> = {
  title: { id: 'Iuran anggota keluarga tambahan', en: 'Health rate for each extra family member' },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2020-01-01', to: null, value: 100, source: 'Perpres 82/2018 Pasal 36' }],
};

export const healthWageCap: LegalTable<Rupiah> = {
  title: { id: 'Batas upah BPJS Kesehatan', en: 'BPJS health wage cap' },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2020-01-01', to: null, value: 12_000_000, source: 'Perpres 82/2018 Pasal 32(1)' }],
};

export const jhtRates: LegalTable<SharedRates> = {
  title: { id: 'Iuran Jaminan Hari Tua', en: 'JHT rates' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2015-07-01', to: null, value: { employerRate: 370, employeeRate: 200 }, source: 'PP 46/2015 Pasal 16(1)' },
  ],
};

export const jpRates: LegalTable<SharedRates> = {
  title: { id: 'Iuran Jaminan Pensiun', en: 'JP rates' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2015-07-01', to: null, value: { employerRate: 200, employeeRate: 100 }, source: 'PP 45/2015 Pasal 28(3)' },
  ],
};

export const jpWageCap: LegalTable<Rupiah> = {
  title: { id: 'Batas upah Jaminan Pensiun', en: 'JP wage cap' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2022-03-01', to: '2023-02-28', value: 9_077_600, source: 'Surat BPJS Ketenagakerjaan B/77/022023' },
    { from: '2023-03-01', to: '2024-02-29', value: 9_559_600, source: 'Surat BPJS Ketenagakerjaan B/77/022023' },
    { from: '2024-03-01', to: '2025-02-28', value: 10_042_300, source: 'Surat BPJS Ketenagakerjaan B/1387/022024' },
    { from: '2025-03-01', to: '2026-02-28', value: 10_547_400, source: 'Surat BPJS Ketenagakerjaan B/726/022025' },
    { from: '2026-03-01', to: '2027-02-28', value: 11_086_300, source: 'Surat BPJS Ketenagakerjaan B/1226/022026' },
  ],
};

/** The full rates. BPJS itself moves the JKP share out of them. */
export const jkkRates: LegalTable<Record<RiskClass, BasisPoints>> = {
  title: { id: 'Iuran Jaminan Kecelakaan Kerja', en: 'JKK rates' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2015-07-01',
      to: null,
      value: { veryLow: 24, low: 54, medium: 89, high: 127, veryHigh: 174 },
      source: 'PP 44/2015 Pasal 16(1)',
    },
  ],
};

export const jkmRate: LegalTable<BasisPoints> = {
  title: { id: 'Iuran Jaminan Kematian', en: 'JKM rate' },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2015-07-01', to: null, value: 30, source: 'PP 44/2015 Pasal 18(1)' }],
};

export const bpjsDaysPerMonth: LegalTable<number> = {
  title: { id: 'Pengali upah harian untuk BPJS', en: 'Daily wages in a month, for BPJS' },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2015-07-01', to: null, value: 25, source: 'PP 44/2015 Pasal 19(3); PP 46/2015 Pasal 17(3)' }],
};

export const kesehatanDue: LegalTable<ContributionDue> = {
  title: { id: 'Jatuh tempo BPJS Kesehatan', en: 'BPJS Kesehatan due date' },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2020-01-01', to: null, value: { day: 10, monthsLater: 0 }, source: 'Perpres 82/2018 Pasal 39(1)' }],
};

export const ketenagakerjaanDue: LegalTable<ContributionDue> = {
  title: { id: 'Jatuh tempo BPJS Ketenagakerjaan', en: 'BPJS Ketenagakerjaan due date' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2015-07-01',
      to: null,
      value: { day: 15, monthsLater: 1 },
      source: 'PP 44/2015 Pasal 21; PP 45/2015 Pasal 30; PP 46/2015 Pasal 19',
    },
  ],
};
