import type { Wording } from '@cloud-hr/rules/text';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { Platform, TextInput as NativeTextInput, View, type TextInputProps as NativeProps } from 'react-native';
import { IconButton } from '../actions/IconButton';
import { uiText } from '../text';
import { useColors, useSay } from '../theme/Preferences';
import { space, TOUCH_SIZE } from '../theme/tokens';
import { useInputFrame, type InputProps } from './input';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** Each kind brings up the keys that it needs. */
const kinds = {
  text: {},
  name: { autoCapitalize: 'words' },
  multiline: { multiline: true, textAlignVertical: 'top' },
  email: { ...verbatim, inputMode: 'email' },
  username: { ...verbatim, inputMode: 'email', autoComplete: 'username' },
  url: { ...verbatim, inputMode: 'url' },
  phone: { inputMode: 'tel' },
  digits: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  signed: { keyboardType: 'numbers-and-punctuation' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  password: { ...verbatim, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...verbatim, secureTextEntry: true, autoComplete: 'new-password' },
} satisfies Record<string, NativeProps>;

export interface TextInputOptions {
  kind?: keyof typeof kinds;
  placeholder?: Wording;
  /** Drawn inside the box, before the text: `Rp`, an icon. */
  prefix?: ReactNode;
  autoFocus?: boolean;
}

export function TextInput({
  kind = 'text',
  placeholder,
  prefix,
  autoFocus,
  ...input
}: InputProps<string> & TextInputOptions) {
  const say = useSay();
  const { style, ...frame } = useInputFrame(input);
  const isSecret = 'secureTextEntry' in kinds[kind];
  const [isRevealed, setRevealed] = useState(false);
  return (
    <View style={{ justifyContent: 'center' }}>
      <NativeTextInput
        {...frame}
        {...kinds[kind]}
        secureTextEntry={isSecret && !isRevealed}
        ref={input.focusRef}
        value={input.value ?? ''}
        onChangeText={(text) => input.onChange(text || null)}
        onBlur={input.onBlur}
        onSubmitEditing={kind === 'multiline' ? undefined : input.onSubmit}
        // A browser would drop the focus on Enter, and a refused form would have to be tabbed through again.
        blurOnSubmit={Platform.OS === 'web' ? false : undefined}
        readOnly={input.disabled}
        autoFocus={autoFocus}
        placeholder={placeholder && say(placeholder)}
        placeholderTextColor={useColors().muted}
        style={[
          style,
          { paddingVertical: space(2) },
          kind === 'multiline' && { minHeight: space(22) },
          prefix ? { paddingLeft: space(10) } : null,
          isSecret && { paddingRight: TOUCH_SIZE },
        ]}
      />
      {prefix ? (
        <View aria-hidden style={{ position: 'absolute', left: space(3), pointerEvents: 'none' }}>
          {prefix}
        </View>
      ) : null}
      {isSecret && (
        <View style={{ position: 'absolute', right: 0 }}>
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? uiText.hideTyped : uiText.showTyped}
            onPress={() => setRevealed(!isRevealed)}
          />
        </View>
      )}
    </View>
  );
}
