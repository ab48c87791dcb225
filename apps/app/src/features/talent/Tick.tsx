import type { Wording } from '@cloud-hr/rules/text';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Checkbox, Icon, Row, Stack, Text, TOUCH_SIZE } from '#ui';

interface TickProps {
  label: Wording;
  detail?: Wording;
  value: boolean;
  onChange: ((done: boolean) => void) | false;
}

/** A checkbox for those who may tick it. Everyone else reads it at full contrast, which a disabled one lacks. */
export function Tick({ onChange, ...tick }: TickProps) {
  if (onChange) return <Checkbox {...tick} onChange={onChange} />;
  const { label, detail, value } = tick;
  return (
    <Row accessible role="checkbox" aria-checked={value} aria-disabled gap={3} style={{ minHeight: TOUCH_SIZE }}>
      <Icon icon={value ? CircleCheck : Circle} color={value ? 'success' : 'muted'} size={24} />
      <Stack grow gap={0}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
