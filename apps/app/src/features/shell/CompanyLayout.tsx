import { Redirect, useGlobalSearchParams, usePathname } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { View } from 'react-native';
import { CompanyDataProvider, useSession } from '#data';
import { ClockSender } from '#features/attendance';
import { PushListener } from '#features/push';
import { Icon, Row, Text, useColors } from '#ui';
import { Screens } from './Screens';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { text } from './text';
import { useHasSidebar } from './useHasSidebar';

function OfflineBanner() {
  return (
    <Row role="status" padding={2} justify="center" style={{ backgroundColor: useColors().wash.warning }}>
      <Icon icon={CloudOff} color="warning" size={16} />
      <Text variant="small" strong color="warning">
        {text.offline}
      </Text>
    </Row>
  );
}

/** Someone who arrives by a link goes on to it afterwards. Someone who signs out starts afresh. */
function Detour({ to, returns }: { to: string; returns: boolean }) {
  const path = usePathname();
  const { tab } = useGlobalSearchParams<{ tab?: string }>();
  const [params] = useState(returns && path !== '/' ? { next: tab ? `${path}?tab=${tab}` : path } : {});
  return <Redirect href={{ pathname: to, params }} />;
}

export function CompanyLayout() {
  const { account, membership, isServerAway } = useSession();
  const hasSidebar = useHasSidebar();
  const [cameFromOutside] = useState(!membership);
  if (!account) return <Detour to="/sign-in" returns={cameFromOutside} />;
  if (!membership) return <Detour to="/companies" returns={cameFromOutside} />;
  if (membership.lacksTwoStep) return <Redirect href="/companies/two-step" />;

  return (
    <CompanyDataProvider membership={membership}>
      <View style={{ flex: 1, flexDirection: 'row' }}>
        {hasSidebar && <Sidebar />}
        <View style={{ flex: 1 }}>
          {isServerAway && <OfflineBanner />}
          <Screens />
          <ClockSender />
          <PushListener />
          {!hasSidebar && <TabBar />}
        </View>
      </View>
    </CompanyDataProvider>
  );
}
