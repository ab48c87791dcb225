import type { BalanceRow, LeaveType } from '@cloud-hr/contract/leave';
import { formatLeaveDays, keepsBalance } from '@cloud-hr/rules/leave';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { api, usePagedList, useRead, useUrlYear } from '#data';
import { peopleText, personColumns, UnitFilter } from '#features/people';
import { Card, DataList, Loaded, Select, Text, useUrlParam, YearStepper, type Column } from '#ui';
import { NoLeaveTypes } from '../NoLeaveTypes';
import { text as leaveText } from '../text';
import { text } from './text';

const figure = (key: keyof typeof leaveText.figures & keyof BalanceRow): Column<BalanceRow> => ({
  title: leaveText.figures[key],
  value: (row) => row[key],
  kind: 'number',
  onPhone: 'hidden',
});

const columns: Column<BalanceRow>[] = [
  ...personColumns<BalanceRow>(({ employee }) => employee),
  { title: peopleText.unit, value: ({ employee }) => employee.orgUnitName, width: 1.5, onPhone: 'hidden' },
  figure('quota'),
  figure('used'),
  figure('pending'),
  {
    title: leaveText.remaining,
    value: ({ remaining }) => remaining,
    kind: 'number',
    onPhone: 'aside',
    render: ({ remaining, usableFrom }) => (
      <>
        <Text strong align="right">
          {formatLeaveDays(remaining)}
        </Text>
        {usableFrom !== null && (
          <Text variant="small" color="muted" align="right">
            {leaveText.from(usableFrom)}
          </Text>
        )}
      </>
    ),
    width: 1.2,
  },
];

function BalanceList({
  types,
  leaveTypeId,
  onChoose,
}: {
  types: LeaveType[];
  leaveTypeId: string;
  onChoose(id: string | null): void;
}) {
  const [year, setYear] = useUrlYear();
  const [orgUnitId, setUnit] = useUrlParam('unit');
  return (
    <DataList
      searchable
      title={leaveText.balance}
      source={usePagedList(api.leave.listBalances, { leaveTypeId, orgUnitId, year })}
      columns={columns}
      onOpen={({ employee }) => router.push(`/leave?employeeId=${employee.id}&year=${year}`)}
      isFiltered={orgUnitId !== undefined}
      filters={
        <>
          {types.length > 1 && (
            <Select
              label={leaveText.type}
              options={types.map(({ id, name }) => ({ value: id, label: name }))}
              value={leaveTypeId}
              onChange={onChoose}
            />
          )}
          <YearStepper value={year} onChange={setYear} />
          <UnitFilter value={orgUnitId} onChange={setUnit} />
        </>
      }
      empty={{ icon: Users, title: text.nobody }}
    />
  );
}

export function TeamBalances() {
  const [chosenId, choose] = useUrlParam('type');
  return (
    <Loaded query={useRead(api.leave.listTypes, {})}>
      {(all) => {
        const types = all.filter(({ quota, archived }) => keepsBalance(quota) && !archived);
        const type = types.find(({ id }) => id === chosenId) ?? types[0];
        if (type) return <BalanceList types={types} leaveTypeId={type.id} onChoose={choose} />;
        return (
          <Card padding={0}>
            <NoLeaveTypes />
          </Card>
        );
      }}
    </Loaded>
  );
}
