import { employeeLabels, exitReasonLabels, workerTypeLabels, type Employee } from '@cloud-hr/contract/employees';
import { effectiveDateLabel, movementTypeLabels } from '@cloud-hr/contract/movements';
import { formatDecimal, formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { useWatch } from 'react-hook-form';
import { useCompany, type api, type FormValues } from '#data';
import { LocationField } from '#features/companies';
import { PersonField } from '#features/people';
import { CheckboxField, Columns, DateField, MoneyField, Notice, optionsFrom, SelectField, Text, type Form } from '#ui';
import { PositionChooser } from '../form/PositionChooser';
import { text } from './text';
import { useReportsField } from './useReportsField';

interface MovementFieldsProps {
  form: Form<FormValues<typeof api.movements.record>>;
  employee: Employee;
}

const kinds = (['promotion', 'salaryChange', 'mutation', 'transfer', 'demotion'] as const).map((value) => ({
  value,
  label: movementTypeLabels[value],
}));
const reasons = optionsFrom(exitReasonLabels).filter(({ value }) => value !== 'groupTransfer');

/** A zero too many stands out as a percentage. */
function describeRaise(current: number, next?: number | null): Wording {
  if (!next || !current || next === current) return formatRupiah(current);
  const percent = formatDecimal((Math.abs(next - current) / current) * 100, 1);
  return joinWordings([formatRupiah(current), (next > current ? text.upBy : text.downBy)(percent)]);
}

function ChangeFields({ form, employee }: MovementFieldsProps) {
  const [type, clearsManager, newSalary] = useWatch({
    control: form.control,
    name: ['type', 'clearsManager', 'newSalary'],
  });
  const changing = (current: Wording) => ({ form, hint: type === 'hire' ? undefined : text.now(current) });
  const salary = employee.details && (
    <MoneyField
      {...changing(describeRaise(employee.details.baseSalary, newSalary))}
      name="newSalary"
      label={text.newSalary}
      optional={type !== 'salaryChange'}
    />
  );
  if (type === 'salaryChange')
    return (
      <>
        {salary}
        <Text variant="small" color="muted">
          {text.mistypedSalary}
        </Text>
      </>
    );
  return (
    <>
      <PositionChooser
        {...changing(employee.positionTitle)}
        name="toPositionId"
        label={text.newPosition}
        blank={text.unchanged}
      />
      {salary}
      {!clearsManager && (
        <PersonField
          {...changing(employee.managerName ?? text.noManager)}
          name="toManagerId"
          label={text.newManager}
          blank={text.unchanged}
        />
      )}
      <CheckboxField
        form={form}
        name="clearsManager"
        label={text.noManager}
        onChanged={() => form.setValue('toManagerId', null)}
      />
      <Columns minWidth={180}>
        <LocationField
          {...changing(employee.locationName)}
          name="toLocationId"
          label={employeeLabels.location}
          blank={text.unchanged}
        />
        <SelectField
          {...changing(workerTypeLabels[employee.workerType])}
          name="toWorkerType"
          label={employeeLabels.workerType}
          blank={text.unchanged}
          options={optionsFrom(workerTypeLabels)}
        />
      </Columns>
    </>
  );
}

export function JobMovementFields({ form, employee }: MovementFieldsProps) {
  const { today } = useCompany();
  const effectiveDate = useWatch({ control: form.control, name: 'effectiveDate' });

  function clearHidden(type: unknown) {
    if (type !== 'salaryChange') return;
    for (const name of ['toPositionId', 'toManagerId', 'toLocationId', 'toWorkerType'] as const)
      form.setValue(name, null);
    form.setValue('clearsManager', false);
  }

  return (
    <>
      <Columns minWidth={180}>
        <SelectField form={form} name="type" label={text.kind} options={kinds} onChanged={clearHidden} />
        <DateField form={form} name="effectiveDate" label={effectiveDateLabel} />
      </Columns>
      {effectiveDate <= today && <Notice tone="warning">{text.backdated}</Notice>}
      <ChangeFields form={form} employee={employee} />
    </>
  );
}

export function HireFields({ form, employee }: MovementFieldsProps) {
  return (
    <>
      <Text color="muted">{text.hireHint}</Text>
      <DateField form={form} name="effectiveDate" label={employeeLabels.joinDate} />
      <ChangeFields form={form} employee={employee} />
    </>
  );
}

export function TerminationFields({ form, employee }: MovementFieldsProps) {
  const hasTerm = employee.workerType !== 'permanent' || employee.probationEnd !== null;
  const { today } = useCompany();
  const reportsField = useReportsField(employee.id);
  const hasLeft = useWatch({ control: form.control, name: 'effectiveDate' }) < today;
  return (
    <>
      <DateField form={form} name="effectiveDate" label={employeeLabels.endDate} />
      <SelectField
        form={form}
        name="leavingReason"
        label={employeeLabels.leavingReason}
        hint={text.reasonHint}
        options={reasons.filter(({ value }) => hasTerm || value !== 'contractEnd')}
      />
      {reportsField && <PersonField form={form} {...reportsField} />}
      <Notice tone={hasLeft ? 'warning' : 'info'}>{hasLeft ? text.leftEffect : text.leavingEffect}</Notice>
    </>
  );
}
