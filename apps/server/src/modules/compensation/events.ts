import type { Period } from '@cloud-hr/rules/time';
import { defineEvent } from '#pipeline';

/** The opening figures of these months were saved or deleted. A listener refuses a month that was paid here. */
export const openingMonthsChanged = defineEvent<{ months: readonly { employeeId: string; period: Period }[] }>();
