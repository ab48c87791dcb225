import type { Payment } from '@cloud-hr/contract/closing';
import { api, useOperationForm } from '#data';
import { commonText, FormDialog, Notice, TextField } from '#ui';
import { text } from './text';

/** For one payment, or without one for the whole file. */
export function WithdrawDialog({ id, payment, onClose }: { id: string; payment?: Payment; onClose(): void }) {
  const form = useOperationForm(api.closing.withdrawPayments, {
    values: { id, paymentId: payment?.id },
    done: commonText.saved,
    onDone: onClose,
  });
  const label = payment ? text.withdrawOne : text.withdrawFile;
  return (
    <FormDialog danger form={form} title={payment?.name ?? label} submitLabel={label} onClose={onClose}>
      <Notice tone="warning">{text.withdrawWarning}</Notice>
      <TextField form={form} name="reason" label={commonText.reason} />
    </FormDialog>
  );
}
