import { appraisalKindLabels, type AppraisalKind } from '@cloud-hr/contract/appraisal';
import { ratings } from '@cloud-hr/rules/appraisal';
import { ProgressBar, Stack, Text } from '#ui';
import { describeRating } from './standing';

/** One side's rating of one question, with its comment. */
export function Answer({ kind, rating, comment }: { kind: AppraisalKind; rating: number; comment?: string }) {
  return (
    <Stack gap={1}>
      <Text variant="small" color="muted">
        {appraisalKindLabels[kind]}
      </Text>
      <Text strong>{describeRating(rating)}</Text>
      <ProgressBar
        label={appraisalKindLabels[kind]}
        value={rating}
        max={ratings.length}
        tone={kind === 'self' ? 'neutral' : 'accent'}
      />
      {comment !== undefined && (
        <Text variant="small" selectable>
          {comment}
        </Text>
      )}
    </Stack>
  );
}
