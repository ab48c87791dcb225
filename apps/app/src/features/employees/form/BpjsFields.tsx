import type { BpjsEnrolment } from '@cloud-hr/contract/employees';
import { unique } from '@cloud-hr/rules/lists';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { addPeriods, formatPeriod, periodOf, periodsBetween, type Period } from '@cloud-hr/rules/time';
import { bpjsProgrammeLabels, bpjsProgrammes, type BpjsProgramme } from '@cloud-hr/rules/worker';
import { useState } from 'react';
import { useCompany } from '#data';
import { Button, Checkbox, Columns, fieldOf, NumberField, Select, Stack, TextField, type InputProps } from '#ui';
import { bind, type FieldGroup } from './EmployeeForm';
import { text } from './text';

const MONTHS_EITHER_SIDE = 24;

function MonthSelect(input: InputProps<Period> & { blank: Wording }) {
  const now = periodOf(useCompany().today);
  const nearby = periodsBetween(addPeriods(now, -MONTHS_EITHER_SIDE), addPeriods(now, MONTHS_EITHER_SIDE));
  const months = unique([...nearby, input.value ?? now]).sort();
  return <Select {...input} options={months.map((month) => ({ value: month, label: formatPeriod(month) }))} />;
}

function EnrolmentInput({ value, onChange }: InputProps<BpjsEnrolment>) {
  const [showsMonths, setShowsMonths] = useState(Object.values(value ?? {}).some(({ from, to }) => from ?? to));

  function change(programme: BpjsProgramme, months: BpjsEnrolment[BpjsProgramme]) {
    onChange(Object.fromEntries(Object.entries({ ...value, [programme]: months }).filter(([, joined]) => joined)));
  }

  return (
    <Stack gap={1}>
      {bpjsProgrammes.map((programme) => {
        const [label, months] = [bpjsProgrammeLabels[programme], value?.[programme]];
        return (
          <Stack key={programme} gap={0}>
            <Checkbox
              label={label}
              value={Boolean(months)}
              onChange={(joins) => change(programme, joins ? { from: null, to: null } : undefined)}
            />
            {months && showsMonths && (
              <Columns minWidth={140} gap={2}>
                <MonthSelect
                  label={joinWordings([label, text.firstMonth])}
                  blank={text.fromJoining}
                  value={months.from}
                  onChange={(from) => change(programme, { ...months, from })}
                />
                <MonthSelect
                  label={joinWordings([label, text.lastMonth])}
                  blank={text.untilLeaving}
                  value={months.to}
                  onChange={(to) => change(programme, { ...months, to })}
                />
              </Columns>
            )}
          </Stack>
        );
      })}
      {!showsMonths && <Button label={text.limitMonths} onPress={() => setShowsMonths(true)} />}
    </Stack>
  );
}

const EnrolmentField = fieldOf<BpjsEnrolment, object>(EnrolmentInput);

export function BpjsFields({ form }: FieldGroup) {
  return (
    <>
      <EnrolmentField {...bind(form, 'bpjsEnrolment')} hint={text.enrolmentHint} />
      <TextField {...bind(form, 'bpjsKesehatanNumber')} kind="digits" optional />
      <TextField {...bind(form, 'bpjsKpj')} optional />
      <NumberField {...bind(form, 'extraHealthMembers')} hint={text.extraMembersHint} />
    </>
  );
}
