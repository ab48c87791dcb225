import { slipFormNames, type TaxSlip } from '@cloud-hr/contract/tax';
import { api, useOperationForm } from '#data';
import { commonText, FormDialog, Notice, Text, TextField } from '#ui';
import { text } from './text';

export function CancelSlipDialog({ slip, name, onClose }: { slip: TaxSlip; name: string; onClose(): void }) {
  const form = useOperationForm(api.tax.cancelSlip, { values: { id: slip.id }, done: text.cancelled, onDone: onClose });
  return (
    <FormDialog danger form={form} title={text.cancelTitle} submitLabel={text.issueCancellation} onClose={onClose}>
      <Text strong>{`${name} · ${slipFormNames[slip.form]} ${slip.year}`}</Text>
      <TextField form={form} name="reason" label={commonText.reason} hint={text.reasonHint} />
      <Notice tone="warning">{text.cancelEffect}</Notice>
    </FormDialog>
  );
}
