import type { BasisPoints } from '../../../money';
import type { LegalTable } from '../../dated';

export interface DaysByWeek {
  fiveDayWeek: number;
  sixDayWeek: number;
}

/** The share of the wage paid from this month of an unbroken absence, whose first month is 1. */
export interface AbsenceStep {
  fromMonth: number;
  rate: BasisPoints;
}

export interface ThrTerms {
  monthsForFullWage: number;
  dueDaysBefore: number;
  /** A permanent worker who leaves at most this long before the holiday is still owed THR. */
  leaverDaysBefore: number;
}

export const workingDaysPerMonth: LegalTable<DaysByWeek> = {
  title: { id: 'Hari kerja sebulan untuk upah harian', en: 'Working days in a month, for daily wages' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2021-02-02',
      to: null,
      value: { fiveDayWeek: 21, sixDayWeek: 25 },
      source: 'PP 36/2021 Pasal 17; PP 35/2021 Pasal 33(1)',
    },
  ],
};

export const baseSalaryShare: LegalTable<BasisPoints> = {
  title: { id: 'Porsi terendah upah pokok', en: 'Least share of base salary in the wage' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2021-02-02', to: '2026-10-27', value: 7500, source: 'UU 13/2003 Pasal 94' },
    { from: '2026-10-28', to: null, value: 7500, source: 'UU 27/2026 Pasal 150' },
  ],
};

export const deductionCeilingRate: LegalTable<BasisPoints> = {
  title: { id: 'Batas potongan upah', en: 'Ceiling on wage deductions' },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2021-02-02', to: null, value: 5000, source: 'PP 36/2021 Pasal 65' }],
};

export const unpaidAbsencePay: LegalTable<AbsenceStep[]> = {
  title: { id: 'Upah saat tidak bekerja', en: 'Pay for days not worked' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2021-02-02', to: '2026-10-27', value: [{ fromMonth: 1, rate: 0 }], source: 'UU 13/2003 Pasal 93' },
    { from: '2026-10-28', to: null, value: [{ fromMonth: 1, rate: 0 }], source: 'UU 27/2026 Pasal 149(1)' },
  ],
};

const sicknessSteps: AbsenceStep[] = [
  { fromMonth: 1, rate: 10_000 },
  { fromMonth: 5, rate: 7500 },
  { fromMonth: 9, rate: 5000 },
  { fromMonth: 13, rate: 2500 },
];

export const sicknessPay: LegalTable<AbsenceStep[]> = {
  title: { id: 'Upah selama sakit', en: 'Pay during sickness' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2021-02-02', to: '2026-10-27', value: sicknessSteps, source: 'UU 13/2003 Pasal 93' },
    { from: '2026-10-28', to: null, value: sicknessSteps, source: 'UU 27/2026 Pasal 149(3)' },
  ],
};

const maternitySteps: AbsenceStep[] = [
  { fromMonth: 1, rate: 10_000 },
  { fromMonth: 5, rate: 7500 },
];

export const maternityPay: LegalTable<AbsenceStep[]> = {
  title: { id: 'Upah selama cuti melahirkan', en: 'Pay during maternity leave' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2021-02-02', to: '2026-10-27', value: maternitySteps, source: 'UU 13/2003 Pasal 82; UU 4/2024 Pasal 4-6' },
    { from: '2026-10-28', to: null, value: maternitySteps, source: 'UU 27/2026 Pasal 121, 123' },
  ],
};

export const thrTerms: LegalTable<ThrTerms> = {
  title: { id: 'Tunjangan Hari Raya', en: 'Religious holiday allowance (THR)' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2021-02-02',
      to: null,
      value: { monthsForFullWage: 12, dueDaysBefore: 7, leaverDaysBefore: 30 },
      source: 'Permenaker 6/2016 Pasal 3, 5, 7',
    },
  ],
};
