import type { Wording } from '@cloud-hr/rules/text';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from '../actions/Button';
import type { Action } from '../actions/Touchable';
import { Notice } from '../content/Notice';
import { Stack } from '../layout/Stack';
import { useIsWide } from '../layout/useIsWide';
import { Dialog } from '../overlays/Dialog';
import type { Failure } from '../screen/Loaded';
import { commonText } from '../text';
import { space } from '../theme/tokens';
import { useGuardedExit } from './useGuardedExit';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): void;
  isSaving: boolean;
  isChanged: boolean;
  /** The fields on screen, which can show a message of their own. */
  shownFields: Set<string>;
  /** Why the last try failed, if no field shows it. */
  failure?: Failure;
}

export function FormFailure<Values extends FieldValues>({ form: { failure, submit } }: { form: Form<Values> }) {
  if (!failure) return null;
  return (
    <Notice tone="danger" action={failure.isPassing && { label: commonText.retry, onPress: submit }}>
      {failure.message}
    </Notice>
  );
}

export function submitAction<Values extends FieldValues>(form: Form<Values>, label: Wording = commonText.save) {
  return { label, busy: form.isSaving, onPress: form.submit };
}

interface FormDialogProps<Values extends FieldValues> {
  form: Form<Values>;
  title: Wording;
  submitLabel?: Wording;
  danger?: boolean;
  wide?: boolean;
  /** Another way to finish, such as saving a draft. */
  otherAction?: Action | false;
  onClose(): void;
  children: ReactNode;
}

export function FormDialog<Values extends FieldValues>({
  form,
  submitLabel,
  danger,
  otherAction,
  onClose,
  ...dialog
}: FormDialogProps<Values>) {
  const close = useGuardedExit(form.isChanged, onClose);
  return (
    <Dialog
      {...dialog}
      onClose={close}
      notice={
        form.failure && (
          <Stack padding={5} style={{ paddingVertical: space(3) }}>
            <FormFailure form={form} />
          </Stack>
        )
      }
      footer={
        <>
          {useIsWide() && <Button label={commonText.cancel} onPress={close} />}
          {otherAction && <Button {...otherAction} />}
          <Button variant="primary" danger={danger} {...submitAction(form, submitLabel)} />
        </>
      }
    />
  );
}
