import type { PersonRecap } from '@cloud-hr/contract/attendance';
import { dayStatusLabels, type AttendanceRecap } from '@cloud-hr/rules/attendance';
import { formatDecimal } from '@cloud-hr/rules/money';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { formatPeriod } from '@cloud-hr/rules/time';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { api, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { DataList, useIsWide, type Column } from '#ui';
import { text } from './text';
import { useMonthFilters } from './useMonthFilters';

const dayCounts: [keyof AttendanceRecap, Wording][] = [
  ['attended', dayStatusLabels.present],
  ['late', dayStatusLabels.late],
  ['absent', dayStatusLabels.absent],
  ['leave', dayStatusLabels.leave],
  ['trip', dayStatusLabels.trip],
  ['incomplete', text.incomplete.tab],
  ['leftEarly', dayStatusLabels.leftEarly],
];

const figure = (title: Wording, value: Column<PersonRecap>['value']): Column<PersonRecap> => ({
  title,
  value,
  kind: 'number',
  width: 0.85,
  onPhone: 'hidden',
});

const figures = [
  figure(text.recap.scheduled, ({ scheduled }) => scheduled),
  ...dayCounts.map(([key, title]) => figure(title, (recap) => recap[key])),
  figure(text.recap.lateMinutes, ({ lateMinutes }) => lateMinutes),
  figure(text.recap.hours, ({ workedMinutes }) => Math.round(workedMinutes / 6) / 10),
];

/** A phone has room for one line: the days attended, and the other counts that are not zero. */
const summaryOf = (recap: PersonRecap) =>
  joinWordings(
    dayCounts.map(
      ([key, title]) => (key === 'attended' || recap[key] > 0) && joinWordings([title, formatDecimal(recap[key])], ' '),
    ),
  );

export function RecapTab() {
  const { period, orgUnitId, ...filtering } = useMonthFilters();
  const people = personColumns(({ employee }: PersonRecap) => employee);
  return (
    <DataList
      {...filtering}
      searchable
      title={joinWordings([text.recap.title, formatPeriod(period)], ' ')}
      source={usePagedList(api.attendance.listRecap, { period, orgUnitId })}
      columns={[...(useIsWide() ? people : people.map((column) => ({ ...column, detail: summaryOf }))), ...figures]}
      onOpen={({ employee }) => router.push(`/attendance?employeeId=${employee.id}&period=${period}`)}
      empty={{ icon: Users, ...text.nobody }}
    />
  );
}
