import { scheduleLabels, type Schedule } from '@cloud-hr/contract/calendar';
import { formatShiftHours, isFixedWeek, runsOf, weeklyMinutes } from '@cloud-hr/rules/calendar';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate, formatDuration } from '@cloud-hr/rules/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { api, useAction, useRead } from '#data';
import {
  archiveAction,
  Chips,
  type Column,
  commonText,
  DataList,
  deleteAction,
  editAction,
  Notice,
  useEditor,
} from '#ui';
import { AssignDialog } from '../assignments/AssignmentDialogs';
import { shiftTone } from '../shiftTone';
import { ScheduleDialog } from './ScheduleDialog';
import { text } from './text';

const workedRuns = (schedule: Schedule) =>
  runsOf(schedule).flatMap(({ days, shift }) =>
    shift ? [{ label: joinWordings([days, formatShiftHours(shift)]), tone: shiftTone(shift) }] : [],
  );

function describePattern(schedule: Schedule) {
  const { cycle, since } = schedule;
  const pattern = isFixedWeek(schedule) ? text.weekOf(cycle.filter(Boolean).length) : text.rotationOf(cycle.length);
  return joinWordings([pattern, since && text.since(formatDate(since))]);
}

function statusOf({ archived, isAssigned }: Schedule) {
  if (archived) return { label: scheduleLabels.archived, tone: 'neutral' } as const;
  return isAssigned
    ? ({ label: text.assigned, tone: 'success' } as const)
    : ({ label: text.unassigned, tone: 'warning' } as const);
}

const columns: Column<Schedule>[] = [
  { title: scheduleLabels.name, value: ({ name }) => name, detail: describePattern },
  {
    title: scheduleLabels.cycle,
    value: (schedule) =>
      joinWordings(
        workedRuns(schedule).map(({ label }) => label),
        '; ',
      ),
    render: (schedule) => <Chips chips={workedRuns(schedule)} />,
    width: 4,
  },
  {
    title: text.weekly,
    value: ({ cycle }) => formatDuration(weeklyMinutes(cycle)),
    sortValue: ({ cycle }) => weeklyMinutes(cycle),
    onPhone: 'hidden',
  },
  {
    title: commonText.status,
    value: (schedule) => statusOf(schedule).label,
    tone: (schedule) => statusOf(schedule).tone,
    width: 1.4,
    onPhone: 'aside',
  },
];

export function ScheduleList({ onAdd }: { onAdd(): void }) {
  const schedules = useRead(api.calendar.listSchedules, {});
  const editor = useEditor(schedules.data);
  const assigner = useEditor(schedules.data);
  const [model, setModel] = useState<Schedule>();
  const addStandard = useAction(api.calendar.addStandardSchedules, { done: commonText.saved });
  const archive = useAction(api.calendar.archiveSchedule, { done: commonText.saved });
  const remove = useAction(api.calendar.deleteSchedule, { done: commonText.deleted });

  function actionsFor(schedule: Schedule) {
    const { id, name, archived, isAssigned } = schedule;
    return [
      !archived && { label: text.assign, icon: UserCheck, onPress: () => assigner.edit(schedule) },
      editAction(() => editor.edit(schedule)),
      { label: text.duplicate, icon: Copy, onPress: () => setModel(schedule) },
      archiveAction(archived, (next) => archive.run({ id, archived: next })),
      !isAssigned && deleteAction(name, text.deleteEffect, (question) => remove.run({ id }, question)),
    ];
  }

  const all = schedules.data ?? [];
  return (
    <>
      {all.length > 0 && !all.some(({ isAssigned }) => isAssigned) && (
        <Notice action={{ label: text.assign, onPress: assigner.add }}>{text.noneAssigned}</Notice>
      )}
      <DataList
        searchable
        title={text.title}
        source={schedules}
        columns={columns}
        onOpen={editor.edit}
        actions={actionsFor}
        empty={{
          icon: CalendarClock,
          title: text.none,
          hint: text.noneHint,
          action: { label: text.createFirst, onPress: onAdd },
          otherAction: { label: commonText.useStandardSet, busy: addStandard.busy, onPress: () => addStandard.run({}) },
        }}
      />
      {editor.item && <ScheduleDialog schedule={editor.item} onClose={editor.close} />}
      {model && <ScheduleDialog model={model} onClose={() => setModel(undefined)} />}
      {assigner.isOpen && <AssignDialog scheduleId={assigner.item?.id} onClose={assigner.close} />}
    </>
  );
}
