import type { LegalTable } from '../../dated';

/** Null means that the law sets no such limit. */
export interface PkwtLimits {
  firstTermMonths: number;
  extensions: number | null;
  extensionMonths: number | null;
  totalMonths: number;
}

export const pkwtLimits: LegalTable<PkwtLimits> = {
  title: { id: 'Batas jangka waktu PKWT', en: 'Limits on fixed-term contracts' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2021-02-02',
      to: '2026-10-27',
      value: { firstTermMonths: 60, extensions: null, extensionMonths: null, totalMonths: 60 },
      source: 'PP 35/2021 Pasal 8',
    },
    {
      from: '2026-10-28',
      to: null,
      value: { firstTermMonths: 24, extensions: 2, extensionMonths: 12, totalMonths: 48 },
      source: 'UU 27/2026 Pasal 82(2)',
    },
  ],
};

export const pkwtCompensationMonths: LegalTable<number> = {
  title: {
    id: 'Bulan kerja untuk kompensasi PKWT sebulan upah',
    en: "Months served for a month's wage of PKWT compensation",
  },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2021-02-02', to: '2026-10-27', value: 12, source: 'PP 35/2021 Pasal 16' },
    { from: '2026-10-28', to: null, value: 12, source: 'UU 27/2026 Pasal 88; PP 35/2021 Pasal 16' },
  ],
};
