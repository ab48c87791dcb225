import {
  describeStep,
  escalationLabels,
  type AssignedStep,
  type HistoryEntry,
  type RequestAction,
  type RequestDetail,
} from '@cloud-hr/contract/requests';
import { unique } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatInstant, type TimeZone } from '@cloud-hr/rules/time';
import type { Escalation } from '@cloud-hr/rules/workflow';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { Text, type TimelineStep } from '#ui';
import { text } from './text';

const MAX_NAMES = 4;

const marks: Record<RequestAction, Pick<TimelineStep, 'icon' | 'tone'>> = {
  submitted: { icon: Send, tone: 'accent' },
  ordered: { icon: Send, tone: 'accent' },
  entered: { icon: Check, tone: 'success' },
  passed: { icon: Check, tone: 'success' },
  approved: { icon: Check, tone: 'success' },
  rejected: { icon: X, tone: 'danger' },
  cancelled: { icon: Undo2 },
  reversed: { icon: Undo2 },
};

const noteOn = (escalation: Escalation | null) =>
  escalation && (
    <Text variant="small" color="warning">
      {escalationLabels[escalation]}
    </Text>
  );

export function stepToCome(step: AssignedStep, isCurrent: boolean): TimelineStep {
  const all = unique(step.deciders.map(({ name }) => name));
  const names = all.length > MAX_NAMES ? [...all.slice(0, MAX_NAMES), '…'] : all;
  return {
    ...(isCurrent
      ? { icon: Hourglass, tone: 'warning', title: text.waitingFor(names) }
      : { icon: UserRound, title: text.anyOf(names) }),
    detail: describeStep(step),
    content: noteOn(step.escalation),
  };
}

function stepTaken(entry: HistoryEntry, steps: AssignedStep[], zone: TimeZone): TimelineStep {
  const { action, actorName, onBehalfOf, comment } = entry;
  const step = entry.step === null ? undefined : steps[entry.step];
  return {
    ...marks[action],
    title: text.did[action](actorName),
    detail: joinWordings([
      step && describeStep(step),
      onBehalfOf && text.standingInFor(onBehalfOf),
      formatInstant(entry.at, zone),
    ]),
    content: (
      <>
        {noteOn(entry.escalation)}
        {comment !== null && <Text selectable>{`“${comment}”`}</Text>}
      </>
    ),
  };
}

export function timelineOf({ history, steps, status, currentStep }: RequestDetail, zone: TimeZone): TimelineStep[] {
  const toCome = status === 'pending' ? steps.slice(currentStep) : [];
  return [
    ...history.map((entry) => stepTaken(entry, steps, zone)),
    ...toCome.map((step, n) => stepToCome(step, n === 0)),
  ];
}
