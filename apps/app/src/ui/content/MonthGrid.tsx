import { inBatches } from '@cloud-hr/rules/lists';
import {
  abbreviated,
  datesIn,
  rangeOfPeriod,
  weekdayName,
  weekdayOf,
  type LocalDate,
  type Period,
} from '@cloud-hr/rules/time';
import type { ReactNode } from 'react';
import { Row, Stack } from '../layout/Stack';
import { Text } from './Text';

const weekdays = [1, 2, 3, 4, 5, 6, 7];

/** A wall calendar, Monday first. The caller draws each day. */
export function MonthGrid({ period, children }: { period: Period; children: (date: LocalDate) => ReactNode }) {
  const range = rangeOfPeriod(period);
  const leading = Array.from({ length: weekdayOf(range.from) - 1 }, () => null);
  return (
    <Stack gap={1}>
      <Row gap={1} aria-hidden>
        {weekdays.map((weekday) => (
          <Stack key={weekday} grow>
            <Text variant="small" color="muted" align="center">
              {abbreviated(weekdayName(weekday))}
            </Text>
          </Stack>
        ))}
      </Row>
      {inBatches([...leading, ...datesIn(range)], 7).map((week, n) => (
        <Row key={n} gap={1} align="stretch">
          {weekdays.map((weekday) => {
            const date = week[weekday - 1];
            return (
              <Stack key={weekday} grow>
                {date ? children(date) : null}
              </Stack>
            );
          })}
        </Row>
      ))}
    </Stack>
  );
}
