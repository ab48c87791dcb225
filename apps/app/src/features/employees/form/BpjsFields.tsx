import { joinWordings } from '@cloud-hr/rules/text';
import { addPeriods, periodOf } from '@cloud-hr/rules/time';
import { bpjsProgrammeLabels, bpjsProgrammes, type BpjsProgramme } from '@cloud-hr/rules/worker';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useCompany } from '#data';
import { Button, Checkbox, Columns, MonthSelectField, NumberField, Stack, Text, TextField } from '#ui';
import { bind, type FieldGroup } from './EmployeeForm';
import { text } from './text';

const MONTHS_EITHER_SIDE = 24;

function ProgrammeFields({
  form,
  programme,
  showsMonths,
}: FieldGroup & { programme: BpjsProgramme; showsMonths: boolean }) {
  const now = periodOf(useCompany().today);
  const { [programme]: months, ...others } = useWatch({ control: form.control, name: 'bpjsEnrolment' }) ?? {};
  const label = bpjsProgrammeLabels[programme];
  const month = {
    form,
    hideLabel: true,
    first: addPeriods(now, -MONTHS_EITHER_SIDE),
    last: addPeriods(now, MONTHS_EITHER_SIDE),
  };

  function join(joins: boolean) {
    form.setValue('bpjsEnrolment', joins ? { ...others, [programme]: { from: null, to: null } } : others, {
      shouldDirty: true,
    });
  }

  return (
    <Stack gap={0}>
      <Checkbox label={label} value={Boolean(months)} onChange={join} />
      {months && showsMonths && (
        <Columns minWidth={140} gap={2}>
          <MonthSelectField
            {...month}
            name={`bpjsEnrolment.${programme}.from`}
            label={joinWordings([label, text.firstMonth])}
            blank={text.fromJoining}
          />
          <MonthSelectField
            {...month}
            name={`bpjsEnrolment.${programme}.to`}
            label={joinWordings([label, text.lastMonth])}
            blank={text.untilLeaving}
          />
        </Columns>
      )}
    </Stack>
  );
}

export function BpjsFields({ form }: FieldGroup) {
  const [showsMonths, setShowsMonths] = useState(() =>
    Object.values(form.getValues('bpjsEnrolment') ?? {}).some(({ from, to }) => from ?? to),
  );
  return (
    <>
      <Stack gap={1}>
        <Text color="muted">{text.enrolmentHint}</Text>
        {bpjsProgrammes.map((programme) => (
          <ProgrammeFields key={programme} form={form} programme={programme} showsMonths={showsMonths} />
        ))}
        {!showsMonths && <Button label={text.limitMonths} onPress={() => setShowsMonths(true)} />}
      </Stack>
      <TextField {...bind(form, 'bpjsKesehatanNumber')} kind="digits" optional />
      <TextField {...bind(form, 'bpjsKpj')} optional />
      <NumberField {...bind(form, 'extraHealthMembers')} hint={text.extraMembersHint} />
    </>
  );
}
