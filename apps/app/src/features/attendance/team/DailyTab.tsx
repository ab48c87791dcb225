import type { PersonDay } from '@cloud-hr/contract/attendance';
import { dayStatusLabels, type DayStatus } from '@cloud-hr/rules/attendance';
import { groupDigits } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { addDays, formatDate, formatDay } from '@cloud-hr/rules/time';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { api, useCompany, usePagedList, useUrlDate } from '#data';
import { UnitFilter } from '#features/people';
import {
  DataList,
  radius,
  Row,
  space,
  Stepper,
  Text,
  TOUCH_SIZE,
  Touchable,
  useColors,
  useIsWide,
  useUrlChoice,
  useUrlParam,
} from '#ui';
import { statusTones } from '../describe';
import { DayDialog } from '../history/DayDialog';
import { dayColumns } from './dayColumns';
import { text } from './text';

/** A head count that also narrows the list to those people. */
function StatusCount({ status, people }: { status: DayStatus; people: number }) {
  const [chosen, choose] = useUrlChoice('status', dayStatusLabels);
  const [colors, tone, isChosen] = [useColors(), statusTones[status], chosen === status];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => choose(isChosen ? null : status)}
      style={{ backgroundColor: isChosen ? colors[tone] : colors.wash[tone], borderRadius: radius.control }}
    >
      <Row style={{ minHeight: TOUCH_SIZE, paddingHorizontal: space(3) }}>
        <Text variant="heading" color={isChosen ? 'inverse' : tone}>
          {groupDigits(people)}
        </Text>
        <Text color={isChosen ? 'inverse' : tone}>{dayStatusLabels[status]}</Text>
      </Row>
    </Touchable>
  );
}

export function DailyTab() {
  const { today } = useCompany();
  const [[date = today, setDate], [status], [orgUnitId, setUnit]] = [
    useUrlDate(),
    useUrlChoice('status', dayStatusLabels),
    useUrlParam('unit'),
  ];
  const [opened, open] = useState<PersonDay>();
  const days = usePagedList(api.attendance.listTeamDay, { date, status, orgUnitId });
  const found = days.firstPage?.counts ?? [];
  const counts = status && !found.some((count) => count.status === status) ? [{ status, people: 0 }, ...found] : found;
  return (
    <>
      <View style={days.firstPage && counts.length === 0 && { display: 'none' }}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <Row style={{ minHeight: TOUCH_SIZE }}>
            {counts.map((count) => (
              <StatusCount key={count.status} {...count} />
            ))}
          </Row>
        </ScrollView>
      </View>
      <DataList
        searchable
        title={joinWordings([text.title, formatDate(date)], ' ')}
        source={days}
        columns={dayColumns({ isWide: useIsWide(), showsDate: false })}
        onOpen={open}
        isFiltered={Boolean(status ?? orgUnitId)}
        empty={{ icon: Users, ...text.nobody }}
        filters={
          <>
            <Stepper
              shown={formatDay(date)}
              previous={text.day.previous}
              next={text.day.next}
              onStep={(by) => setDate(addDays(date, by))}
            />
            <UnitFilter value={orgUnitId} onChange={setUnit} />
          </>
        }
      />
      {opened && <DayDialog employeeId={opened.employee.id} date={opened.date} onClose={() => open(undefined)} />}
    </>
  );
}
