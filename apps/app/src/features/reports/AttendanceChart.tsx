import type { InputOf } from '@cloud-hr/contract/core';
import type { DayFigures } from '@cloud-hr/contract/reports';
import { sumBy } from '@cloud-hr/rules/lists';
import { formatRate, HUNDRED_PERCENT } from '@cloud-hr/rules/money';
import { datesIn, dayOf, type LocalDate, type Period, rangeOfPeriod } from '@cloud-hr/rules/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { api, useRead } from '#data';
import { type Bar, BarChart, Card, Loaded, type Series, useIsVeryWide, useIsWide } from '#ui';
import { text } from './text';

const [DAYS_ON_PHONE, DAYS_ON_TABLET] = [8, 18];

const series: Series[] = [
  { label: text.attended, tone: 'accent' },
  { label: text.onLeave, tone: 'info' },
  { label: text.absent, tone: 'danger' },
];

function barsOf(figures: DayFigures[], dates: LocalDate[]): Bar[] {
  return dates.map((date) => {
    const { attended = 0, onLeave = 0, absent = 0 } = figures.find((day) => day.date === date) ?? {};
    return {
      label: String(dayOf(date)),
      values: [attended, onLeave, absent],
      caption: attended > 0 ? String(attended) : '',
    };
  });
}

/** The whole month where it fits, and otherwise its latest working days. */
function DayBars({ period, figures }: { period: Period; figures: DayFigures[] }) {
  const room = useIsWide() ? DAYS_ON_TABLET : DAYS_ON_PHONE;
  const worked = figures.filter(({ attended, onLeave, absent }) => attended + onLeave + absent > 0);
  const dates = useIsVeryWide() ? datesIn(rangeOfPeriod(period)) : worked.slice(-room).map(({ date }) => date);
  return <BarChart series={series} bars={barsOf(figures, dates)} />;
}

export function AttendanceChart({ input }: { input: InputOf<typeof api.reports.attendance> }) {
  const days = useRead(api.reports.attendance, input);
  const attended = sumBy(days.data ?? [], (day) => day.attended);
  const due = attended + sumBy(days.data ?? [], (day) => day.absent);
  return (
    <Card
      title={text.attendance}
      subtitle={due > 0 ? text.attendanceRate(formatRate((attended / due) * HUNDRED_PERCENT)) : undefined}
    >
      <Loaded query={days} empty={{ icon: CalendarCheck, title: text.noAttendance }}>
        {(figures) => <DayBars period={input.period} figures={figures} />}
      </Loaded>
    </Card>
  );
}
