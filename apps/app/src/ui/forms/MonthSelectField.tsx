import { unique } from '@cloud-hr/rules/lists';
import type { Wording } from '@cloud-hr/rules/text';
import { formatPeriod, periodsBetween, type Period } from '@cloud-hr/rules/time';
import { Select } from '../inputs/Select';
import { fieldOf } from './Field';

/** One month of a known range, or none if `blank` says what that means. */
export const MonthSelectField = fieldOf<Period, { first: Period; last: Period; blank?: Wording }>(
  ({ first, last, ...input }) => {
    const months = unique([...periodsBetween(first, last), ...(input.value ? [input.value] : [])]).sort();
    return <Select {...input} options={months.map((value) => ({ value, label: formatPeriod(value) }))} />;
  },
);
