import { employeeLabels, type ContractTerm, type Employee } from '@cloud-hr/contract/employees';
import { joinWordings } from '@cloud-hr/rules/text';
import { addDays, formatDateRange, type LocalDate } from '@cloud-hr/rules/time';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { api, useAction, useCompany, useOperationForm, useRead } from '#data';
import {
  Card,
  Chip,
  commonText,
  DateField,
  deleteAction,
  editAction,
  FormDialog,
  ListRow,
  Loaded,
  Stack,
  Text,
  TextField,
  useEditor,
} from '#ui';
import { ContractWarnings } from '../form/ContractWarnings';
import { urgencyOf } from '../standing';
import { Warnings } from '../Warnings';
import { text } from './text';

interface TermDialogProps {
  employeeId: string;
  term?: ContractTerm;
  nextStart: LocalDate;
  onClose(): void;
}

function TermDialog({ employeeId, term, nextStart, onClose }: TermDialogProps) {
  const form = useOperationForm(term ? api.employees.updateContract : api.employees.addContract, {
    values: term ?? { employeeId, startDate: nextStart },
    done: commonText.saved,
    onDone: onClose,
  });
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  return (
    <FormDialog form={form} title={text.contract} onClose={onClose}>
      <DateField form={form} name="startDate" label={employeeLabels.contractStart} />
      <DateField form={form} name="endDate" label={employeeLabels.contractEnd} hint={text.compensationHint} />
      <ContractWarnings employeeId={employeeId} startDate={startDate} endDate={endDate} />
      <TextField form={form} name="reference" label={employeeLabels.contractReference} optional />
    </FormDialog>
  );
}

export function ContractsCard({ employee }: { employee: Employee }) {
  const { can, today } = useCompany();
  const canManage = can('employees.manage');
  const terms = useRead(api.employees.listContracts, { employeeId: employee.id });
  const editor = useEditor(terms.data);
  const remove = useAction(api.employees.deleteContract, { done: commonText.deleted });
  const last = terms.data?.at(-1);
  const isOnContract = employee.workerType === 'contract';
  if (!isOnContract && !last) return null;

  function rowFor(term: ContractTerm, place: number) {
    const dates = formatDateRange({ from: term.startDate, to: term.endDate });
    const urgency = term === last && isOnContract && !employee.endDate && urgencyOf(term.endDate, today);
    const actions = [
      editAction(() => editor.edit(term)),
      deleteAction(dates, text.deleteTermEffect, (question) => remove.run({ id: term.id }, question)),
    ];
    return (
      <Stack key={term.id} gap={1}>
        <ListRow
          title={dates}
          detail={joinWordings([text.termName(place), term.reference])}
          aside={urgency && <Chip {...urgency} />}
          actions={canManage ? actions : undefined}
        />
        {canManage && <Warnings warnings={term.warnings} />}
      </Stack>
    );
  }

  return (
    <Card
      title={text.contract}
      action={
        canManage && isOnContract && { label: last ? text.extend : text.addTerm, icon: Plus, onPress: editor.add }
      }
    >
      <Loaded query={terms}>{(all) => (last ? all.map(rowFor) : <Text color="muted">{text.noTerms}</Text>)}</Loaded>
      {editor.isOpen && (
        <TermDialog
          employeeId={employee.id}
          term={editor.item}
          nextStart={last ? addDays(last.endDate, 1) : employee.joinDate}
          onClose={editor.close}
        />
      )}
    </Card>
  );
}
