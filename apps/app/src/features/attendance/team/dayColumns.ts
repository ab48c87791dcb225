import type { PersonDay } from '@cloud-hr/contract/attendance';
import { dayStatusLabels } from '@cloud-hr/rules/attendance';
import { formatClockTime } from '@cloud-hr/rules/time';
import { personColumns } from '#features/people';
import { commonText, type Column } from '#ui';
import { describeShift, describeStay, statusTones } from '../describe';
import { notesOf } from '../history/notesOf';
import { text as historyText } from '../history/text';
import { text as sharedText } from '../text';
import { text } from './text';

const timeColumns: Column<PersonDay>[] = [
  { title: sharedText.in, value: ({ firstIn, zone }) => firstIn && formatClockTime(firstIn, zone) },
  { title: sharedText.out, value: ({ lastOut, zone }) => lastOut && formatClockTime(lastOut, zone) },
];

function stayOf(day: PersonDay): string | null {
  const stay = describeStay(day, day.zone);
  return stay && `${stay} ${day.zone}`;
}

export function dayColumns({ isWide, showsDate }: { isWide: boolean; showsDate: boolean }): Column<PersonDay>[] {
  return [
    ...personColumns(({ employee }: PersonDay) => employee),
    { title: commonText.date, value: ({ date }) => date, kind: 'date', hidden: !showsDate },
    { title: sharedText.shift, value: describeShift, width: 1.6, onPhone: 'hidden' },
    ...(isWide ? timeColumns : [{ title: text.times, value: stayOf }]),
    {
      title: commonText.status,
      value: ({ status }) => dayStatusLabels[status],
      tone: ({ status }) => statusTones[status],
      width: 1.5,
      onPhone: 'aside',
    },
    { title: historyText.notes, value: notesOf, width: 1.6, onPhone: 'hidden' },
  ];
}
