import { loanEntryLabels, loanLabels as labels, type LoanDetail } from '@cloud-hr/contract/loans';
import { addPeriods, periodOf } from '@cloud-hr/rules/time';
import { api, useCompany, useOperationForm } from '#data';
import {
  ChoiceField,
  commonText,
  DateField,
  FormDialog,
  MoneyField,
  MonthField,
  MonthSelectField,
  TextField,
} from '#ui';
import { LoanPlan } from './LoanPlan';
import { text } from './text';

interface LoanDialogProps {
  loan: LoanDetail;
  onClose(): void;
}

export function RescheduleDialog({ loan, onClose }: LoanDialogProps) {
  const {
    id,
    revision,
    purpose,
    installment,
    firstPeriod,
    schedule: [next],
  } = loan;
  const form = useOperationForm(api.loans.update, {
    values: { id, revision, purpose, installment, firstPeriod },
    done: commonText.saved,
    onDone: onClose,
  });
  const terms = form.watch();
  // Only the server knows whether a month before the present start is still open.
  const resumesIn =
    next && terms.firstPeriod >= firstPeriod && (terms.firstPeriod > next.period ? terms.firstPeriod : next.period);
  return (
    <FormDialog form={form} title={text.reschedule} onClose={onClose}>
      <TextField form={form} name="purpose" label={labels.purpose} />
      <MoneyField form={form} name="installment" label={labels.installment} />
      <MonthField form={form} name="firstPeriod" label={labels.firstPeriod} />
      {resumesIn && <LoanPlan {...loan} installment={terms.installment} firstPeriod={resumesIn} />}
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

  function followStart() {
    const { from, to } = form.getValues();
    if (to && to < from) form.setValue('to', from);
  }

  const months = { form, first: current, last: addPeriods(current, 24) };
  return (
    <FormDialog form={form} title={text.pause} onClose={onClose}>
      <MonthSelectField {...months} name="from" label={labels.pausedFrom} onChanged={followStart} />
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
