import type { RosterRow } from '@cloud-hr/contract/calendar';
import { joinWordings } from '@cloud-hr/rules/text';
import { abbreviated, dayOf, weekdayName, weekdayOf, type LocalDate } from '@cloud-hr/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCompany } from '#data';
import {
  LongList,
  radius,
  Row,
  space,
  Stack,
  Text,
  Touchable,
  useCardStyle,
  useColors,
  useIsWide,
  usePullToRefresh,
  useSay,
} from '#ui';
import { DayTile, describeDay } from '../DayTile';
import { text } from './text';
import type { Selection } from './useSelection';

/** A heading beside the seven days on a wide screen, and above them on a phone. */
function Line({ heading, children }: { heading?: ReactNode; children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <Stack
      gap={1}
      padding={isWide ? 1 : 2}
      style={{ flexDirection: isWide ? 'row' : 'column', borderBottomWidth: 1, borderColor: useColors().line }}
    >
      {isWide ? <View style={{ width: '21%' }}>{heading}</View> : heading}
      <Row gap={1} align="stretch" grow={isWide}>
        {children}
      </Row>
    </Stack>
  );
}

function Dates({ dates }: { dates: LocalDate[] }) {
  const [{ today }, isWide] = [useCompany(), useIsWide()];
  return (
    <Line>
      {dates.map((date) => (
        <Stack key={date} grow style={isWide && { paddingVertical: space(2) }}>
          <Text variant="small" strong color={date === today ? 'accent' : 'muted'} align="center">
            {joinWordings([abbreviated(weekdayName(weekdayOf(date))), String(dayOf(date))], isWide ? ' ' : '\n')}
          </Text>
        </Stack>
      ))}
    </Line>
  );
}

function PersonLine({ row: { employee, days }, selection }: { row: RosterRow; selection: Selection }) {
  const say = useSay();
  const cells = days.map((day) => ({ ...day, employeeId: employee.id }));
  const name = (
    <Text strong lines={1}>
      {employee.fullName}
    </Text>
  );
  const heading = useIsWide() ? (
    <Touchable
      aria-label={say(text.wholeWeek(employee.fullName))}
      onPress={() => selection.toggle(cells.filter(({ isEmployed }) => isEmployed))}
      style={{ flexGrow: 1, justifyContent: 'center', paddingHorizontal: space(3), borderRadius: radius.control }}
    >
      {name}
      <Text variant="small" color="muted" lines={1}>
        {employee.positionTitle}
      </Text>
    </Touchable>
  ) : (
    name
  );
  return (
    <Line heading={heading}>
      {cells.map((cell) => (
        <Touchable
          key={cell.date}
          role="checkbox"
          aria-checked={selection.has(cell)}
          aria-label={`${employee.fullName}, ${say(describeDay(cell))}`}
          disabled={!cell.isEmployed}
          onPress={() => selection.toggle([cell])}
          style={{ flex: 1, borderRadius: radius.control }}
        >
          <DayTile day={cell} isMarked={selection.has(cell)} />
        </Touchable>
      ))}
    </Line>
  );
}

export function RosterGrid({
  rows,
  selection,
  loadMore,
}: {
  rows: readonly RosterRow[];
  selection: Selection;
  loadMore?(): void;
}) {
  return (
    <View style={[useCardStyle(), { flex: 1 }]}>
      <Dates dates={rows[0]?.days.map(({ date }) => date) ?? []} />
      <LongList
        {...usePullToRefresh()}
        data={rows}
        extraData={selection.cells}
        renderItem={({ item }) => <PersonLine row={item} selection={selection} />}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}
