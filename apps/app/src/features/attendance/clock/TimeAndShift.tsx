import { workModeLabels } from '@cloud-hr/rules/attendance';
import type { TimeZone } from '@cloud-hr/rules/time';
import { Chip, Row, Stack, Text } from '#ui';
import { describeShift, wallTime } from '../describe';
import { text as sharedText } from '../text';
import type { Workday } from '../useWorkday';

export function TimeAndShift({ workday: { now, day, mode, clocks }, zone }: { workday: Workday; zone: TimeZone }) {
  return (
    <Stack gap={2}>
      <Row wrap justify="space-between">
        <Row gap={1} align="baseline">
          <Text variant="display">{wallTime(now, zone)}</Text>
          <Text color="muted">{zone}</Text>
        </Row>
        <Stack gap={0} align="flex-end" style={{ flexShrink: 1 }}>
          <Text strong>{workModeLabels[mode]}</Text>
          {day && (
            <Text variant="small" color="muted">
              {describeShift(day)}
            </Text>
          )}
        </Stack>
      </Row>
      {clocks && (
        <Row>
          {clocks.firstIn ? <Chip tone="success" label={sharedText.inAt(wallTime(clocks.firstIn, zone))} /> : null}
          {clocks.lastOut ? <Chip tone="success" label={sharedText.outAt(wallTime(clocks.lastOut, zone))} /> : null}
        </Row>
      )}
    </Stack>
  );
}
