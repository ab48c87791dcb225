import type { RosterDay } from '@cloud-hr/contract/calendar';
import { crossesMidnight, describeAllowances, describeShift, distinctShifts, shiftKey } from '@cloud-hr/rules/calendar';
import { joinWordings } from '@cloud-hr/rules/text';
import { dayOf, formatDay, rangeOfPeriod, type Period } from '@cloud-hr/rules/time';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { api, useCompany, useRead, useUrlPeriod } from '#data';
import { Card, ListRow, Loaded, MonthGrid, MonthStepper, Screen, Text, useSay } from '#ui';
import { DayTile, describeDay, ExceptionLegend } from './DayTile';
import { shiftTone } from './shiftTone';
import { text } from './text';

function Day({ day }: { day?: RosterDay }) {
  const [{ today }, say] = [useCompany(), useSay()];
  if (!day) return null;
  return (
    <View accessible role="img" aria-label={say(describeDay(day))} style={{ flexGrow: 1 }}>
      <DayTile day={day} isMarked={day.date === today}>
        <Text strong align="center">
          {dayOf(day.date)}
        </Text>
      </DayTile>
    </View>
  );
}

function Month({ period, days }: { period: Period; days: RosterDay[] }) {
  const shifts = distinctShifts(days.map(({ shift, isEmployed }) => (isEmployed ? shift : null)));
  return (
    <>
      <Card padding={2}>
        <MonthGrid period={period}>{(date) => <Day day={days[dayOf(date) - 1]} />}</MonthGrid>
      </Card>
      {days.some(({ isException }) => isException) && <ExceptionLegend />}
      {shifts.length > 0 && (
        <Card title={text.shifts} gap={2}>
          {shifts.map((shift) => (
            <ListRow
              key={shiftKey(shift)}
              icon={Clock}
              tone={shiftTone(shift)}
              title={describeShift(shift)}
              detail={joinWordings([crossesMidnight(shift) && text.nextDay, describeAllowances(shift)])}
            />
          ))}
        </Card>
      )}
      {days.some(({ holiday }) => holiday) && (
        <Card title={text.tabs.holidays} gap={2}>
          {days.map(
            ({ date, holiday }) =>
              holiday && (
                <ListRow key={date} icon={CalendarHeart} tone="danger" title={holiday} detail={formatDay(date)} />
              ),
          )}
        </Card>
      )}
    </>
  );
}

export function MyScheduleScreen() {
  const [period, setPeriod] = useUrlPeriod();
  const days = useRead(api.calendar.listOwnDays, rangeOfPeriod(period));
  return (
    <Screen narrow title={text.mine}>
      <MonthStepper value={period} onChange={setPeriod} />
      <Loaded query={days}>{(month) => <Month period={period} days={month} />}</Loaded>
    </Screen>
  );
}
