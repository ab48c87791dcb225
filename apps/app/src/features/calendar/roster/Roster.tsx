import { addDays, covers, formatDateRange, weekdayOf } from '@cloud-hr/rules/time';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { api, useAction, useCompany, usePagedList, useUrlDate } from '#data';
import { UnitFilter } from '#features/people';
import {
  Button,
  Columns,
  commonText,
  Filters,
  Loaded,
  Row,
  SearchInput,
  space,
  Stack,
  Stepper,
  Text,
  TOUCH_SIZE,
  useIsWide,
  useUrlParam,
} from '#ui';
import { ExceptionLegend } from '../DayTile';
import { RosterGrid } from './RosterGrid';
import { ShiftPicker } from './ShiftPicker';
import { text } from './text';
import { useSelection, type Selection } from './useSelection';

function SelectionActions({ selection: { cells, clear }, onChange }: { selection: Selection; onChange(): void }) {
  const swap = useAction(api.calendar.setRoster, { done: commonText.saved, onDone: clear });
  const swapped = cells.map((cell, place) => ({ ...cell, shift: cells[1 - place]?.shift ?? null }));
  return (
    <>
      <Button variant="plain" label={commonText.cancel} onPress={clear} />
      <Row>
        {cells.length === 2 && (
          <Button
            icon={ArrowLeftRight}
            label={text.swap}
            busy={swap.busy}
            onPress={() => swap.run({ days: swapped })}
          />
        )}
        <Button variant="primary" label={text.change(cells.length)} onPress={onChange} />
      </Row>
    </>
  );
}

export function Roster() {
  const { today } = useCompany();
  const [day = today, setDay] = useUrlDate();
  const [orgUnitId, setOrgUnitId] = useUrlParam('unit');
  const [search, setSearch] = useUrlParam('search');
  const monday = addDays(day, 1 - weekdayOf(day));
  const week = { from: monday, to: addDays(monday, 6) };
  const roster = usePagedList(api.calendar.listRoster, { ...week, orgUnitId });
  const selection = useSelection(roster.data);
  const [isPicking, setPicking] = useState(false);

  function finish() {
    setPicking(false);
    selection.clear();
  }

  return (
    <Stack grow gap={2} style={!useIsWide() && { paddingBottom: space(2) }}>
      <Columns minWidth={300} gap={2}>
        <Row>
          <Stack grow>
            <Stepper
              shown={formatDateRange(week)}
              previous={text.previousWeek}
              next={text.nextWeek}
              onStep={(by) => setDay(addDays(monday, 7 * by))}
            />
          </Stack>
          {!covers(week, today) && <Button label={text.thisWeek} onPress={() => setDay(null)} />}
        </Row>
        <Columns minWidth={140} gap={2}>
          <SearchInput initial={search} onSearch={setSearch} />
          <Filters>
            <UnitFilter value={orgUnitId} onChange={setOrgUnitId} />
          </Filters>
        </Columns>
      </Columns>
      <Stack grow>
        <Loaded query={roster} empty={{ icon: Users, title: text.nobody, hint: text.nobodyHint }}>
          {(rows) => <RosterGrid rows={rows} selection={selection} loadMore={roster.paged?.loadMore} />}
        </Loaded>
      </Stack>
      <Row justify="space-between" style={{ minHeight: TOUCH_SIZE }}>
        {selection.cells.length > 0 && <SelectionActions selection={selection} onChange={() => setPicking(true)} />}
        {selection.cells.length === 0 && Boolean(roster.data?.length) && (
          <>
            <Text variant="small" color="muted">
              {text.hint}
            </Text>
            <ExceptionLegend />
          </>
        )}
      </Row>
      {isPicking && (
        <ShiftPicker
          cells={selection.cells}
          inView={roster.data?.flatMap(({ days }) => days.map(({ shift }) => shift)) ?? []}
          onDone={finish}
          onClose={() => setPicking(false)}
        />
      )}
    </Stack>
  );
}
