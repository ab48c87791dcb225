import type { Delegation } from '@cloud-hr/contract/requests';
import { formatDateRange } from '@cloud-hr/rules/time';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { api, useAction, useCompany, useOperationForm, useRead } from '#data';
import { PersonField } from '#features/people';
import { type Column, commonText, DataList, DateRangeFields, deleteAction, FormDialog } from '#ui';
import { text as requestText } from '../text';
import { text } from './text';

const columns: Column<Delegation>[] = [
  {
    title: text.standIn,
    value: ({ delegateName }) => delegateName,
    detail: ({ approverName }) => requestText.standingInFor(approverName),
  },
  { title: text.approver, value: ({ approverName }) => approverName, hidden: true },
  { title: requestText.dates, value: formatDateRange },
];

export function Delegations({ onAdd }: { onAdd(): void }) {
  const remove = useAction(api.requests.deleteDelegation, { done: commonText.deleted });
  return (
    <DataList
      title={text.tabs.delegations}
      source={useRead(api.requests.listDelegations, {})}
      columns={columns}
      actions={({ id, delegateName }) => [
        deleteAction(text.delegationTo(delegateName), text.endDelegationEffect, (question) =>
          remove.run({ id }, question),
        ),
      ]}
      empty={{
        icon: UserRoundPlus,
        title: text.noDelegations,
        hint: text.noDelegationsHint,
        action: { label: text.createFirstDelegation, onPress: onAdd },
      }}
    />
  );
}

export function DelegationDialog({ onClose }: { onClose(): void }) {
  const { can, today } = useCompany();
  const form = useOperationForm(api.requests.createDelegation, {
    values: { from: today, to: today },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.delegate} onClose={onClose}>
      {can('requests.manage') && (
        <PersonField form={form} name="approverId" label={text.approver} blank={text.myself} />
      )}
      <PersonField form={form} name="delegateId" label={text.standIn} hint={text.standInHint} />
      <DateRangeFields form={form} />
    </FormDialog>
  );
}
