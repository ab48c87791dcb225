import { DAWN, type LocalDate } from '@cloud-hr/rules/time';
import { DateInput } from './DateInput';
import type { InputProps } from './input';

/** A date outside a form. With no message to show, one that cannot be read gives way to the last that could. */
export function DateFilter({ onChange, ...input }: Pick<InputProps<LocalDate>, 'label' | 'value' | 'onChange'>) {
  return <DateInput {...input} onChange={(date) => (date === null || date >= DAWN) && onChange(date)} />;
}
