import { usePathname } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { memo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCompany } from '#data';
import { Icon, radius, Row, space, Stack, Text, Touchable, useColors, useIsWide, useSay } from '#ui';
import { isOffered, isWithin, type Destination } from './destination';
import { approvals, clock, employees, home, payroll, payslips, requests } from './navigation';
import { text } from './text';

const menu: Destination = { href: '/menu', label: text.menu, icon: LayoutGrid, needs: () => true };

const TABS_ON_PHONE = 4;

/** Those that a role is offered become its tabs, as far as they fit. For an employee, Clock lands in the middle. */
const candidates = [home, requests, clock, approvals, payslips, employees, payroll];

const Tab = memo(function Tab({ href, label, icon, isCurrent }: Destination & { isCurrent: boolean }) {
  const colors = useColors();
  const color = isCurrent ? 'accent' : 'muted';
  const isClock = href === clock.href;
  const backgroundColor = isClock ? colors.accent : isCurrent ? colors.wash.accent : undefined;
  return (
    <Touchable
      href={href}
      backIfOpen
      aria-current={isCurrent ? 'page' : undefined}
      style={{ flex: 1, alignItems: 'center', gap: 2, paddingVertical: space(2) }}
    >
      <Stack
        align="center"
        justify="center"
        style={{ width: space(14), height: space(8), borderRadius: radius.round, backgroundColor }}
      >
        <Icon icon={icon} size={22} color={isClock ? 'inverse' : color} />
      </Stack>
      <Text variant="tiny" color={color} lines={1}>
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar() {
  const company = useCompany();
  const path = usePathname();
  const { card, line } = useColors();
  const room = useIsWide() ? candidates.length : TABS_ON_PHONE;
  const tabs = [...candidates.filter((destination) => isOffered(company, destination)).slice(0, room), menu];
  const current = tabs.find(({ href }) => isWithin(href, path)) ?? menu;
  return (
    <Row
      role="navigation"
      aria-label={useSay()(text.navigation)}
      gap={0}
      style={{ backgroundColor: card, borderTopWidth: 1, borderColor: line, paddingBottom: useSafeAreaInsets().bottom }}
    >
      {tabs.map((tab) => (
        <Tab key={tab.href} {...tab} isCurrent={tab === current} />
      ))}
    </Row>
  );
}
