import { loanEntryLabels, loanLabels as labels } from '@cloud-hr/contract/loans';
import { addPeriods, periodOf } from '@cloud-hr/rules/time';
import { api, useCompany, useOperationForm, useRead } from '#data';
import { peopleText, PersonField } from '#features/people';
import { Columns, commonText, DateField, FormDialog, MoneyField, MonthField, TextField, useSuggestion } from '#ui';
import { LoanPlan } from './LoanPlan';
import { text } from './text';

export function NewLoanDialog({ onClose }: { onClose(): void }) {
  const { today } = useCompany();
  const period = periodOf(today);
  const form = useOperationForm(api.loans.create, {
    values: { grantedOn: today, firstPeriod: period },
    done: commonText.saved,
    onDone: onClose,
  });
  // Late in a month its pay is already locked, so the first instalment comes from the next.
  const locked = useRead(api.payroll.listRuns, { period, kind: 'regular', scope: 'all', status: 'locked' });
  useSuggestion(form, 'firstPeriod', addPeriods(period, locked.data?.total ? 1 : 0));
  const { principal, repaidBefore, ...terms } = form.watch();
  return (
    <FormDialog form={form} title={text.add} onClose={onClose}>
      <PersonField form={form} name="employeeId" label={peopleText.employee} />
      <TextField form={form} name="purpose" label={labels.purpose} />
      <Columns minWidth={160}>
        <MoneyField form={form} name="principal" label={labels.principal} />
        <MoneyField form={form} name="installment" label={labels.installment} />
      </Columns>
      <MonthField form={form} name="firstPeriod" label={labels.firstPeriod} />
      <LoanPlan {...terms} remaining={principal - (repaidBefore ?? 0)} />
      <DateField form={form} name="grantedOn" label={labels.grantedOn} />
      <MoneyField
        form={form}
        name="repaidBefore"
        label={loanEntryLabels.repaidBefore}
        hint={text.repaidBeforeHint}
        optional
      />
    </FormDialog>
  );
}
