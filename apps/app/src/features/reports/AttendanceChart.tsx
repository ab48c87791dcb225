import type { InputOf } from '@cloud-hr/contract/core';
import { sumBy } from '@cloud-hr/rules/lists';
import { formatRate, HUNDRED_PERCENT } from '@cloud-hr/rules/money';
import { dayOf } from '@cloud-hr/rules/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { api, useRead } from '#data';
import { BarChart, Card, Loaded, type Series } from '#ui';
import { text } from './text';

const series: Series[] = [
  { label: text.attended, tone: 'accent' },
  { label: text.onLeave, tone: 'info' },
  { label: text.absent, tone: 'danger' },
];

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
        {(figures) => (
          <BarChart
            series={series}
            bars={figures.map((day) => ({
              label: String(dayOf(day.date)),
              values: [day.attended, day.onLeave, day.absent],
              caption: String(day.attended),
            }))}
          />
        )}
      </Loaded>
    </Card>
  );
}
