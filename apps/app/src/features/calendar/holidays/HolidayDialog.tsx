import { holidayLabels, type Holiday } from '@cloud-hr/contract/calendar';
import { holidayKindLabels } from '@cloud-hr/rules/calendar';
import { religionLabels } from '@cloud-hr/rules/worker';
import { api, useOperationForm, useRead } from '#data';
import {
  CheckboxGroupField,
  commonText,
  DateField,
  FormDialog,
  optionsFrom,
  SelectField,
  TextField,
  useSay,
} from '#ui';
import { text } from './text';

export function HolidayDialog({ holiday, onClose }: { holiday?: Holiday; onClose(): void }) {
  const say = useSay();
  const places = useRead(api.companies.listLocations, {}).data;
  const stillExists = (locationId: string) => places?.some(({ id }) => id === locationId) ?? true;
  const form = useOperationForm(holiday ? api.calendar.updateHoliday : api.calendar.createHoliday, {
    values: holiday && {
      ...holiday,
      name: say(holiday.name),
      thrFor: [...holiday.thrFor],
      locationIds: holiday.locationIds.filter(stillExists),
    },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={holiday ? text.edit : text.add} onClose={onClose}>
      <TextField form={form} name="name" label={holidayLabels.name} autoFocus={!holiday} />
      <DateField form={form} name="date" label={holidayLabels.date} />
      <SelectField
        form={form}
        name="kind"
        label={holidayLabels.kind}
        hint={text.kindHint}
        options={optionsFrom(holidayKindLabels)}
      />
      {places && places.length > 1 && (
        <CheckboxGroupField
          form={form}
          name="locationIds"
          label={holidayLabels.locations}
          hint={text.locationsHint}
          options={places.map(({ id, name }) => ({ value: id, label: name }))}
          optional
        />
      )}
      {form.watch('kind') === 'national' && (
        <CheckboxGroupField
          form={form}
          name="thrFor"
          label={holidayLabels.thrFor}
          hint={text.thrHint}
          options={optionsFrom(religionLabels)}
          optional
        />
      )}
    </FormDialog>
  );
}
