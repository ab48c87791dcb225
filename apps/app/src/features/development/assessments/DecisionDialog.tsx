import type { Assessment } from '@cloud-hr/contract/development';
import { usualPromotionDate } from '@cloud-hr/rules/development';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { api, useAction, useCompany, useOperationForm } from '#data';
import { DateField, Dialog, FormDialog, ListRow, Text } from '#ui';
import { ExtendDialog } from './ExtendDialog';
import { text } from './text';

export type Scoring = Pick<Assessment, 'id' | 'scores' | 'note'>;

interface DecisionProps {
  assessment: Assessment;
  scoring: Scoring;
  onClose(): void;
}

function PassDialog({ assessment, scoring, onClose }: DecisionProps) {
  const promotionDate = usualPromotionDate(assessment.dueDate, useCompany().today);
  const form = useOperationForm(api.development.completeAssessment, {
    values: { ...scoring, result: 'pass', promotionDate },
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.pass} submitLabel={text.confirmPass} onClose={onClose}>
      <Text>{text.passEffect}</Text>
      <DateField form={form} name="promotionDate" label={text.promotionDate} hint={text.promotionDateHint} />
    </FormDialog>
  );
}

/** The three ways in which an acting assignment ends. */
export function DecisionDialog(props: DecisionProps) {
  const [chosen, choose] = useState<'pass' | 'extend'>();
  const complete = useAction(api.development.completeAssessment, { onDone: props.onClose });
  const fail = () =>
    complete.run(
      { ...props.scoring, result: 'fail' },
      { title: text.confirmFail, body: text.failEffect, action: text.recordFail, danger: true },
    );
  if (chosen) return chosen === 'pass' ? <PassDialog {...props} /> : <ExtendDialog {...props} />;
  return (
    <Dialog title={text.decision} onClose={props.onClose}>
      <ListRow icon={Check} tone="success" title={text.pass} detail={text.passEffect} onPress={() => choose('pass')} />
      <ListRow
        icon={CalendarPlus}
        tone="info"
        title={text.extend}
        detail={text.extendEffect}
        onPress={() => choose('extend')}
      />
      <ListRow icon={X} tone="danger" title={text.fail} detail={text.failEffect} onPress={fail} />
    </Dialog>
  );
}
