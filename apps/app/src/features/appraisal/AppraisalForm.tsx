import {
  appraisalKindLabels,
  ratingLabels,
  type Answers,
  type Appraisal,
  type AppraisalKind,
  type Sheet,
} from '@cloud-hr/contract/appraisal';
import { ratings } from '@cloud-hr/rules/appraisal';
import { joinWordings } from '@cloud-hr/rules/text';
import { api, useAction, useCall } from '#data';
import { Questionnaire, useDraft, type Heading } from '#features/talent';
import { Choice, radius, Row, Stack, Text, TextInput, useColors } from '#ui';
import { describeRating, headingOf } from './standing';
import { text } from './text';

const options = ratings.map((value) => ({ value, label: String(value) }));

/** A comment that was emptied is removed. */
function toInput(id: string, { answers, comments = {} }: Partial<Answers>) {
  const tidied = Object.entries(comments).map(
    ([questionId, comment]) => [questionId, comment?.trim() || null] as const,
  );
  return { id, answers, comments: Object.fromEntries(tidied) };
}

function RatingInput({ label, rating, onChange }: { label: string; rating?: number; onChange(rating: number): void }) {
  return (
    <Stack gap={1}>
      <Choice label={label} options={options} value={rating} onChange={onChange} />
      {rating ? (
        <Text variant="small" strong color="accent" align="center">
          {describeRating(rating)}
        </Text>
      ) : (
        <Row justify="space-between">
          <Text variant="small" color="muted">
            {ratingLabels[1]}
          </Text>
          <Text variant="small" color="muted">
            {ratingLabels[5]}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

function SelfRating({ sheet, questionId }: { sheet: Sheet; questionId: string }) {
  const { wash } = useColors();
  const [rating, comment] = [sheet.answers[questionId], sheet.comments[questionId]];
  if (!rating) return null;
  return (
    <Stack gap={0} padding={3} style={{ backgroundColor: wash.neutral, borderRadius: radius.control }}>
      <Text variant="small" strong>
        {joinWordings([appraisalKindLabels.self, describeRating(rating)], ': ')}
      </Text>
      {comment !== undefined && <Text variant="small">{comment}</Text>}
    </Stack>
  );
}

interface AppraisalFormProps {
  appraisal: Appraisal;
  kind: AppraisalKind;
  sheet: Sheet;
  heading: Heading;
}

export function AppraisalForm({ appraisal: { questions, self }, kind, sheet, heading }: AppraisalFormProps) {
  const call = useCall();
  const { state, edits, edit } = useDraft<Answers>(sheet.id, (latest) =>
    call(api.appraisal.saveDraft, toInput(sheet.id, latest)),
  );
  const submit = useAction(api.appraisal.submit, { done: text.submitted });
  const answers = { ...sheet.answers, ...edits?.answers };
  const comments = { ...sheet.comments, ...edits?.comments };

  const prompts = questions.map((question, n) => {
    const { id } = question;
    const content = (
      <>
        {kind === 'manager' && self && <SelfRating sheet={self} questionId={id} />}
        <RatingInput
          label={question.text}
          rating={answers[id]}
          onChange={(rating) => edit({ answers: { ...edits?.answers, [id]: rating } })}
        />
        <TextInput
          kind="multiline"
          label={text.commentOn(n + 1)}
          placeholder={text.comment}
          value={comments[id]}
          onChange={(comment) => edit({ comments: { ...edits?.comments, [id]: comment } })}
        />
      </>
    );
    return { id, ...headingOf(question, n), isAnswered: id in answers, content };
  });

  const onPress = () =>
    submit.run(toInput(sheet.id, { answers, comments }), {
      title: text.submitQuestion,
      body: text.submitEffect[kind],
      action: text.submit,
    });
  return (
    <Questionnaire
      {...heading}
      draft={state}
      prompts={prompts}
      submit={{ label: text.submit, busy: submit.busy, onPress }}
    />
  );
}
