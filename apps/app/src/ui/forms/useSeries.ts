import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useIsWide } from '../layout/useIsWide';
import { uiText } from '../text';
import type { Form } from './Form';

/** For adding records one after another. Key the form by `round`, and start it from what the last one `kept`. */
export function useSeries<Kept>(onClose: () => void) {
  const isWide = useIsWide();
  const [state, setState] = useState<{ round: number; kept?: Kept }>({ round: 0 });
  // Enter in a field does what the last button did.
  const goesOn = useRef(false);

  const submitting = (form: { submit(): void }, wantsAnother: boolean) => () => {
    goesOn.current = wantsAnother;
    form.submit();
  };

  return {
    ...state,
    onSaved: (kept: Kept) => (goesOn.current ? setState({ round: state.round + 1, kept }) : onClose()),
    /** The props of its `FormDialog`. A phone has no room to spare for the second button. */
    dialogFor: <Values extends FieldValues>(form: Form<Values>) => ({
      form: { ...form, submit: submitting(form, false) },
      otherAction: isWide && { label: uiText.saveAndAdd, disabled: form.isSaving, onPress: submitting(form, true) },
      onClose,
    }),
  };
}

export type RecordSeries<Kept> = ReturnType<typeof useSeries<Kept>>;
