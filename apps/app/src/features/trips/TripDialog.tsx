import { api } from '#data';
import { RequestDialog, useRequestForm, type RequestDialogProps } from '#features/requests';
import { DateRangeFields, MoneyField, TextField } from '#ui';
import { text } from './text';

export function TripDialog(dialog: RequestDialogProps) {
  const form = useRequestForm(api.trips.request, dialog);
  return (
    <RequestDialog form={form} subject="trip">
      <TextField form={form} name="destination" label={text.destination} kind="name" />
      <DateRangeFields form={form} />
      <TextField form={form} name="purpose" label={text.purpose} kind="multiline" />
      <MoneyField form={form} name="advance" label={text.advance} hint={text.advanceHint} optional />
    </RequestDialog>
  );
}
