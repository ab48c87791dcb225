import type { Endpoint, InputOf } from '@cloud-hr/contract/core';
import type { Submitted } from '@cloud-hr/contract/requests';
import type { Wording } from '@cloud-hr/rules/text';
import type { ReactNode } from 'react';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import { useAction, useOperationForm, type FormValues } from '#data';
import { peopleText, PersonField } from '#features/people';
import { Button, commonText, FormDialog, useIsWide, type Action, type Form } from '#ui';
import { firstScreenText as text } from './firstScreenText';

export interface RequestDialogProps {
  /** A draft's values with its `draftId`, or whatever else is already known. */
  values?: Record<string, unknown>;
  /** HR is entering it for an employee. */
  forSomeone?: boolean;
  onSent?: (request: Submitted) => void;
  onClose(): void;
}

type RequestForm<Values extends FieldValues> = Form<Values> & RequestDialogProps & { saveDraft: Action };

export function useRequestForm<Op extends Endpoint>(
  op: Op,
  dialog: RequestDialogProps,
  defaults: Partial<FormValues<Op>> = {},
): RequestForm<FormValues<Op>> {
  function onDone(request: unknown) {
    dialog.onClose();
    dialog.onSent?.(request as Submitted);
  }

  const form = useOperationForm(op, {
    // Left out, the employee would be the caller. Blank, the form asks for one.
    values: { ...(dialog.forSomeone && { employeeId: '' }), ...defaults, ...dialog.values } as DefaultValues<
      FormValues<Op>
    >,
    done: dialog.forSomeone ? commonText.saved : text.sent,
    onDone,
  });
  const draft = useAction(op, { done: text.draftSaved, onDone });
  const save = form.handleSubmit((input) => draft.run({ ...input, asDraft: true } as InputOf<Op>));
  return {
    ...form,
    ...dialog,
    saveDraft: { label: text.saveDraft, busy: draft.busy, disabled: form.isSaving, onPress: save },
  };
}

interface Props<Values extends FieldValues> {
  form: RequestForm<Values>;
  subject: keyof typeof text.enter;
  title?: Wording;
  children: ReactNode;
}

/** The frame of every request form: whom it is for, Send, and Save as draft. */
export function RequestDialog<Values extends FieldValues>({ form, subject, title, children }: Props<Values>) {
  const { forSomeone, onClose } = form;
  const isWide = useIsWide();
  return (
    <FormDialog
      form={form}
      title={title ?? (forSomeone ? text.enter : text.ask)[subject]}
      submitLabel={forSomeone ? commonText.save : text.send}
      otherAction={!forSomeone && isWide && form.saveDraft}
      onClose={onClose}
    >
      {forSomeone && (
        <PersonField
          form={form}
          name={'employeeId' as FieldPath<Values>}
          label={peopleText.employee}
          hint={text.enteredHint}
        />
      )}
      {children}
      {/* A second button in a phone's footer would leave little room above the keyboard. */}
      {!forSomeone && !isWide && <Button variant="plain" {...form.saveDraft} />}
    </FormDialog>
  );
}
