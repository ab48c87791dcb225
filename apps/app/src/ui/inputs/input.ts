import { keysOf } from '@cloud-hr/rules/lists';
import type { Wording } from '@cloud-hr/rules/text';
import { createContext, use } from 'react';
import { useIsWide } from '../layout/useIsWide';
import { useColors, useSay } from '../theme/Preferences';
import { radius, space, TOUCH_SIZE, typeScale } from '../theme/tokens';

/** What every input takes. Blank is null. `label` is for screen readers; a `Field` also shows it. */
export interface InputProps<Value> {
  label: Wording;
  value: Value | null | undefined;
  onChange(value: NoInfer<Value> | null): void;
  onBlur?(): void;
  onSubmit?(): void;
  /** The id of the message that says what is wrong. */
  errorId?: string;
  disabled?: boolean;
  focusRef?(input: { focus(): void } | null): void;
}

export interface Option<Value extends string | number = string> {
  value: Value;
  label: Wording;
  detail?: Wording;
}

export function optionsFrom<Value extends string>(labels: Record<Value, Wording>): Option<Value>[] {
  return keysOf(labels).map((value) => ({ value, label: labels[value] }));
}

/** True for a search or a filter, which has the light outline of the buttons beside it. */
export const ToolbarContext = createContext(false);

/** The box and the accessibility attributes that inputs share. The style suits both React Native and the DOM. */
export function useInputFrame({
  label,
  errorId,
  disabled,
}: Pick<InputProps<unknown>, 'label' | 'errorId' | 'disabled'>) {
  const colors = useColors();
  const outline = use(ToolbarContext) ? colors.buttonLine : colors.fieldLine;
  return {
    'aria-label': useSay()(label),
    'aria-invalid': errorId !== undefined,
    'aria-describedby': errorId,
    style: {
      boxSizing: 'border-box',
      minHeight: TOUCH_SIZE,
      minWidth: 0,
      paddingLeft: space(3),
      paddingRight: space(3),
      borderWidth: 1,
      borderStyle: 'solid',
      borderRadius: radius.control,
      borderColor: errorId ? colors.danger : outline,
      backgroundColor: disabled ? colors.wash.neutral : colors.card,
      color: colors.ink,
      // Safari on a phone zooms in on anything smaller.
      fontSize: useIsWide() ? typeScale.body.fontSize : 16,
    } as const,
  };
}
