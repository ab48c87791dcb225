import { employeeLabels as labels } from '@cloud-hr/contract/employees';
import { findBank } from '@cloud-hr/rules/banks';
import { api, useCompany } from '#data';
import { Facts } from '#ui';
import { BankFields } from '../form/PayFields';
import { EditableCard, type PrivateTab } from './EditableCard';
import { text } from './text';

export function BankTab({ employee, details: { bankBic, bankAccount, bankHolder } }: PrivateTab) {
  const subtitle = useCompany().can('pay.manage') ? text.bankIsWatched : text.askHr;
  return (
    <EditableCard
      title={text.bank}
      subtitle={subtitle}
      employee={employee}
      operation={api.employees.updateBank}
      Fields={BankFields}
    >
      <Facts
        facts={[
          [labels.bankBic, bankBic && findBank(bankBic)?.name],
          [labels.bankAccount, bankAccount],
          [labels.bankHolder, bankAccount && (bankHolder ?? employee.fullName)],
        ]}
      />
    </EditableCard>
  );
}
