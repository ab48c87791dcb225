import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { api, useAction, useCompany, useRead } from '#data';
import { Loaded, Screen, Stack, Tabs, useTabs } from '#ui';
import { GroupOverview } from './GroupOverview';
import { ProfileForm } from './ProfileForm';
import { text } from './text';

export function CompanyScreen() {
  const { companyId } = useCompany();
  const tabs = useTabs({ profile: text.profile, group: text.group });
  const profile = useRead(api.companies.get, {});
  const showSetup = useAction(api.companies.showSetup, { onDone: () => router.navigate('/') });
  const isOnGroup = tabs.current === 'group';
  return (
    <Screen
      title={text.title}
      back="/settings"
      action={isOnGroup && { label: text.addCompany, icon: Plus, href: `/companies/new?sister=${companyId}` }}
      more={[
        profile.data?.showsSetup === false && {
          label: text.showSetup,
          icon: ListChecks,
          onPress: () => showSetup.run({ showsSetup: true }),
        },
      ]}
    >
      <Tabs {...tabs} />
      {/* Hidden and not removed, so that a look at the group loses nothing typed. */}
      <Stack style={isOnGroup && { display: 'none' }}>
        <Loaded query={profile}>{(saved) => <ProfileForm profile={saved} />}</Loaded>
      </Stack>
      {isOnGroup && <GroupOverview />}
    </Screen>
  );
}
