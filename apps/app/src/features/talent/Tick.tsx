import type { Wording } from '@cloud-hr/rules/text';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { use, useState } from 'react';
import { Checkbox, Icon, RefreshContext, Row, Stack, Text, TOUCH_SIZE } from '#ui';

type Save = (done: boolean) => Promise<void>;

interface TickProps {
  label: Wording;
  detail?: Wording;
  value: boolean;
  onChange: Save | false;
}

/** Shows the tick at once, since on a weak signal the save takes seconds. It falls back if the save fails. */
function SavingTick({ value, onChange: save, ...tick }: TickProps & { onChange: Save }) {
  const refresh = use(RefreshContext);
  const [wanted, setWanted] = useState<boolean>();

  async function change(done: boolean) {
    if (wanted !== undefined) return;
    setWanted(done);
    await save(done);
    await refresh();
    setWanted(undefined);
  }

  return <Checkbox {...tick} value={wanted ?? value} onChange={(done) => void change(done)} />;
}

/** A checkbox for those who may tick it. Everyone else reads it at full contrast, which a disabled one lacks. */
export function Tick({ onChange, ...tick }: TickProps) {
  if (onChange) return <SavingTick {...tick} onChange={onChange} />;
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
