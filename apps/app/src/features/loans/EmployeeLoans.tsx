import { loanLabels, loanStatusLabels } from '@cloud-hr/contract/loans';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { Card, Chip, ListRow } from '#ui';
import { statusTones } from './statusTones';
import { text } from './text';
import { useLoansOf } from './useLoansOf';

/** It draws nothing where there are none for the reader to see. */
export function EmployeeLoans({ employeeId, titled }: { employeeId?: string; titled?: boolean }) {
  const loans = useLoansOf(employeeId);
  if (loans.length === 0) return null;
  return (
    <Card title={titled ? text.loans : undefined} gap={1}>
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
