import type { Wording } from '@cloud-hr/rules/text';
import { useEffect, useId, type ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../content/Text';
import type { InputProps } from '../inputs/input';
import { Row, Stack } from '../layout/Stack';
import { uiText } from '../text';
import type { Form } from './Form';

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: FieldPath<Values>;
  label: Wording;
  hint?: Wording;
  optional?: boolean;
  disabled?: boolean;
  /** For a repeated row, whose heading says what the field is. Screen readers still get the label. */
  hideLabel?: boolean;
  /** For filling in other fields. */
  onChanged?(value: unknown): void;
}

function FieldLabel({ label, optional }: { label: Wording; optional?: boolean }) {
  return (
    <Row>
      <Text variant="small" strong>
        {label}
      </Text>
      {optional && (
        <Text variant="small" color="muted">
          {uiText.optional}
        </Text>
      )}
    </Row>
  );
}

/** Binds any input to a form, with its label above and its message below. */
export function Field<Values extends FieldValues, Value>({
  form,
  name,
  label,
  hint,
  optional,
  disabled,
  hideLabel,
  onChanged,
  children,
}: FieldProps<Values> & { children(input: InputProps<Value>): ReactNode }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onBlur, ref: focusRef } = field;
  const { shownFields } = form;
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);

  function onChange(next: Value | null) {
    field.onChange(next);
    onChanged?.(next);
  }

  const id = useId();
  const message = fieldState.error?.message ?? fieldState.error?.root?.message;
  return (
    <Stack gap={1}>
      {!hideLabel && <FieldLabel label={label} optional={optional} />}
      {children({ label, value, onChange, onBlur, focusRef, disabled, onSubmit: form.submit, errorId: message && id })}
      {hint !== undefined && !message && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
      {message ? (
        <View role="alert">
          <Text id={id} variant="small" color="danger">
            {message}
          </Text>
        </View>
      ) : null}
    </Stack>
  );
}

/** Makes a form field of an input. The field takes the input's own options as well. */
export function fieldOf<Value, Options>(Input: (props: InputProps<Value> & Options) => ReactNode) {
  return function BoundField<Values extends FieldValues>(props: FieldProps<Values> & Options) {
    return <Field<Values, Value> {...props}>{(input) => <Input {...props} {...input} />}</Field>;
  };
}
