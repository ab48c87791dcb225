import {
  appraisalKindLabels,
  appraisalLabels,
  appraisalStatusLabels,
  ratingLabels,
  type Appraisal,
} from '@cloud-hr/contract/appraisal';
import { bandOf, formatScore } from '@cloud-hr/rules/appraisal';
import { Card, Columns, NO_VALUE, Notice, Stat, Text } from '#ui';
import { Answer } from './Answer';
import { headingOf } from './standing';
import { text } from './text';

const shown = (score: number | null) => (score === null ? NO_VALUE : formatScore(score));

export function AppraisalResult({ appraisal }: { appraisal: Appraisal }) {
  const { status, score, autoScore, selfScore, adjustReason, adjustedBy, raterName, questions, self, manager } =
    appraisal;
  const whyNoScore = status === 'draft' ? appraisalStatusLabels.draft : text.shownWhenFinal;
  return (
    <>
      {score !== null && (
        <Card gap={0}>
          <Text color="muted" align="center">
            {status === 'finalized' ? appraisalLabels.score : text.notFinal}
          </Text>
          <Text variant="display" color="accent" align="center" headingLevel={2}>
            {formatScore(score)}
          </Text>
          <Text strong align="center">
            {ratingLabels[bandOf(score)]}
          </Text>
        </Card>
      )}
      {adjustReason !== null && <Notice title={text.adjustedBy(adjustedBy ?? '')}>{adjustReason}</Notice>}
      <Columns minWidth={120}>
        {self && (
          <Stat
            label={appraisalKindLabels.self}
            value={shown(selfScore)}
            detail={selfScore === null ? appraisalStatusLabels.draft : text.selfDoesNotCount}
          />
        )}
        <Stat
          label={appraisalKindLabels.manager}
          value={shown(autoScore)}
          detail={autoScore === null ? whyNoScore : (raterName ?? undefined)}
        />
      </Columns>
      {questions.map((question, n) => (
        <Card key={question.id} {...headingOf(question, n)}>
          <Columns minWidth={100}>
            {self && <Answer kind="self" sheet={self} questionId={question.id} />}
            <Answer kind="manager" sheet={manager} questionId={question.id} />
          </Columns>
        </Card>
      ))}
    </>
  );
}
