import { cycleLabels, cycleStatusLabels, templateLabels, type AppraisalCycle } from '@cloud-hr/contract/appraisal';
import { sum } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { useState } from 'react';
import { api, RecordScreen } from '#data';
import { Card, Columns, ListRow, Notice, Screen, Tabs, useTabs } from '#ui';
import { describeAverage, DistributionCard } from '../review/DistributionCard';
import { text as reviewText } from '../review/text';
import { cycleTones, headingOf } from '../standing';
import { AddPeopleDialog, EditCycleDialog } from './CycleDialogs';
import { CycleProgress } from './CycleProgress';
import { ParticipantList } from './ParticipantList';
import { text } from './text';
import { CYCLES, useCycleActions } from './useCycleActions';

const dialogs = { edit: EditCycleDialog, addPeople: AddPeopleDialog };

function People({ cycle }: { cycle: AppraisalCycle }) {
  return (
    <>
      <CycleProgress cycle={cycle} />
      <ParticipantList cycle={cycle} />
    </>
  );
}

function Distribution({ cycle: { units, distribution } }: { cycle: AppraisalCycle }) {
  const scored = units.filter(({ average }) => average !== null);
  const waiting = units.filter(({ average }) => average === null).map(({ name }) => name);
  return (
    <>
      <Columns minWidth={300}>
        <DistributionCard
          title={reviewText.wholeCycle}
          subtitle={describeAverage(distribution.average)}
          bands={distribution.bands}
        />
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
  const tabs = useTabs({ people: cycleLabels.people, units: text.distribution, questions: templateLabels.questions });
  const [dialog, setDialog] = useState<keyof typeof dialogs>();
  const actions = useCycleActions(cycle, setDialog);
  const Tab = { people: People, units: Distribution, questions: Questions }[tabs.current];
  const Dialog = dialog && dialogs[dialog];
  return (
    <Screen
      title={cycle.period}
      subtitle={cycle.templateName}
      back={CYCLES}
      status={{ label: cycleStatusLabels[cycle.status], tone: cycleTones[cycle.status] }}
      {...actions}
    >
      <Tabs {...tabs} />
      <Tab cycle={cycle} />
      {Dialog && <Dialog cycle={cycle} onClose={() => setDialog(undefined)} />}
    </Screen>
  );
}

export function CycleScreen() {
  return (
    <RecordScreen read={api.appraisal.getCycle} title={text.appraisalCycles} back={CYCLES}>
      {(cycle) => <CycleView cycle={cycle} />}
    </RecordScreen>
  );
}
