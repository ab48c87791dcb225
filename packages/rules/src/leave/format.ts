import { formatDecimal } from '../money';
import { plural, type Phrase } from '../text';
import type { LeaveDays } from './types';

/** `1,5 hari` */
export function formatLeaveDays(days: LeaveDays): Phrase {
  return { id: `${formatDecimal(days).id} hari`, en: plural(days, 'day') };
}
