import {
  appraisalKindLabels,
  appraisalStatusLabels,
  cycleLabels,
  cycleStatusLabels,
  type CycleRow,
} from '@cloud-hr/contract/appraisal';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useRead } from '#data';
import { progressColumn } from '#features/talent';
import { commonText, DataList, Screen, Tabs, useTabs, type Column } from '#ui';
import { cycleTones } from '../standing';
import { useTemplates } from '../templates/useTemplates';
import { OpenCycleDialog } from './CycleDialogs';
import { text } from './text';

const columns: Column<CycleRow>[] = [
  { title: cycleLabels.period, value: ({ period }) => period, detail: ({ templateName }) => templateName },
  { title: cycleLabels.dueDate, value: ({ dueDate }) => dueDate, kind: 'date' },
  {
    ...progressColumn<CycleRow>(appraisalKindLabels.self, ({ selfSubmitted, people, withSelf }) => [
      selfSubmitted,
      withSelf ? people : 0,
    ]),
    onPhone: 'hidden',
  },
  progressColumn(appraisalKindLabels.manager, ({ rated, people }) => [rated, people]),
  progressColumn(appraisalStatusLabels.finalized, ({ finalized, people }) => [finalized, people]),
  {
    title: commonText.status,
    value: ({ status }) => cycleStatusLabels[status],
    tone: ({ status }) => cycleTones[status],
    onPhone: 'aside',
  },
];

export function CyclesScreen() {
  const cycles = useRead(api.appraisal.listCycles, {});
  const templates = useTemplates();
  const tabs = useTabs({ cycles: text.cycles, templates: templates.list.title });
  const [isOpening, setOpening] = useState(false);
  const onPress = () => setOpening(true);
  const choices = templates.list.source.data;
  const needsTemplate = choices?.length === 0;
  const noCycles = {
    icon: ClipboardCheck,
    title: text.none,
    hint: text.noneHint,
    action: { label: text.createFirst, onPress },
  };
  return (
    <Screen
      fill
      title={text.appraisalCycles}
      action={tabs.current === 'templates' || needsTemplate ? templates.add : { label: text.open, icon: Plus, onPress }}
    >
      <Tabs {...tabs} />
      {tabs.current === 'templates' && <DataList {...templates.list} />}
      {tabs.current === 'cycles' && (
        <DataList
          title={text.appraisalCycles}
          source={cycles}
          columns={columns}
          onOpen={({ id }) => router.push(`/appraisal-cycles/${id}`)}
          empty={needsTemplate ? templates.list.empty : noCycles}
        />
      )}
      {templates.dialog}
      {isOpening && choices && <OpenCycleDialog templates={choices} onClose={() => setOpening(false)} />}
    </Screen>
  );
}
