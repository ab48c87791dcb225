import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useCompany, useRead } from '#data';
import { EmptyCard, Screen, Tabs, useTabs } from '#ui';
import { OrgChart } from './OrgChart';
import { PositionDialog } from './PositionDialog';
import { PositionList } from './PositionList';
import { text } from './text';
import { NewUnitDialog } from './UnitDialogs';
import { UnitTree } from './UnitTree';

export function OrganizationScreen() {
  const canManage = useCompany().can('organization.manage');
  const tabs = useTabs({ units: canManage && text.units, chart: text.chart, positions: text.positions });
  const hasNoUnits = useRead(api.organization.listUnits, {}).data?.length === 0;
  const [adding, setAdding] = useState<'unit' | 'position'>();
  const shown = hasNoUnits ? undefined : tabs.current;
  const add = () => setAdding(shown === 'positions' ? 'position' : 'unit');
  const close = () => setAdding(undefined);

  return (
    <Screen
      fill={shown === 'positions'}
      title={text.organization}
      action={canManage && { label: shown === 'positions' ? text.addPosition : text.addUnit, icon: Plus, onPress: add }}
    >
      <Tabs {...tabs} />
      {hasNoUnits && (
        <EmptyCard
          icon={Network}
          title={text.noUnits}
          hint={text.noUnitsHint}
          action={canManage && { label: text.createFirstUnit, onPress: add }}
        />
      )}
      {shown === 'units' && <UnitTree />}
      {shown === 'chart' && <OrgChart />}
      {shown === 'positions' && <PositionList onAdd={add} />}
      {adding === 'unit' && <NewUnitDialog onClose={close} />}
      {adding === 'position' && <PositionDialog onClose={close} />}
    </Screen>
  );
}
