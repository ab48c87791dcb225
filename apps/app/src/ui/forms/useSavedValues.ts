import { useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Form } from './Form';

/** For a form that is a whole screen: follows the saved record as it loads or changes, until the user starts typing. */
export function useSavedValues<Values extends FieldValues>(
  form: Form<Values>,
  saved: NoInfer<Values> | undefined,
): void {
  const takeIn = useEffectEvent((values: Values) => {
    if (!form.isChanged) form.reset(values, { keepDirtyValues: false });
  });
  useEffect(() => {
    if (saved) takeIn(saved);
  }, [saved]);
}
