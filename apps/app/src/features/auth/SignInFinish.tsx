import { authRefusals } from '@cloud-hr/contract/auth';
import type { Phrase } from '@cloud-hr/rules/text';
import { useMutationState } from '@tanstack/react-query';
import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { Button, FormFailure, submitAction, TextField, type Form } from '#ui';
import { firstScreenText as text } from './firstScreenText';

/** How every way in ends: the second code once the server has asked for it, any failure, and the button. */
export function SignInFinish<Values extends FieldValues>({ form, label }: { form: Form<Values>; label: Phrase }) {
  const isAsking = useMutationState({ select: ({ state }) => state.error }).some(authRefusals.secondStepNeeded.matches);
  const [hasAsked, setHasAsked] = useState(false);
  if (isAsking && !hasAsked) setHasAsked(true);
  return (
    <>
      {hasAsked && (
        <TextField
          form={form}
          name={'secondCode' as FieldPath<Values>}
          kind="code"
          label={text.secondCode}
          hint={text.secondCodeHint}
          autoFocus
        />
      )}
      {!isAsking && <FormFailure form={form} />}
      <Button variant="primary" {...submitAction(form, label)} />
    </>
  );
}
