import type { LeaveDates } from '@cloud-hr/contract/leave';
import type { DayHalf, DayPart } from '@cloud-hr/rules/leave';
import type { DateRange, LocalDate } from '@cloud-hr/rules/time';
import { Checkbox, Choice, optionsFrom, Stack } from '#ui';
import { text } from './text';

type HalfDays = LeaveDates['halfDays'];

export function HalfDaysInput({
  from,
  to,
  value,
  onChange,
}: DateRange & { value: HalfDays; onChange(value: HalfDays): void }) {
  const mark = (date: LocalDate, part: DayPart) =>
    onChange([...value.filter((half) => half.date !== date), ...(part === 'whole' ? [] : [{ date, part }])]);
  const tick = (date: LocalDate, part: DayHalf) => ({
    value: value.some((half) => half.date === date),
    onChange: (isOn: boolean) => mark(date, isOn ? part : 'whole'),
  });
  if (from === to)
    return (
      <Choice
        label={text.duration}
        options={optionsFrom(text.parts)}
        value={value[0]?.part ?? 'whole'}
        onChange={(part) => mark(from, part)}
      />
    );
  return (
    <Stack gap={0}>
      <Checkbox label={text.startsHalfway} {...tick(from, 'secondHalf')} />
      <Checkbox label={text.endsHalfway} {...tick(to, 'firstHalf')} />
    </Stack>
  );
}
