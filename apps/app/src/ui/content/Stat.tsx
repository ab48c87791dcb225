import type { Wording } from '@cloud-hr/rules/text';
import { Card } from '../layout/Card';
import { useIsWide } from '../layout/useIsWide';
import type { TextColor } from '../theme/tokens';
import { Text } from './Text';

/** A headline figure. Set several in `<Columns minWidth={150}>`. */
export function Stat({
  label,
  value,
  detail,
  color,
}: {
  label: Wording;
  value: Wording | number;
  detail?: Wording;
  color?: TextColor;
}) {
  const isWide = useIsWide();
  return (
    <Card gap={1} padding={isWide ? 4 : 3} style={{ flexGrow: 1 }}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant={isWide ? 'title' : 'heading'} color={color}>
        {value}
      </Text>
      {detail !== undefined && (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      )}
    </Card>
  );
}
