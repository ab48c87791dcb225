import { HUNDRED_PERCENT, type BasisPoints } from '@cloud-hr/rules/money';
import { Text } from '../content/Text';
import type { InputProps } from '../inputs/input';
import { NumberInput } from '../inputs/NumberInputs';
import { Row, Stack } from '../layout/Stack';
import { fieldOf } from './Field';

interface RateOptions {
  /** Typed as `1,5 ×` and not as `150 %`. */
  multiple?: boolean;
}

function RateInput({ value, onChange, multiple, ...input }: InputProps<BasisPoints> & RateOptions) {
  const scale = multiple ? HUNDRED_PERCENT : HUNDRED_PERCENT / 100;
  // Drops the float's noise only: a rate finer than a basis point stays a fraction, which the form then refuses.
  const tidy = (figure: number) => Number(figure.toFixed(7));
  return (
    <Row gap={1}>
      <Stack grow>
        <NumberInput
          {...input}
          value={typeof value === 'number' ? tidy(value / scale) : null}
          onChange={(typed) => onChange(typed === null ? null : tidy(typed * scale))}
        />
      </Stack>
      <Text color="muted">{multiple ? '×' : '%'}</Text>
    </Row>
  );
}

/** Its value is in basis points. */
export const RateField = fieldOf<BasisPoints, RateOptions>(RateInput);
