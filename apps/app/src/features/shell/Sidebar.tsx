import { usePathname } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { memo, useState } from 'react';
import { ScrollView } from 'react-native';
import { useCompany, useSession } from '#data';
import { NotificationBell } from '#features/notifications';
import { Divider, Icon, ListRow, Logo, radius, Row, space, Stack, Text, Touchable, useColors, useSay } from '#ui';
import { isWithin, useOpenGroups, type Destination, type DestinationGroup } from './destination';
import { home, navigation } from './navigation';
import { text } from './text';

const item = {
  minHeight: space(9),
  paddingHorizontal: space(3),
  justifyContent: 'center',
  borderRadius: radius.control,
} as const;

const Entry = memo(function Entry({ href, label, icon, isCurrent }: Destination & { isCurrent: boolean }) {
  const { wash } = useColors();
  return (
    <Touchable
      href={href}
      aria-current={isCurrent ? 'page' : undefined}
      style={[item, isCurrent && { backgroundColor: wash.accent }]}
    >
      <Row gap={3}>
        <Icon icon={icon} size={18} color={isCurrent ? 'accent' : 'muted'} />
        <Text strong={isCurrent} color={isCurrent ? 'accent' : 'ink'} lines={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
});

function SidebarLink(destination: Destination) {
  return <Entry {...destination} isCurrent={isWithin(destination.href, usePathname())} />;
}

function SidebarGroup({ title, destinations }: DestinationGroup) {
  const [isOpen, setOpen] = useState(true);
  return (
    <Stack gap={0}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={[item, { minHeight: space(8) }]}>
        <Row justify="space-between">
          <Text variant="small" strong color="muted">
            {title}
          </Text>
          <Icon icon={isOpen ? ChevronDown : ChevronRight} size={14} />
        </Row>
      </Touchable>
      {isOpen && destinations.map((destination) => <SidebarLink key={destination.href} {...destination} />)}
    </Stack>
  );
}

export function Sidebar() {
  const { card, line } = useColors();
  const { companyName, can } = useCompany();
  const name = useSession().account?.name ?? '';
  // An admin comes to the desktop for other people's records, so their own go last.
  const groups = useOpenGroups(can('reports.read') ? [...navigation.slice(1), ...navigation.slice(0, 1)] : navigation);
  return (
    <Stack
      role="navigation"
      aria-label={useSay()(text.navigation)}
      gap={0}
      style={{ width: 256, backgroundColor: card, borderRightWidth: 1, borderColor: line }}
    >
      <Touchable href="/companies">
        <Row gap={3} padding={4}>
          <Logo size={36} />
          <Stack grow gap={0}>
            <Text strong lines={2}>
              {companyName}
            </Text>
            <Text variant="small" color="muted">
              {text.switchCompany}
            </Text>
          </Stack>
          <Icon icon={ChevronsUpDown} size={16} />
        </Row>
      </Touchable>
      <Divider />
      <ScrollView contentContainerStyle={{ padding: space(2), gap: space(2) }}>
        <Row gap={1}>
          <Stack grow>
            <SidebarLink {...home} />
          </Stack>
          <NotificationBell />
        </Row>
        {groups.map((group) => (
          <SidebarGroup key={group.title.en} {...group} />
        ))}
      </ScrollView>
      <Divider />
      <Stack padding={2} style={{ paddingHorizontal: space(4) }}>
        <ListRow href="/account" avatar={name} title={name} lines={1} detail={text.account} />
      </Stack>
    </Stack>
  );
}
