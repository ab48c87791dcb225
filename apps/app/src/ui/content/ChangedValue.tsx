import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { Stack } from '../layout/Stack';
import { commonText, uiText } from '../text';
import { Text } from './Text';

/** A new value, over what it replaced. */
export function ChangedValue({ from, to }: { from: Wording | null; to: Wording | null }) {
  return (
    <Stack gap={0}>
      <Text selectable>{to ?? commonText.none}</Text>
      {from !== null && (
        <Text selectable variant="small" color="muted">
          {uiText.was(joinWordings([from]))}
        </Text>
      )}
    </Stack>
  );
}
