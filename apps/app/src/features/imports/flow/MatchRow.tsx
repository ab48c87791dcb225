import type { SheetColumn } from '@cloud-hr/contract/imports';
import type { Wording } from '@cloud-hr/rules/text';
import type { ReactNode } from 'react';
import { Row, Stack, Text } from '#ui';
import { text } from './text';

export const nameOfColumn = ({ letter, title }: SheetColumn) => text.column(letter, title && `“${title}”`);

interface MatchRowProps {
  title: Wording;
  samples?: Wording;
  message?: Wording | null;
  /** The select. */
  children: ReactNode;
  aside?: ReactNode;
}

/** Something in the file, beside the choice of what it means. */
export function MatchRow({ title, samples, message, children, aside }: MatchRowProps) {
  return (
    <Row wrap>
      <Stack gap={0} style={{ flexGrow: 2, flexShrink: 1, flexBasis: 200 }}>
        <Text strong>{title}</Text>
        {samples ? (
          <Text variant="small" color="muted" lines={1}>
            {samples}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" color="warning">
            {message}
          </Text>
        ) : null}
      </Stack>
      <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
        <Stack grow>{children}</Stack>
        {aside}
      </Row>
    </Row>
  );
}
