import { clockFlagLabels, type ClockFlag } from '@cloud-hr/rules/attendance';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import type { FlexStyle } from 'react-native';
import { Chip, Row } from '#ui';

const GRAVE: readonly ClockFlag[] = ['mockLocation', 'faceMismatch'];

export function describeFlags(flags: readonly ClockFlag[]): Phrase | null {
  return flags.length > 0
    ? joinWordings(
        flags.map((flag) => clockFlagLabels[flag]),
        ', ',
      )
    : null;
}

export function FlagChips({ flags, justify }: { flags: readonly ClockFlag[]; justify?: FlexStyle['justifyContent'] }) {
  if (flags.length === 0) return null;
  return (
    <Row wrap gap={1} justify={justify}>
      {flags.map((flag) => (
        <Chip key={flag} label={clockFlagLabels[flag]} tone={GRAVE.includes(flag) ? 'danger' : 'warning'} />
      ))}
    </Row>
  );
}
