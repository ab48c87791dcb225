import { api, useOperationForm, useSession } from '#data';
import { commonText, FormDialog, TextField } from '#ui';
import { text } from './text';

export function PasswordDialog({ onClose }: { onClose(): void }) {
  const { account, refresh } = useSession();
  const form = useOperationForm(api.auth.changePassword, {
    done: commonText.saved,
    onDone: () => refresh().then(onClose),
  });
  return (
    <FormDialog form={form} title={account?.hasPassword ? text.changePassword : text.setPassword} onClose={onClose}>
      {account?.hasPassword && (
        <TextField form={form} name="currentPassword" kind="password" label={text.currentPassword} />
      )}
      <TextField form={form} name="password" kind="newPassword" label={text.newPassword} hint={text.passwordHint} />
    </FormDialog>
  );
}

export function NameDialog({ onClose }: { onClose(): void }) {
  const { account, refresh } = useSession();
  const form = useOperationForm(api.auth.updateMe, {
    values: { ...account },
    done: commonText.saved,
    onDone: () => refresh().then(onClose),
  });
  return (
    <FormDialog form={form} title={text.account} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label={text.yourName} />
    </FormDialog>
  );
}
