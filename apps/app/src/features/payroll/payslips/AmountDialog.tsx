import type { InputColumn, Payslip, PayslipLine } from '@cloud-hr/contract/payroll';
import { slipSectionLabels } from '@cloud-hr/rules/payslip';
import { joinWordings } from '@cloud-hr/rules/text';
import { api, useOperationForm } from '#data';
import { commonText, FormDialog, MoneyField, SelectField, TextField } from '#ui';
import { text } from './text';

interface AmountDialogProps {
  slip: Payslip;
  line?: PayslipLine;
  columns: InputColumn[];
  onClose(): void;
}

export function AmountDialog({ slip, line, columns, onClose }: AmountDialogProps) {
  const { runId, employeeId } = slip;
  const form = useOperationForm(api.payroll.setInputs, {
    values: { id: runId, inputs: [{ employeeId, componentId: line?.componentId, amount: line?.amount ?? null }] },
    done: commonText.saved,
    onDone: onClose,
  });
  const options = columns.map(({ id, name, kind }) => ({
    value: id,
    label: joinWordings([name, slipSectionLabels[kind]]),
  }));
  return (
    <FormDialog form={form} title={line?.name ?? text.enterAmount} onClose={onClose}>
      {!line && <SelectField form={form} name="inputs.0.componentId" label={commonText.component} options={options} />}
      <MoneyField
        form={form}
        name="inputs.0.amount"
        label={commonText.amount}
        hint={slip.kind === 'correction' ? text.correctionHint : text.amountHint}
        signed
      />
      <TextField form={form} name="inputs.0.note" label={text.note} optional />
    </FormDialog>
  );
}
