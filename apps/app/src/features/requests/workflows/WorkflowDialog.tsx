import { describeStep, MAX_STEPS, requestSubjectLabels, type Workflow } from '@cloud-hr/contract/requests';
import { approverRoles, type WorkflowStep } from '@cloud-hr/rules/workflow';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { api, useOperationForm, useRead } from '#data';
import { PersonInput } from '#features/people';
import {
  Avatar,
  Button,
  commonText,
  Divider,
  FormDialog,
  IconButton,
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
  const splice = (at: number, count: number, added: WorkflowStep[]) =>
    onChange([...steps.slice(0, at), ...added, ...steps.slice(at + count)]);
  const unused = choices.find((choice) => !steps.some((step) => keyOf(step) === keyOf(choice))) ?? directManager;
  return (
    <Stack gap={2}>
      {steps.length === 0 && <Notice tone="warning">{text.noApproval}</Notice>}
      {steps.map((step, n) => (
        <Row key={n} gap={1}>
          <Avatar name={String(n + 1)} size={32} />
          <Stack grow padding={1}>
            <Select
              label={text.step(n + 1)}
              options={options}
              value={keyOf(step)}
              onChange={(key) =>
                splice(
                  n,
                  1,
                  choices.filter((choice) => keyOf(choice) === key),
                )
              }
            />
          </Stack>
          <IconButton
            icon={ArrowUp}
            label={text.moveUp(n + 1)}
            disabled={n === 0}
            onPress={() => splice(n - 1, 2, steps.slice(n - 1, n + 1).reverse())}
          />
          <IconButton icon={X} label={text.removeStep(n + 1)} onPress={() => splice(n, 1, [])} />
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
