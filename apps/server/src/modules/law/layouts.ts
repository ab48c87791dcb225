import type { Figure, Layout, LegalTopic } from '@cloud-hr/contract/law';
import { naturaLimitLabels } from '@cloud-hr/rules/compensation';
import type { TableName } from '@cloud-hr/rules/law';
import { ptkpLabels } from '@cloud-hr/rules/taxpayer';
import type { Phrase, Wording } from '@cloud-hr/rules/text';
import { leavingReasonLabels, riskClassLabels } from '@cloud-hr/rules/worker';

type Kind = Omit<Figure, 'key' | 'label'>;

const optionsOf = <Label extends Wording>(labels: Record<string, Label>) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

const rupiah: Kind = { unit: 'rupiah' };
const percent: Kind = { unit: 'percent', max: 10_000 };
// A gross-up has no solution where tax, surcharge included, would take all of each further rupiah.
const taxRate: Kind = { unit: 'percent', max: 6000 };
const multiple: Kind = { unit: 'multiple', max: 100_000 };
const yesNo: Kind = { unit: 'yesNo' };
const count = (min: number, max: number): Kind => ({ unit: 'count', min, max });
const choice = (labels: Record<string, Wording>): Kind => ({ unit: 'choice', options: optionsOf(labels) });
const orUnlimited = (kind: Kind): Kind => ({ ...kind, blank: { id: 'Tanpa batas', en: 'No limit' } });

const figure = (key: string, kind: Kind, id: string, en: string): Figure => ({ key, label: { id, en }, ...kind });

const single = (kind: Kind): Layout => ({ shape: 'single', figures: [figure('', kind, 'Nilai', 'Value')] });
const object = (...figures: Figure[]): Layout => ({ shape: 'object', figures });
/** The first figure orders the list. */
const list = (...figures: Figure[]): Layout => ({ shape: 'list', figures });
const oneEach = (labels: Record<string, Phrase>, kind: Kind) =>
  object(...Object.entries(labels).map(([key, label]) => ({ key, label, ...kind })));

const taxBands = list(
  figure('upTo', orUnlimited(rupiah), 'Sampai dengan', 'Up to'),
  figure('rate', taxRate, 'Tarif', 'Rate'),
);
const standardCost = object(
  figure('rate', percent, 'Tarif', 'Rate'),
  figure('capPerMonth', rupiah, 'Batas per bulan', 'Cap for each month'),
);
const sharedRates = object(
  figure('employerRate', percent, 'Perusahaan', 'Employer'),
  figure('employeeRate', percent, 'Karyawan', 'Employee'),
);
const dueDate = object(
  figure('day', count(1, 28), 'Tanggal', 'Day of the month'),
  figure('monthsLater', count(0, 3), 'Bulan setelah bulan iuran', 'Months after the contribution month'),
);
const absenceSteps = list(
  figure('fromMonth', count(1, 120), 'Mulai bulan ke', 'From month'),
  figure('rate', percent, 'Upah yang dibayar', 'Wage paid'),
);
const serviceSteps = list(
  figure('fromYears', count(0, 60), 'Masa kerja mulai (tahun)', 'From years of service'),
  figure('months', count(0, 120), 'Bulan upah', 'Months of wage'),
);

const tax = {
  terA: taxBands,
  terB: taxBands,
  terC: taxBands,
  terCategories: oneEach(ptkpLabels, choice({ A: 'A', B: 'B', C: 'C' })),
  ptkp: oneEach(ptkpLabels, rupiah),
  pasal17: taxBands,
  biayaJabatan: standardCost,
  biayaPensiun: standardCost,
  terDaily: taxBands,
  terDailyLimit: object(
    figure('upTo', rupiah, 'Upah sehari sampai dengan', 'Daily pay up to'),
    figure('deemed', percent, 'Bagian kena pajak di atas batas', 'Share taxed above the limit'),
  ),
  nonEmployeeDeemed: single(percent),
  noTaxIdMultiplier: single({ ...multiple, min: 10_000, max: 15_000 }),
  pph26Rate: single(taxRate),
  severanceTax: taxBands,
  pensionLumpSumTax: taxBands,
  finalTaxYears: single(count(1, 10)),
  dtpLimits: object(figure('perMonth', rupiah, 'Per bulan', 'A month'), figure('perDay', rupiah, 'Per hari', 'A day')),
  naturaLimits: oneEach(naturaLimitLabels, rupiah),
  taxRounding: object(
    figure('pkpStep', { ...rupiah, min: 1, max: 100_000 }, 'Kelipatan pembulatan PKP', 'PKP rounds down to'),
    figure(
      'rupiah',
      choice({
        down: { id: 'Ke bawah', en: 'Down' },
        halfUp: { id: 'Ke rupiah terdekat', en: 'To the nearest rupiah' },
      }),
      'Pembulatan pajak',
      'Tax rounds',
    ),
  ),
};

const bpjs = {
  healthRates: sharedRates,
  healthWageCap: single({ ...rupiah, min: 1 }),
  healthExtraMemberRate: single(percent),
  jhtRates: sharedRates,
  jpRates: sharedRates,
  jpWageCap: single({ ...rupiah, min: 1 }),
  jkkRates: oneEach(riskClassLabels, percent),
  jkmRate: single(percent),
  bpjsDaysPerMonth: single(count(1, 31)),
  kesehatanDue: dueDate,
  ketenagakerjaanDue: dueDate,
};

const overtime = {
  overtimeBands: {
    ...list(
      figure('upToHour', orUnlimited(count(1, 24)), 'Sampai jam ke', 'Up to hour'),
      figure('rate', multiple, 'Pengali', 'Multiplier'),
    ),
    shape: 'lists',
    keys: optionsOf({
      workday: { id: 'Hari kerja', en: 'Working day' },
      dayOffFiveDayWeek: { id: 'Hari libur, 5 hari kerja seminggu', en: 'Day off, five-day week' },
      dayOffSixDayWeek: { id: 'Hari libur, 6 hari kerja seminggu', en: 'Day off, six-day week' },
      holidayOnShortestDay: { id: 'Libur resmi pada hari kerja terpendek', en: 'Holiday on the shortest working day' },
    }),
  } satisfies Layout,
  hoursPerMonth: single(count(1, 744)),
  overtimeBaseShare: single(percent),
  overtimeLimits: object(
    figure('hoursPerDay', count(1, 24), 'Jam per hari', 'Hours a day'),
    figure('hoursPerWeek', count(1, 168), 'Jam per minggu', 'Hours a week'),
  ),
};

const wages = {
  thrTerms: object(
    figure('monthsForFullWage', count(1, 60), 'Bulan kerja untuk THR penuh', 'Months of service for full THR'),
    figure('dueDaysBefore', count(0, 90), 'Batas bayar (hari sebelum hari raya)', 'Due (days before the holiday)'),
    figure(
      'leaverDaysBefore',
      count(0, 365),
      'Tetap berhak bila berhenti (hari sebelum hari raya)',
      'Still owed to a leaver (days before the holiday)',
    ),
  ),
  workingDaysPerMonth: object(
    figure('fiveDayWeek', count(1, 31), '5 hari kerja seminggu', 'Five-day week'),
    figure('sixDayWeek', count(1, 31), '6 hari kerja seminggu', 'Six-day week'),
  ),
  baseSalaryShare: single(percent),
  deductionCeilingRate: single(percent),
  unpaidAbsencePay: absenceSteps,
  sicknessPay: absenceSteps,
  maternityPay: absenceSteps,
};

const leaving = {
  pesangonScale: serviceSteps,
  upmkScale: serviceSteps,
  severanceByReason: {
    shape: 'keyed',
    keys: optionsOf(leavingReasonLabels),
    figures: [
      figure('pesangonRate', multiple, 'Pesangon', 'Severance'),
      figure('upmkRate', multiple, 'UPMK', 'Long service'),
      figure('uangPisah', yesNo, 'Uang pisah', 'Separation pay'),
      figure('pasal', { unit: 'text' }, 'Pasal', 'Article'),
    ],
  } satisfies Layout,
  uangPisahFloor: single(count(0, 60)),
  pensionOffsetScope: object(figure('retirementOnly', yesNo, 'Hanya saat pensiun', 'Only on retirement')),
  severanceDaysPerMonth: single(count(1, 31)),
  pkwtLimits: object(
    figure('firstTermMonths', count(1, 240), 'Kontrak pertama (bulan)', 'First term (months)'),
    figure('extensions', orUnlimited(count(0, 20)), 'Jumlah perpanjangan', 'Extensions'),
    figure('extensionMonths', orUnlimited(count(1, 240)), 'Tiap perpanjangan (bulan)', 'Each extension (months)'),
    figure('totalMonths', count(1, 240), 'Seluruhnya (bulan)', 'In all (months)'),
  ),
  pkwtCompensationMonths: single(count(1, 60)),
};

export const layoutsByTopic: Record<LegalTopic, Partial<Record<TableName, Layout>>> = {
  tax,
  bpjs,
  overtime,
  wages,
  leaving,
};

export const layouts: Record<TableName, Layout> = { ...tax, ...bpjs, ...overtime, ...wages, ...leaving };
