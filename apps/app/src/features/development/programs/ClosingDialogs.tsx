import { evaluationLabels, type Enrollment } from '@cloud-hr/contract/development';
import { useState } from 'react';
import { api, useOperationForm } from '#data';
import { commonText, FormDialog, Notice, NumberField, Section, TextField } from '#ui';
import { LevelField } from '../competencies/LevelField';
import { text } from './text';

interface ClosingProps {
  enrollment: Enrollment;
  onClose(): void;
}

export function DeclineDialog({ enrollment: { id }, onClose }: ClosingProps) {
  const form = useOperationForm(api.development.answerJoinRequest, { values: { id, accept: false }, onDone: onClose });
  return (
    <FormDialog danger form={form} title={text.declineRequest} submitLabel={text.decline} onClose={onClose}>
      <TextField form={form} name="note" label={commonText.reason} kind="multiline" optional />
    </FormDialog>
  );
}

export function EvaluationDialog({ enrollment, onClose }: ClosingProps) {
  const [competencies] = useState(enrollment.competencies);
  const form = useOperationForm(api.development.evaluateEnrollment, {
    values: { id: enrollment.id, levels: competencies.map(({ id }) => ({ competencyId: id, level: null })) },
    done: commonText.saved,
    onDone: onClose,
  });
  const left = enrollment.activityCount - enrollment.doneCount;
  return (
    <FormDialog form={form} title={text.evaluation} submitLabel={text.evaluateAndClose} onClose={onClose}>
      <Notice {...(left > 0 && { tone: 'warning', title: text.stillOpen(left) })}>{text.evaluationIsFinal}</Notice>
      <NumberField form={form} name="score" label={evaluationLabels.score} hint={text.scoreHint} />
      <TextField form={form} name="note" label={evaluationLabels.note} kind="multiline" />
      {competencies.length > 0 && (
        <Section title={text.levelsReached}>
          {competencies.map(({ id, name, levelDescriptions, before }, n) => (
            <LevelField
              key={id}
              form={form}
              name={`levels.${n}.level`}
              label={name}
              hint={before ? text.levelAtStart(before) : undefined}
              levelDescriptions={levelDescriptions}
              blank={text.unchanged}
            />
          ))}
        </Section>
      )}
    </FormDialog>
  );
}
