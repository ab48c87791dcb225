import type { RunKind } from '@cloud-hr/rules/payroll';
import type { Period } from '@cloud-hr/rules/time';
import { defineEvent } from '#pipeline';

/** Its payslips are already in `lockedPayslips`. */
export const runLocked = defineEvent<{ runId: string; period: Period; kind: RunKind }>();
