import type { Period } from '@cloud-hr/rules/time';
import { defineEvent } from '#pipeline';

/** These months now have opening figures. A listener refuses one that was paid here. */
export const openingMonthsEntered = defineEvent<{ months: readonly { employeeId: string; period: Period }[] }>();
