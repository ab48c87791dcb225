import { api, useCompany, useRead } from '#data';
import { Card, Chip, commonText, ListRow } from '#ui';
import { urgencyOf } from '../standing';
import { linkTo } from './linkTo';
import { text } from './text';

const SHOWN = 4;

export function RemindersCard() {
  const { can, today } = useCompany();
  const { data } = useRead(api.employees.listReminders, can('employees.read') ? { limit: SHOWN } : null);
  if (!data?.total) return null;
  return (
    <Card
      title={text.title}
      gap={1}
      action={data.total > SHOWN && { label: commonText.seeAll, href: '/employees/reminders' }}
    >
      {data.items.map((reminder, n) => {
        const { fullName } = reminder.employee;
        const urgency = urgencyOf(reminder.dueOn, today);
        return (
          <ListRow
            key={n}
            avatar={fullName}
            title={fullName}
            detail={reminder.title}
            aside={urgency && <Chip {...urgency} />}
            href={linkTo(reminder)}
          />
        );
      })}
    </Card>
  );
}
