import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useCompany, useRead } from '#data';
import { EmptyCard, Notice, Screen, Tabs, useTabs } from '#ui';
import { OrgChart } from './OrgChart';
import { PositionDialog } from './PositionDialog';
import { PositionList } from './PositionList';
import { text } from './text';
import { NewUnitDialog } from './UnitDialogs';
import { UnitTree } from './UnitTree';

/** Leads a new company on from its first unit to a position, and from there to its employees. */
function NextStep({ onAddPosition }: { onAddPosition?(): void }) {
  const positions = useRead(api.organization.listPositions, {}).data;
  if (!positions || positions.some(({ headcount }) => headcount > 0)) return null;
  if (positions.length > 0)
    return <Notice action={{ label: text.addEmployees, href: '/employees' }}>{text.nobodyYet}</Notice>;
  return (
    onAddPosition && (
      <Notice action={{ label: text.createFirstPosition, onPress: onAddPosition }}>{text.noPositionsHint}</Notice>
    )
  );
}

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
      {canManage && shown && <NextStep onAddPosition={shown === 'units' ? () => setAdding('position') : undefined} />}
      {shown === 'units' && <UnitTree />}
      {shown === 'chart' && <OrgChart />}
      {shown === 'positions' && <PositionList onAdd={add} />}
      {adding === 'unit' && <NewUnitDialog onClose={close} />}
      {adding === 'position' && <PositionDialog onClose={close} />}
    </Screen>
  );
}
