import { employeeLabels as labels, type Employee } from '@cloud-hr/contract/employees';
import { completedMonths } from '@cloud-hr/rules/employment';
import { earlier, formatDate } from '@cloud-hr/rules/time';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import { Linking } from 'react-native';
import { useCompany } from '#data';
import { Card, commonText, IconButton, ListRow, Row, Stack } from '#ui';
import { useReportCount } from '../useReportCount';
import { LinksCard } from './LinksCard';
import { text } from './text';

function WaysToReach({ email, phone }: Employee) {
  const opening = (url: string) => ({ onPress: () => Linking.openURL(url) });
  return (
    <Row gap={4}>
      {email !== null && <IconButton icon={Mail} label={text.writeTo(email)} {...opening(`mailto:${email}`)} />}
      {phone !== null && (
        <>
          <IconButton icon={Phone} label={text.call(phone)} {...opening(`tel:${phone}`)} />
          <IconButton icon={MessageCircle} label="WhatsApp" {...opening(`https://wa.me/${phone.replace(/\D/g, '')}`)} />
        </>
      )}
    </Row>
  );
}

/** Where someone stands, how to reach them, and the way to their other records. */
export function AtAGlance({ employee }: { employee: Employee }) {
  const { id, managerId, managerName, serviceDate, endDate, email, phone } = employee;
  const { can, today, employeeId } = useCompany();
  const reports = useReportCount(id);
  const months = completedMonths({ from: serviceDate, to: earlier(today, endDate ?? today) });
  return (
    <Stack>
      <Card gap={2}>
        <ListRow
          icon={CalendarHeart}
          tone="neutral"
          title={serviceDate > today ? formatDate(serviceDate) : text.lengthOfService(months)}
          detail={serviceDate > today ? labels.joinDate : text.service}
        />
        {managerName !== null && (
          <ListRow
            avatar={managerName}
            title={managerName}
            detail={labels.manager}
            href={can('pay.read') ? `/employees/${managerId}?tab=job` : undefined}
          />
        )}
        {reports > 0 && (
          <ListRow
            icon={Users}
            tone="neutral"
            title={commonText.people(reports)}
            detail={text.links.reports}
            href={`/employees?managerId=${id}`}
          />
        )}
      </Card>
      {id !== employeeId && (email ?? phone) !== null && (
        <Card title={text.reach(employee.fullName)} gap={0}>
          <WaysToReach {...employee} />
        </Card>
      )}
      <LinksCard employee={employee} />
    </Stack>
  );
}
