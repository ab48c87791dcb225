import type { ContractTerm, Employee } from '@cloud-hr/contract/employees';
import { joinWordings } from '@cloud-hr/rules/text';
import { addDays, formatDateRange, type LocalDate } from '@cloud-hr/rules/time';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useAction, useCompany, useRead } from '#data';
import { Card, Chip, commonText, deleteAction, editAction, ListRow, Loaded, Notice, Stack, Text, useEditor } from '#ui';
import { MovementDialog, type MovementStart } from '../history/MovementDialog';
import { urgencyOf } from '../standing';
import { Warnings } from '../Warnings';
import { TermDialog } from './TermDialog';
import { text } from './text';

/** The two ways out of a term that is not extended, each as a movement that is already filled in. */
function TermEnding({ employee, lastDay }: { employee: Employee; lastDay: LocalDate }) {
  const [start, setStart] = useState<MovementStart>();
  const keep = () => setStart({ type: 'mutation', effectiveDate: addDays(lastDay, 1), toWorkerType: 'permanent' });
  const end = () => setStart({ type: 'termination', effectiveDate: lastDay, leavingReason: 'contractEnd' });
  return (
    <>
      <Notice
        tone="warning"
        action={{ label: text.makePermanent, onPress: keep }}
        otherAction={{ label: text.letEnd, onPress: end }}
      >
        {text.needsDecision}
      </Notice>
      {start && <MovementDialog employee={employee} start={start} onClose={() => setStart(undefined)} />}
    </>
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
    const urgency = term.hasNoSequel && !employee.endDate && urgencyOf(term.endDate, today);
    const actions = [
      editAction(() => editor.edit(term)),
      deleteAction(text.termOf(dates), text.deleteTermEffect, (question) => remove.run({ id: term.id }, question)),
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
        {canManage && urgency && <TermEnding employee={employee} lastDay={term.endDate} />}
      </Stack>
    );
  }

  return (
    <Card
      title={text.contract}
      action={
        canManage &&
        isOnContract &&
        last?.hasNoSequel !== false && { label: last ? text.extend : text.addTerm, icon: Plus, onPress: editor.add }
      }
    >
      <Loaded query={terms}>{(all) => (last ? all.map(rowFor) : <Text color="muted">{text.noTerms}</Text>)}</Loaded>
      {editor.isOpen && (
        <TermDialog
          title={last && !editor.item ? text.extendContract : text.contract}
          employeeId={employee.id}
          term={editor.item}
          nextStart={last ? addDays(last.endDate, 1) : employee.joinDate}
          onClose={editor.close}
        />
      )}
    </Card>
  );
}
