import type { ChartUnit } from '@cloud-hr/contract/organization';
import type { Branch } from '@cloud-hr/rules/organization';
import { joinWordings } from '@cloud-hr/rules/text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {
  type Actions,
  Chip,
  commonText,
  Icon,
  IconButton,
  ListRow,
  Row,
  space,
  Stack,
  TOUCH_SIZE,
  useColors,
  useIsWide,
} from '#ui';
import { canDrag } from './DragArea';
import { text } from './text';

interface UnitRowProps {
  unit: Branch<ChartUnit>;
  isOpen: boolean;
  actions: Actions;
  onToggle(): void;
  onPress(): void;
}

export function UnitRow({ unit, isOpen, actions, onToggle, onPress }: UnitRowProps) {
  const isWide = useIsWide();
  const people = commonText.people(unit.totalHeadcount);
  return (
    <Row gap={0} padding={1} style={{ paddingRight: space(3), borderTopWidth: 1, borderColor: useColors().line }}>
      {canDrag() && (
        <Stack padding={2}>
          <Icon icon={GripVertical} size={16} />
        </Stack>
      )}
      <Stack
        align="center"
        style={{ width: TOUCH_SIZE, marginLeft: unit.depth * space(isWide ? 8 : 4), marginRight: space(2) }}
      >
        {unit.children.length > 0 ? (
          <IconButton
            icon={isOpen ? ChevronDown : ChevronRight}
            label={isOpen ? text.collapse(unit.name) : text.expand(unit.name)}
            onPress={onToggle}
          />
        ) : (
          unit.depth > 0 && <Icon icon={CornerDownRight} size={16} />
        )}
      </Stack>
      <Stack grow>
        <ListRow
          title={unit.name}
          detail={joinWordings([unit.head?.fullName ?? text.noHead, isWide ? unit.head?.positionTitle : people])}
          aside={isWide && <Chip label={people} />}
          actions={actions}
          onPress={onPress}
        />
      </Stack>
    </Row>
  );
}
