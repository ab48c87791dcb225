import Users from 'lucide-react-native/icons/users';
import { UnitFilter } from '#features/people';
import { useUrlParam } from '#ui';
import { text } from './text';

/** What the lists with a row for every employee have in common. */
export function usePeopleList() {
  const [orgUnitId, setUnit] = useUrlParam('unit');
  return {
    orgUnitId,
    searchable: true,
    isFiltered: orgUnitId !== undefined,
    filters: <UnitFilter value={orgUnitId} onChange={setUnit} />,
    empty: { icon: Users, title: text.noPeople, action: { label: text.addPeople, href: '/employees' } },
  };
}
