import type { Delegation } from '@cloud-hr/contract/requests';
import { formatDateRange } from '@cloud-hr/rules/time';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { api, useAction, useCompany, useOperationForm, useRead } from '#data';
import { PersonField } from '#features/people';
import { type Column, commonText, DataList, DateRangeFields, deleteAction, FormDialog } from '#ui';
import { text } from '../text';
import { inboxText } from './text';

const columns: Column<Delegation>[] = [
  { title: inboxText.approver, value: ({ approverName }) => approverName, width: 1 },
  { title: inboxText.standIn, value: ({ delegateName }) => delegateName },
  { title: text.dates, value: formatDateRange },
];

export function Delegations({ onAdd }: { onAdd(): void }) {
  const remove = useAction(api.requests.deleteDelegation, { done: commonText.deleted });
  return (
    <DataList
      title={inboxText.tabs.delegations}
      source={useRead(api.requests.listDelegations, {})}
      columns={columns}
      actions={({ id, delegateName }) => [
        deleteAction(inboxText.delegationTo(delegateName), inboxText.endDelegationEffect, (question) =>
          remove.run({ id }, question),
        ),
      ]}
      empty={{
        icon: UserRoundPlus,
        title: inboxText.noDelegations,
        hint: inboxText.noDelegationsHint,
        action: { label: inboxText.createFirstDelegation, onPress: onAdd },
      }}
    />
  );
}

export function DelegationDialog({ onClose }: { onClose(): void }) {
  const { can, today } = useCompany();
  const form = useOperationForm(api.requests.createDelegation, {
    values: { from: today },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={inboxText.delegate} onClose={onClose}>
      {can('requests.manage') && (
        <PersonField form={form} name="approverId" label={inboxText.approver} blank={inboxText.myself} />
      )}
      <PersonField form={form} name="delegateId" label={inboxText.standIn} hint={inboxText.standInHint} />
      <DateRangeFields form={form} />
    </FormDialog>
  );
}
