import { usePathname } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { toCompany, useSession } from '#data';
import { Empty, Screen } from '#ui';
import { mayOpen } from './destination';
import { navigation } from './navigation';
import { settings } from './settings';
import { text } from './text';

const destinations = [...navigation, ...settings].flatMap((group) => group.destinations);

/** Explains a page of the menus that the user's roles do not open. For a single record, the server decides. */
export function Guarded({ children }: { children: ReactNode }) {
  const { membership } = useSession();
  const path = usePathname();
  const destination = destinations.find(({ href }) => href === path);
  if (!membership || !destination || mayOpen(toCompany(membership), destination)) return children;
  return (
    <Screen title={destination.label}>
      <Empty
        icon={Lock}
        title={text.forbidden}
        hint={membership.roles.includes('leaver') ? text.forbiddenToLeaver : text.forbiddenHint}
        action={{ label: text.goHome, href: '/' }}
      />
    </Screen>
  );
}
