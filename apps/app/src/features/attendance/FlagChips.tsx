import { clockFlagLabels, type ClockFlag } from '@cloud-hr/rules/attendance';
import type { FlexStyle } from 'react-native';
import { Chip, Row } from '#ui';

const GRAVE: readonly ClockFlag[] = ['mockLocation', 'faceMismatch'];

export const chipOf = (flag: ClockFlag) =>
  ({ label: clockFlagLabels[flag], tone: GRAVE.includes(flag) ? 'danger' : 'warning' }) as const;

export function FlagChips({ flags, justify }: { flags: readonly ClockFlag[]; justify?: FlexStyle['justifyContent'] }) {
  if (flags.length === 0) return null;
  return (
    <Row wrap gap={1} justify={justify}>
      {flags.map((flag) => (
        <Chip key={flag} {...chipOf(flag)} />
      ))}
    </Row>
  );
}
