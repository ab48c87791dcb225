import { loanEntryLabels, loanLabels as labels, type LoanDetail } from '@cloud-hr/contract/loans';
import { loanSchedule, MAX_LOAN_MONTHS } from '@cloud-hr/rules/compensation';
import { addPeriods, periodOf } from '@cloud-hr/rules/time';
import { api, useCompany, useOperationForm, type FormValues } from '#data';
import { peopleText, PersonField } from '#features/people';
import {
  ChoiceField,
  Columns,
  commonText,
  DateField,
  FormDialog,
  MoneyField,
  MonthField,
  MonthSelectField,
  Notice,
  TextField,
} from '#ui';
import { text } from './text';

export interface LoanDialogProps {
  loan: LoanDetail;
  onClose(): void;
}

function Plan({ principal, repaidBefore, installment, firstPeriod }: FormValues<typeof api.loans.create>) {
  const remaining = principal - (repaidBefore ?? 0);
  if (!(installment > 0 && remaining <= installment * MAX_LOAN_MONTHS)) return null;
  const terms = { remaining, installment, firstPeriod, pausedFrom: null, pausedTo: null, lastPeriod: null };
  const planned = loanSchedule(terms, firstPeriod);
  const last = planned.at(-1);
  return last && <Notice>{text.plan(planned.length, last)}</Notice>;
}

export function NewLoanDialog({ onClose }: { onClose(): void }) {
  const { today } = useCompany();
  const form = useOperationForm(api.loans.create, {
    values: { grantedOn: today, firstPeriod: periodOf(today) },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.add} onClose={onClose}>
      <PersonField form={form} name="employeeId" label={peopleText.employee} />
      <TextField form={form} name="purpose" label={labels.purpose} />
      <Columns minWidth={160}>
        <MoneyField form={form} name="principal" label={labels.principal} />
        <MoneyField form={form} name="installment" label={labels.installment} />
      </Columns>
      <MonthField form={form} name="firstPeriod" label={labels.firstPeriod} />
      <Plan {...form.watch()} />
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

export function RescheduleDialog({
  loan: { id, revision, purpose, installment, firstPeriod },
  onClose,
}: LoanDialogProps) {
  const form = useOperationForm(api.loans.update, {
    values: { id, revision, purpose, installment, firstPeriod },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.reschedule} onClose={onClose}>
      <TextField form={form} name="purpose" label={labels.purpose} />
      <MoneyField form={form} name="installment" label={labels.installment} />
      <MonthField form={form} name="firstPeriod" label={labels.firstPeriod} />
    </FormDialog>
  );
}

export function PauseDialog({ loan, onClose }: LoanDialogProps) {
  const current = periodOf(useCompany().today);
  const next = loan.schedule[0]?.period ?? current;
  const form = useOperationForm(api.loans.pause, {
    values: { id: loan.id, from: next, to: next },
    done: commonText.saved,
    onDone: onClose,
  });
  const months = { form, first: current, last: addPeriods(current, 24) };
  return (
    <FormDialog form={form} title={text.pause} onClose={onClose}>
      <MonthSelectField {...months} name="from" label={labels.pausedFrom} />
      <MonthSelectField {...months} name="to" label={labels.pausedTo} blank={text.untilResumed} />
    </FormDialog>
  );
}

const repaymentKinds = (['repayment', 'writeOff'] as const).map((value) => ({ value, label: loanEntryLabels[value] }));

export function RepayDialog({ loan: { id, revision, remaining }, onClose }: LoanDialogProps) {
  const form = useOperationForm(api.loans.repay, {
    values: { id, revision, kind: 'repayment', amount: remaining, date: useCompany().today },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.repay} onClose={onClose}>
      <ChoiceField
        form={form}
        name="kind"
        label={text.kind}
        options={repaymentKinds}
        hint={form.watch('kind') === 'writeOff' ? text.writeOffHint : undefined}
      />
      <MoneyField form={form} name="amount" label={commonText.amount} hint={text.leaves(remaining)} />
      <DateField form={form} name="date" label={commonText.date} />
      <TextField form={form} name="note" label={commonText.note} hint={text.noteHint} optional />
    </FormDialog>
  );
}
