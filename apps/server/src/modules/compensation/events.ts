import type { LocalDate, Period } from '@cloud-hr/rules/time';
import { defineEvent } from '#pipeline';

/** These people's allowances or deductions changed with effect from this day. */
export const amountsChanged = defineEvent<{ employeeIds: readonly string[]; from: LocalDate }>();

/** These months now have opening figures. A listener refuses one that was paid here. */
export const openingMonthsEntered = defineEvent<{ months: readonly { employeeId: string; period: Period }[] }>();
