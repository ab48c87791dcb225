import { asDate } from '@cloud-hr/contract/core';
import type { ChartUnit } from '@cloud-hr/contract/organization';
import { toBranches } from '@cloud-hr/rules/organization';
import type { LocalDate } from '@cloud-hr/rules/time';
import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';
import { api, useCompany, useRead, useUrlDate } from '#data';
import { Button, DateInput, Loaded, Row, Text, TOUCH_SIZE } from '#ui';
import { ChartDrawing } from './ChartDrawing';
import { MembersDialog } from './MembersDialog';
import { text } from './text';

function DayPicker({ date, onChange }: { date?: LocalDate; onChange(date: LocalDate | null): void }) {
  const { today } = useCompany();
  // A year passes through 0002 and 0020 as it is typed.
  const [typed, setTyped] = useState<LocalDate | null>(date ?? today);

  function change(next: LocalDate | null) {
    setTyped(next);
    if (asDate(next)) onChange(next === today ? null : next);
  }

  return (
    <Row gap={3} align="flex-start">
      <Row style={{ minHeight: TOUCH_SIZE }}>
        <Text color="muted">{text.asOf}</Text>
      </Row>
      <DateInput label={text.asOf} value={typed} onChange={change} />
      {date !== undefined && <Button variant="plain" label={text.today} onPress={() => change(today)} />}
    </Row>
  );
}

export function OrgChart() {
  const [date, setDate] = useUrlDate();
  const chart = useRead(api.organization.getChart, { date });
  const [opened, setOpened] = useState<ChartUnit>();
  return (
    <>
      {useCompany().can('pay.read') && <DayPicker date={date} onChange={setDate} />}
      <Loaded query={chart} empty={{ icon: Network, title: text.noUnitsThen }}>
        {(units) => <ChartDrawing tops={toBranches(units)} onOpen={setOpened} />}
      </Loaded>
      {opened && <MembersDialog unit={opened} date={date} onClose={() => setOpened(undefined)} />}
    </>
  );
}
