import type { FieldValues } from 'react-hook-form';
import { Columns, DateField, type Form } from '#ui';
import { text } from './text';

type Dates = { from: string; to: string };

/** The end follows the start, so a single day takes one choice. */
export function DateRangeFields<Values extends FieldValues & Dates>({
  form: whole,
  onChanged,
}: {
  form: Form<Values>;
  onChanged?(): void;
}) {
  // A form's type is invariant in its values, though only these two are touched.
  const form = whole as unknown as Form<Dates>;

  function followStart() {
    const { from, to } = form.getValues();
    if (from && (!to || to < from)) form.setValue('to', from, { shouldValidate: form.formState.isSubmitted });
    onChanged?.();
  }

  return (
    <Columns minWidth={140} gap={3}>
      <DateField form={form} name="from" label={text.from} onChanged={followStart} />
      <DateField form={form} name="to" label={text.to} onChanged={onChanged} />
    </Columns>
  );
}
