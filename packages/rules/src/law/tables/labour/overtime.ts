import type { BasisPoints } from '../../../money';
import type { LegalTable } from '../../dated';

/** Hours count from the start of the day's overtime. The last band's rate also pays whatever comes after it. */
export interface OvertimeBand {
  upToHour: number | null;
  rate: BasisPoints;
}

export interface OvertimeBands {
  workday: OvertimeBand[];
  dayOffFiveDayWeek: OvertimeBand[];
  dayOffSixDayWeek: OvertimeBand[];
  holidayOnShortestDay: OvertimeBand[];
}

export interface OvertimeLimits {
  hoursPerDay: number;
  hoursPerWeek: number;
}

const bands: OvertimeBands = {
  workday: [
    { upToHour: 1, rate: 15_000 },
    { upToHour: null, rate: 20_000 },
  ],
  dayOffFiveDayWeek: [
    { upToHour: 8, rate: 20_000 },
    { upToHour: 9, rate: 30_000 },
    { upToHour: 12, rate: 40_000 },
  ],
  dayOffSixDayWeek: [
    { upToHour: 7, rate: 20_000 },
    { upToHour: 8, rate: 30_000 },
    { upToHour: 11, rate: 40_000 },
  ],
  holidayOnShortestDay: [
    { upToHour: 5, rate: 20_000 },
    { upToHour: 6, rate: 30_000 },
    { upToHour: 9, rate: 40_000 },
  ],
};

export const overtimeBands: LegalTable<OvertimeBands> = {
  title: { id: 'Pengali upah lembur', en: 'Overtime multipliers' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2021-02-02', to: '2026-10-27', value: bands, source: 'PP 35/2021 Pasal 31' },
    { from: '2026-10-28', to: null, value: bands, source: 'UU 27/2026 Pasal 116(2), 125' },
  ],
};

export const hoursPerMonth: LegalTable<number> = {
  title: { id: 'Pembagi upah per jam', en: 'Divisor for the hourly wage' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2021-02-02', to: '2026-10-27', value: 173, source: 'PP 35/2021 Pasal 32(2)' },
    { from: '2026-10-28', to: null, value: 173, source: 'UU 27/2026 Pasal 116(3)' },
  ],
};

/** UU 27/2026 does not repeat this rule. We keep it under Pasal 310, since it only ever raises pay. */
export const overtimeBaseShare: LegalTable<BasisPoints> = {
  title: { id: 'Dasar lembur terendah dari seluruh upah', en: 'Least overtime base, as a share of all pay' },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2021-02-02', to: null, value: 7500, source: 'PP 35/2021 Pasal 32(4)' }],
};

export const overtimeLimits: LegalTable<OvertimeLimits> = {
  title: { id: 'Batas waktu lembur', en: 'Overtime limits' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2021-02-02',
      to: '2026-10-27',
      value: { hoursPerDay: 4, hoursPerWeek: 18 },
      source: 'PP 35/2021 Pasal 26(1)',
    },
    { from: '2026-10-28', to: null, value: { hoursPerDay: 4, hoursPerWeek: 18 }, source: 'UU 27/2026 Pasal 116(1)c' },
  ],
};
