import type { ContractTerm, Employee } from '@cloud-hr/contract/employees';
import { joinWordings } from '@cloud-hr/rules/text';
import { addDays, formatDateRange } from '@cloud-hr/rules/time';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { api, useAction, useCompany, useRead } from '#data';
import { Card, Chip, commonText, deleteAction, editAction, ListRow, Loaded, Notice, Stack, Text, useEditor } from '#ui';
import { MovementDialog, type MovementStart } from '../history/MovementDialog';
import { urgencyOf } from '../standing';
import { Warnings } from '../Warnings';
import { TermDialog } from './TermDialog';
import { text } from './text';

export function ContractsCard({ employee }: { employee: Employee }) {
  const { can, today } = useCompany();
  const canManage = can('employees.manage');
  const terms = useRead(api.employees.listContracts, { employeeId: employee.id });
  const editor = useEditor(terms.data);
  const remove = useAction(api.employees.deleteContract, { done: commonText.deleted });
  const [start, setStart] = useState<MovementStart>();
  const last = terms.data?.at(-1);
  const isOnContract = employee.workerType === 'contract';
  if (!isOnContract && !last) return null;

  function rowFor(term: ContractTerm, place: number) {
    const dates = formatDateRange({ from: term.startDate, to: term.endDate });
    const isUndecided = term.hasNoSequel && !employee.endDate;
    const urgency = isUndecided && urgencyOf(term.endDate, today);
    const keep = {
      label: text.makePermanent,
      onPress: () => setStart({ type: 'mutation', effectiveDate: addDays(term.endDate, 1), toWorkerType: 'permanent' }),
    };
    const end = {
      label: text.letEnd,
      onPress: () => setStart({ type: 'termination', effectiveDate: term.endDate, leavingReason: 'contractEnd' }),
    };
    const actions = [
      isUndecided && { ...keep, icon: UserCheck },
      isUndecided && { ...end, icon: LogOut },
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
        {canManage && urgency && (
          <Notice tone="warning" action={keep} otherAction={end}>
            {text.needsDecision}
          </Notice>
        )}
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
      {start && <MovementDialog employee={employee} start={start} onClose={() => setStart(undefined)} />}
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
