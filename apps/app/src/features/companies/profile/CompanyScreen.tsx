import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { api, useAction, useCompany, useRead } from '#data';
import { Loaded, Screen, Tabs, useTabs, useUrlParam } from '#ui';
import { GroupOverview } from './GroupOverview';
import { ProfileCards } from './ProfileCards';
import { ProfileDialog } from './ProfileDialog';
import { text } from './text';

export function CompanyScreen() {
  const { companyId } = useCompany();
  const tabs = useTabs({ profile: text.profile, group: text.group });
  const profile = useRead(api.companies.get, {});
  const showSetup = useAction(api.companies.showSetup, { onDone: () => router.navigate('/') });
  // In the address, so that the set-up checklist can open it.
  const [editing, setEditing] = useUrlParam('edit');
  const edit = { label: text.edit, icon: Pencil, onPress: () => setEditing('profile') };
  const addCompany = { label: text.addCompany, icon: Plus, href: `/companies/new?sister=${companyId}` };
  const isOnGroup = tabs.current === 'group';
  return (
    <Screen
      title={text.title}
      back="/settings"
      action={isOnGroup ? addCompany : profile.data && edit}
      more={[
        profile.data?.showsSetup === false && {
          label: text.showSetup,
          icon: ListChecks,
          onPress: () => showSetup.run({ showsSetup: true }),
        },
      ]}
    >
      <Tabs {...tabs} />
      {isOnGroup ? <GroupOverview /> : <Loaded query={profile}>{(loaded) => <ProfileCards profile={loaded} />}</Loaded>}
      {editing && profile.data ? <ProfileDialog profile={profile.data} onClose={() => setEditing(null)} /> : null}
    </Screen>
  );
}
