import type { CompanySummary } from '@cloud-hr/contract/companies';
import { sumBy } from '@cloud-hr/rules/lists';
import { groupDigits } from '@cloud-hr/rules/money';
import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { api, useAction, useCompany, useOperationForm, useRead, useSession } from '#data';
import {
  Button,
  Columns,
  commonText,
  DataList,
  EmptyCard,
  FormDialog,
  Loaded,
  Row,
  SelectField,
  Stat,
  Text,
  type Column,
  type Option,
} from '#ui';
import { text as companyText } from '../text';
import { useOwnCompanies } from '../useOwnCompanies';
import { text } from './text';

const columns: Column<CompanySummary>[] = [
  { title: text.company, value: ({ name }) => name, detail: ({ npwp }) => npwp && `NPWP ${npwp}` },
  { title: text.headOffice, value: ({ regionName }) => regionName, width: 1.5 },
  { title: text.locations, value: ({ locations }) => locations, kind: 'number', onPhone: 'hidden' },
  { title: text.headcount, value: ({ headcount }) => headcount, kind: 'number' },
  { title: text.joiners, value: ({ joiners }) => joiners, kind: 'number', width: 1.3 },
  { title: text.leavers, value: ({ leavers }) => leavers, kind: 'number', width: 1.3 },
];

const standsAlone = { icon: Building2, title: text.standsAlone, hint: text.standsAloneHint };

function JoinDialog({ sisters, onClose }: { sisters: Option[]; onClose(): void }) {
  const { refresh } = useSession();
  const form = useOperationForm(api.companies.joinGroup, {
    values: { sisterCompanyId: sisters[0]?.value },
    done: commonText.saved,
    onDone: refresh,
  });
  return (
    <FormDialog form={form} title={text.joinGroup} onClose={onClose}>
      <SelectField form={form} name="sisterCompanyId" label={companyText.sister} options={sisters} />
    </FormDialog>
  );
}

function NoGroup() {
  const [isJoining, setJoining] = useState(false);
  const { companyId } = useCompany();
  const sisters = useOwnCompanies().filter(({ value }) => value !== companyId);
  return (
    <>
      <EmptyCard
        {...standsAlone}
        action={sisters.length > 0 && { label: text.joinGroup, onPress: () => setJoining(true) }}
      />
      {isJoining && <JoinDialog sisters={sisters} onClose={() => setJoining(false)} />}
    </>
  );
}

function Group({ members }: { members: CompanySummary[] }) {
  const { chooseCompany, refresh } = useSession();
  const leave = useAction(api.companies.leaveGroup, { done: commonText.saved, onDone: refresh });

  function open({ id }: CompanySummary) {
    router.replace('/');
    chooseCompany(id);
  }

  return (
    <>
      <Columns minWidth={130}>
        <Stat label={text.companies} value={members.length} />
        {(['headcount', 'joiners', 'leavers'] as const).map((figure) => (
          <Stat key={figure} label={text[figure]} value={groupDigits(sumBy(members, (member) => member[figure]))} />
        ))}
      </Columns>
      <DataList title={text.group} source={{ data: members }} columns={columns} onOpen={open} empty={standsAlone} />
      <Row wrap justify="space-between">
        <Text variant="small" color="muted">
          {text.groupHint}
        </Text>
        <Button
          variant="plain"
          danger
          icon={LogOut}
          label={text.leaveGroup.action}
          onPress={() => leave.run({}, { ...text.leaveGroup, danger: true })}
        />
      </Row>
    </>
  );
}

export function GroupOverview() {
  const { groupId } = useCompany();
  const companies = useRead(api.companies.list, groupId ? {} : null);
  if (!groupId) return <NoGroup />;
  return (
    <Loaded query={companies}>
      {(all) => <Group members={all.filter((company) => company.groupId === groupId)} />}
    </Loaded>
  );
}
