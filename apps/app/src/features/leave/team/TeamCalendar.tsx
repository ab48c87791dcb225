import { requestStatusLabels, requestSubjectLabels } from '@cloud-hr/contract/requests';
import { formatDay, formatPeriod, rangeOfPeriod, type LocalDate } from '@cloud-hr/rules/time';
import { useState } from 'react';
import { api, useRead, useUrlPeriod } from '#data';
import { UnitFilter } from '#features/people';
import { Card, Chip, Dialog, Filters, Loaded, MonthGrid, MonthStepper, Row, Stack, useIsWide, useUrlParam } from '#ui';
import { AwayList } from './AwayList';
import { DayCell } from './DayCell';

export function TeamCalendar() {
  const [[period, setPeriod], [orgUnitId, setUnit]] = [useUrlPeriod(), useUrlParam('unit')];
  const calendar = useRead(api.leave.teamCalendar, { period, orgUnitId });
  const [chosenDate, choose] = useState<LocalDate>();
  const chosen = calendar.data?.find(({ date }) => date === chosenDate);
  const close = () => choose(undefined);
  const Toolbar = useIsWide() ? Row : Stack;
  return (
    <>
      <Toolbar>
        <Filters>
          <MonthStepper value={period} onChange={setPeriod} />
          <UnitFilter value={orgUnitId} onChange={setUnit} />
        </Filters>
      </Toolbar>
      <Card padding={2}>
        <Loaded query={calendar}>
          {(days) => (
            <MonthGrid period={period}>
              {(date) =>
                days.map((day) => day.date === date && <DayCell key={date} day={day} onPress={() => choose(date)} />)
              }
            </MonthGrid>
          )}
        </Loaded>
        <Row wrap>
          <Chip tone="accent" label={requestSubjectLabels.leave} />
          <Chip tone="info" label={requestSubjectLabels.trip} />
          <Chip tone="warning" label={requestStatusLabels.pending} />
        </Row>
      </Card>
      <Card gap={1} title={formatPeriod(period)}>
        <AwayList {...rangeOfPeriod(period)} orgUnitId={orgUnitId} />
      </Card>
      {chosen && (
        <Dialog title={formatDay(chosen.date)} onClose={close}>
          {chosen.holiday && <Chip tone="danger" label={chosen.holiday} />}
          <Stack gap={1}>
            <AwayList from={chosen.date} to={chosen.date} orgUnitId={orgUnitId} onOpen={close} />
          </Stack>
        </Dialog>
      )}
    </>
  );
}
