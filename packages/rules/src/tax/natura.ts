import { ruleOn, type Law, type NaturaLimits } from '../law';
import type { Rupiah } from '../money';
import type { Period } from '../time';
import { lawDateOf } from './terms';

export interface Natura {
  limit: keyof NaturaLimits;
  period: Period;
  value: Rupiah;
  /** Given earlier in the month or year that the limit spans. */
  givenEarlier: Rupiah;
}

/** Only the excess over a limit joins taxable gross (PMK 66/2023 Lampiran A). */
export function taxableNatura({ limit, period, value, givenEarlier }: Natura, law: Law): Rupiah {
  const stillExempt = Math.max(0, ruleOn(law, 'naturaLimits', lawDateOf(period)).value[limit] - givenEarlier);
  return Math.max(0, value - stillExempt);
}
