import { nameOfRun, type PayrollRun } from '@cloud-hr/contract/payroll';
import { payDateOf } from '@cloud-hr/rules/compensation';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { addDays, addPeriods, daysBetween, later, periodOf, type LocalDate } from '@cloud-hr/rules/time';
import Banknote from 'lucide-react-native/icons/banknote';
import BookCheck from 'lucide-react-native/icons/book-check';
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
  dueOn: LocalDate;
  href: string;
}

const lockingOf = (run: PayrollRun): Duty => ({
  icon: run.kind === 'thr' ? Gift : Banknote,
  title: nameOfRun(run),
  detail: joinWordings([run.employeeName, statusOf(run).label, runText.payOn(run.payDate)]),
  dueOn: run.payDate,
  href: `/payroll/${run.id}`,
});

/** The first run of all is asked for by the set-up checklist. */
function useMonthToStart(): Duty[] {
  const { today } = useCompany();
  const latest = useMonthlyRuns()?.latest;
  const period = latest && latest < periodOf(today) && addPeriods(latest, 1);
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

/** What a Payroll Admin has to do, the soonest first. */
export function useDuties(): Duty[] {
  const open = useRead(api.payroll.listRuns, {}).data?.items.filter(({ status }) => status !== 'locked') ?? [];
  const duties = [...open.map(lockingOf), ...useMonthToStart(), ...useThrToStart(open), ...useMonthToClose()];
  return duties.sort((a, b) => daysBetween(b.dueOn, a.dueOn));
}
