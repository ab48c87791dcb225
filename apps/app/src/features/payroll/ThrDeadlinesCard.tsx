import { addDays, daysBetween, formatDate, later, periodOf } from '@cloud-hr/rules/time';
import Gift from 'lucide-react-native/icons/gift';
import { api, useCompany, useRead } from '#data';
import { Card, Chip, ListRow } from '#ui';
import { text } from './text';

const DAYS_AHEAD = 60;
const DAYS_PAST_HOLIDAY = 7;
const DAYS_URGENT = 7;

function TimeLeft({ days }: { days: number }) {
  if (days <= 0) return <Chip tone="danger" label={days < 0 ? text.overdue : text.dueToday} />;
  return <Chip tone={days <= DAYS_URGENT ? 'warning' : 'neutral'} label={text.daysLeft(days)} />;
}

export function ThrDeadlinesCard() {
  const { can, today } = useCompany();
  const input = can('payroll.manage') ? { from: addDays(today, -DAYS_PAST_HOLIDAY) } : null;
  const deadlines = useRead(api.payroll.listThrDeadlines, input).data ?? [];
  const due = deadlines.filter(({ unpaid, dueDate }) => unpaid > 0 && daysBetween(today, dueDate) <= DAYS_AHEAD);
  if (due.length === 0) return null;
  return (
    <Card title={text.thrDeadlines} gap={1}>
      {due.map(({ holiday, name, dueDate, unpaid }) => (
        <ListRow
          key={holiday}
          icon={Gift}
          title={name}
          detail={text.thrDue(formatDate(dueDate), unpaid)}
          aside={<TimeLeft days={daysBetween(today, dueDate)} />}
          href={`/payroll?new=thr&holiday=${holiday}&period=${periodOf(later(dueDate, today))}`}
        />
      ))}
    </Card>
  );
}
