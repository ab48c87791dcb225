import { indexBy } from '../lists';
import { banks, type Bank } from './banks';

export * from './banks';

const banksByBic = indexBy(banks, (bank) => bank.bic);

export function findBank(bic: string): Bank | null {
  return banksByBic.get(bic) ?? null;
}
