import { keysOf } from '@cloud-hr/rules/lists';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { api, useCompany, usePagedList, useRead } from '#data';
import { peopleText, PersonInput } from '#features/people';
import { UnsettledList } from '#features/trips';
import { commonText, IconButton, Screen, Stack, Tabs, useEditor, usePullToRefresh, useTabs, useUrlParam } from '#ui';
import { subjectIcons } from '../looks';
import { RequestList } from '../RequestList';
import { text as requestText } from '../text';
import { useDeciding } from '../useDeciding';
import { useRequestForms } from '../useRequestForms';
import { DelegationDialog } from './DelegationDialog';
import { Delegations } from './Delegations';
import { Inbox } from './Inbox';
import { text } from './text';

/** Each card reads its own details, so they come a few at a time. */
const CARDS_AT_A_TIME = 12;

function AllRequests() {
  const [employeeId, setEmployeeId] = useUrlParam('employeeId');
  const person = (
    <Stack style={{ minWidth: 200 }}>
      <PersonInput
        managed
        label={peopleText.employee}
        blank={requestText.everyone}
        value={employeeId}
        onChange={setEmployeeId}
      />
    </Stack>
  );
  return <RequestList employeeId={employeeId} filter={person} />;
}

export function ApprovalsScreen() {
  const { can } = useCompany();
  const inbox = usePagedList(api.requests.inbox, { limit: CARDS_AT_A_TIME });
  const tabs = useTabs({
    ...text.tabs,
    inbox: inbox.paged?.total ? text.waitingCount(inbox.paged.total) : text.tabs.inbox,
    advances: can('reports.read') && text.tabs.advances,
  });
  const [deciding, forms] = [useDeciding(), useRequestForms()];
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  // A browser has no pull to refresh.
  const { onRefresh, refreshing } = usePullToRefresh();
  const delegations = useRead(api.requests.listDelegations, tabs.current === 'delegations' ? {} : null);
  const delegating = useEditor(delegations.data);

  const selected = inbox.data?.filter(({ id }) => selectedIds.includes(id)) ?? [];
  const actions = {
    inbox: selected.length > 0 && deciding.button('approve', selected),
    all: forms.order,
    delegations: { label: text.delegate, icon: UserRoundPlus, onPress: delegating.add },
    advances: undefined,
  };
  const entering = keysOf(requestText.enter).map(
    (form) =>
      can('requests.manage') && {
        label: requestText.enter[form],
        icon: subjectIcons[form],
        onPress: () => forms.open({ form, forSomeone: true }),
      },
  );

  return (
    <Screen
      title={text.approvals}
      fill={tabs.current === 'all'}
      action={actions[tabs.current]}
      aside={
        tabs.current === 'inbox' && (
          <IconButton icon={RefreshCw} label={commonText.refresh} onPress={onRefresh} busy={refreshing} />
        )
      }
      more={[tabs.current !== 'all' && forms.order, ...entering]}
    >
      <Tabs {...tabs} />
      {tabs.current === 'inbox' && (
        <Inbox source={inbox} selected={selected} onSelect={setSelectedIds} button={deciding.button} />
      )}
      {tabs.current === 'all' && <AllRequests />}
      {tabs.current === 'delegations' && (
        <Delegations source={delegations} onAdd={delegating.add} onEdit={delegating.edit} />
      )}
      {tabs.current === 'advances' && <UnsettledList />}
      {deciding.dialog}
      {forms.dialog}
      {delegating.isOpen && <DelegationDialog delegation={delegating.item} onClose={delegating.close} />}
    </Screen>
  );
}
