import { useEffect } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import type { Form } from './Form';

/** Gives a field its starting value once the server has answered, unless the user got there first. */
export function useSuggestion<Values extends FieldValues, Name extends FieldPath<Values>>(
  { getFieldState, resetField }: Form<Values>,
  name: Name,
  defaultValue: FieldPathValue<Values, Name> | undefined,
): void {
  useEffect(() => {
    if (defaultValue && !getFieldState(name).isDirty) resetField(name, { defaultValue });
  }, [getFieldState, resetField, name, defaultValue]);
}
