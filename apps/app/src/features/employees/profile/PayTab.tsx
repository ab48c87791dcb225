import { employeeLabels as labels, payBasisLabels } from '@cloud-hr/contract/employees';
import { formatRupiah } from '@cloud-hr/rules/money';
import { api } from '#data';
import { EmployeePay } from '#features/compensation';
import { EmployeeLoans } from '#features/loans';
import { Button, Columns, Facts, Row, Stack, Text, yesOrNo } from '#ui';
import { PayFields } from '../form/PayFields';
import { EditableCard, type PrivateTab } from './EditableCard';
import { text } from './text';

export function PayTab({ employee, details, onChangeSalary }: PrivateTab & { onChangeSalary?(): void }) {
  return (
    <Columns minWidth={380}>
      <Stack>
        <EditableCard title={text.pay} employee={employee} operation={api.employees.updatePay} Fields={PayFields}>
          <Stack gap={0}>
            <Text color="muted">{labels.baseSalary}</Text>
            <Text variant="title">{formatRupiah(details.baseSalary)}</Text>
          </Stack>
          <Facts
            facts={[
              [labels.payBasis, payBasisLabels[details.payBasis]],
              [labels.overtimeExempt, yesOrNo(details.overtimeExempt)],
            ]}
          />
          {onChangeSalary && (
            <Row>
              <Button label={text.changeSalary} onPress={onChangeSalary} />
            </Row>
          )}
        </EditableCard>
        <EmployeeLoans titled employeeId={employee.id} />
      </Stack>
      <Stack>
        <EmployeePay employeeId={employee.id} />
      </Stack>
    </Columns>
  );
}
