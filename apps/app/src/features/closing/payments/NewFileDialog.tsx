import { paymentFormatLabels, type MonthPayments } from '@cloud-hr/contract/closing';
import { later } from '@cloud-hr/rules/time';
import { api, useCompany, useOperationForm } from '#data';
import { CheckboxField, commonText, DateField, FormDialog, Notice, optionsFrom, SelectField, TextField } from '#ui';
import { text } from './text';

export function NewFileDialog({ payments: { runs, lastUsed }, onClose }: { payments: MonthPayments; onClose(): void }) {
  const { today } = useCompany();
  const unpaid = runs.filter((run) => run.unpaid > 0);
  const dateFor = (runId: unknown) => later(today, runs.find(({ id }) => id === runId)?.payDate ?? today);
  const accountFor = (chosen: unknown) => lastUsed.find(({ format }) => format === chosen)?.debitAccount ?? null;
  const form = useOperationForm(api.closing.createPaymentFiles, {
    values: { ...lastUsed[0], runId: unpaid[0]?.id, transferDate: dateFor(unpaid[0]?.id), ownBankOnly: false },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.make} submitLabel={text.makeAction} onClose={onClose}>
      <SelectField
        form={form}
        name="runId"
        label={text.run}
        options={unpaid.map((run) => ({ value: run.id, label: run.name, detail: commonText.people(run.unpaid) }))}
        onChanged={(runId) => form.setValue('transferDate', dateFor(runId))}
      />
      <SelectField
        form={form}
        name="format"
        label={text.format}
        options={optionsFrom(paymentFormatLabels)}
        onChanged={(format) => form.setValue('debitAccount', accountFor(format))}
      />
      {form.watch('format') !== 'sheet' && (
        <>
          <TextField form={form} name="debitAccount" label={text.debitAccount} kind="digits" />
          <CheckboxField form={form} name="ownBankOnly" label={text.ownBankOnly} hint={text.ownBankHint} />
        </>
      )}
      <DateField form={form} name="transferDate" label={text.transferDate} />
      <Notice>{text.onceOnly}</Notice>
    </FormDialog>
  );
}
