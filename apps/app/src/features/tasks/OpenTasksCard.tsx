import type { AppraisalTask } from '@cloud-hr/contract/appraisal';
import type { DevelopmentTask } from '@cloud-hr/contract/development';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { FOREVER } from '@cloud-hr/rules/time';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { api, useCompany, useRead } from '#data';
import { pathOfRequest, subjectIcons } from '#features/requests';
import { Card, ListRow } from '#ui';
import { describeDue } from './due';
import type { Task } from './task';
import { text } from './text';
import { useAttendanceTasks } from './useAttendanceTasks';

const SHOWN_AT_FIRST = 5;

function fromDevelopment({ kind, recordId, ...task }: DevelopmentTask): Task {
  if (kind === 'assessment')
    return {
      ...task,
      icon: ClipboardCheck,
      title: text.assessment(task.title),
      href: `/development/assessments/${recordId}`,
    };
  if (kind === 'actionItem')
    return {
      ...task,
      icon: MessagesSquare,
      context: joinWordings([text.mentoring, task.context]),
      href: `/development/mentoring/${recordId}`,
    };
  const title = kind === 'activity' ? task.title : text[kind](task.title);
  return { ...task, icon: GraduationCap, title, href: `/development/enrollments/${recordId}` };
}

function fromAppraisal({ kind, count, appraisalId, fullName, period, dueDate }: AppraisalTask): Task {
  const task = { icon: Star, context: period, dueDate };
  if (count > 1) return { ...task, title: text.appraiseMany(count), href: '/appraisals?tab=toRate' };
  return {
    ...task,
    title: kind === 'self' ? text.appraiseSelf : text.appraise(fullName),
    href: `/appraisals/${appraisalId}`,
  };
}

function useTripsToSettle(): Task[] {
  const { can, employeeId, today } = useCompany();
  const trips =
    useRead(api.trips.listUnsettled, can('profile.own') && employeeId ? { employeeId } : null).data?.items ?? [];
  return trips
    .filter(({ to }) => to < today)
    .map(({ id, destination, advance }) => ({
      icon: subjectIcons.trip,
      title: text.settleTrip(destination),
      context: text.advance(formatRupiah(advance)),
      dueDate: null,
      href: pathOfRequest(id),
    }));
}

export function OpenTasksCard() {
  const { can, today } = useCompany();
  const [isExpanded, setExpanded] = useState(false);
  const input = can('talent.use') ? {} : null;
  const talentTasks = [
    ...(useRead(api.appraisal.listTasks, input).data ?? []).map(fromAppraisal),
    ...(useRead(api.development.listTasks, input).data ?? []).map(fromDevelopment),
  ].sort((a, b) => (a.dueDate ?? FOREVER).localeCompare(b.dueDate ?? FOREVER));
  const tasks = [...useAttendanceTasks(), ...useTripsToSettle(), ...talentTasks];
  if (tasks.length === 0) return null;

  const shown = isExpanded ? tasks : tasks.slice(0, SHOWN_AT_FIRST);
  return (
    <Card
      gap={1}
      title={text.openTasks}
      action={shown.length < tasks.length && { label: text.showAll(tasks.length), onPress: () => setExpanded(true) }}
    >
      {shown.map(({ context, dueDate, isUrgent, ...task }, n) => (
        <ListRow
          // A row that arrives late must not take over one that is being pressed.
          key={`${n} ${task.href}`}
          {...task}
          tone={isUrgent || (dueDate && dueDate < today) ? 'warning' : 'accent'}
          detail={joinWordings([context, describeDue(dueDate, today)])}
        />
      ))}
    </Card>
  );
}
