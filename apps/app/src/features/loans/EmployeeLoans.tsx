import { loanLabels, loanStatusLabels } from '@cloud-hr/contract/loans';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { api, useCompany, useRead } from '#data';
import { Card, Chip, ListRow } from '#ui';
import { statusTones } from './statusTones';
import { text } from './text';

/** One person's loans, the reader's own unless stated. It draws nothing where there are none for the reader to see. */
export function EmployeeLoans(props: { employeeId?: string }) {
  const company = useCompany();
  const employeeId = company.can('loans.read') && (props.employeeId ?? company.employeeId);
  const loans = useRead(api.loans.list, employeeId ? { employeeId, sort: 'remaining', order: 'desc' } : null).data
    ?.items;
  if (!loans?.length) return null;
  return (
    <Card title={text.loans} gap={1}>
      {loans.map(({ id, purpose, remaining, status }) => (
        <ListRow
          key={id}
          icon={HandCoins}
          title={purpose}
          detail={joinWordings([loanLabels.remaining, formatRupiah(remaining)], ' ')}
          aside={<Chip label={loanStatusLabels[status]} tone={statusTones[status]} />}
          href={`/loans/${id}`}
        />
      ))}
    </Card>
  );
}
