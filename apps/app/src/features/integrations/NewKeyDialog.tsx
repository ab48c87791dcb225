import { keyLabels } from '@cloud-hr/contract/integrations';
import { useState } from 'react';
import { api, useOperationForm } from '#data';
import { Columns, DateField, FormDialog, TextField } from '#ui';
import { ScopesField } from './ScopesField';
import { SecretDialog } from './SecretDialog';
import { text } from './text';

export function NewKeyDialog({ onClose }: { onClose(): void }) {
  const [key, setKey] = useState<string>();
  const form = useOperationForm(api.integrations.createKey, {
    values: { scopes: [] },
    onDone: (created) => setKey(created.key),
  });
  if (key) return <SecretDialog of="key" secret={key} onClose={onClose} />;

  // The scopes run on below the fold, and their message with them.
  const failure =
    form.formState.errors.scopes && form.getValues('scopes').length === 0
      ? { message: text.chooseScope, isPassing: false }
      : form.failure;
  return (
    <FormDialog wide form={{ ...form, failure }} title={text.createKey} submitLabel={text.createKey} onClose={onClose}>
      <Columns>
        <TextField form={form} name="label" label={keyLabels.label} hint={text.keyLabelHint} />
        <DateField form={form} name="expiresOn" label={keyLabels.expiresOn} optional />
      </Columns>
      <ScopesField form={form} name="scopes" label={keyLabels.scopes} />
    </FormDialog>
  );
}
