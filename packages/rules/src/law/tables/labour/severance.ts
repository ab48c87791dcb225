import type { BasisPoints } from '../../../money';
import type { LeavingReason } from '../../../worker';
import type { LegalTable } from '../../dated';

/** Months of wage owed from this many completed years of service. */
export interface ServiceStep {
  fromYears: number;
  months: number;
}

export interface SeveranceTerms {
  pesangonRate: BasisPoints;
  upmkRate: BasisPoints;
  uangPisah: boolean;
  /** The article, within the row's source. */
  pasal: string;
}

export const pesangonScale: LegalTable<ServiceStep[]> = {
  title: { id: 'Skala uang pesangon', en: 'Severance pay scale' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2021-02-02',
      to: null,
      value: [
        { fromYears: 0, months: 1 },
        { fromYears: 1, months: 2 },
        { fromYears: 2, months: 3 },
        { fromYears: 3, months: 4 },
        { fromYears: 4, months: 5 },
        { fromYears: 5, months: 6 },
        { fromYears: 6, months: 7 },
        { fromYears: 7, months: 8 },
        { fromYears: 8, months: 9 },
      ],
      source: 'PP 35/2021 Pasal 40(2); UU 27/2026 Pasal 232(2)',
    },
  ],
};

export const upmkScale: LegalTable<ServiceStep[]> = {
  title: { id: 'Skala uang penghargaan masa kerja', en: 'Long-service pay scale' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2021-02-02',
      to: null,
      value: [
        { fromYears: 0, months: 0 },
        { fromYears: 3, months: 2 },
        { fromYears: 6, months: 3 },
        { fromYears: 9, months: 4 },
        { fromYears: 12, months: 5 },
        { fromYears: 15, months: 6 },
        { fromYears: 18, months: 7 },
        { fromYears: 21, months: 8 },
        { fromYears: 24, months: 10 },
      ],
      source: 'PP 35/2021 Pasal 40(3); UU 27/2026 Pasal 232(3)',
    },
  ],
};

/** A reason that a row leaves out has no legal figure on those dates, which is not the same as zero. */
export const severanceByReason: LegalTable<Partial<Record<LeavingReason, SeveranceTerms>>> = {
  title: { id: 'Pengali pesangon menurut alasan', en: 'Severance multipliers by reason' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2021-02-02',
      to: '2026-10-27',
      value: {
        mergerWorkerDeclines: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '41' },
        mergerEmployerDeclines: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '41' },
        takeoverWorkerDeclines: { pesangonRate: 5000, upmkRate: 10_000, uangPisah: false, pasal: '42(2)' },
        takeoverEmployerDeclines: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '42(1)' },
        efficiencyAfterLoss: { pesangonRate: 5000, upmkRate: 10_000, uangPisah: false, pasal: '43(1)' },
        efficiencyToPreventLoss: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '43(2)' },
        closureAfterLoss: { pesangonRate: 5000, upmkRate: 10_000, uangPisah: false, pasal: '44(1)' },
        closureWithoutLoss: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '44(2)' },
        forceMajeureClosure: { pesangonRate: 5000, upmkRate: 10_000, uangPisah: false, pasal: '45(1)' },
        forceMajeureNoClosure: { pesangonRate: 7500, upmkRate: 10_000, uangPisah: false, pasal: '45(2)' },
        debtMoratoriumAfterLoss: { pesangonRate: 5000, upmkRate: 10_000, uangPisah: false, pasal: '46(1)' },
        debtMoratoriumWithoutLoss: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '46(2)' },
        bankruptcy: { pesangonRate: 5000, upmkRate: 10_000, uangPisah: false, pasal: '47' },
        employerMisconduct: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '48' },
        employerMisconductNotProven: { pesangonRate: 0, upmkRate: 0, uangPisah: true, pasal: '49' },
        resignation: { pesangonRate: 0, upmkRate: 0, uangPisah: true, pasal: '50' },
        absentWithoutLeave: { pesangonRate: 0, upmkRate: 0, uangPisah: true, pasal: '51' },
        violationAfterWarnings: { pesangonRate: 5000, upmkRate: 10_000, uangPisah: false, pasal: '52(1)' },
        urgentViolation: { pesangonRate: 0, upmkRate: 0, uangPisah: true, pasal: '52(2)' },
        detainedWithCompanyLoss: { pesangonRate: 0, upmkRate: 0, uangPisah: true, pasal: '54(1)' },
        detainedWithoutCompanyLoss: { pesangonRate: 0, upmkRate: 10_000, uangPisah: false, pasal: '54(2)' },
        convictedWithCompanyLoss: { pesangonRate: 0, upmkRate: 0, uangPisah: true, pasal: '54(4)' },
        convictedWithoutCompanyLoss: { pesangonRate: 0, upmkRate: 10_000, uangPisah: false, pasal: '54(5)' },
        longIllness: { pesangonRate: 20_000, upmkRate: 10_000, uangPisah: false, pasal: '55' },
        retirement: { pesangonRate: 17_500, upmkRate: 10_000, uangPisah: false, pasal: '56' },
        death: { pesangonRate: 20_000, upmkRate: 10_000, uangPisah: false, pasal: '57' },
      },
      source: 'PP 35/2021',
    },
    {
      from: '2026-10-28',
      to: null,
      value: {
        mergerWorkerDeclines: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '236(1)' },
        mergerEmployerDeclines: { pesangonRate: 20_000, upmkRate: 10_000, uangPisah: false, pasal: '236(2)' },
        takeoverWorkerDeclines: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '236(1)' },
        takeoverEmployerDeclines: { pesangonRate: 20_000, upmkRate: 10_000, uangPisah: false, pasal: '236(2)' },
        closureAfterLoss: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '237' },
        closureWithoutLoss: { pesangonRate: 10_000, upmkRate: 15_000, uangPisah: false, pasal: '238' },
        forceMajeureClosure: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '239' },
        forceMajeureNoClosure: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '239' },
        debtMoratoriumAfterLoss: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '240' },
        debtMoratoriumWithoutLoss: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '240' },
        bankruptcy: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '240' },
        employerMisconduct: { pesangonRate: 20_000, upmkRate: 10_000, uangPisah: false, pasal: '241(1)' },
        employerMisconductNotProven: { pesangonRate: 0, upmkRate: 0, uangPisah: true, pasal: '241(2)' },
        resignation: { pesangonRate: 0, upmkRate: 0, uangPisah: true, pasal: '242' },
        absentWithoutLeave: { pesangonRate: 0, upmkRate: 0, uangPisah: true, pasal: '243' },
        violationAfterWarnings: { pesangonRate: 10_000, upmkRate: 10_000, uangPisah: false, pasal: '244' },
        detainedWithCompanyLoss: { pesangonRate: 0, upmkRate: 0, uangPisah: true, pasal: '245(3)' },
        detainedWithoutCompanyLoss: { pesangonRate: 0, upmkRate: 10_000, uangPisah: false, pasal: '245(4)' },
        convictedWithCompanyLoss: { pesangonRate: 0, upmkRate: 0, uangPisah: true, pasal: '245(6)' },
        convictedWithoutCompanyLoss: { pesangonRate: 0, upmkRate: 10_000, uangPisah: false, pasal: '245(7)' },
        longIllness: { pesangonRate: 20_000, upmkRate: 20_000, uangPisah: false, pasal: '246' },
        retirement: { pesangonRate: 20_000, upmkRate: 10_000, uangPisah: false, pasal: '247' },
        death: { pesangonRate: 20_000, upmkRate: 10_000, uangPisah: false, pasal: '249' },
      },
      source: 'UU 27/2026',
    },
  ],
};

export const uangPisahFloor: LegalTable<number> = {
  title: { id: 'Uang pisah terendah, dalam bulan upah', en: 'Least separation pay, in months of wage' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2021-02-02', to: '2026-10-27', value: 0, source: 'PP 35/2021 Pasal 49-54' },
    { from: '2026-10-28', to: null, value: 1, source: 'UU 27/2026 Pasal 233' },
  ],
};

export const pensionOffsetScope: LegalTable<{ retirementOnly: boolean }> = {
  title: { id: 'Perhitungan dana pensiun terhadap pesangon', en: 'Setting a pension fund against severance' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2021-02-02', to: '2026-10-27', value: { retirementOnly: false }, source: 'PP 35/2021 Pasal 58' },
    { from: '2026-10-28', to: null, value: { retirementOnly: true }, source: 'UU 27/2026 Pasal 248' },
  ],
};

export const severanceDaysPerMonth: LegalTable<number> = {
  title: { id: 'Pengali upah harian untuk pesangon', en: 'Daily wages in a month, for severance' },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2021-02-02', to: null, value: 30, source: 'UU 13/2003 Pasal 157(2); UU 27/2026 Pasal 234(2)' }],
};
