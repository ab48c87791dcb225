import { covers, type LocalDate } from '../time';
import type { Dated, LegalTable } from './dated';
import * as labourTables from './tables/labour';
import * as taxTables from './tables/tax';

const shipped = { ...taxTables, ...labourTables };

export type TableName = keyof typeof shipped;
export type ValueOf<Name extends TableName> = (typeof shipped)[Name]['rows'][number]['value'];

/** Every legal table, as one company sees it. Rules take it as an argument. */
export type Law = { readonly [Name in TableName]: LegalTable<ValueOf<Name>> };

export const shippedLaw: Law = shipped;

/** A figure that has lapsed or was never known. It is never replaced by zero or a guess. */
export class MissingRule extends Error {
  constructor(
    readonly table: TableName,
    readonly date: LocalDate,
  ) {
    super(`The table ${table} has no row for ${date}`);
  }
}

/** For incentives, where no row means none. */
export function findRule<Name extends TableName>(law: Law, table: Name, date: LocalDate): Dated<ValueOf<Name>> | null {
  return law[table].rows.find((row) => covers(row, date)) ?? null;
}

export function ruleOn<Name extends TableName>(law: Law, table: Name, date: LocalDate): Dated<ValueOf<Name>> {
  const row = findRule(law, table, date);
  if (!row) throw new MissingRule(table, date);
  return row;
}
