import type { Assessment } from '@cloud-hr/contract/development';
import { meetsEveryTarget } from '@cloud-hr/rules/development';
import { useState } from 'react';
import { api, useAction, useCall } from '#data';
import { Questionnaire, useDraft, type Heading } from '#features/talent';
import { Card, TextInput } from '#ui';
import { text as competencyText } from '../competencies/text';
import { AssessmentFacts } from './AssessmentFacts';
import { DecisionDialog, type Scoring } from './DecisionDialog';
import { LevelChoice } from './LevelChoice';
import { text } from './text';

/** The saved draft with the edits on top, for the competencies that are still asked about. */
function scoringOf(assessment: Assessment, edits?: Partial<Scoring>): Scoring {
  const { id, criteria, note } = { ...assessment, ...edits };
  const scores = Object.entries({ ...assessment.scores, ...edits?.scores }).filter(([key]) =>
    criteria.some((one) => one.id === key),
  );
  return { id, scores: Object.fromEntries(scores), note: note?.trim() ? note : null };
}

export function AssessmentForm({ assessment, heading }: { assessment: Assessment; heading: Heading }) {
  const call = useCall();
  const { state, edits, edit } = useDraft<Scoring>(assessment.id, (latest) =>
    call(api.development.saveScores, scoringOf(assessment, latest)),
  );
  const [isDeciding, setDeciding] = useState(false);
  const complete = useAction(api.development.completeAssessment);
  const scoring = scoringOf(assessment, edits);

  const prompts = assessment.criteria.map((criterion) => ({
    id: criterion.id,
    title: criterion.name,
    subtitle: criterion.actual ? competencyText.now(criterion.actual) : undefined,
    isAnswered: criterion.id in scoring.scores,
    content: (
      <LevelChoice
        criterion={criterion}
        level={scoring.scores[criterion.id]}
        onChange={(level) => edit({ scores: { ...edits?.scores, [criterion.id]: level } })}
      />
    ),
  }));

  function completeReview() {
    const body = meetsEveryTarget(assessment.criteria, scoring.scores) ? text.allMet : text.notAllMet;
    return complete.run(scoring, { title: text.completeReview, body, action: text.complete });
  }

  const submit =
    assessment.type === 'acting'
      ? { label: text.decide, onPress: () => setDeciding(true) }
      : { label: text.complete, busy: complete.busy, onPress: completeReview };
  return (
    <Questionnaire
      {...heading}
      draft={state}
      intro={<AssessmentFacts assessment={assessment} />}
      prompts={prompts}
      submit={submit}
    >
      <Card title={text.note}>
        <TextInput kind="multiline" label={text.note} value={scoring.note} onChange={(note) => edit({ note })} />
      </Card>
      {isDeciding && <DecisionDialog assessment={assessment} scoring={scoring} onClose={() => setDeciding(false)} />}
    </Questionnaire>
  );
}
