import { ruleOn, type Dated, type Law, type TableName, type ValueOf } from '../law';
import { roundDown, roundHalfUp, type BasisPoints, type Exact, type Rupiah } from '../money';
import type { LocalDate, Period } from '../time';

/** The law as it bears on one person in one tax month. */
export interface TaxTerms {
  rule: <Name extends TableName>(table: Name) => Dated<ValueOf<Name>>;
  round: (amount: Exact) => Rupiah;
  surcharge: BasisPoints | undefined;
  /** Adds any surcharge and rounds, once. Final taxes bear no surcharge, and use `round`. */
  levy: (tax: Exact) => Rupiah;
}

/** A tax month follows the tables in force on its first day. */
export const lawDateOf = (period: Period): LocalDate => `${period}-01`;

export function taxTerms(period: Period, hasTaxId: boolean, law: Law): TaxTerms {
  const date = lawDateOf(period);
  const rule: TaxTerms['rule'] = (table) => ruleOn(law, table, date);
  const round = rule('taxRounding').value.rupiah === 'down' ? roundDown : roundHalfUp;
  const surcharge = hasTaxId ? undefined : rule('noTaxIdMultiplier').value;
  return { rule, round, surcharge, levy: (tax) => round(surcharge ? tax.atRate(surcharge) : tax) };
}
