import type { FieldValues } from 'react-hook-form';
import { Checkbox, CheckboxGroup } from '../inputs/Checkbox';
import { Choice } from '../inputs/Choice';
import { DateInput } from '../inputs/DateInput';
import type { Option } from '../inputs/input';
import { MoneyInput, NumberInput, TimeInput } from '../inputs/NumberInputs';
import { SearchSelect, type SelectOptions } from '../inputs/Picker';
import { Select } from '../inputs/Select';
import { MonthStepper } from '../inputs/Steppers';
import { TextInput, type TextInputOptions } from '../inputs/TextInput';
import { Field, fieldOf, type FieldProps } from './Field';

interface WithOptions {
  options: readonly Option<string | number>[];
}

export const TextField = fieldOf<string, TextInputOptions>(TextInput);
export const MoneyField = fieldOf<number, { signed?: boolean }>(MoneyInput);
export const NumberField = fieldOf<number, { signed?: boolean }>(NumberInput);
export const DateField = fieldOf<string, object>(DateInput);
export const TimeField = fieldOf<string, object>(TimeInput);
export const MonthField = fieldOf<string, object>(({ value, onChange }) =>
  value ? <MonthStepper value={value} onChange={onChange} /> : null,
);
export const SelectField = fieldOf<string, SelectOptions<string>>(Select);
export const SearchSelectField = fieldOf<string, SelectOptions<string>>(SearchSelect);
export const ChoiceField = fieldOf<string | number, WithOptions>(Choice);
export const CheckboxGroupField = fieldOf<(string | number)[], WithOptions>(CheckboxGroup);

export function CheckboxField<Values extends FieldValues>({ hint, ...props }: FieldProps<Values>) {
  return (
    <Field<Values, boolean> {...props} hideLabel>
      {(input) => <Checkbox {...input} detail={hint} />}
    </Field>
  );
}
