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
import Send from 'lucide-react-native/icons/send';
import Shuffle from 'lucide-react-native/icons/shuffle';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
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
  Timeline,
  useEditor,
  type Glyph,
  type TimelineStep,
} from '#ui';
import { isLatestEmployment } from '../standing';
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

const seeRequest = (requestId: string) => ({ label: text.seeRequest, icon: Send, href: `/requests/${requestId}` });

const withdrawalOf = ({ title, toCompanyId }: Movement) => ({
  title: text.withdrawNamed(title),
  body: toCompanyId ? text.withdrawTransferEffect : text.withdrawEffect,
  action: text.withdraw,
  danger: true,
});

function pendingStep(pending: Pending): TimelineStep {
  return {
    icon: Hourglass,
    tone: 'warning',
    title: pending.title,
    detail: joinWordings([formatDate(pending.effectiveDate), text.pending]),
    content: <MovementChanges movement={pending} />,
    actions: [seeRequest(pending.requestId)],
  };
}

export function HistoryTab({ employee }: { employee: Employee }) {
  const canManage = useCompany().can('employees.manage');
  const history = useRead(api.movements.list, { employeeId: employee.id });
  const drafts = useEditor(history.data?.drafts);
  const [isCorrecting, setCorrecting] = useState(false);
  const withdraw = useAction(api.movements.withdraw, { done: text.withdrawn });
  const removeDraft = useAction(api.movements.deleteDraft, { done: commonText.deleted });

  function draftStep(draft: MovementDraft): TimelineStep {
    const title = movementTypeLabels[draft.movement.type];
    return {
      icon: Pencil,
      title,
      detail: joinWordings([formatDate(draft.movement.effectiveDate), text.draftBy(draft.proposedBy)]),
      content: (
        <Row>
          <Button label={text.reviewDraft} onPress={() => drafts.edit(draft)} />
        </Row>
      ),
      actions: [
        deleteAction(text.draftOf(title), text.deleteDraftEffect, (question) =>
          removeDraft.run({ id: draft.id }, question),
        ),
      ],
    };
  }

  function movementStep(movement: Movement): TimelineStep {
    const { id, type, title, effectiveDate, isUpcoming, requestId } = movement;
    const canWithdraw = type === 'termination' ? isLatestEmployment(employee) : type !== 'hire' && isUpcoming;
    const date = type === 'termination' ? text.lastDay(effectiveDate) : formatDate(effectiveDate);
    return {
      icon: icons[type],
      tone: isUpcoming ? 'info' : 'accent',
      title,
      detail: joinWordings([date, isUpcoming && text.upcoming]),
      content: <MovementChanges movement={movement} />,
      actions: [
        requestId !== null && seeRequest(requestId),
        canManage && type === 'hire' && { label: text.correctHire, icon: Pencil, onPress: () => setCorrecting(true) },
        canManage &&
          canWithdraw && {
            label: text.withdraw,
            icon: Undo2,
            danger: true,
            onPress: () => withdraw.run({ id }, withdrawalOf(movement)),
          },
      ],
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
        <MovementDialog employee={employee} start={drafts.item.movement} draft={drafts.item} onClose={drafts.close} />
      )}
      {isCorrecting && (
        <MovementDialog employee={employee} start={{ type: 'hire' }} onClose={() => setCorrecting(false)} />
      )}
    </Card>
  );
}
