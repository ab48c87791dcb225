import { userLabels, type CompanyUser } from '@cloud-hr/contract/companies';
import { grantedRoles, roleLabels, roles, type Role } from '@cloud-hr/contract/core';
import { joinWordings } from '@cloud-hr/rules/text';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { api, useAction, usePagedList, useSession } from '#data';
import { Chips, commonText, DataList, Screen, Select, useEditor, useUrlChoice, type Column, type Tone } from '#ui';
import { text } from './text';
import { InviteDialog, RolesDialog } from './UserDialogs';

const roleTones: Record<Role, Tone> = {
  employee: 'neutral',
  manager: 'info',
  hrAdmin: 'accent',
  payrollAdmin: 'accent',
  leaver: 'warning',
};

const rolesOf = ({ currentRoles }: CompanyUser) => roles.filter((role) => currentRoles.includes(role));

const columns: Column<CompanyUser>[] = [
  {
    title: userLabels.name,
    value: ({ name, isCaller }) => (isCaller ? text.you(name) : name),
    detail: ({ address }) => address,
    avatar: ({ name }) => name,
  },
  { title: userLabels.address, value: ({ address }) => address, hidden: true },
  {
    title: userLabels.roles,
    value: (user) => joinWordings(rolesOf(user).map((role) => roleLabels[role])),
    render: (user) => (
      <Chips chips={rolesOf(user).map((role) => ({ label: roleLabels[role], tone: roleTones[role] }))} />
    ),
    width: 3,
  },
];

export function UsersScreen() {
  const [role, setRole] = useUrlChoice('role', text.abilities);
  const users = usePagedList(api.companies.listUsers, { role });
  const editor = useEditor(users.data);
  const remove = useAction(api.companies.removeUser, { done: text.removed, onDone: useSession().refresh });

  const askToRemove = ({ id, name, employeeId }: CompanyUser) =>
    remove.run(
      { id },
      {
        title: text.removeNamed(name),
        body: employeeId ? text.removeEmployeeEffect : text.removeEffect,
        action: text.remove,
        danger: true,
      },
    );

  return (
    <Screen
      fill
      title={text.title}
      subtitle={text.subtitle}
      back="/settings"
      action={{ label: text.invite, icon: UserPlus, onPress: editor.add }}
    >
      <DataList
        searchable
        title={text.title}
        source={users}
        columns={columns}
        filters={
          <Select
            label={userLabels.roles}
            blank={text.allRoles}
            options={grantedRoles.map((value) => ({ value, label: roleLabels[value] }))}
            value={role}
            onChange={setRole}
          />
        }
        isFiltered={role !== undefined}
        onOpen={editor.edit}
        actions={(user) => [
          { label: text.changeRoles, icon: UserCog, onPress: () => editor.edit(user) },
          { label: text.remove, icon: UserX, danger: true, onPress: () => askToRemove(user) },
        ]}
        empty={{ icon: UserCog, title: commonText.none }}
      />
      {editor.isOpen &&
        (editor.item ? (
          <RolesDialog user={editor.item} onClose={editor.close} />
        ) : (
          <InviteDialog onClose={editor.close} />
        ))}
    </Screen>
  );
}
