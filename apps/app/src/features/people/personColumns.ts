import type { Person } from '@cloud-hr/contract/employees';
import type { Column } from '#ui';
import { text } from './text';

export const describePerson = ({ number, positionTitle }: Person): string => `${number} · ${positionTitle}`;

/** The opening columns of every list of people: the name on screen, with number and position added in an export. */
export function personColumns<Item>(personOf: (item: Item) => Person, sort?: string): Column<Item>[] {
  return [
    {
      title: text.employee,
      value: (item) => personOf(item).fullName,
      detail: (item) => describePerson(personOf(item)),
      avatar: (item) => personOf(item).fullName,
      width: 2.4,
      sort,
    },
    { title: text.number, value: (item) => personOf(item).number, hidden: true },
    { title: text.position, value: (item) => personOf(item).positionTitle, hidden: true },
  ];
}
