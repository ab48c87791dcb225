import { runStatusLabels, type PayrollRun } from '@cloud-hr/contract/payroll';
import type { Phrase } from '@cloud-hr/rules/text';
import type { Tone } from '#ui';
import { text } from './text';

const tones = { draft: 'neutral', calculated: 'info', locked: 'success' } as const;

export function statusOf({ status, requestId, progress, totals }: PayrollRun): { label: Phrase; tone: Tone } {
  if (requestId) return { label: text.awaitingApproval, tone: 'warning' };
  if (progress && !progress.stalled) return { label: text.calculating, tone: 'info' };
  if (totals?.peopleWithErrors) return { label: text.errors(totals.peopleWithErrors), tone: 'danger' };
  return { label: runStatusLabels[status], tone: tones[status] };
}
