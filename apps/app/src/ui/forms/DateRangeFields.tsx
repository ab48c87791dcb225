import type { Wording } from '@cloud-hr/rules/text';
import { DAWN } from '@cloud-hr/rules/time';
import { type FieldValues, useWatch } from 'react-hook-form';
import { Columns } from '../layout/Stack';
import { commonText } from '../text';
import { DateField } from './fields';
import type { Form } from './Form';

type Dates = { from: string; to: string };

interface DateRangeFieldsProps<Values extends FieldValues> {
  form: Form<Values>;
  labels?: Record<keyof Dates, Wording>;
  onChanged?(): void;
}

/** The end follows the start, so a single day takes one choice. */
export function DateRangeFields<Values extends FieldValues & Dates>({
  form: whole,
  labels = commonText,
  onChanged,
}: DateRangeFieldsProps<Values>) {
  // A form's type is invariant in its values, though only these two are touched.
  const form = whole as unknown as Form<Dates>;
  const [formerFrom, to] = useWatch({ control: form.control, name: ['from', 'to'] });

  function followStart() {
    const from = form.getValues('from');
    // Moving a single day earlier must not stretch it into a range.
    if (from >= DAWN && (!to || to < from || to === formerFrom))
      form.setValue('to', from, { shouldValidate: form.formState.isSubmitted });
    onChanged?.();
  }

  return (
    <Columns minWidth={140} gap={3}>
      <DateField form={form} name="from" label={labels.from} onChanged={followStart} />
      <DateField form={form} name="to" label={labels.to} onChanged={onChanged} />
    </Columns>
  );
}
