import type { PersonDay } from '@cloud-hr/contract/attendance';
import { dayStatusLabels } from '@cloud-hr/rules/attendance';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatClockTime, formatDate } from '@cloud-hr/rules/time';
import { personColumns } from '#features/people';
import { commonText, type Column } from '#ui';
import { describeShift, describeStay, statusTones } from '../describe';
import { notesOf } from '../history/notesOf';
import { text as historyText } from '../history/text';
import { text as sharedText } from '../text';

export function dayColumns({ isWide, showsDate }: { isWide: boolean; showsDate: boolean }): Column<PersonDay>[] {
  const people = personColumns(({ employee }: PersonDay) => employee);
  // A phone's card shows the times under the name.
  function summaryOf(day: PersonDay) {
    const stay = describeStay(day, day.zone);
    return joinWordings(
      [showsDate && formatDate(day.date), stay ? joinWordings([stay, day.zone], ' ') : describeShift(day)],
      '\n',
    );
  }
  return [
    ...(isWide ? people : people.map((column) => ({ ...column, detail: summaryOf }))),
    { title: commonText.date, value: ({ date }) => date, kind: 'date', hidden: !(showsDate && isWide) },
    { title: sharedText.shift, value: describeShift, width: 1.6, onPhone: 'hidden' },
    { title: sharedText.in, value: ({ firstIn, zone }) => firstIn && formatClockTime(firstIn, zone), hidden: !isWide },
    { title: sharedText.out, value: ({ lastOut, zone }) => lastOut && formatClockTime(lastOut, zone), hidden: !isWide },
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
