import type { Wording } from '@cloud-hr/rules/text';
import { isValidElement, type ReactElement } from 'react';
import { Row, Stack } from '../layout/Stack';
import { Text } from './Text';

export const NO_VALUE = '–';

export type Fact = [label: Wording, value: Wording | number | ReactElement | null | undefined];

/** Labelled values, one to a line. */
export function Facts({ facts }: { facts: (Fact | false | null | undefined)[] }) {
  return (
    <Stack gap={2}>
      {facts
        .filter((fact) => !!fact)
        .map(([label, value], n) => (
          <Row key={n} gap={4} align="flex-start">
            <Stack style={{ width: '40%', maxWidth: 220 }}>
              <Text color="muted">{label}</Text>
            </Stack>
            <Stack grow>{isValidElement(value) ? value : <Text selectable>{value ?? NO_VALUE}</Text>}</Stack>
          </Row>
        ))}
    </Stack>
  );
}
