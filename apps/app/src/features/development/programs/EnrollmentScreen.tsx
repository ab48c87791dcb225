import { enrollmentStatusLabels, programLabels, type Enrollment } from '@cloud-hr/contract/development';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import { useState } from 'react';
import { api, RecordScreen, useAction, useCompany } from '#data';
import { describePerson } from '#features/people';
import { Progress } from '#features/talent';
import { Card, commonText, DecisionButtons, deleteAction, Facts, goBack, ListRow, Notice, Screen, Text } from '#ui';
import { text as competencyText } from '../competencies/text';
import { ActivityRow } from './ActivityRow';
import { DeclineDialog, EvaluationDialog } from './ClosingDialogs';
import { enrollmentTones } from './EnrollmentList';
import { ProgramOutline } from './ProgramOutline';
import { text } from './text';

const OWN_LIST = '/development?tab=programs';

const signature = ({ closedBy, closedOn }: Enrollment) => joinWordings([closedBy, closedOn && formatDate(closedOn)]);
const levelOrNone = (level: number | null) => (level ? competencyText.level(level) : competencyText.unassessed);

function Evaluation({ enrollment }: { enrollment: Enrollment }) {
  const { score, note, competencies } = enrollment;
  if (score === null) return null;
  return (
    <Card title={text.evaluation} subtitle={signature(enrollment)}>
      <Text variant="title">{text.scoreOf100(score)}</Text>
      <Text>{note ?? ''}</Text>
      <Facts
        facts={competencies.map(({ name, before, after }) => [
          name,
          joinWordings([before !== after && levelOrNone(before), levelOrNone(after)], ' → '),
        ])}
      />
    </Card>
  );
}

function Contents({ enrollment }: { enrollment: Enrollment }) {
  const { description, competencies, activities, doneCount, activityCount } = enrollment;
  return (
    <>
      {activityCount > 0 && (
        <Card title={programLabels.activities} subtitle={enrollment.status === 'active' ? text.howToTick : undefined}>
          <Progress label={text.activitiesDone} done={doneCount} all={activityCount} />
          {activities.map((activity) => (
            <ActivityRow key={activity.id} enrollment={enrollment} activity={activity} />
          ))}
        </Card>
      )}
      {(description !== null || competencies.length > 0) && (
        <Card title={text.about}>
          <ProgramOutline description={description} competencyNames={competencies.map(({ name }) => name)} />
        </Card>
      )}
    </>
  );
}

function JoinRequest({ enrollment }: { enrollment: Enrollment }) {
  const { id, employee } = enrollment;
  const [isDeclining, setDeclining] = useState(false);
  const answer = useAction(api.development.answerJoinRequest, { done: text.assigned });
  return (
    <Card>
      <ListRow
        avatar={employee.fullName}
        title={text.asksToJoin(employee.fullName)}
        detail={describePerson(employee)}
      />
      <DecisionButtons
        no={{ label: text.decline, onPress: () => setDeclining(true) }}
        yes={{ label: text.accept, busy: answer.busy, onPress: () => answer.run({ id, accept: true }) }}
      />
      {isDeclining && <DeclineDialog enrollment={enrollment} onClose={() => setDeclining(false)} />}
    </Card>
  );
}

function EnrollmentView({ enrollment }: { enrollment: Enrollment }) {
  const { id, employee, status } = enrollment;
  const { employeeId, can } = useCompany();
  const leads = employee.id !== employeeId;
  const back = leads ? '/team-development?tab=programs' : OWN_LIST;
  const [isEvaluating, setEvaluating] = useState(false);
  const remove = useAction(api.development.deleteEnrollment, { done: commonText.deleted, onDone: () => goBack(back) });

  const isRequest = status === 'requested';
  const evaluate = status === 'active' && { label: text.evaluate, onPress: () => setEvaluating(true) };
  const mayRemove = leads && !isRequest && (status !== 'completed' || can('talent.manage'));
  return (
    <Screen
      narrow
      title={enrollment.programName}
      subtitle={leads ? employee.fullName : undefined}
      back={back}
      status={!isRequest && { label: enrollmentStatusLabels[status], tone: enrollmentTones[status] }}
      action={leads && evaluate}
      more={[
        mayRemove &&
          deleteAction(text.enrollmentOf(employee.fullName), text.removeEffect, (question) =>
            remove.run({ id }, question),
          ),
      ]}
    >
      {isRequest && leads && <JoinRequest enrollment={enrollment} />}
      {isRequest && !leads && (
        <Notice action={{ label: text.withdraw, onPress: () => remove.run({ id }) }}>{text.waiting}</Notice>
      )}
      {status === 'declined' && (
        <Notice tone="warning" title={signature(enrollment)}>
          {enrollment.note ?? enrollmentStatusLabels.declined}
        </Notice>
      )}
      {evaluate && enrollment.doneCount === enrollment.activityCount && (
        <Notice tone="success">{text.readyForEvaluation}</Notice>
      )}
      <Evaluation enrollment={enrollment} />
      <Contents enrollment={enrollment} />
      {isEvaluating && <EvaluationDialog enrollment={enrollment} onClose={() => setEvaluating(false)} />}
    </Screen>
  );
}

export function EnrollmentScreen() {
  return (
    <RecordScreen read={api.development.getEnrollment} title={text.program} back={OWN_LIST}>
      {(enrollment) => <EnrollmentView enrollment={enrollment} />}
    </RecordScreen>
  );
}
