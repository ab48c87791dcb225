import { describeStep, MAX_STEPS, requestSubjectLabels, type Workflow } from '@cloud-hr/contract/requests';
import { approverRoles, type WorkflowStep } from '@cloud-hr/rules/workflow';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useOperationForm, useRead } from '#data';
import { PersonInput } from '#features/people';
import {
  Avatar,
  Button,
  commonText,
  Divider,
  FormDialog,
  ItemTools,
  Loaded,
  Notice,
  Row,
  Section,
  Select,
  Stack,
  Text,
  Timeline,
} from '#ui';
import { stepToCome } from '../timeline';
import { text } from './text';

const directManager: WorkflowStep = { approverType: 'directManager', role: null };

const choices: WorkflowStep[] = [
  directManager,
  { approverType: 'unitHead', role: null },
  ...approverRoles.map((role) => ({ approverType: 'role' as const, role })),
];

const keyOf = ({ approverType, role }: WorkflowStep) => role ?? approverType;

const options = choices.map((step) => ({
  value: keyOf(step),
  label: step.role === 'manager' ? text.grantedManager : describeStep(step),
}));

function StepsInput({ steps, onChange }: { steps: WorkflowStep[]; onChange(steps: WorkflowStep[]): void }) {
  const without = (place: number) => steps.filter((_, n) => n !== place);
  const list = {
    fields: steps,
    remove: (place: number) => onChange(without(place)),
    move: (from: number, to: number) =>
      onChange([...without(from).slice(0, to), ...steps.slice(from, from + 1), ...without(from).slice(to)]),
  };
  const choose = (place: number, key: string | null) =>
    onChange(steps.flatMap((step, n) => (n === place ? choices.filter((choice) => keyOf(choice) === key) : step)));
  const unused = choices.find((choice) => !steps.some((step) => keyOf(step) === keyOf(choice))) ?? directManager;
  return (
    <Stack gap={2}>
      {steps.length === 0 && <Notice tone="warning">{text.noApproval}</Notice>}
      {steps.map((step, n) => (
        <Row key={n} wrap gap={1} justify="flex-end">
          <Avatar name={String(n + 1)} tone="accent" size={32} />
          <Stack padding={1} style={{ flexGrow: 1, flexBasis: 200 }}>
            <Select label={text.step(n + 1)} options={options} value={keyOf(step)} onChange={(key) => choose(n, key)} />
          </Stack>
          <ItemTools name={text.step(n + 1)} place={n} list={list} />
        </Row>
      ))}
      <Button
        icon={Plus}
        label={text.addStep}
        disabled={steps.length >= MAX_STEPS}
        onPress={() => onChange([...steps, unused])}
      />
      <Text variant="small" color="muted">
        {text.appliesToNew}
      </Text>
    </Stack>
  );
}

function Preview({ steps }: { steps: WorkflowStep[] }) {
  const [employeeId, setEmployeeId] = useState<string | null>(null);
  const preview = useRead(api.requests.previewWorkflow, employeeId ? { employeeId, steps } : null, { live: true });
  return (
    <Section title={text.preview}>
      <PersonInput label={text.tryFor} blank={text.choosePerson} value={employeeId} onChange={setEmployeeId} />
      {employeeId !== null && (
        <Loaded query={preview}>
          {(assigned) => <Timeline steps={assigned.map((step) => stepToCome(step, false))} />}
        </Loaded>
      )}
    </Section>
  );
}

export function WorkflowDialog({ workflow, onClose }: { workflow: Workflow; onClose(): void }) {
  const form = useOperationForm(api.requests.saveWorkflow, {
    values: workflow,
    done: commonText.saved,
    onDone: onClose,
  });
  const steps = form.watch('steps').map(({ approverType, role = null }) => ({ approverType, role }));
  return (
    <FormDialog form={form} title={requestSubjectLabels[workflow.subject]} onClose={onClose}>
      <StepsInput steps={steps} onChange={(next) => form.setValue('steps', next, { shouldDirty: true })} />
      {steps.length > 0 && (
        <>
          <Divider />
          <Preview steps={steps} />
        </>
      )}
    </FormDialog>
  );
}
