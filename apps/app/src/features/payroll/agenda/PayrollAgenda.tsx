import { daysBetween } from '@cloud-hr/rules/time';
import { useCompany } from '#data';
import { Card, Chip, commonText, ListRow, useIsWide } from '#ui';
import { text } from './text';
import { useDuties } from './useDuties';

const DAYS_URGENT = 7;
const DUTIES_SHOWN = 6;

function TimeLeft({ days }: { days: number }) {
  if (days <= 0) return <Chip tone="danger" label={days < 0 ? text.overdue : text.dueToday} />;
  return <Chip tone={days <= DAYS_URGENT ? 'warning' : 'neutral'} label={text.daysLeft(days)} />;
}

export function PayrollAgenda() {
  const [isWide, { today }] = [useIsWide(), useCompany()];
  const duties = useDuties();
  if (duties.length === 0) return null;
  return (
    <Card
      title={text.title}
      gap={1}
      action={duties.length > DUTIES_SHOWN && { label: commonText.seeAll, href: '/payroll' }}
    >
      {duties.slice(0, DUTIES_SHOWN).map(({ dueOn, icon, ...duty }) => (
        <ListRow
          key={duty.href}
          {...duty}
          icon={isWide ? icon : undefined}
          aside={dueOn !== null && <TimeLeft days={daysBetween(today, dueOn)} />}
        />
      ))}
    </Card>
  );
}
