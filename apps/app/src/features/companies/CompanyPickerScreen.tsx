import { roleLabels } from '@cloud-hr/contract/core';
import { joinWordings } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import { useSession } from '#data';
import { SignOutButton, useNextPath } from '#features/auth';
import { Button, Chip, Doorway, Empty, ListRow } from '#ui';
import { text } from './text';

export function CompanyPickerScreen() {
  const { account, membership, chooseCompany } = useSession();
  const memberships = account?.memberships ?? [];
  const next = useNextPath();
  const isFirst = memberships.length === 0;

  function open(companyId: string) {
    chooseCompany(companyId);
    router.replace(next);
  }

  return (
    <Doorway title={text.choose} subtitle={account?.address} footer={<SignOutButton />}>
      {isFirst && <Empty icon={Building2} title={text.noneYet} hint={text.noneYetHint} />}
      {memberships.map(({ companyId, companyName, roles }) => (
        <ListRow
          key={companyId}
          icon={Building2}
          title={companyName}
          detail={joinWordings(roles.map((role) => roleLabels[role]))}
          aside={companyId === membership?.companyId && <Chip label={text.current} tone="accent" />}
          onPress={() => open(companyId)}
        />
      ))}
      <Button
        variant={isFirst ? 'primary' : 'outline'}
        icon={Plus}
        label={isFirst ? text.createFirst : text.create}
        href="/companies/new"
      />
    </Doorway>
  );
}
