import { textOf } from '@cloud-hr/rules/cells';
import type { Rupiah } from '@cloud-hr/rules/money';
import { readComponents } from '#modules/compensation';
import type { Scope } from '#pipeline';
import { nothingPlanned, type Kind } from '../kind';
import { listPeople, namesPeople, personFields, personFinder, repeatGuard, who } from '../people';
import type { Table } from '../table';
import { measuresWith, type Measure } from './measures';

/** One person's pay in the other system. */
export interface TheirSlip {
  employeeId: string | null;
  number: string;
  fullName: string;
  amounts: Map<Measure, Rupiah>;
}

const inTemplate = /^(baseSalary|overtime|bonus|loan|pph21|(kesehatan|jht|jp)Employee|net|[\da-f-]{36})$/;

export async function parallelShape(scope: Scope) {
  const measures = measuresWith(Object.values(await readComponents(scope)));
  const usual = measures.filter(({ key }) => inTemplate.test(key)).map((measure) => ({ ...measure, example: null }));
  return {
    measures,
    fields: [...personFields, ...measures],
    templateFields: [...personFields, ...usual],
    asksAboutAmounts: true,
  };
}

/** Where most deductions are negative, the sheet just writes them that way. */
function dropMinusSigns(slips: TheirSlip[], measures: Measure[]): void {
  const amountsOf = (measure: Measure) => slips.map(({ amounts }) => amounts.get(measure) ?? 0);
  const withheld = measures.filter(({ isWithheld }) => isWithheld);
  const all = withheld.flatMap(amountsOf);
  if (all.filter((amount) => amount < 0).length <= all.filter((amount) => amount > 0).length) return;
  for (const { amounts } of slips)
    for (const measure of withheld) amounts.set(measure, 0 - (amounts.get(measure) ?? 0));
}

export async function readTheirs(scope: Scope, table: Table, all: readonly Measure[]) {
  const measures = table.columns.flatMap(({ field }) => all.find((measure) => measure === field) ?? []);
  if (!namesPeople(table) || !table.needs(...all.toReversed())) return [];
  const [findPerson, checkOnce] = [personFinder(await listPeople(scope), 'warning'), repeatGuard()];
  const slips = await table.read((row): TheirSlip => {
    const person = findPerson(row);
    if (person) checkOnce(row, person.id);
    return {
      employeeId: person?.id ?? null,
      number: person?.number ?? textOf(row.cell(who.number)),
      fullName: person?.fullName ?? textOf(row.cell(who.fullName) ?? row.cell(who.nik)),
      amounts: new Map(measures.map((measure) => [measure, row.get(measure) ?? 0])),
    };
  });
  dropMinusSigns(slips, measures);
  return slips;
}

export const checkParallel: Kind = async (scope) => {
  const shape = await parallelShape(scope);
  return { ...shape, plan: (table) => readTheirs(scope, table, shape.measures).then(() => nothingPlanned) };
};
