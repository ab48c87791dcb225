import type { FieldValues } from 'react-hook-form';
import { Columns, commonText, DateField, NumberField, TextField, TimeField, type Form } from '#ui';
import { text } from './text';

type Hours = { date: string; start: string; end: string; breakMinutes?: number | null; reason: string };

export function HoursFields<Values extends FieldValues & Hours>({ form: whole }: { form: Form<Values> }) {
  // A form's type is invariant in its values, though only these are touched.
  const form = whole as unknown as Form<Hours>;
  const [start, end] = form.watch(['start', 'end']);
  return (
    <>
      <DateField form={form} name="date" label={commonText.date} />
      <Columns minWidth={90} gap={2}>
        <TimeField form={form} name="start" label={text.start} />
        <TimeField
          form={form}
          name="end"
          label={text.end}
          hint={end?.length === start?.length && end < start ? text.nextDay : undefined}
        />
        <NumberField form={form} name="breakMinutes" label={text.break} />
      </Columns>
      <TextField form={form} name="reason" label={commonText.reason} />
    </>
  );
}
