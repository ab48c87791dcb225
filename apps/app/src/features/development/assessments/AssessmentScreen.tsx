import type { Assessment } from '@cloud-hr/contract/development';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { api, RecordScreen, useAction, useCompany } from '#data';
import { commonText, deleteAction, editAction, goBack } from '#ui';
import { ActingDialog } from './ActingDialog';
import { AssessmentForm } from './AssessmentForm';
import { AssessmentResult } from './AssessmentResult';
import { describeType } from './describe';
import { ExtendDialog } from './ExtendDialog';
import { ReviewDialog } from './ReviewDialog';
import { text } from './text';

const OWN_LIST = '/development?tab=assessments';

const dialogs = { regular: ReviewDialog, acting: ActingDialog, extend: ExtendDialog };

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
