import { settingsLabels as labels } from '@cloud-hr/contract/compensation';
import { attendanceWindowOf, prorationMethodLabels } from '@cloud-hr/rules/compensation';
import { periodOf, yearOf } from '@cloud-hr/rules/time';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { api, useCompany, useOperationForm, useRead, type FormValues } from '#data';
import {
  Button,
  Card,
  CheckboxField,
  ChoiceField,
  Columns,
  commonText,
  fieldOf,
  type Form,
  FormFailure,
  IconButton,
  type Loadable,
  Loaded,
  MonthSelectField,
  NumberField,
  optionsFrom,
  Row,
  Select,
  Stack,
  useSavedValues,
} from '#ui';
import { text } from './text';

type Settings = FormValues<typeof api.compensation.saveSettings>;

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

function UangPisahCard({ form }: { form: Form<Settings> }) {
  const steps = useFieldArray({ control: form.control, name: 'uangPisah' });
  function addStep() {
    const last = form.getValues('uangPisah').at(-1);
    steps.append({ fromYears: (last?.fromYears ?? 0) + 3, months: (last?.months ?? 0) + 1 });
  }
  return (
    <Card title={labels.uangPisah} subtitle={text.uangPisahHint}>
      {steps.fields.map(({ id }, n) => (
        <Row key={id} gap={3} align="flex-end">
          <Stack grow>
            <NumberField form={form} name={`uangPisah.${n}.fromYears`} label={text.fromYears} />
          </Stack>
          <Stack grow>
            <NumberField form={form} name={`uangPisah.${n}.months`} label={text.months} />
          </Stack>
          <IconButton icon={X} label={text.removeStep(n + 1)} onPress={() => steps.remove(n)} />
        </Row>
      ))}
      <Row>
        <Button icon={Plus} label={text.addStep} onPress={addStep} />
      </Row>
    </Card>
  );
}

function SettingsForm({ form }: { form: Form<Settings> }) {
  const { today } = useCompany();
  const [cutOffDay, dtpFrom] = form.watch(['cutOffDay', 'dtpFrom']);
  const period = periodOf(today);
  const months = { form, first: `${yearOf(today) - 1}-01`, last: `${yearOf(today) + 1}-12` };
  return (
    <Columns minWidth={420}>
      <Card title={text.month} gap={4}>
        <Columns>
          <DayField
            form={form}
            name="cutOffDay"
            label={labels.cutOffDay}
            hint={text.window(period, attendanceWindowOf({ cutOffDay }, period))}
          />
          <DayField form={form} name="payDay" label={labels.payDay} hint={text.payDayHint} />
        </Columns>
        <ChoiceField
          form={form}
          name="prorationMethod"
          label={labels.prorationMethod}
          hint={text.prorationHint}
          options={optionsFrom(prorationMethodLabels)}
        />
        <CheckboxField form={form} name="capsOvertime" label={labels.capsOvertime} hint={text.capsOvertimeHint} />
      </Card>
      <Stack>
        <Card title={text.dtp} subtitle={text.dtpHint}>
          <Columns>
            <MonthSelectField
              {...months}
              name="dtpFrom"
              label={labels.dtpFrom}
              blank={text.noDtp}
              onChanged={(from) => from ?? form.setValue('dtpTo', null)}
            />
            {dtpFrom !== null && <MonthSelectField {...months} name="dtpTo" label={labels.dtpTo} blank={text.noEnd} />}
          </Columns>
          <Row>
            <Button variant="plain" label={text.seeDtpTable} href="/settings/legal-tables/dtpLimits" />
          </Row>
        </Card>
        <UangPisahCard form={form} />
      </Stack>
    </Columns>
  );
}

/** The screen holds the form, so that Save can stand beside its title. */
export function usePayrollSettings() {
  const saved = useRead(api.compensation.getSettings, {});
  const form = useOperationForm(api.compensation.saveSettings, { values: saved.data, done: commonText.saved });
  useSavedValues(form, saved.data);
  // The form takes the settings in a moment after they have loaded.
  return { ...saved, data: saved.data && form.watch('revision') !== undefined ? form : undefined };
}

export function PayrollSettings({ settings }: { settings: Loadable<Form<Settings>> }) {
  return (
    <Loaded query={settings}>
      {(form) => (
        <>
          <FormFailure form={form} />
          <SettingsForm form={form} />
        </>
      )}
    </Loaded>
  );
}
