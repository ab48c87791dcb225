import { joinWordings } from '@cloud-hr/rules/text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { use } from 'react';
import { View } from 'react-native';
import { Icon } from '../content/Icon';
import { useIsWide } from '../layout/useIsWide';
import { commonText } from '../text';
import { useColors, useSay } from '../theme/Preferences';
import { space } from '../theme/tokens';
import { ToolbarContext, useInputFrame, type InputProps } from './input';
import type { SelectOptions } from './Picker';
import { fontFamily } from './webFont';

export function Select<Value extends string>({ options, blank, ...input }: InputProps<Value> & SelectOptions<Value>) {
  const say = useSay();
  const { style, ...frame } = useInputFrame(input);
  const { ink, muted } = useColors();
  // A select is as wide as its longest option, which would push the other filters off the line.
  const [isInToolbar, isWide] = [use(ToolbarContext), useIsWide()];
  const maxWidth = isInToolbar && isWide ? space(56) : '100%';
  return (
    <View style={{ justifyContent: 'center', maxWidth }}>
      <select
        {...frame}
        ref={input.focusRef}
        value={input.value ?? ''}
        disabled={input.disabled}
        onChange={({ target }) => input.onChange((target.value as Value) || null)}
        onBlur={input.onBlur}
        style={{
          ...style,
          fontFamily,
          color: input.value || blank !== undefined ? ink : muted,
          width: '100%',
          appearance: 'none',
          paddingRight: space(9),
          textOverflow: 'ellipsis',
        }}
      >
        <option value="" hidden={blank === undefined}>
          {say(blank ?? commonText.choose)}
        </option>
        {options.map(({ value, label, detail }) => (
          <option key={value} value={value} style={{ color: ink }}>
            {say(joinWordings([label, detail]))}
          </option>
        ))}
      </select>
      <View style={{ position: 'absolute', right: space(3), pointerEvents: 'none' }}>
        <Icon icon={ChevronDown} size={18} />
      </View>
    </View>
  );
}
