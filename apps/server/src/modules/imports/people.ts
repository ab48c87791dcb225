import { employeeLabels } from '@cloud-hr/contract/employees';
import type { Severity } from '@cloud-hr/contract/imports';
import { readNationalId, textOf } from '@cloud-hr/rules/cells';
import { groupBy } from '@cloud-hr/rules/lists';
import { seesPersonal, visibleTo, type EmployeeRecord } from '#modules/employees';
import type { Scope } from '#pipeline';
import { asText, defineFields, type Row, type Table } from './table';
import { text } from './text';

/** The columns that say whom a row is about. */
export const who = defineFields({
  number: {
    ...asText,
    label: employeeLabels.number,
    names:
      'Nomor induk karyawan|NIP|NRP|NPK|Kode karyawan|ID karyawan|NIK karyawan|Nomor induk|Employee ID|Employee code',
    // Also short for Nomor Induk Karyawan.
    perhaps: 'NIK|No NIK|ID|Kode',
    example: '0001',
  },
  fullName: {
    ...asText,
    label: employeeLabels.fullName,
    names: 'Nama karyawan|Nama|Nama sesuai KTP|Employee name|Name|Nama depan|First name',
    example: text.exampleName,
  },
  nik: {
    ...asText,
    reader: () => readNationalId,
    label: { id: 'NIK (KTP)', en: 'NIK (KTP)' },
    names: 'No KTP|KTP|No e-KTP|Nomor induk kependudukan|No identitas|Identity number|National ID|ID card|NIK|No NIK',
    fits: (cell) => /^\d{15,17}$|e\+/i.test(textOf(cell).replace(/[ .-]/g, '')),
  },
});

export const personFields = Object.values(who);

export type Known = Pick<EmployeeRecord, 'id' | 'number' | 'fullName' | 'nik' | 'joinDate' | 'endDate' | 'machinePin'>;

export const nameOf = ({ fullName, number }: Pick<Known, 'fullName' | 'number'>) => `${fullName} (${number})`;

/** Excel drops leading zeros, and machines pad with them. */
const looseKey = (code: string) => code.toLowerCase().replace(/^0+(?=.)/, '');

/** Looks people up by a code: exactly, or else without regard to case and leading zeros. */
export function codeFinder<Person>(people: readonly Person[], codeOf: (person: Person) => string | null) {
  const alike = groupBy(people, (person) => looseKey(textOf(codeOf(person))));
  return (code: string): Person[] => {
    const candidates = alike.get(looseKey(code)) ?? [];
    const exact = candidates.filter((person) => codeOf(person) === code);
    return exact.length > 0 ? exact : candidates;
  };
}

const withoutDegrees = (name: string) => name.replace(/,.*/, '').replace(/[‘’`]/g, "'").trim();

export function nameFinder<Person extends { fullName: string }>(people: readonly Person[]) {
  const alike = groupBy(people, ({ fullName }) => withoutDegrees(textOf(fullName)).toLowerCase());
  return (name: string): Person[] => alike.get(withoutDegrees(name).toLowerCase()) ?? [];
}

const wordsOf = (name: string): string[] =>
  withoutDegrees(name)
    .toLowerCase()
    .match(/[\p{L}\d]+/gu) ?? [name];

const initialsBeyond = (words: string[], others: string[]) =>
  words.filter((word) => !others.includes(word)).map((word) => word.charAt(0));

export const isSameName = (name: string, other: string) => wordsOf(name).join('') === wordsOf(other).join('');

/**
 * Lists shorten and misspell names, so a word in common can be enough. But many share a `Siti` or a `Muhammad`:
 * where both names have other words too, some of those must start alike.
 */
export function areAlike(name: string, other: string): boolean {
  const [words, others] = [wordsOf(name), wordsOf(other)];
  if (!words.some((word) => others.includes(word) && (word.length > 1 || words.length === 1))) return false;
  const [initials, otherInitials] = [initialsBeyond(words, others), initialsBeyond(others, words)];
  return initials.length === 0 || otherInitials.length === 0 || initials.some((one) => otherInitials.includes(one));
}

/** A NIK is left out for a caller who may not read it, or a preview would tell them whose it is. */
export async function listPeople(scope: Scope): Promise<Known[]> {
  const people = await scope.db
    .selectFrom('employees')
    .select(['id', 'number', 'fullName', 'nik', 'joinDate', 'endDate', 'machinePin'])
    .where(visibleTo(scope, 'job', 'id'))
    .execute();
  return people.map((person) => (seesPersonal(scope, person.id) ? person : { ...person, nik: null }));
}

/** Gives the employee that a row is about: by number, or else by NIK, or else by name. */
export function personFinder(people: readonly Known[], whenUnknown: Severity = 'error') {
  const ways = [
    { field: who.number, find: codeFinder(people, ({ number }) => number) },
    { field: who.nik, find: codeFinder(people, ({ nik }) => nik) },
    { field: who.fullName, find: nameFinder(people) },
  ];
  return (row: Row): Known | null => {
    const way = ways.find(({ field }) => row.has(field));
    const code = row.need(way?.field ?? who.number);
    if (!way || code === null) return null;
    const [person, another] = way.find(code);
    if (!person) return row.note(whenUnknown, way.field, text.unknownPerson);
    if (another) return row.refuse(way.field, text.severalPeople);
    const isNamedOtherwise = row.has(who.fullName) && !areAlike(person.fullName, textOf(row.cell(who.fullName)));
    return isNamedOtherwise ? row.refuse(who.fullName, text.otherName(person.fullName)) : person;
  };
}

/** Refuses every row that repeats a key, and the first with it too. */
export function repeatGuard() {
  const firsts = new Map<string, Row | null>();
  return (row: Row, key: string): void => {
    const first = firsts.get(key);
    firsts.set(key, first === undefined ? row : null);
    first?.refuse(null, text.repeated);
    if (first !== undefined) row.refuse(null, text.repeated);
  };
}

export const namesPeople = (table: Table) => table.needs(...personFields);

/** Reads a sheet with one row for each employee. */
export async function readEachPerson<Result>(scope: Scope, table: Table, read: (row: Row, person: Known) => Result) {
  if (!namesPeople(table)) return [];
  const [findPerson, checkOnce] = [personFinder(await listPeople(scope)), repeatGuard()];
  return table.read((row) => {
    const person = findPerson(row);
    if (person) checkOnce(row, person.id);
    return person && { row: row.number, subject: nameOf(person), person, ...read(row, person) };
  });
}
