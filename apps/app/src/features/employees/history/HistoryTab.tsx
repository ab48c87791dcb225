import type { OutputOf } from '@cloud-hr/contract/core';
import type { Employee } from '@cloud-hr/contract/employees';
import { movementTypeLabels, type Movement, type MovementDraft, type MovementType } from '@cloud-hr/contract/movements';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Shuffle from 'lucide-react-native/icons/shuffle';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { api, useAction, useCompany, useRead } from '#data';
import { MovementChanges } from '#features/movements';
import {
  Button,
  Card,
  commonText,
  deleteAction,
  Loaded,
  Row,
  Stack,
  Timeline,
  useEditor,
  type Glyph,
  type TimelineStep,
} from '#ui';
import { MovementDialog } from './MovementDialog';
import { text } from './text';

type Pending = OutputOf<typeof api.movements.list>['pending'][number];

const icons: Record<MovementType, Glyph> = {
  hire: UserPlus,
  transfer: ArrowLeftRight,
  promotion: TrendingUp,
  demotion: TrendingDown,
  mutation: Shuffle,
  salaryChange: Banknote,
  termination: LogOut,
};

function WithdrawButton({ movement: { id, title, toCompanyId } }: { movement: Movement }) {
  const withdraw = useAction(api.movements.withdraw, { done: text.withdrawn });
  const body = toCompanyId ? text.withdrawTransferEffect : text.withdrawEffect;
  const question = { title: text.withdrawNamed(title), body, action: text.withdraw, danger: true };
  return <Button danger label={text.withdraw} busy={withdraw.busy} onPress={() => withdraw.run({ id }, question)} />;
}

function pendingStep(pending: Pending): TimelineStep {
  return {
    icon: Hourglass,
    tone: 'warning',
    title: pending.title,
    detail: joinWordings([formatDate(pending.effectiveDate), text.pending]),
    content: (
      <Stack gap={3}>
        <MovementChanges movement={pending} />
        <Row>
          <Button label={text.seeRequest} href={`/requests/${pending.requestId}`} />
        </Row>
      </Stack>
    ),
  };
}

export function HistoryTab({ employee }: { employee: Employee }) {
  const canManage = useCompany().can('employees.manage');
  const history = useRead(api.movements.list, { employeeId: employee.id });
  const drafts = useEditor(history.data?.drafts);
  const [isCorrecting, setCorrecting] = useState(false);
  const removeDraft = useAction(api.movements.deleteDraft, { done: commonText.deleted });

  function draftStep(draft: MovementDraft): TimelineStep {
    const title = movementTypeLabels[draft.movement.type];
    return {
      icon: Pencil,
      title,
      detail: joinWordings([formatDate(draft.movement.effectiveDate), text.draftBy(draft.proposedBy)]),
      content: (
        <Row wrap>
          <Button label={text.reviewDraft} onPress={() => drafts.edit(draft)} />
          <Button
            {...deleteAction(title, text.deleteDraftEffect, (question) => removeDraft.run({ id: draft.id }, question))}
          />
        </Row>
      ),
    };
  }

  function movementStep(movement: Movement): TimelineStep {
    const { type, title, effectiveDate, isUpcoming, requestId } = movement;
    const isLatest = employee.otherEmployments.every(({ joinDate }) => joinDate < employee.joinDate);
    const canWithdraw = type === 'termination' ? isLatest : type !== 'hire' && isUpcoming;
    const date = type === 'termination' ? text.lastDay(effectiveDate) : formatDate(effectiveDate);
    return {
      icon: icons[type],
      tone: isUpcoming ? 'info' : 'accent',
      title,
      detail: joinWordings([date, isUpcoming && text.upcoming]),
      content: (
        <Stack gap={3}>
          <MovementChanges movement={movement} />
          <Row wrap>
            {canManage && type === 'hire' && <Button label={text.correctHire} onPress={() => setCorrecting(true)} />}
            {canManage && canWithdraw && <WithdrawButton movement={movement} />}
            {requestId !== null && <Button label={text.seeRequest} href={`/requests/${requestId}`} />}
          </Row>
        </Stack>
      ),
    };
  }

  return (
    <Card>
      <Loaded query={history}>
        {(all) => (
          <Timeline
            steps={[...all.drafts.map(draftStep), ...all.pending.map(pendingStep), ...all.movements.map(movementStep)]}
          />
        )}
      </Loaded>
      {drafts.item && (
        <MovementDialog
          employee={employee}
          type={drafts.item.movement.type}
          draft={drafts.item}
          onClose={drafts.close}
        />
      )}
      {isCorrecting && <MovementDialog employee={employee} type="hire" onClose={() => setCorrecting(false)} />}
    </Card>
  );
}
