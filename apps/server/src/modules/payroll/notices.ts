import { listNames, nameOfRun, payrollRefusals, type RunNotice } from '@cloud-hr/contract/payroll';
import { attendanceWindowOf } from '@cloud-hr/rules/compensation';
import { joinWordings, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { formatDate, periodOf, rangeOfPeriod, rangeOfYear, yearOf } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findHolidays } from '#modules/calendar';
import { findCompany } from '#modules/companies';
import { readPayrollSettings } from '#modules/compensation';
import { employedDuring } from '#modules/employees';
import { isYearConfirmed } from '#modules/law';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { asCalculated } from './batches';
import { findArrivalsShortOfPay } from './gathering/arrivals';
import { nameSome } from './run-records';
import type { Run } from './tables';

const text = {
  ownRuns: (names: Phrase) => ({
    id: `Sudah punya penggajian sendiri bulan ini, jadi tidak diikutkan: ${names.id}.`,
    en: `Left out, as they have a run of their own this month: ${names.en}.`,
  }),
  sharedMonth: (name: Phrase) => ({
    id: `"${name.id}" juga belum dikunci. Pajak dihitung dari total sebulan, jadi hitung ulang yang dikunci belakangan.`,
    en: `"${name.en}" is open too. Tax is on the month's total, so recalculate whichever is locked second.`,
  }),
  leaversOwed: (names: Phrase) => ({
    id: `Ada selisih gaji atau klaim karyawan yang sudah keluar: ${names.id}. Buat koreksi untuk bulan keluarnya, lalu untuk bulan sesudahnya yang masih berselisih.`,
    en: `Pay or a claim is unsettled for people who have left: ${names.en}. Make a correction for the month they left, then for any later month that still differs.`,
  }),
  arrivalsShort: (names: Phrase) => ({
    id: `Tunjangan atau potongannya lebih sedikit daripada di perusahaan asal: ${names.id}. Potongan hanya ikut pindah jika di sini ada yang bernama sama.`,
    en: `Fewer allowances or deductions than at their earlier company: ${names.en}. A deduction follows a transfer only if one here has the same name.`,
  }),
  provisional: (titles: Phrase) => ({
    id: `Memakai angka sementara: ${titles.id}. Selisihnya diselesaikan setelah angka resminya diisi.`,
    en: `Uses provisional figures: ${titles.en}. A later run settles the difference once the real ones are in.`,
  }),
  yearUnconfirmed: (year: number) => ({
    id: `Tabel pajak dan BPJS untuk ${year} belum dikonfirmasi.`,
    en: `The tax and BPJS tables for ${year} have not been confirmed.`,
  }),
  noHolidays: (year: number) => ({
    id: `Hari libur nasional ${year} belum diisi, jadi dihitung sebagai hari kerja.`,
    en: `The national holidays of ${year} have not been entered, so they count as working days.`,
  }),
  beforeCutOff: (date: Phrase) => ({
    id: `Dihitung sebelum kehadiran ditutup pada ${date.id}. Tunjangan harian dan ketidakhadiran pada sisa harinya masuk penggajian berikutnya.`,
    en: `Calculated before attendance closes on ${date.en}. Daily allowances and absences of the days left go into the next run.`,
  }),
  noReligion: (names: Phrase) => ({
    id: `Tidak diikutkan karena hari rayanya belum diketahui: ${names.id}. Isi agamanya, atau bayarkan per orang.`,
    en: `Left out, as their holiday is unknown: ${names.en}. Enter their religion, or pay them one by one.`,
  }),
} satisfies Texts;

type Finder = (scope: Scope, run: Run) => Promise<RunNotice | false | undefined>;

const notice = (code: string, severity: RunNotice['severity'], message: Phrase, link: string | null = null) => ({
  code,
  severity,
  message,
  link,
});

function otherOpenRuns({ db }: Scope, run: Run) {
  return db.selectFrom('payrollRuns').selectAll().where('status', '<>', 'locked').where('id', '<>', run.id);
}

/** A correction belongs to a month that is already locked, so it neither waits nor holds others up. */
export async function findEarlierOpenRun(scope: Scope, run: Run): Promise<Run | undefined> {
  if (run.kind === 'correction') return undefined;
  const earlier = otherOpenRuns(scope, run).where('kind', '<>', 'correction').where('period', '<', run.period);
  return earlier.orderBy('period').executeTakeFirst();
}

const earlierRun: Finder = async (scope, run) => {
  const earlier = await findEarlierOpenRun(scope, run);
  if (!earlier) return false;
  const { message } = payrollRefusals.earlierRunOpen({ period: earlier.period, runId: earlier.id }).body;
  return notice('earlierRunOpen', 'error', message, `/payroll/${earlier.id}`);
};

const sharedMonth: Finder = async (scope, run) => {
  const others = await otherOpenRuns(scope, run).where('period', '=', run.period).execute();
  const other = others.find(({ kind }) => kind !== 'regular' || run.kind !== 'regular');
  return other && notice('sharedMonth', 'info', text.sharedMonth(nameOfRun(other)), `/payroll/${other.id}`);
};

const ownRuns: Finder = async (scope, { kind, period, employeeId }) => {
  if (kind !== 'regular' || employeeId) return false;
  const runs = await scope.db
    .selectFrom('payrollRuns')
    .select('employeeId')
    .where(({ and }) => and({ kind, period }))
    .execute();
  const ids = runs.flatMap((run) => run.employeeId ?? []);
  return ids.length > 0 && notice('ownRuns', 'info', text.ownRuns(listNames(await nameSome(scope, ids))), '/payroll');
};

const leaversOwed: Finder = async (scope, { leaversOwed: ids }) => {
  if (ids.length === 0) return false;
  const leavers = scope.db.selectFrom('employees').select('endDate').where(isAnyOf('id', ids));
  const firstExit = (await leavers.orderBy('endDate').limit(1).executeTakeFirst())?.endDate;
  const link = `/payroll?new=correction${firstExit ? `&period=${periodOf(firstExit)}` : ''}`;
  return notice('leaversOwed', 'warning', text.leaversOwed(listNames(await nameSome(scope, ids))), link);
};

const arrivalsShort: Finder = async (scope, { kind, period, employeeId }) => {
  const all = kind === 'regular' ? await findArrivalsShortOfPay(scope, rangeOfPeriod(period)) : [];
  const ids = all.filter((id) => id === (employeeId ?? id));
  if (ids.length === 0) return false;
  return notice(
    'arrivalsShort',
    'warning',
    text.arrivalsShort(listNames(await nameSome(scope, ids))),
    `/employees/${ids[0]}?tab=pay`,
  );
};

const yearUnconfirmed: Finder = async (scope, { period }) =>
  !(await isYearConfirmed(scope, yearOf(period))) &&
  notice('yearUnconfirmed', 'warning', text.yearUnconfirmed(yearOf(period)), '/settings/legal-tables');

const noHolidays: Finder = async (scope, { period }) =>
  !(await findHolidays(scope, rangeOfYear(yearOf(period)))).some(({ kind }) => kind === 'national') &&
  notice('noHolidays', 'warning', text.noHolidays(yearOf(period)), '/schedules?tab=holidays');

const beforeCutOff: Finder = async (scope, run) => {
  if (run.kind !== 'regular' || run.mode !== 'auto' || run.status !== 'calculated') return false;
  const { to } = attendanceWindowOf(await readPayrollSettings(scope), run.period);
  const isEarly = (await findCompany(scope)).attendanceFrom !== null && asCalculated(scope, run).today <= to;
  return isEarly && notice('beforeCutOff', 'info', text.beforeCutOff(formatDate(to)));
};

const noReligion: Finder = async (scope, run) => {
  if (run.kind !== 'thr' || run.employeeId || run.thrForEveryone) return false;
  const people = await scope.db
    .selectFrom('employees')
    .select('id')
    .where(employedDuring(rangeOfPeriod(run.period)))
    .where(sql<boolean>`coalesce(religion, 'other') = 'other' and tax_treatment <> 'nonEmployee'`)
    .execute();
  const ids = people.map(({ id }) => id);
  return (
    ids.length > 0 &&
    notice('noReligion', 'warning', text.noReligion(listNames(await nameSome(scope, ids))), '/employees')
  );
};

const finders = [
  earlierRun,
  leaversOwed,
  arrivalsShort,
  noReligion,
  yearUnconfirmed,
  noHolidays,
  ownRuns,
  sharedMonth,
  beforeCutOff,
];

/** What the admin should know about the run as a whole, the gravest first. */
export async function findNotices(scope: Scope, run: Run): Promise<RunNotice[]> {
  const notices: RunNotice[] = [];
  for (const find of run.status === 'locked' ? [] : finders) {
    const found = await find(scope, run);
    if (found) notices.push(found);
  }
  if (run.provisional.length > 0)
    notices.push(
      notice('provisional', 'info', text.provisional(joinWordings(run.provisional, ', ')), '/settings/legal-tables'),
    );
  return notices;
}
