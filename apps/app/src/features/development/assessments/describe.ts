import {
  assessmentResultLabels,
  assessmentTypeLabels,
  type AssessmentResult,
  type AssessmentRow,
} from '@cloud-hr/contract/development';
import type { Tone } from '#ui';
import { text } from './text';

const resultTones: Record<AssessmentResult, Tone> = { pending: 'info', pass: 'success', fail: 'warning' };

/** A regular assessment finds what to work on, so it is not put to the employee as a pass or a fail. */
export const describeResult = ({ type, result }: AssessmentRow) => ({
  label: type === 'regular' && result !== 'pending' ? text.reviewResult[result] : assessmentResultLabels[result],
  tone: resultTones[result],
});

export const describeType = ({ type, positionTitle }: AssessmentRow) =>
  positionTitle ? text.actingAs(positionTitle) : assessmentTypeLabels[type];
