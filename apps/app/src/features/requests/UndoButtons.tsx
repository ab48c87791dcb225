import type { RequestDetail } from '@cloud-hr/contract/requests';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { api, useAction, useCompany } from '#data';
import { Button, commonText, deleteAction, goBack, Text } from '#ui';
import { ReversalDialog } from './ReversalDialog';
import { text } from './text';

/** The ways to take a request back, for those who have any. */
export function UndoButtons({ request, back }: { request: RequestDetail; back: string }) {
  const { id, status, canCancel, canDecide, canReverse } = request;
  const { can, today } = useCompany();
  const isAhead = request.employee !== null && request.to >= today;
  const [isReversing, setReversing] = useState(false);
  const cancel = useAction(api.requests.cancel, { done: text.cancelled });
  const remove = useAction(api.requests.deleteDraft, { done: commonText.deleted, onDone: () => goBack(back) });
  const askToCancel = () => cancel.run({ id }, { ...text.cancelQuestion, action: text.cancel, danger: true });
  const quietly = { variant: 'plain', danger: true, icon: Undo2 } as const;
  return (
    <>
      {status === 'pending' && !canDecide && can('requests.manage') && (
        <Button variant="plain" icon={UserPlus} label={text.nameStandIn} href="/approvals?tab=delegations" />
      )}
      {status === 'approved' && !canReverse && !can('requests.manage') && isAhead && (
        <Text variant="small" color="muted" align="center">
          {text.askHrToReverse}
        </Text>
      )}
      {canCancel && !canDecide && <Button {...quietly} label={text.cancel} busy={cancel.busy} onPress={askToCancel} />}
      {canReverse && <Button {...quietly} label={text.reverse} onPress={() => setReversing(true)} />}
      {status === 'draft' && (
        <Button
          {...quietly}
          {...deleteAction(text.thisDraft, text.deleteDraftEffect, (question) => remove.run({ id }, question))}
        />
      )}
      {isReversing && <ReversalDialog id={id} onClose={() => setReversing(false)} />}
    </>
  );
}
