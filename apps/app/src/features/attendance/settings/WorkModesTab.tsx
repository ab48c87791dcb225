import { describeWeekdays, workPlanLabels, type WorkPlan } from '@cloud-hr/contract/attendance';
import type { WorkMode } from '@cloud-hr/rules/attendance';
import { joinWordings } from '@cloud-hr/rules/text';
import { addDays, formatDateRange, type DateRange } from '@cloud-hr/rules/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { api, useAction, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { commonText, DataList, type Column } from '#ui';
import { DatedModeDialog, HomePointDialog, WeeklyPlanDialog } from './AssignDialogs';
import { text } from './text';
import { usePeopleList } from './usePeopleList';

const words = text.modes;

/** Consecutive dates of one mode read as one range. */
function describeExceptions({ exceptions }: WorkPlan) {
  const runs: (DateRange & { mode: WorkMode })[] = [];
  for (const { date, mode } of exceptions) {
    const last = runs.at(-1);
    if (last?.mode === mode && addDays(last.to, 1) === date) last.to = date;
    else runs.push({ from: date, to: date, mode });
  }
  return runs.length > 0 ? joinWordings(runs.map((run) => joinWordings([run.mode, formatDateRange(run)], ' '))) : null;
}

function describeHome({ home, homeWeekdays, exceptions }: WorkPlan) {
  if (home) return workPlanLabels.isSet;
  return homeWeekdays.length > 0 || exceptions.some(({ mode }) => mode === 'WFH') ? words.notSet : null;
}

const columns: Column<WorkPlan>[] = [
  ...personColumns(({ employee }: WorkPlan) => employee),
  {
    title: text.sites.tab,
    value: ({ sites }) => sites.map(({ name }) => name).join(', ') || workPlanLabels.anySite,
    width: 1.5,
  },
  {
    title: workPlanLabels.homeWeekdays,
    value: ({ homeWeekdays }) => (homeWeekdays.length > 0 ? describeWeekdays(homeWeekdays) : null),
    width: 1.5,
  },
  { title: workPlanLabels.home, value: describeHome, tone: ({ home }) => (home ? 'success' : 'warning') },
  { title: words.exceptions, value: describeExceptions, width: 2 },
];

export function WorkModesTab() {
  const { orgUnitId, ...list } = usePeopleList();
  const [editing, edit] = useState<{ plan: WorkPlan; Dialog: typeof HomePointDialog }>();
  const removeHome = useAction(api.attendance.removeHomePoint, { done: commonText.deleted });
  const actionsFor = (plan: WorkPlan) => [
    { label: words.weekly, icon: Pencil, onPress: () => edit({ plan, Dialog: WeeklyPlanDialog }) },
    { label: words.dated, icon: CalendarDays, onPress: () => edit({ plan, Dialog: DatedModeDialog }) },
    { label: workPlanLabels.home, icon: House, onPress: () => edit({ plan, Dialog: HomePointDialog }) },
    plan.home && {
      label: words.removeHome.action,
      icon: Trash2,
      danger: true,
      onPress: () => removeHome.run({ employeeId: plan.employee.id }, { ...words.removeHome, danger: true }),
    },
  ];
  return (
    <>
      <DataList
        {...list}
        title={words.tab}
        source={usePagedList(api.attendance.listWorkPlans, { orgUnitId })}
        columns={columns}
        actions={actionsFor}
        onOpen={(plan) => edit({ plan, Dialog: WeeklyPlanDialog })}
      />
      {editing && <editing.Dialog plan={editing.plan} onClose={() => edit(undefined)} />}
    </>
  );
}
