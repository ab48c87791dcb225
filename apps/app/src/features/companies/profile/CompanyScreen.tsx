import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { api, useAction, useCompany, useRead } from '#data';
import { Loaded, Screen, submitAction, Tabs, useTabs } from '#ui';
import { GroupOverview } from './GroupOverview';
import { ProfileForm, useProfileForm } from './ProfileForm';
import { text } from './text';

export function CompanyScreen() {
  const { companyId } = useCompany();
  const tabs = useTabs({ profile: text.profile, group: text.group });
  const profile = useRead(api.companies.get, {});
  const showSetup = useAction(api.companies.showSetup, { onDone: () => router.navigate('/') });
  const form = useProfileForm(profile.data);
  const addCompany = { label: text.addCompany, icon: Plus, href: `/companies/new?sister=${companyId}` };
  const isOnGroup = tabs.current === 'group';
  return (
    <Screen
      title={text.title}
      back="/settings"
      action={isOnGroup ? addCompany : profile.data && submitAction(form)}
      more={[
        profile.data?.showsSetup === false && {
          label: text.showSetup,
          icon: ListChecks,
          onPress: () => showSetup.run({ showsSetup: true }),
        },
      ]}
    >
      <Tabs {...tabs} />
      {isOnGroup ? (
        <GroupOverview />
      ) : (
        <Loaded query={profile}>{({ hasLogo }) => <ProfileForm form={form} hasLogo={hasLogo} />}</Loaded>
      )}
    </Screen>
  );
}
