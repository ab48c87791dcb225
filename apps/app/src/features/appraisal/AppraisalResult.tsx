import {
  appraisalKindLabels,
  appraisalLabels,
  appraisalStatusLabels,
  ratingLabels,
  type Appraisal,
  type Question,
} from '@cloud-hr/contract/appraisal';
import { bandOf, formatScore } from '@cloud-hr/rules/appraisal';
import { keysOf } from '@cloud-hr/rules/lists';
import type { Phrase } from '@cloud-hr/rules/text';
import { useCompany } from '#data';
import { Card, Columns, NO_VALUE, Notice, Stat, Text } from '#ui';
import { Answer } from './Answer';
import { headingOf } from './standing';
import { text } from './text';

const shown = (score: number | null) => (score === null ? NO_VALUE : formatScore(score));

function Headline({ label, score }: { label: Phrase; score: number }) {
  return (
    <Card gap={0}>
      <Text color="muted" align="center">
        {label}
      </Text>
      <Text variant="display" color="accent" align="center" headingLevel={2}>
        {formatScore(score)}
      </Text>
      <Text strong align="center">
        {ratingLabels[bandOf(score)]}
      </Text>
    </Card>
  );
}

function Scores({ score, appraisal }: { score: number; appraisal: Appraisal }) {
  const { status, self, selfScore, autoScore, adjustReason, adjustedBy, raterName } = appraisal;
  return (
    <>
      <Headline label={status === 'finalized' ? appraisalLabels.score : text.notFinal} score={score} />
      {adjustReason !== null && <Notice title={text.adjustedBy(adjustedBy ?? '')}>{adjustReason}</Notice>}
      <Columns minWidth={120}>
        {self && (
          <Stat
            label={appraisalKindLabels.self}
            value={shown(selfScore)}
            detail={selfScore === null ? appraisalStatusLabels.draft : text.selfDoesNotCount}
          />
        )}
        <Stat label={appraisalKindLabels.manager} value={shown(autoScore)} detail={raterName ?? undefined} />
      </Columns>
    </>
  );
}

/** The manager has not rated, or this reader may not see the rating yet. */
function NoScore({ appraisal: { selfScore, cycleStatus, employee } }: { appraisal: Appraisal }) {
  const whileOpen = useCompany().employeeId === employee.id ? text.shownWhenFinal : text.awaitsRater;
  return (
    <>
      {selfScore !== null && <Headline label={appraisalKindLabels.self} score={selfScore} />}
      <Notice>{cycleStatus === 'open' ? whileOpen : text.closedUnrated}</Notice>
    </>
  );
}

function Answers({ appraisal, question, place }: { appraisal: Appraisal; question: Question; place: number }) {
  const given = keysOf(appraisalKindLabels).flatMap((kind) => {
    const rating = appraisal[kind]?.answers[question.id];
    return rating === undefined ? [] : { kind, rating, comment: appraisal[kind]?.comments[question.id] };
  });
  return (
    <Card {...headingOf(question, place)}>
      {given.length > 0 && (
        <Columns minWidth={100}>
          {given.map((answer) => (
            <Answer key={answer.kind} {...answer} />
          ))}
        </Columns>
      )}
    </Card>
  );
}

export function AppraisalResult({ appraisal }: { appraisal: Appraisal }) {
  const { score, questions } = appraisal;
  return (
    <>
      {score === null ? <NoScore appraisal={appraisal} /> : <Scores score={score} appraisal={appraisal} />}
      {questions.map((question, place) => (
        <Answers key={question.id} {...{ appraisal, question, place }} />
      ))}
    </>
  );
}
