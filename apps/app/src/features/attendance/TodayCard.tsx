import type { ClockState } from '@cloud-hr/contract/attendance';
import { clockKindLabels, dayStatusLabels, workModeLabels } from '@cloud-hr/rules/attendance';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { api, useCompany, useRead } from '#data';
import {
  Button,
  Card,
  Chip,
  Loaded,
  NO_VALUE,
  Notice,
  radius,
  Row,
  space,
  Stack,
  Text,
  useColors,
  type Tone,
} from '#ui';
import { describeShift, statusTones, wallTime } from './describe';
import { useKeptClocks } from './outbox/useOutbox';
import { text } from './text';
import { useWorkday, type Workday } from './useWorkday';

function statusOf({ day, clocks }: Workday): { label: Wording; tone: Tone } {
  if (clocks && day?.status !== 'late') return { label: clocks.lastOut ? text.done : text.atWork, tone: 'success' };
  const status = day?.status ?? 'notYet';
  return { label: dayStatusLabels[status], tone: statusTones[status] };
}

function Time({ label, time }: { label: Wording; time?: string | null }) {
  const tile = { backgroundColor: useColors().ground, borderRadius: radius.control, paddingHorizontal: space(3) };
  return (
    <Stack grow gap={0} padding={2} style={tile}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="title" color={time ? 'ink' : 'muted'}>
        {time ?? NO_VALUE}
      </Text>
    </Stack>
  );
}

function Today({ state }: { state: ClockState }) {
  const workday = useWorkday(state);
  const { waiting, refused } = useKeptClocks();
  const { day, clocks, kind, mode } = workday;
  return (
    <>
      <Row justify="space-between" align="flex-start">
        <Stack grow gap={0}>
          {day && <Text>{describeShift(day)}</Text>}
          {day?.scheduled && (
            <Text variant="small" color="muted">
              {joinWordings([workModeLabels[mode], day.leave && day.leave !== 'whole' && text.leaveIn[day.leave]])}
            </Text>
          )}
        </Stack>
        <Chip {...statusOf(workday)} />
      </Row>
      <Row>
        <Time label={text.in} time={clocks?.firstIn && wallTime(clocks.firstIn, state.zone)} />
        <Time label={text.out} time={clocks?.lastOut && wallTime(clocks.lastOut, state.zone)} />
      </Row>
      {waiting.length > 0 && <Notice>{text.waiting(waiting.length)}</Notice>}
      {refused.length > 0 && <Notice tone="warning">{text.refused(refused.length)}</Notice>}
      <Button
        large
        variant={clocks?.lastOut ? 'outline' : 'primary'}
        icon={ScanFace}
        label={clockKindLabels[kind]}
        href="/clock"
      />
    </>
  );
}

export function TodayCard() {
  const clocks = useCompany().can('attendance.clock');
  const state = useRead(api.attendance.getClockState, clocks ? {} : null);
  if (!clocks) return null;
  return (
    <Card title={text.today} action={{ label: text.history, href: '/attendance' }}>
      <Loaded query={state}>{(data) => <Today state={data} />}</Loaded>
    </Card>
  );
}
