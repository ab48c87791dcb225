import type { Assessment } from '@cloud-hr/contract/development';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { api, RecordScreen, useAction, useCompany } from '#data';
import type { Heading } from '#features/talent';
import { Card, Chip, commonText, deleteAction, editAction, goBack, ListRow, Notice, Screen, Stack, Text } from '#ui';
import { describeStanding } from '../competencies/levels';
import { LevelScale } from '../competencies/LevelScale';
import { text as competencyText } from '../competencies/text';
import { ActingDialog } from './ActingDialog';
import { AssessmentFacts } from './AssessmentFacts';
import { AssessmentForm } from './AssessmentForm';
import { describeResult, describeType } from './AssessmentList';
import { ExtendDialog } from './ExtendDialog';
import { ReviewDialog } from './ReviewDialog';
import { text } from './text';

const OWN_LIST = '/development?tab=assessments';

const dialogs = { regular: ReviewDialog, acting: ActingDialog, extend: ExtendDialog };

function AssessmentResult({ assessment, heading }: { assessment: Assessment; heading: Heading }) {
  const { type, result, decidedOn, assessor, criteria, scores, note, employee } = assessment;
  const promotion = useCompany().can('employees.manage') && {
    label: text.openPromotion,
    href: `/employees/${employee.id}?tab=history`,
  };
  return (
    <Screen narrow {...heading} aside={<Chip {...describeResult(assessment)} />}>
      {type === 'acting' && result === 'pass' && (
        <Notice tone="success" action={promotion}>
          {text.promotionDrafted}
        </Notice>
      )}
      <AssessmentFacts assessment={assessment} />
      <Card
        title={competencyText.competencies}
        subtitle={decidedOn ? formatDate(decidedOn) : text.awaitsAssessor(assessor.fullName)}
      >
        {criteria.map((criterion) => {
          const levels = { ...criterion, actual: scores[criterion.id] ?? criterion.actual };
          const detail = joinWordings([
            levels.actual !== null && competencyText.level(levels.actual),
            competencyText.targetIs(levels.target),
          ]);
          return (
            <Stack key={criterion.id} gap={1}>
              <ListRow title={criterion.name} detail={detail} aside={<Chip {...describeStanding(levels)} />} />
              <LevelScale {...levels} />
            </Stack>
          );
        })}
      </Card>
      {note !== null && (
        <Card title={text.note}>
          <Text selectable>{note}</Text>
        </Card>
      )}
    </Screen>
  );
}

function AssessmentView({ assessment }: { assessment: Assessment }) {
  const { id, type, result, employee, assessor } = assessment;
  const { employeeId } = useCompany();
  const title = employee.id === employeeId ? text.assessment : employee.fullName;
  const isAssessing = employeeId === assessor.id && result === 'pending';
  const mayEdit = assessment.mayEdit && result === 'pending';
  const back = assessment.mayEdit ? '/team-development?tab=assessments' : OWN_LIST;
  const [dialog, setDialog] = useState<keyof typeof dialogs>();
  const remove = useAction(api.development.deleteAssessment, { done: commonText.deleted, onDone: () => goBack(back) });
  const more = [
    mayEdit && editAction(() => setDialog(type)),
    (mayEdit || isAssessing) &&
      type === 'acting' && { label: text.extend, icon: CalendarPlus, onPress: () => setDialog('extend') },
    mayEdit && deleteAction(text.thisAssessment, text.deleteEffect[type], (question) => remove.run({ id }, question)),
  ];
  const Content = isAssessing ? AssessmentForm : AssessmentResult;
  const Dialog = dialog && dialogs[dialog];
  return (
    <>
      <Content key={id} assessment={assessment} heading={{ title, subtitle: describeType(assessment), back, more }} />
      {Dialog && <Dialog assessment={assessment} onClose={() => setDialog(undefined)} />}
    </>
  );
}

export function AssessmentScreen() {
  return (
    <RecordScreen read={api.development.getAssessment} title={text.assessment} back={OWN_LIST}>
      {(assessment) => <AssessmentView assessment={assessment} />}
    </RecordScreen>
  );
}
