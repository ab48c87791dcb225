import type { Wording } from '@cloud-hr/rules/text';
import type { ReactNode } from 'react';
import { TextInput as NativeTextInput, View, type TextInputProps as NativeProps } from 'react-native';
import { useColors, useSay } from '../theme/Preferences';
import { space } from '../theme/tokens';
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
  return (
    <View style={{ justifyContent: 'center' }}>
      <NativeTextInput
        {...frame}
        {...kinds[kind]}
        ref={input.focusRef}
        value={input.value ?? ''}
        onChangeText={(text) => input.onChange(text || null)}
        onBlur={input.onBlur}
        onSubmitEditing={kind === 'multiline' ? undefined : input.onSubmit}
        readOnly={input.disabled}
        autoFocus={autoFocus}
        placeholder={placeholder && say(placeholder)}
        placeholderTextColor={useColors().muted}
        style={[
          style,
          { paddingVertical: space(2) },
          kind === 'multiline' && { minHeight: space(22) },
          prefix ? { paddingLeft: space(10) } : null,
        ]}
      />
      {prefix ? (
        <View aria-hidden style={{ position: 'absolute', left: space(3), pointerEvents: 'none' }}>
          {prefix}
        </View>
      ) : null}
    </View>
  );
}
