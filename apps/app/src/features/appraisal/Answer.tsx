import { appraisalKindLabels, type AppraisalKind, type Sheet } from '@cloud-hr/contract/appraisal';
import { ratings } from '@cloud-hr/rules/appraisal';
import { NO_VALUE, ProgressBar, Stack, Text } from '#ui';
import { describeRating } from './standing';

/** One side's rating of one question, with its comment. */
export function Answer({ kind, sheet, questionId }: { kind: AppraisalKind; sheet: Sheet; questionId: string }) {
  const [rating, comment] = [sheet.answers[questionId], sheet.comments[questionId]];
  return (
    <Stack gap={1}>
      <Text variant="small" color="muted">
        {appraisalKindLabels[kind]}
      </Text>
      <Text strong>{rating ? describeRating(rating) : NO_VALUE}</Text>
      {rating !== undefined && (
        <ProgressBar
          label={appraisalKindLabels[kind]}
          value={rating}
          max={ratings.length}
          tone={kind === 'self' ? 'neutral' : 'accent'}
        />
      )}
      {comment !== undefined && (
        <Text variant="small" selectable>
          {comment}
        </Text>
      )}
    </Stack>
  );
}
