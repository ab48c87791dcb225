import { sumBy } from '../lists';
import type { Rupiah } from '../money';

export interface Contributor {
  now: Rupiah;
  /** Last month's contribution, or null where last month was not paid here. */
  before: Rupiah | null;
}

/** More people than this with the same contribution point to nobody. */
const MAX_ALIKE = 5;

/**
 * A bill gives only its total, and is usually wrong because BPJS has not heard of a joiner, a leaver or a raise.
 * So `difference`, payroll less bill, is looked for among the changes on last month, and then among whole contributions.
 */
export function suspectsOf<Person extends Contributor>(people: readonly Person[], difference: Rupiah) {
  if (difference === 0) return { explained: true, suspects: [] };
  const changes = people
    .map((person) => ({ person, amount: person.now - (person.before ?? person.now) }))
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount));
  if (sumBy(changes, ({ amount }) => amount) === difference) return { explained: true, suspects: changes };
  const alone = changes.filter(({ amount }) => amount === difference);
  if (alone.length > 0) return { explained: true, suspects: alone };
  const unbilled = people.filter(({ now }) => now === difference).map((person) => ({ person, amount: person.now }));
  if (unbilled.length > 0 && unbilled.length <= MAX_ALIKE) return { explained: true, suspects: unbilled };
  return { explained: false, suspects: changes };
}
