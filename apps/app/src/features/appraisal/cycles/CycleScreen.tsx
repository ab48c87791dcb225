import { cycleLabels, cycleStatusLabels, templateLabels, type AppraisalCycle } from '@cloud-hr/contract/appraisal';
import { sum } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { api, RecordScreen, useAction } from '#data';
import {
  type Action,
  type Actions,
  Card,
  Chip,
  Columns,
  commonText,
  deleteAction,
  editAction,
  goBack,
  ListRow,
  Notice,
  Screen,
  Tabs,
  useOverlays,
  useTabs,
} from '#ui';
import { describeAverage, DistributionCard } from '../review/DistributionCard';
import { cycleTones, headingOf } from '../standing';
import { AddPeopleDialog, EditCycleDialog } from './CycleDialogs';
import { CycleOverview } from './CycleOverview';
import { ParticipantList } from './ParticipantList';
import { text } from './text';

const BACK = '/appraisal-cycles';

const dialogs = { edit: EditCycleDialog, addPeople: AddPeopleDialog };

function useCycleActions(
  cycle: AppraisalCycle,
  show: (dialog: keyof typeof dialogs) => void,
): { action?: Action; more: Actions } {
  const { id, period, people, rated, finalized } = cycle;
  const finalize = useAction(api.appraisal.finalizeSubmitted, { done: commonText.saved });
  const close = useAction(api.appraisal.closeCycle, { done: commonText.saved });
  const { toast } = useOverlays();
  const remind = useAction(api.appraisal.remind, { onDone: ({ count }) => toast({ message: text.reminded(count) }) });
  const reopen = useAction(api.appraisal.reopenCycle, { done: commonText.saved });
  const remove = useAction(api.appraisal.deleteCycle, { done: commonText.deleted, onDone: () => goBack(BACK) });
  if (cycle.status === 'closed')
    return { more: [{ label: text.reopen, icon: RotateCcw, onPress: () => reopen.run({ id }) }] };

  const waiting = rated - finalized;
  const closing = { title: text.closeQuestion, body: text.closeEffect(waiting, people - rated), action: text.close };
  const finalizing = { title: text.finalizeQuestion(waiting), body: text.finalizeEffect, action: text.finalizeAll };
  const reminding = { title: text.remindQuestion, body: text.remindEffect, action: text.remind };
  const closeAction = { label: text.close, icon: Lock, busy: close.busy, onPress: () => close.run({ id }, closing) };
  const remindAction = {
    label: text.remind,
    icon: Bell,
    busy: remind.busy,
    onPress: () => remind.run({ id }, reminding),
  };
  // Closing early leaves people unscored, so it leads only once every rater has submitted.
  const [action, other] =
    rated + cycle.withoutRater < people ? [remindAction, closeAction] : [closeAction, remindAction];
  return {
    action,
    more: [
      other,
      waiting > 0 && { label: text.finalizeAll, icon: BadgeCheck, onPress: () => finalize.run({ id }, finalizing) },
      { label: text.addPeople, icon: UserPlus, onPress: () => show('addPeople') },
      editAction(() => show('edit')),
      rated + cycle.selfSubmitted === 0 &&
        deleteAction(period, text.deleteEffect, (question) => remove.run({ id }, question)),
    ],
  };
}

function Units({ cycle: { units } }: { cycle: AppraisalCycle }) {
  const scored = units.filter(({ average }) => average !== null);
  const waiting = units.filter(({ average }) => average === null).map(({ name }) => name);
  return (
    <>
      <Columns minWidth={300}>
        {scored.map(({ id, name, people, average, bands }) => (
          <DistributionCard
            key={id}
            title={name}
            subtitle={joinWordings([describeAverage(average), text.scored(sum(bands), people)])}
            bands={bands}
          />
        ))}
      </Columns>
      {waiting.length > 0 && <Notice title={describeAverage(null)}>{waiting.join(', ')}</Notice>}
    </>
  );
}

function Questions({ cycle }: { cycle: AppraisalCycle }) {
  return (
    <Card gap={1}>
      {cycle.questions.map(headingOf).map(({ title, subtitle }) => (
        <ListRow key={title} title={title} detail={subtitle} />
      ))}
    </Card>
  );
}

function CycleView({ cycle }: { cycle: AppraisalCycle }) {
  const tabs = useTabs({ people: cycleLabels.people, units: text.byUnit, questions: templateLabels.questions });
  const [dialog, setDialog] = useState<keyof typeof dialogs>();
  const actions = useCycleActions(cycle, setDialog);
  const Tab = { people: ParticipantList, units: Units, questions: Questions }[tabs.current];
  const Dialog = dialog && dialogs[dialog];
  return (
    <Screen
      title={cycle.period}
      subtitle={cycle.templateName}
      back={BACK}
      aside={<Chip label={cycleStatusLabels[cycle.status]} tone={cycleTones[cycle.status]} />}
      {...actions}
    >
      <CycleOverview cycle={cycle} />
      <Tabs {...tabs} />
      <Tab cycle={cycle} />
      {Dialog && <Dialog cycle={cycle} onClose={() => setDialog(undefined)} />}
    </Screen>
  );
}

export function CycleScreen() {
  return (
    <RecordScreen read={api.appraisal.getCycle} title={text.appraisalCycles} back={BACK}>
      {(cycle) => <CycleView cycle={cycle} />}
    </RecordScreen>
  );
}
