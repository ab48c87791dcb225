import { correctionLabels } from '@cloud-hr/contract/attendance';
import { asDate } from '@cloud-hr/contract/core';
import { type Instant, type LocalDate, periodOf } from '@cloud-hr/rules/time';
import { api, useCompany, useOperationForm, useRead } from '#data';
import { Columns, commonText, DateField, FormDialog, Text, TextField, TimeField } from '#ui';
import { wallTime } from '../describe';
import { text } from './text';

const words = text.correction;

interface CorrectionDialogProps {
  /** Today unless stated. */
  date?: LocalDate;
  /** Given when HR corrects someone's day outright. Otherwise it is a request about one's own. */
  employeeId?: string;
  onClose(): void;
}

/** What the chosen day holds now, in words, so that it is plain which time is missing. */
function useRecordedTimes(chosen: string, employeeId?: string) {
  const date = asDate(chosen);
  const month = useRead(api.attendance.listMonth, date ? { period: periodOf(date), employeeId } : null).data;
  const day = month?.days.find((other) => other.date === date);
  if (!month || !day) return undefined;
  const describe = (at: Instant | null) => (at ? words.recordedAt(wallTime(at, month.zone)) : words.notRecorded);
  return { in: describe(day.firstIn), out: describe(day.lastOut) };
}

export function CorrectionDialog({ date, employeeId, onClose }: CorrectionDialogProps) {
  const { today } = useCompany();
  const form = useOperationForm(employeeId ? api.attendance.correctDay : api.attendance.requestCorrection, {
    values: { date: date ?? today, employeeId },
    done: employeeId ? commonText.saved : words.sent,
    onDone: onClose,
  });
  const recorded = useRecordedTimes(form.watch('date'), employeeId);
  return (
    <FormDialog
      form={form}
      title={employeeId ? words.enter : words.ask}
      submitLabel={employeeId ? commonText.save : words.send}
      onClose={onClose}
    >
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
