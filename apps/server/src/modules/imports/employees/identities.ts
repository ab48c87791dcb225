import { hiringRefusals } from '@cloud-hr/contract/employees';
import { textOf } from '@cloud-hr/rules/cells';
import { groupBy, indexBy } from '@cloud-hr/rules/lists';
import { nextEmployeeNumber } from '@cloud-hr/rules/worker';
import { randomUUID } from 'node:crypto';
import { suggestNumber } from '#modules/employees';
import type { Scope } from '#pipeline';
import { forEachYielding } from '#platform/yielding';
import { areAlike, codeFinder, isSameName, nameFinder, nameOf, repeatGuard } from '../people';
import type { Row, Table } from '../table';
import { text as common } from '../text';
import { job, profile } from './fields';
import type { Registered } from './records';
import { text } from './text';

/** Whom a row is about. It is settled for the whole file first, since a manager's row may come after their team's. */
export interface Identity {
  id: string;
  number: string;
  fullName: string;
  isNew: boolean;
}

const nikIn = (row: Row) => textOf(row.cell(profile.nik)).replace(/[ .-]/g, '');

export const fullNameIn = (row: Row) =>
  [profile.fullName, job.lastName].flatMap((field) => (row.has(field) ? textOf(row.cell(field)) : [])).join(' ');

/** A row can correct a name or a NIK. One that changes both is about another person. */
function isSomeoneElse(record: Registered, name: string, document: string): boolean {
  if (!name || [record.nik, record.passportNumber].includes(document)) return false;
  return !(document ? isSameName : areAlike)(record.fullName, name);
}

/** Knows people by number. A row without one goes by its NIK or passport, and someone new then gets the next number. */
export async function identify(scope: Scope, table: Table, records: Registered[]): Promise<Map<Row, Identity>> {
  const numbered = codeFinder(records, ({ number }) => number);
  const documented = groupBy(records, ({ nik, passportNumber }) => nik ?? passportNumber);
  const inFile = codeFinder(table.rows, (row) => textOf(row.cell(job.number)));
  const checkOnce = repeatGuard();
  let next = await suggestNumber(scope);

  function freeNumber(): string {
    while (inFile(next).length + numbered(next).length > 0) next = nextEmployeeNumber(next);
    const number = next;
    next = nextEmployeeNumber(next);
    return number;
  }

  function recordOf(row: Row, number: string | null, document: string): Registered | null {
    const [record = null, another] = number === null ? (documented.get(document) ?? []).slice(0, 1) : numbered(number);
    if (another) row.refuse(job.number, common.severalPeople);
    const isOther = record && isSomeoneElse(record, fullNameIn(row), document);
    return isOther ? row.refuse(job.number, text.someoneElse(record.fullName)) : record;
  }

  const identities = new Map<Row, Identity>();
  await forEachYielding(table.rows, (row) => {
    const [given, document] = [row.get(job.number), nikIn(row) || textOf(row.cell(profile.passportNumber))];
    const record = recordOf(row, given, document);
    const number = record?.number ?? given ?? freeNumber();
    checkOnce(row, record?.id ?? number.toLowerCase());
    const fullName = fullNameIn(row) || (record?.fullName ?? '');
    identities.set(row, { id: record?.id ?? randomUUID(), number, fullName, isNew: !record });
  });
  return identities;
}

type Colleague = Omit<Identity, 'isNew'>;

/** Everyone on record or in the file. */
export function colleaguesAmong(records: Registered[], identities: Iterable<Identity>) {
  const byId = indexBy<Colleague, string>([...records, ...identities], ({ id }) => id);
  const everyone = [...byId.values()];
  const [numbered, named] = [codeFinder(everyone, ({ number }) => number), nameFinder(everyone)];
  const pins: Set<string | null> = new Set(records.map(({ machinePin }) => machinePin));
  const niks: Map<string | null, Colleague> = indexBy(
    records.filter(({ endDate }) => !endDate),
    ({ nik }) => nik,
  );

  return {
    nameOf: (id: string | null) => byId.get(id ?? '')?.fullName ?? null,

    managerIn(row: Row): string | null {
      const given = row.get(job.manager);
      if (given === null) return null;
      const [manager, another] = numbered(given).length > 0 ? numbered(given) : named(given);
      if (!manager) return row.refuse(job.manager, text.unknownManager);
      return another ? row.refuse(job.manager, common.severalPeople) : manager.id;
    },

    /** Two people cannot share a PIN, and nobody is employed twice at once. */
    claim(row: Row, person: Identity, { machinePin, nik }: { machinePin?: string | null; nik?: string | null }): void {
      if (machinePin && pins.has(machinePin)) row.refuseAs(hiringRefusals.pinTaken());
      if (machinePin) pins.add(machinePin);
      if (!nik || row.has(job.endDate)) return;
      const holder = niks.get(nik);
      if (holder) row.refuse(profile.nik, text.nikTaken(nameOf(holder)));
      else niks.set(nik, person);
    },
  };
}

export type Colleagues = ReturnType<typeof colleaguesAmong>;
