import type { Wording } from '@cloud-hr/rules/text';
import { NO_VALUE, ProgressBar, Row, space, Stack, Text, type Column } from '#ui';
import { text } from './text';

interface ProgressProps {
  label: Wording;
  done: number;
  all: number;
}

export function Progress({ label, done, all }: ProgressProps) {
  return (
    <Stack gap={1}>
      <Row justify="space-between">
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text variant="small" strong>
          {text.outOf(done, all)}
        </Text>
      </Row>
      <ProgressBar label={label} value={done} max={all} />
    </Stack>
  );
}

/** A bar in a list. It is left blank where there is nothing to do. */
export function progressColumn<Item>(
  title: Wording,
  countsOf: (item: Item) => [done: number, all: number],
): Column<Item> {
  return {
    title,
    width: 1.6,
    value: (item) => (countsOf(item)[1] > 0 ? text.outOf(...countsOf(item)) : null),
    render(item) {
      const [done, all] = countsOf(item);
      if (all === 0) return <Text>{NO_VALUE}</Text>;
      return (
        <Row>
          <Stack style={{ width: space(16) }}>
            <ProgressBar label={title} value={done} max={all} />
          </Stack>
          <Text variant="small">{text.outOf(done, all)}</Text>
        </Row>
      );
    },
  };
}
