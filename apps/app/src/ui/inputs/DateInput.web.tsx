import { DAWN, formatDay, type LocalDate } from '@cloud-hr/rules/time';
import { Text } from '../content/Text';
import { Stack } from '../layout/Stack';
import { useInputFrame, type InputProps } from './input';
import { fontFamily } from './webFont';

export function DateInput(input: InputProps<LocalDate>) {
  const { style, ...frame } = useInputFrame(input);
  return (
    <Stack gap={1}>
      <input
        {...frame}
        ref={input.focusRef}
        type="date"
        max="2099-12-31"
        value={input.value ?? ''}
        disabled={input.disabled}
        onChange={({ target }) => input.onChange(target.value || null)}
        onBlur={input.onBlur}
        style={{ ...style, fontFamily, width: '100%' }}
      />
      {/* The browser's language decides whether the day or the month comes first, so the date is spelled out too. */}
      {input.value && input.value >= DAWN ? (
        <Text variant="small" color="muted">
          {formatDay(input.value)}
        </Text>
      ) : null}
    </Stack>
  );
}
