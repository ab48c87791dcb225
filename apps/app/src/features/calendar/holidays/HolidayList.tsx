import { holidayLabels, type Holiday } from '@cloud-hr/contract/calendar';
import type { WorkLocation } from '@cloud-hr/contract/companies';
import { holidayKindLabels } from '@cloud-hr/rules/calendar';
import { cutiBersamaCostsAnnualLeave } from '@cloud-hr/rules/leave';
import { joinWordings } from '@cloud-hr/rules/text';
import { weekdayName, weekdayOf } from '@cloud-hr/rules/time';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { api, useAction, useRead, useUrlYear } from '#data';
import {
  Checkbox,
  commonText,
  DataList,
  deleteAction,
  editAction,
  Stack,
  useEditor,
  useIsWide,
  YearStepper,
  type Column,
} from '#ui';
import { HolidayDialog } from './HolidayDialog';
import { text } from './text';

const tones = { shipped: 'neutral', edited: 'info', own: 'info', removed: 'danger', open: 'warning' } as const;

const statusOf = ({ origin, observed }: Holiday) => (observed || origin === 'removed' ? origin : 'open');

const costsLeave = ({ kind, origin, date }: Holiday) =>
  kind === 'cutiBersama' && origin !== 'removed' && cutiBersamaCostsAnnualLeave(date);

/** Nearly every holiday is as decreed, so a phone's card says only what is not. */
const columnsFor = (places: WorkLocation[], isWide: boolean): Column<Holiday>[] => [
  {
    title: holidayLabels.name,
    value: ({ name }) => name,
    detail: ({ kind, thrFor, locationIds }) =>
      joinWordings([
        holidayKindLabels[kind],
        thrFor.length > 0 && text.thrDay,
        ...places.filter(({ id }) => locationIds.includes(id)).map(({ name }) => name),
      ]),
    width: 3,
  },
  { title: holidayLabels.kind, value: ({ kind }) => holidayKindLabels[kind], hidden: true },
  {
    title: holidayLabels.date,
    value: ({ date }) => date,
    detail: ({ date }) => weekdayName(weekdayOf(date)),
    kind: 'date',
    onPhone: 'aside',
  },
  {
    title: commonText.status,
    value: (holiday) => (isWide || statusOf(holiday) !== 'shipped' ? text.statuses[statusOf(holiday)] : null),
    tone: (holiday) => tones[statusOf(holiday)],
    onPhone: 'aside',
  },
];

export function HolidayList({ onAdd }: { onAdd(): void }) {
  const [year, setYear] = useUrlYear();
  const calendar = useRead(api.calendar.listHolidays, { year });
  const holidays = { ...calendar, data: calendar.data?.holidays };
  const editor = useEditor(holidays.data);
  const choose = useAction(api.calendar.chooseCutiBersama, { done: commonText.saved });
  const restore = useAction(api.calendar.restoreHoliday, { done: commonText.saved });
  const remove = useAction(api.calendar.deleteHoliday, { done: commonText.deleted });

  function actionsFor(holiday: Holiday) {
    const { id, name, origin } = holiday;
    const restoring = { label: text.restore, icon: Undo2, onPress: () => restore.run({ id }) };
    if (origin === 'removed') return [restoring];
    return [
      editAction(() => editor.edit(holiday)),
      origin === 'edited' && restoring,
      deleteAction(name, text.deleteEffect, (question) => remove.run({ id }, question)),
    ];
  }

  const charged = (holidays.data ?? []).filter(costsLeave);
  const controls = (
    <>
      <YearStepper value={year} onChange={setYear} />
      <Stack style={{ flexShrink: 1 }}>
        <Checkbox
          label={holidayLabels.observed}
          detail={joinWordings([text.choiceHint(year), charged.length > 0 && text.costsLeave(charged.length)], ' ')}
          value={calendar.data?.observesCutiBersama}
          disabled={!calendar.data || choose.busy}
          onChange={(observed) => void choose.run({ year, observed })}
        />
      </Stack>
    </>
  );

  return (
    <>
      <DataList
        title={text.title(year)}
        source={holidays}
        filters={controls}
        columns={columnsFor(useRead(api.companies.listLocations, {}).data ?? [], useIsWide())}
        onOpen={(holiday) => holiday.origin !== 'removed' && editor.edit(holiday)}
        actions={actionsFor}
        empty={{
          icon: CalendarHeart,
          tone: 'warning',
          title: text.missing(year),
          hint: text.missingHint,
          action: { label: text.createFirst, onPress: onAdd },
        }}
      />
      {editor.item && <HolidayDialog holiday={editor.item} onClose={editor.close} />}
    </>
  );
}
