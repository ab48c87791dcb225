import type { InputOf } from '@cloud-hr/contract/core';
import type { DayFigures } from '@cloud-hr/contract/reports';
import { sumBy } from '@cloud-hr/rules/lists';
import { formatRate, HUNDRED_PERCENT } from '@cloud-hr/rules/money';
import { datesIn, dayOf, type LocalDate, rangeOfPeriod } from '@cloud-hr/rules/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { api, useRead } from '#data';
import { type Bar, BarChart, Card, Loaded, type Series, useIsWide } from '#ui';
import { text } from './text';

const series: Series[] = [
  { label: text.attended, tone: 'accent' },
  { label: text.onLeave, tone: 'info' },
  { label: text.absent, tone: 'danger' },
];

function barsOf(figures: DayFigures[], dates: LocalDate[]): Bar[] {
  return dates.map((date) => {
    const { attended = 0, onLeave = 0, absent = 0 } = figures.find((day) => day.date === date) ?? {};
    return { label: String(dayOf(date)), values: [attended, onLeave, absent], caption: String(attended) };
  });
}

export function AttendanceChart({ input }: { input: InputOf<typeof api.reports.attendance> }) {
  const isWide = useIsWide();
  const days = useRead(api.reports.attendance, input);
  const attended = sumBy(days.data ?? [], (day) => day.attended);
  const due = attended + sumBy(days.data ?? [], (day) => day.absent);
  return (
    <Card
      title={text.attendance}
      subtitle={due > 0 ? text.attendanceRate(formatRate((attended / due) * HUNDRED_PERCENT)) : undefined}
    >
      <Loaded query={days} empty={{ icon: CalendarCheck, title: text.noAttendance }}>
        {(figures) => (
          <BarChart
            series={series}
            bars={barsOf(figures, isWide ? datesIn(rangeOfPeriod(input.period)) : figures.map(({ date }) => date))}
          />
        )}
      </Loaded>
    </Card>
  );
}
