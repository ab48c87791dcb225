import type { Delegation } from '@cloud-hr/contract/requests';
import { formatDateRange } from '@cloud-hr/rules/time';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { api, useAction } from '#data';
import { commonText, DataList, deleteAction, editAction, type Column, type ListSource } from '#ui';
import { text as requestText } from '../text';
import { text } from './text';

const columns: Column<Delegation>[] = [
  {
    title: text.standIn,
    value: ({ delegateName }) => delegateName,
    detail: ({ approverName }) => requestText.standingInFor(approverName),
  },
  { title: text.approver, value: ({ approverName }) => approverName, hidden: true },
  { title: requestText.dates, value: formatDateRange, sortValue: ({ from }) => from },
];

interface DelegationsProps {
  source: ListSource<Delegation>;
  onAdd(): void;
  onEdit(delegation: Delegation): void;
}

export function Delegations({ source, onAdd, onEdit }: DelegationsProps) {
  const remove = useAction(api.requests.deleteDelegation, { done: commonText.deleted });
  return (
    <DataList
      title={text.tabs.delegations}
      source={source}
      columns={columns}
      actions={(delegation) => [
        delegation.mayEdit && editAction(() => onEdit(delegation)),
        deleteAction(text.delegationTo(delegation.delegateName), text.endDelegationEffect, (question) =>
          remove.run({ id: delegation.id }, question),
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
