import { Icon, type Glyph } from '../content/Icon';
import { showTooltip } from '../desktop';
import { useSay } from '../theme/Preferences';
import { radius, TOUCH_SIZE } from '../theme/tokens';
import { Touchable, type Action } from './Touchable';

const shape = {
  width: TOUCH_SIZE,
  height: TOUCH_SIZE,
  borderRadius: radius.control,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export function IconButton({ label, icon, danger, busy, disabled, ...target }: Action & { icon: Glyph }) {
  const name = useSay()(label);
  return (
    <Touchable
      {...target}
      disabled={disabled || busy}
      aria-label={name}
      ref={(view) => showTooltip(view, name)}
      style={shape}
    >
      <Icon icon={icon} color={danger ? 'danger' : 'neutral'} />
    </Touchable>
  );
}
