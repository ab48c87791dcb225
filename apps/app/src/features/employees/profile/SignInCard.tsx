import { employeeLabels, type Employee } from '@cloud-hr/contract/employees';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { api, useAction, useCompany, useOperationForm, useSession } from '#data';
import { Button, Card, Facts, FormDialog, Notice, Row, Text, TextField } from '#ui';
import { text } from './text';

interface SignIn {
  employee: Employee;
  address: string | null;
}

function AddressDialog({ employee: { id, email, phone }, address, onClose }: SignIn & { onClose(): void }) {
  const { refresh } = useSession();
  const form = useOperationForm(api.employees.setSignInAddress, {
    values: { id, address: address ?? email ?? phone ?? undefined },
    done: text.invited,
    // Either address may be the admin's own.
    onDone: () => refresh().then(onClose),
  });
  return (
    <FormDialog form={form} title={text.signIn} submitLabel={text.invite} onClose={onClose}>
      <TextField form={form} name="address" label={text.emailOrPhone} hint={text.addressHint} kind="email" />
      {address !== null && form.watch('address') !== address && (
        <Notice tone="warning">{text.oldAddress(address)}</Notice>
      )}
    </FormDialog>
  );
}

export function SignInCard({ employee, address }: SignIn) {
  const canManage = useCompany().can('users.manage');
  const [isEditing, setEditing] = useState(false);
  const invite = useAction(api.employees.invite, { done: text.invited });
  const action = address ? { label: text.correctAddress, icon: Pencil } : { label: text.invite, icon: Send };
  return (
    <Card title={text.signIn} action={canManage && { ...action, onPress: () => setEditing(true) }}>
      {address ? (
        <Facts facts={[[employeeLabels.signInAddress, address]]} />
      ) : (
        <Text color="muted">{text.notInvited}</Text>
      )}
      {canManage && address !== null && employee.status === 'active' && (
        <Row>
          <Button
            icon={Send}
            label={text.inviteAgain}
            busy={invite.busy}
            onPress={() => invite.run({ employeeIds: [employee.id] })}
          />
        </Row>
      )}
      {isEditing && <AddressDialog employee={employee} address={address} onClose={() => setEditing(false)} />}
    </Card>
  );
}
