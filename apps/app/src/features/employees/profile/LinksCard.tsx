import type { Person } from '@cloud-hr/contract/employees';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useCompany } from '#data';
import { Card, ListRow } from '#ui';
import { text } from './text';

const { links } = text;

/** One's own records are in the menu already. */
export function LinksCard({ employee: { id, number } }: { employee: Person }) {
  const { can, employeeId } = useCompany();
  if (id === employeeId) return null;
  return (
    <Card title={text.elsewhere} gap={1}>
      <ListRow icon={CalendarCheck} title={links.attendance} href={`/attendance?employeeId=${id}`} />
      <ListRow icon={TreePalm} title={links.leave} href={`/leave?employeeId=${id}`} />
      <ListRow icon={Send} title={links.requests} href={`/approvals?tab=all&employeeId=${id}`} />
      {can('payroll.read') && <ListRow icon={ReceiptText} title={links.payslips} href={`/payslips?employeeId=${id}`} />}
      {can('talent.lead') && <ListRow icon={Sprout} title={links.development} href={`/team-development/${id}`} />}
      {can('talent.lead') && (
        <ListRow
          icon={Star}
          title={links.appraisals}
          href={`/appraisals?tab=team&search=${encodeURIComponent(number)}`}
        />
      )}
    </Card>
  );
}
