import { correctionLabels } from '@cloud-hr/contract/attendance';
import { asDate } from '@cloud-hr/contract/core';
import type { Submitted } from '@cloud-hr/contract/requests';
import { periodOf, type Instant } from '@cloud-hr/rules/time';
import { api, useCompany, useOperationForm, useRead } from '#data';
import { PersonRow } from '#features/people';
import type { RequestDialogProps } from '#features/requests';
import { Columns, commonText, DateField, FormDialog, Text, TextField, TimeField } from '#ui';
import { wallTime } from '../describe';
import { text as sharedText } from '../text';
import { text } from './text';

const words = text.correction;

/** What the chosen day holds now, in words, so that it is plain which time is missing. */
function useRecordedTimes(chosen: string, employeeId?: string) {
  const date = asDate(chosen);
  const month = useRead(api.attendance.listMonth, date ? { period: periodOf(date), employeeId } : null).data;
  const day = month?.days.find((other) => other.date === date);
  if (!month || !day) return undefined;
  const describe = (at: Instant | null) => (at ? words.recordedAt(wallTime(at, month.zone)) : words.notRecorded);
  return { employee: month.employee, in: describe(day.firstIn), out: describe(day.lastOut) };
}

export function CorrectionDialog({ values, forSomeone, onSent, onClose }: RequestDialogProps) {
  const { today } = useCompany();
  const form = useOperationForm(forSomeone ? api.attendance.correctDay : api.attendance.requestCorrection, {
    values: { date: today, ...values },
    done: forSomeone ? commonText.saved : sharedText.correctionSent,
    onDone(request) {
      onClose();
      onSent?.(request as Submitted);
    },
  });
  const recorded = useRecordedTimes(form.watch('date'), form.watch('employeeId'));
  return (
    <FormDialog
      form={form}
      title={forSomeone ? words.enter : sharedText.askCorrection}
      submitLabel={forSomeone ? commonText.save : words.send}
      onClose={onClose}
    >
      {forSomeone && recorded && <PersonRow person={recorded.employee} />}
      <Text color="muted">{words.hint}</Text>
      <DateField form={form} name="date" label={commonText.date} hint={words.dateHint} />
      <Columns minWidth={120}>
        <TimeField form={form} name="clockIn" label={correctionLabels.clockIn} hint={recorded?.in} />
        <TimeField
          form={form}
          name="clockOut"
          label={correctionLabels.clockOut}
          hint={recorded?.out}
          onChanged={() => form.clearErrors('clockIn')}
        />
      </Columns>
      <TextField form={form} name="reason" label={correctionLabels.reason} kind="multiline" />
    </FormDialog>
  );
}
