import type { Month } from '@cloud-hr/contract/attendance';
import { dayStatusLabels } from '@cloud-hr/rules/attendance';
import { formatDecimal } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { abbreviated, dayOf, weekdayName, weekdayOf, type LocalDate } from '@cloud-hr/rules/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { Fragment } from 'react';
import { api, useCompany, useRead, useUrlDate, useUrlPeriod } from '#data';
import {
  Card,
  Chip,
  Columns,
  Divider,
  Empty,
  ListRow,
  Loaded,
  MonthStepper,
  Row,
  Screen,
  Stack,
  Text,
  useUrlParam,
} from '#ui';
import { describeStay, statusTones } from '../describe';
import { AttendanceCalendar } from './AttendanceCalendar';
import { DayDialog } from './DayDialog';
import { notesOf } from './notesOf';
import { text } from './text';
import { useCorrecting } from './useCorrecting';

function Totals({ recap }: Month) {
  const totals = [
    ['present', recap.attended],
    ['late', recap.late],
    ['absent', recap.absent],
    ['leave', recap.leave],
    ['trip', recap.trip],
  ] as const;
  return (
    <Row align="flex-start">
      {totals
        .filter(([status, days]) => status !== 'trip' || days > 0)
        .map(([status, days]) => (
          <Stack key={status} grow gap={0} align="center">
            <Text variant="title" color={days > 0 ? statusTones[status] : 'muted'}>
              {formatDecimal(days)}
            </Text>
            <Text variant="small" color="muted" align="center">
              {dayStatusLabels[status]}
            </Text>
          </Stack>
        ))}
    </Row>
  );
}

function DayList({ month: { days, zone }, onOpen }: { month: Month; onOpen(date: LocalDate): void }) {
  const { today } = useCompany();
  const past = days
    .filter(
      ({ date, status, firstIn }) =>
        (date <= today || firstIn) && status !== 'notEmployed' && (status !== 'restDay' || firstIn),
    )
    .reverse();
  return (
    <Card title={text.days} subtitle={text.timesIn(zone)} gap={1}>
      {past.length === 0 && <Empty icon={CalendarCheck} title={text.noDays} />}
      {past.map((day) => {
        const name = joinWordings([abbreviated(weekdayName(weekdayOf(day.date))), `${dayOf(day.date)}`], ' ');
        return (
          <Fragment key={day.date}>
            <Divider />
            <ListRow
              title={joinWordings([name, describeStay(day, zone)])}
              detail={notesOf(day)}
              aside={<Chip label={dayStatusLabels[day.status]} tone={statusTones[day.status]} />}
              onPress={() => onOpen(day.date)}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}

/** One's own month, or with `?employeeId=` that of someone whom one manages. */
export function HistoryScreen() {
  const [[period, setPeriod], [date, setDate], [employeeId]] = [
    useUrlPeriod(),
    useUrlDate(),
    useUrlParam('employeeId'),
  ];
  const correcting = useCorrecting(useCompany().today, employeeId);
  const month = useRead(api.attendance.listMonth, { period, employeeId });
  const other = employeeId ? month.data?.employee : undefined;
  return (
    <Screen
      title={text.title}
      subtitle={other?.fullName}
      back={employeeId && '/team-attendance'}
      action={correcting.isAllowed && correcting.action}
    >
      <Columns minWidth={340}>
        <Stack gap={3}>
          <MonthStepper value={period} onChange={setPeriod} />
          <Loaded query={month}>
            {(data) => (
              <Card padding={3}>
                <Totals {...data} />
                <Divider />
                <AttendanceCalendar period={period} days={data.days} onOpen={setDate} />
              </Card>
            )}
          </Loaded>
        </Stack>
        <Stack>{month.data && <DayList month={month.data} onOpen={setDate} />}</Stack>
      </Columns>
      {date ? <DayDialog employeeId={employeeId} date={date} onClose={() => setDate(null)} /> : null}
      {correcting.dialog}
    </Screen>
  );
}
