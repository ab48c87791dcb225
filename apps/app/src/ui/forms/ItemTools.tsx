import type { Wording } from '@cloud-hr/rules/text';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { IconButton } from '../actions/IconButton';
import { Row } from '../layout/Stack';
import { commonText, uiText } from '../text';
import { useSay } from '../theme/Preferences';

interface ItemToolsProps {
  name: Wording;
  place: number;
  /** From `useFieldArray`. */
  list: { fields: unknown[]; move(from: number, to: number): void; remove(place: number): void };
  /** How many the list must keep. */
  atLeast?: number;
}

/** Moves or removes one item of a list in a form. */
export function ItemTools({ name, place, list: { fields, move, remove }, atLeast = 0 }: ItemToolsProps) {
  const what = useSay()(name).toLowerCase();
  return (
    <Row gap={0}>
      <IconButton
        icon={ArrowUp}
        label={uiText.moveUp(what)}
        disabled={place === 0}
        onPress={() => move(place, place - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={uiText.moveDown(what)}
        disabled={place === fields.length - 1}
        onPress={() => move(place, place + 1)}
      />
      <IconButton
        icon={Trash2}
        label={commonText.remove(what)}
        disabled={fields.length <= atLeast}
        onPress={() => remove(place)}
      />
    </Row>
  );
}
