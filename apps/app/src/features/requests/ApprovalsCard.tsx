import { joinWordings } from '@cloud-hr/rules/text';
import { formatDateRange } from '@cloud-hr/rules/time';
import Inbox from 'lucide-react-native/icons/inbox';
import { api, useCompany, useRead } from '#data';
import { Card, commonText, ListRow } from '#ui';
import { kindOf, nameOn, pathOfRequest, subjectIcons } from './looks';
import { firstScreenText as text } from './firstScreenText';

export function ApprovalsCard() {
  const { can } = useCompany();
  const isApprover = can('attendance.review');
  const inbox = useRead(api.requests.inbox, can('requests.decide') ? { limit: 3 } : null).data;
  if (!inbox || (inbox.total === 0 && !isApprover)) return null;
  if (inbox.total === 0) {
    return (
      <Card>
        <ListRow icon={Inbox} tone="neutral" title={text.nothingWaiting} href="/approvals" />
      </Card>
    );
  }
  return (
    <Card gap={1} title={text.waiting(inbox.total)} action={{ label: commonText.seeAll, href: '/approvals' }}>
      {inbox.items.map((request) => (
        <ListRow
          key={request.id}
          icon={subjectIcons[request.subject]}
          tone="warning"
          title={request.awaitsConsent ? text.overtimeFrom(request.requesterName) : nameOn(request)}
          detail={joinWordings([request.awaitsConsent ? request.title : kindOf(request), formatDateRange(request)])}
          href={pathOfRequest(request.id)}
        />
      ))}
    </Card>
  );
}
