import { settingsLabels as labels } from '@cloud-hr/contract/compensation';
import { prorationMethodLabels } from '@cloud-hr/rules/compensation';
import type { Wording } from '@cloud-hr/rules/text';
import { periodOf, yearOf } from '@cloud-hr/rules/time';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ComponentType } from 'react';
import { useFieldArray } from 'react-hook-form';
import { api, useCompany, useOperationForm, type FormValues } from '#data';
import {
  Button,
  CheckboxField,
  ChoiceField,
  Columns,
  commonText,
  fieldOf,
  FormDialog,
  IconButton,
  MonthSelectField,
  NumberField,
  optionsFrom,
  Row,
  Select,
  space,
  Stack,
  Text,
  type Form,
} from '#ui';
import { text } from './text';

type Settings = FormValues<typeof api.compensation.saveSettings>;

interface FieldGroup {
  form: Form<Settings>;
}

export interface SettingsPart {
  title: Wording;
  hint?: Wording;
  settings: Settings;
  Fields: ComponentType<FieldGroup>;
}

const days = Array.from({ length: 30 }, (_, n) => ({ value: String(n + 1), label: text.day(n + 1) }));

const DayField = fieldOf<number, object>(({ value, onChange, ...input }) => (
  <Select
    {...input}
    options={days}
    blank={text.lastDay}
    value={value?.toString()}
    onChange={(day) => onChange(day ? Number(day) : null)}
  />
));

export function CycleFields({ form }: FieldGroup) {
  const period = periodOf(useCompany().today);
  return (
    <>
      <DayField
        form={form}
        name="cutOffDay"
        label={labels.cutOffDay}
        hint={text.window(period, form.watch('cutOffDay'))}
      />
      <DayField form={form} name="payDay" label={labels.payDay} hint={text.payDayHint} />
      <ChoiceField
        form={form}
        name="prorationMethod"
        label={labels.prorationMethod}
        hint={text.prorationHint}
        options={optionsFrom(prorationMethodLabels)}
      />
      <CheckboxField form={form} name="capsOvertime" label={labels.capsOvertime} hint={text.capsOvertimeHint} />
    </>
  );
}

export function DtpFields({ form }: FieldGroup) {
  const year = yearOf(useCompany().today);
  const months = { form, first: `${year - 1}-01`, last: `${year + 1}-12` };
  return (
    <Columns>
      <MonthSelectField
        {...months}
        name="dtpFrom"
        label={labels.dtpFrom}
        blank={text.noDtp}
        onChanged={(from) => from ?? form.setValue('dtpTo', null)}
      />
      {form.watch('dtpFrom') !== null && (
        <MonthSelectField {...months} name="dtpTo" label={labels.dtpTo} blank={text.noEnd} />
      )}
    </Columns>
  );
}

export function UangPisahFields({ form }: FieldGroup) {
  const steps = useFieldArray({ control: form.control, name: 'uangPisah' });
  function addStep() {
    const last = form.getValues('uangPisah').at(-1);
    steps.append({ fromYears: (last?.fromYears ?? 0) + 3, months: (last?.months ?? 0) + 1 });
  }
  return (
    <>
      {steps.fields.map(({ id }, n) => (
        <Row key={id} gap={3} align="flex-start">
          <Stack grow>
            <NumberField form={form} name={`uangPisah.${n}.fromYears`} label={text.fromYears} />
          </Stack>
          <Stack grow>
            <NumberField form={form} name={`uangPisah.${n}.months`} label={text.months} />
          </Stack>
          <Stack style={{ marginTop: space(5.5) }}>
            <IconButton icon={X} label={text.removeStep(n + 1)} onPress={() => steps.remove(n)} />
          </Stack>
        </Row>
      ))}
      <Row>
        <Button icon={Plus} label={text.addStep} onPress={addStep} />
      </Row>
    </>
  );
}

/** Edits one part, and saves the settings whole. */
export function SettingsDialog({ title, hint, settings, Fields, onClose }: SettingsPart & { onClose(): void }) {
  const form = useOperationForm(api.compensation.saveSettings, {
    values: settings,
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      {hint !== undefined && <Text color="muted">{hint}</Text>}
      <Fields form={form} />
    </FormDialog>
  );
}
