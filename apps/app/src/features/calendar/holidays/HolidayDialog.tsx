import { holidayLabels, type Holiday } from '@cloud-hr/contract/calendar';
import { holidayKindLabels } from '@cloud-hr/rules/calendar';
import { religionLabels } from '@cloud-hr/rules/worker';
import { api, useOperationForm, useRead } from '#data';
import {
  CheckboxGroupField,
  commonText,
  DateField,
  FormDialog,
  Notice,
  optionsFrom,
  SelectField,
  TextField,
  useSay,
  useSeries,
  type RecordSeries,
} from '#ui';
import { text } from './text';

type Last = Pick<Holiday, 'kind'> & { name: string };

function OneHoliday({ holiday, series }: { holiday?: Holiday; series: RecordSeries<Last> }) {
  const say = useSay();
  const places = useRead(api.companies.listLocations, {}).data;
  const stillExists = (locationId: string) => places?.some(({ id }) => id === locationId) ?? true;
  const form = useOperationForm(holiday ? api.calendar.updateHoliday : api.calendar.createHoliday, {
    values: holiday
      ? {
          ...holiday,
          name: say(holiday.name),
          thrFor: [...holiday.thrFor],
          locationIds: holiday.locationIds.filter(stillExists),
        }
      : { kind: series.kept?.kind },
    done: commonText.saved,
    onDone: (_, saved) => series.onSaved(saved),
  });
  const dialog = series.dialogFor(form);
  return (
    <FormDialog {...dialog} title={holiday ? text.edit : text.add} otherAction={!holiday && dialog.otherAction}>
      {series.kept && <Notice tone="success">{text.lastAdded(series.kept.name)}</Notice>}
      <TextField form={form} name="name" label={holidayLabels.name} />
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

/** A new year's decree has some twenty holidays, so they can be entered one after another. */
export function HolidayDialog({ holiday, onClose }: { holiday?: Holiday; onClose(): void }) {
  const series = useSeries<Last>(onClose);
  return <OneHoliday key={series.round} holiday={holiday} series={series} />;
}
