import type { ChartUnit } from '@cloud-hr/contract/organization';
import { toBranches } from '@cloud-hr/rules/organization';
import type { LocalDate } from '@cloud-hr/rules/time';
import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';
import { api, useCompany, useRead, useUrlDate } from '#data';
import { Button, DateFilter, Filters, Loaded, Row, Stack, Text } from '#ui';
import { ChartDrawing } from './ChartDrawing';
import { MembersDialog } from './MembersDialog';
import { text } from './text';

function DayPicker({ date, onChange }: { date?: LocalDate; onChange(date: LocalDate | null): void }) {
  const { today } = useCompany();
  return (
    <Row gap={3}>
      <Text color="muted">{text.asOf}</Text>
      <Stack style={{ width: 150 }}>
        <Filters>
          <DateFilter
            label={text.asOf}
            value={date ?? today}
            onChange={(day) => day && onChange(day === today ? null : day)}
          />
        </Filters>
      </Stack>
      {date !== undefined && <Button variant="plain" label={text.today} onPress={() => onChange(null)} />}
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
