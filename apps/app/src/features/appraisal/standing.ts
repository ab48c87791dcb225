import {
  appraisalStatusLabels,
  ratingLabels,
  type AppraisalKind,
  type AppraisalRow,
  type Question,
} from '@cloud-hr/contract/appraisal';
import { bandOf, WEIGHT_PLACES } from '@cloud-hr/rules/appraisal';
import { formatDecimal } from '@cloud-hr/rules/money';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import type { Tone } from '#ui';
import { text } from './text';

export const cycleTones = { open: 'info', closed: 'neutral' } as const;

export const canChange = ({ cycleStatus, status }: AppraisalRow): boolean =>
  cycleStatus === 'open' && status !== 'finalized';

/** Which of the two appraisals this reader still has to fill in, if either. */
export function kindToFillIn(row: AppraisalRow, readerId: string | null): AppraisalKind | null {
  if (!canChange(row) || readerId === null) return null;
  if (readerId === row.employee.id) return row.selfStatus === 'draft' ? 'self' : null;
  return readerId === row.raterId && row.status === 'draft' ? 'manager' : null;
}

/** Whose turn it is. */
export function stageOf(row: AppraisalRow, readerId: string | null): { label: Phrase; tone: Tone } {
  if (row.status === 'finalized') return { label: appraisalStatusLabels.finalized, tone: 'success' };
  if (row.cycleStatus === 'closed') return { label: text.notRated, tone: 'neutral' };
  if (row.hasLeft && row.status === 'draft') return { label: text.raterConcern.left, tone: 'neutral' };
  if (kindToFillIn(row, readerId)) return { label: text.toFillIn, tone: 'warning' };
  if (row.raterConcern === 'missing') return { label: text.raterConcern.missing, tone: 'warning' };
  return row.status === 'draft' ? { label: text.withRater, tone: 'neutral' } : { label: text.withHr, tone: 'info' };
}

export const describeRating = (rating: number): Phrase => joinWordings([String(rating), ratingLabels[bandOf(rating)]]);

export const headingOf = (question: Question, place: number) => ({
  title: `${place + 1}. ${question.text}`,
  subtitle: text.weight(formatDecimal(question.weight, WEIGHT_PLACES)),
});
