import type { WorkerType } from '@cloud-hr/contract/employees';
import { router, useLocalSearchParams } from 'expo-router';

type Filters = {
  status?: 'active' | 'inactive' | 'all';
  asOf?: string;
  orgUnitId?: string;
  positionId?: string;
  managerId?: string;
  locationId?: string;
  workerType?: WorkerType;
};

export type FilterName = keyof Filters;

/** The list's filters, which live in the address. */
export function useFilters() {
  const {
    status = 'active',
    asOf,
    orgUnitId,
    positionId,
    managerId,
    locationId,
    workerType,
  } = useLocalSearchParams<Filters>();
  const filters = { status, asOf, orgUnitId, positionId, managerId, locationId, workerType };
  return {
    filters,
    isFiltered: Object.values(filters).some((value) => value && value !== 'active'),
    clear: (names: FilterName[]) => router.setParams(Object.fromEntries(names.map((name) => [name, undefined]))),
    bind: <Name extends FilterName>(name: Name) => ({
      value: filters[name],
      onChange: (value: string | null) => router.setParams({ [name]: value ?? undefined }),
    }),
  };
}
