import { requestStatusLabels, requestSubjectLabels } from '@cloud-hr/contract/requests';
import { joinWordings } from '@cloud-hr/rules/text';
import {
  formatDateRange,
  formatDay,
  formatPeriod,
  rangeOfPeriod,
  type DateRange,
  type LocalDate,
} from '@cloud-hr/rules/time';
import { useState } from 'react';
import { api, usePagedList, useRead, useUrlPeriod } from '#data';
import { UnitFilter } from '#features/people';
import { pathOfRequest, subjectIcons } from '#features/requests';
import {
  Card,
  Chip,
  Columns,
  ListRow,
  Loaded,
  MonthGrid,
  MonthStepper,
  Row,
  ShowMore,
  Text,
  useIsWide,
  useUrlParam,
} from '#ui';
import { DayCell, toneOf } from './DayCell';
import { text } from './text';

function AwayList(filter: DateRange & { orgUnitId?: string }) {
  const list = usePagedList(api.leave.listAway, filter);
  return (
    <Loaded query={list}>
      {(all) => (
        <>
          {all.length === 0 && <Text color="muted">{text.nobodyAway}</Text>}
          {all.map((away) => (
            <ListRow
              key={away.requestId}
              icon={subjectIcons[away.subject]}
              tone={toneOf(away)}
              title={away.employee.fullName}
              detail={joinWordings([requestSubjectLabels[away.subject], formatDateRange(away)])}
              aside={away.status === 'pending' && <Chip tone="warning" label={requestStatusLabels.pending} />}
              href={pathOfRequest(away.requestId)}
            />
          ))}
          <ShowMore source={list} />
        </>
      )}
    </Loaded>
  );
}

export function TeamCalendar() {
  const [[period, setPeriod], [orgUnitId, setUnit]] = [useUrlPeriod(), useUrlParam('unit')];
  const calendar = useRead(api.leave.teamCalendar, { period, orgUnitId });
  const [chosenDate, choose] = useState<LocalDate>();
  const chosen = calendar.data?.find(({ date }) => date === chosenDate);
  const Filters = useIsWide() ? Row : Columns;
  return (
    <>
      <Filters gap={2}>
        <MonthStepper value={period} onChange={setPeriod} />
        <UnitFilter value={orgUnitId} onChange={setUnit} />
      </Filters>
      <Card padding={2}>
        <Loaded query={calendar}>
          {(days) => (
            <MonthGrid period={period}>
              {(date) => {
                const day = days.find((other) => other.date === date);
                return (
                  day && (
                    <DayCell
                      day={day}
                      isChosen={day === chosen}
                      onPress={() => choose(day === chosen ? undefined : date)}
                    />
                  )
                );
              }}
            </MonthGrid>
          )}
        </Loaded>
        <Row wrap>
          <Chip tone="accent" label={requestSubjectLabels.leave} />
          <Chip tone="info" label={requestSubjectLabels.trip} />
          <Chip tone="warning" label={requestStatusLabels.pending} />
        </Row>
      </Card>
      <Card
        gap={1}
        title={chosen ? formatDay(chosen.date) : formatPeriod(period)}
        subtitle={chosen?.holiday ?? undefined}
        action={chosen && { label: text.wholeMonth, onPress: () => choose(undefined) }}
      >
        <AwayList
          {...(chosen ? { from: chosen.date, to: chosen.date } : rangeOfPeriod(period))}
          orgUnitId={orgUnitId}
        />
      </Card>
    </>
  );
}
