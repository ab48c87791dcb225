import { nameOfRun, type PayrollRun } from '@cloud-hr/contract/payroll';
import type { SlipSet } from '@cloud-hr/contract/tax';
import { payDateOf } from '@cloud-hr/rules/compensation';
import { slipYearOn, taxDueDates } from '@cloud-hr/rules/tax';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import {
  addDays,
  addPeriods,
  daysBetween,
  FOREVER,
  formatPeriod,
  later,
  monthOf,
  periodOf,
  yearOf,
  type LocalDate,
} from '@cloud-hr/rules/time';
import Banknote from 'lucide-react-native/icons/banknote';
import BookCheck from 'lucide-react-native/icons/book-check';
import FileText from 'lucide-react-native/icons/file-text';
import Gift from 'lucide-react-native/icons/gift';
import { api, useCompany, useRead } from '#data';
import { commonText, type Glyph } from '#ui';
import { statusOf } from '../runs/statusOf';
import { text as runText } from '../runs/text';
import { useMonthlyRuns } from '../runs/useMonthlyRuns';
import { text } from './text';

const THR_DAYS_AHEAD = 60;
const DAYS_PAST_HOLIDAY = 7;

interface Duty {
  icon: Glyph;
  title: Wording;
  detail: Wording;
  dueOn: LocalDate | null;
  href: string;
}

const lockingOf = (run: PayrollRun): Duty => ({
  icon: run.kind === 'thr' ? Gift : Banknote,
  title: nameOfRun(run),
  detail: joinWordings([run.employeeName, statusOf(run).label, runText.payOn(run.payDate)]),
  dueOn: run.payDate,
  href: `/payroll/${run.id}`,
});

function useMonthToStart(): Duty[] {
  const { today, can } = useCompany();
  const runs = useMonthlyRuns();
  // An HR Admin is asked for the first run by the set-up checklist.
  const first = runs && !can('company.manage') && periodOf(today);
  const period = runs?.latest ? runs.latest < periodOf(today) && addPeriods(runs.latest, 1) : first;
  const settings = useRead(api.compensation.getSettings, period ? {} : null).data;
  if (!period || !settings) return [];
  const dueOn = payDateOf(settings, period);
  const detail = joinWordings([text.notStarted, runText.payOn(dueOn)]);
  return [
    { icon: Banknote, title: nameOfRun({ kind: 'regular', period }), detail, dueOn, href: '/payroll?new=regular' },
  ];
}

function useThrToStart(open: readonly PayrollRun[]): Duty[] {
  const { today } = useCompany();
  const deadlines = useRead(api.payroll.listThrDeadlines, { from: addDays(today, -DAYS_PAST_HOLIDAY) }).data ?? [];
  const started = open.filter(({ kind, scope }) => kind === 'thr' && scope === 'all');
  return deadlines
    .filter(({ unpaid, dueDate }) => unpaid > 0 && daysBetween(today, dueDate) <= THR_DAYS_AHEAD)
    .filter(({ holiday }) => !started.some(({ thrHoliday }) => thrHoliday === null || thrHoliday === holiday))
    .map(({ holiday, name, dueDate, unpaid }) => ({
      icon: Gift,
      title: text.thrFor(name),
      detail: joinWordings([commonText.people(unpaid), text.dueBy(dueDate)]),
      dueOn: dueDate,
      href: `/payroll?new=thr&holiday=${holiday}&period=${periodOf(later(dueDate, today))}`,
    }));
}

/** Nothing here knows whether the tax was paid or filed, so the duty goes when its last day has passed. */
function useMonthToClose(): Duty[] {
  const { today } = useCompany();
  const period = useMonthlyRuns()?.latestLocked;
  const due = useRead(api.closing.getDueDates, period ? { period } : null).data;
  if (!period || !due || due.taxFiling < today) return [];
  const next =
    today <= due.taxPayment
      ? { detail: text.payTaxBy(due.taxPayment), dueOn: due.taxPayment }
      : { detail: text.fileTaxBy(due.taxFiling), dueOn: due.taxFiling };
  return [{ ...next, icon: BookCheck, title: text.close(period), href: `/closing?period=${period}` }];
}

/** Once a set's last month is locked, a slip that still waits does so for something that the admin must put right. */
function useSlipsToIssue(set: SlipSet | null, duty: Pick<Duty, 'detail' | 'dueOn' | 'href'>): Duty[] {
  const counts = useRead(api.tax.listDue, set && { ...set, limit: 1 }).data?.counts;
  const isAllLocked = (useMonthlyRuns()?.latestLocked ?? '') >= `${set?.year}-12` || set?.month !== undefined;
  const count = counts ? counts.ready + counts.outdated + (isAllLocked ? counts.waiting : 0) : 0;
  return count > 0 ? [{ ...duty, icon: FileText, title: text.issueSlips(count) }] : [];
}

/** During the year the annual slips are leavers', each with a day of its own. */
function useTaxSlips(): Duty[] {
  const { today } = useCompany();
  const period = useMonthlyRuns()?.latestLocked ?? '';
  const year = slipYearOn(today);
  const dueOn = year < yearOf(today) ? taxDueDates(`${year}-12`).annualSlips : null;
  return [
    ...useSlipsToIssue(period ? { year } : null, {
      detail: joinWordings([`1721-A1 ${year}`, dueOn && text.dueBy(dueOn)]),
      dueOn,
      href: `/tax-slips?year=${year}`,
    }),
    ...useSlipsToIssue(period ? { year: yearOf(period), month: monthOf(period) } : null, {
      detail: joinWordings(['BP21, BP26', period && formatPeriod(period)]),
      dueOn: null,
      href: `/tax-slips?tab=monthly&period=${period}`,
    }),
  ];
}

/** What a Payroll Admin has to do, the soonest first. */
export function useDuties(): Duty[] {
  const open = useRead(api.payroll.listRuns, {}).data?.items.filter(({ status }) => status !== 'locked') ?? [];
  const duties = [
    ...open.map(lockingOf),
    ...useMonthToStart(),
    ...useThrToStart(open),
    ...useMonthToClose(),
    ...useTaxSlips(),
  ];
  return duties.sort((a, b) => (a.dueOn ?? FOREVER).localeCompare(b.dueOn ?? FOREVER));
}
