import { leaveTypeLabels as labels, onlyForLabels, type LeaveType } from '@cloud-hr/contract/leave';
import { dayCountingLabels, firstYearRuleLabels, leavePayLabels, quotaKindLabels } from '@cloud-hr/rules/leave';
import { monthName } from '@cloud-hr/rules/time';
import { api, useOperationForm, type FormValues } from '#data';
import {
  Checkbox,
  CheckboxField,
  ChoiceField,
  Columns,
  commonText,
  DateField,
  fieldOf,
  FormDialog,
  Notice,
  NumberField,
  optionsFrom,
  Select,
  SelectField,
  Stack,
  TextField,
  useSay,
  type Form,
} from '#ui';
import { text } from './text';

type TypeForm = { form: Form<FormValues<typeof api.leave.createType | typeof api.leave.updateType>> };

const months = Array.from({ length: 12 }, (_, n) => ({ value: String(n + 1), label: monthName(n + 1) }));

const MonthNameField = fieldOf<number, object>(({ value, onChange, ...input }) => (
  <Select {...input} options={months} value={String(value)} onChange={(month) => onChange(Number(month))} />
));

function YearlyFields({ form }: TypeForm) {
  const carriesOver = Boolean(form.watch('quota.carryOver'));
  const setCarryOver = (isOn: boolean) =>
    form.setValue('quota.carryOver', isOn ? { maxDays: 6, usableThroughMonth: 6 } : null, { shouldDirty: true });
  return (
    <>
      <NumberField form={form} name="quota.days" label={text.daysAYear} hint={text.quotaHint} />
      <SelectField
        form={form}
        name="quota.firstYear"
        label={text.firstYear}
        options={optionsFrom(firstYearRuleLabels)}
      />
      <Checkbox label={text.carriesOver} value={carriesOver} onChange={setCarryOver} />
      {carriesOver && (
        <Columns minWidth={140}>
          <NumberField form={form} name="quota.carryOver.maxDays" label={text.maxCarried} />
          <MonthNameField form={form} name="quota.carryOver.usableThroughMonth" label={text.usableThrough} />
        </Columns>
      )}
    </>
  );
}

function LongServiceFields({ form }: TypeForm) {
  return (
    <Columns minWidth={150}>
      <NumberField form={form} name="quota.days" label={text.days} />
      <NumberField form={form} name="quota.everyYears" label={text.everyYears} />
      <DateField form={form} name="quota.inForceFrom" label={text.inForceFrom} />
    </Columns>
  );
}

function EventFields({ form }: TypeForm) {
  return (
    <Columns minWidth={150}>
      <NumberField form={form} name="quota.entitled" label={text.entitled} />
      <NumberField form={form} name="quota.longest" label={text.longest} hint={text.longestHint} />
      <SelectField form={form} name="quota.unit" label={text.measuredIn} options={optionsFrom(text.units)} />
    </Columns>
  );
}

/** `annualId` is the company's statutory annual leave, of which there is one at most. */
export function LeaveTypeDialog({ type, annualId, onClose }: { type?: LeaveType; annualId?: string; onClose(): void }) {
  const say = useSay();
  const mayBeAnnual = annualId === undefined || annualId === type?.id;
  const form = useOperationForm(type ? api.leave.updateType : api.leave.createType, {
    values: type
      ? { ...type, name: say(type.name) }
      : {
          quota: { kind: 'yearly', days: 12, firstYear: 'immediate' },
          pay: 'full',
          counting: 'workingDays',
          allowsHalfDays: true,
          isAnnual: mayBeAnnual,
        },
    done: commonText.saved,
    onDone: onClose,
  });
  const kind = form.watch('quota.kind');

  function startQuota(chosen: unknown) {
    form.setValue('isAnnual', false);
    if (chosen === 'perEvent') form.setValue('quota.unit', 'days');
  }

  return (
    <FormDialog form={form} title={type ? text.edit : text.add} onClose={onClose}>
      {type?.source ? <Notice>{text.legalFloor(type.source)}</Notice> : null}
      <TextField form={form} name="name" label={labels.name} />
      <SelectField
        form={form}
        name="quota.kind"
        label={labels.quota}
        options={optionsFrom(quotaKindLabels)}
        onChanged={startQuota}
      />
      {kind === 'yearly' && <YearlyFields form={form} />}
      {kind === 'longService' && <LongServiceFields form={form} />}
      {kind === 'perEvent' && <EventFields form={form} />}
      <ChoiceField form={form} name="counting" label={labels.counting} options={optionsFrom(dayCountingLabels)} />
      <Columns>
        <SelectField form={form} name="pay" label={labels.pay} options={optionsFrom(leavePayLabels)} />
        <SelectField
          form={form}
          name="onlyFor"
          label={labels.onlyFor}
          blank={text.everyone}
          options={optionsFrom(onlyForLabels)}
        />
      </Columns>
      <Stack gap={0}>
        <CheckboxField form={form} name="allowsHalfDays" label={labels.allowsHalfDays} />
        <CheckboxField form={form} name="needsAttachment" label={labels.needsAttachment} />
        {kind === 'yearly' && mayBeAnnual && (
          <CheckboxField form={form} name="isAnnual" label={labels.isAnnual} hint={text.isAnnualHint} />
        )}
      </Stack>
    </FormDialog>
  );
}
