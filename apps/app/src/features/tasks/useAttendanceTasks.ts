import type { Day } from '@cloud-hr/contract/attendance';
import { dayStatusLabels, isIncomplete } from '@cloud-hr/rules/attendance';
import { addDays, formatDay, periodOf } from '@cloud-hr/rules/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import { api, useCompany, useRead } from '#data';
import type { Task } from './task';
import { text } from './text';

/** A true absence cannot be corrected, so it must leave Home by itself. */
const DAYS_LOOKED_BACK = 7;

/** Several days make one task, so that they do not crowd out the others. It opens the oldest. */
function taskFor({ date, status }: Day, count: number): Task {
  return {
    icon: CalendarCheck,
    title: count > 1 ? text.daysToCheck(count) : dayStatusLabels[status],
    context: (count > 1 ? text.since : text.correctIfWrong)(formatDay(date)),
    dueDate: null,
    isUrgent: true,
    href: `/attendance?period=${periodOf(date)}&date=${date}`,
  };
}

/** Recent days that lack a clock. Left alone, they may be deducted from pay. */
function useDaysToCorrect(): Task[] {
  const { can, today } = useCompany();
  const [from, to] = [addDays(today, -DAYS_LOOKED_BACK), addDays(today, -1)];
  const clocks = can('attendance.clock');
  const months = [
    useRead(api.attendance.listMonth, clocks && periodOf(from) !== periodOf(to) ? { period: periodOf(from) } : null),
    useRead(api.attendance.listMonth, clocks ? { period: periodOf(to) } : null),
  ];
  const days = months
    .flatMap(({ data }) => data?.days ?? [])
    .filter((day) => day.date >= from && day.date <= to && !day.pendingRequestId && !day.pendingLeaveId)
    .filter(({ status }) => status === 'absent' || isIncomplete(status));
  return days[0] ? [taskFor(days[0], days.length)] : [];
}

function useClocksToReview(): Task[] {
  const count = useRead(api.attendance.listFlagged, useCompany().can('attendance.review') ? { limit: 1 } : null).data
    ?.total;
  if (!count) return [];
  return [
    {
      icon: UserCheck,
      title: text.reviewClocks(count),
      context: text.teamAttendance,
      dueDate: null,
      isUrgent: true,
      href: '/team-attendance?tab=flagged',
    },
  ];
}

export function useAttendanceTasks(): Task[] {
  return [...useClocksToReview(), ...useDaysToCorrect()];
}
