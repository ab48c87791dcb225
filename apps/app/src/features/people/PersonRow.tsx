import type { Person } from '@cloud-hr/contract/employees';
import { ListRow } from '#ui';
import { describePerson } from './personColumns';

/** Says whom a dialog is about. */
export function PersonRow({ person }: { person: Person }) {
  return <ListRow avatar={person.fullName} title={person.fullName} detail={describePerson(person)} />;
}
