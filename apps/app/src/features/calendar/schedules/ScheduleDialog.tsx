import { scheduleLabels, type Schedule } from '@cloud-hr/contract/calendar';
import { defaultSchedule, LEGAL_WEEK, weeklyMinutes } from '@cloud-hr/rules/calendar';
import { abbreviated, formatDuration, weekdayName } from '@cloud-hr/rules/time';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useFieldArray } from 'react-hook-form';
import { useCompany, useOperationForm } from '#data';
import {
  Button,
  CheckboxField,
  ChoiceField,
  Columns,
  commonText,
  DateField,
  Divider,
  FormDialog,
  Notice,
  NumberField,
  optionsFrom,
  Row,
  Stack,
  Text,
  TextField,
  type Form,
} from '#ui';
import { DaysField } from './DaysField';
import { createFromDraft, cycleOf, daysOf, toDraft, updateFromDraft, type ScheduleDraft } from './scheduleDraft';
import { ShiftFields } from './ShiftFields';
import { text } from './text';

type Part = { form: Form<ScheduleDraft> };

const blankShift = { name: '', start: '', end: '', breakMinutes: 60, lateToleranceMinutes: 0, days: [] };
const weekLengths = [5, 6].map((days) => ({ value: days, label: String(days) }));

function RotationFields({ form }: Part) {
  return (
    <Columns>
      <NumberField form={form} name="cycleDays" label={text.length} />
      <DateField form={form} name="anchor" label={scheduleLabels.anchor} hint={text.anchorHint} />
      <ChoiceField
        form={form}
        name="daysPerWeek"
        label={scheduleLabels.daysPerWeek}
        hint={text.daysPerWeekHint}
        options={weekLengths}
      />
    </Columns>
  );
}

function Shifts({ form }: Part) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'shifts' });
  const draft = form.watch();
  const days = daysOf(draft).map((day) => ({
    value: day,
    label: draft.pattern === 'week' ? abbreviated(weekdayName(day + 1)) : String(day + 1),
  }));

  function takeDaysFromOthers(taker: number) {
    const shifts = form.getValues('shifts');
    const taken = shifts[taker]?.days ?? [];
    for (const [place, shift] of shifts.entries())
      if (place !== taker)
        form.setValue(
          `shifts.${place}.days`,
          shift.days.filter((day) => !taken.includes(day)),
        );
  }

  return (
    <>
      {fields.map(({ id }, place) => (
        <Stack key={id} gap={3}>
          <Divider />
          <ShiftFields form={form} name={`shifts.${place}`} />
          <DaysField
            form={form}
            name={`shifts.${place}.days`}
            label={text.days}
            options={days}
            onChanged={() => takeDaysFromOthers(place)}
          />
          {fields.length > 1 && (
            <Row justify="flex-end">
              <Button variant="plain" danger icon={Trash2} label={text.removeShift} onPress={() => remove(place)} />
            </Row>
          )}
        </Stack>
      ))}
      <Row>
        <Button icon={Plus} label={text.addShift} onPress={() => append(blankShift)} />
      </Row>
    </>
  );
}

function WeeklyHours({ form }: Part) {
  const cycle = cycleOf(form.watch());
  const minutes = cycle.every((shift) => !shift || (shift.start && shift.end)) ? weeklyMinutes(cycle) : 0;
  return (
    <>
      {minutes > 0 && <Text color="muted">{text.total(formatDuration(minutes))}</Text>}
      {minutes > LEGAL_WEEK && <Notice tone="warning">{text.overLegalWeek}</Notice>}
    </>
  );
}

interface ScheduleDialogProps {
  schedule?: Schedule;
  /** What a new one starts from. */
  model?: Schedule;
  onClose(): void;
}

export function ScheduleDialog({ schedule, model, onClose }: ScheduleDialogProps) {
  const form = useOperationForm(schedule ? updateFromDraft : createFromDraft, {
    values: { ...toDraft(schedule ?? model ?? defaultSchedule, useCompany().today), name: schedule?.name },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog wide form={form} title={schedule ? text.edit : text.add} onClose={onClose}>
      <Columns minWidth={300}>
        <TextField form={form} name="name" label={scheduleLabels.name} />
        <ChoiceField form={form} name="pattern" label={text.pattern} options={optionsFrom(text.patterns)} />
      </Columns>
      {form.watch('pattern') === 'rotation' && <RotationFields form={form} />}
      <Shifts form={form} />
      <WeeklyHours form={form} />
      <Divider />
      <CheckboxField
        form={form}
        name="worksOnHolidays"
        label={scheduleLabels.worksOnHolidays}
        hint={text.worksOnHolidaysHint}
      />
      {schedule?.isAssigned && <DateField form={form} name="from" label={scheduleLabels.from} hint={text.fromHint} />}
    </FormDialog>
  );
}
