import { userLabels, type CompanyUser } from '@cloud-hr/contract/companies';
import { grantedRoles, roleLabels } from '@cloud-hr/contract/core';
import { router } from 'expo-router';
import { api, useOperationForm, useSession } from '#data';
import { CheckboxGroupField, commonText, FormDialog, Notice, Text, TextField } from '#ui';
import { text } from './text';

const roleOptions = grantedRoles.map((role) => ({
  value: role,
  label: roleLabels[role],
  detail: text.abilities[role],
}));

export function InviteDialog({ onClose }: { onClose(): void }) {
  const form = useOperationForm(api.companies.inviteUser, { done: text.invited, onDone: onClose });
  return (
    <FormDialog form={form} title={text.invite} submitLabel={text.send} onClose={onClose}>
      <Text color="muted">{text.inviteHint}</Text>
      <TextField form={form} name="name" kind="name" label={userLabels.name} />
      <TextField form={form} name="address" kind="email" label={userLabels.address} />
      <CheckboxGroupField form={form} name="roles" label={userLabels.roles} options={roleOptions} />
    </FormDialog>
  );
}

export function RolesDialog({ user, onClose }: { user: CompanyUser; onClose(): void }) {
  const { refresh } = useSession();
  const form = useOperationForm(api.companies.updateUser, {
    values: user,
    done: commonText.saved,
    async onDone(_, { roles }) {
      onClose();
      if (!user.isCaller) return;
      if (!roles.includes('hrAdmin')) router.replace('/');
      await refresh();
    },
  });
  return (
    <FormDialog form={form} title={text.rolesOf(user.name)} onClose={onClose}>
      <CheckboxGroupField form={form} name="roles" label={userLabels.roles} options={roleOptions} hideLabel />
      {user.isCaller && !form.watch('roles').includes('hrAdmin') && (
        <Notice tone="warning">{text.givingUpAdmin}</Notice>
      )}
    </FormDialog>
  );
}
