import { crossesMidnight, type Shift } from '@cloud-hr/rules/calendar';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { Columns, NumberField, TextField, TimeField, type Form } from '#ui';
import { text as calendarText } from '../text';
import { text } from './text';

/** The fields of the shift at a path in a form. */
export function ShiftFields<Values extends FieldValues>({
  form,
  name,
}: {
  form: Form<Values>;
  name: FieldPath<Values>;
}) {
  const shift: Shift = useWatch({ control: form.control, name });
  const at = (part: keyof Shift) => ({ form, name: `${name}.${part}` as FieldPath<Values> });
  const endsNextDay = shift.start && shift.end && crossesMidnight(shift);
  return (
    <>
      <TextField {...at('name')} kind="name" label={text.shiftName} />
      <Columns minWidth={130} gap={3}>
        <TimeField {...at('start')} label={text.start} />
        <TimeField {...at('end')} label={text.end} hint={endsNextDay ? calendarText.nextDay : undefined} />
        <NumberField {...at('breakMinutes')} label={text.breakMinutes} />
        <NumberField {...at('lateToleranceMinutes')} label={text.tolerance} />
      </Columns>
    </>
  );
}
