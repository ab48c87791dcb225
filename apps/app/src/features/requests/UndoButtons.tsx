import type { RequestDetail } from '@cloud-hr/contract/requests';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { api, useAction } from '#data';
import { Button, commonText, deleteAction, goBack } from '#ui';
import { ReversalDialog } from './ReversalDialog';
import { text } from './text';

/** The ways to take a request back, for those who have any. */
export function UndoButtons({ request, back }: { request: RequestDetail; back: string }) {
  const { id, status, canCancel, canDecide, canReverse } = request;
  const [isReversing, setReversing] = useState(false);
  const cancel = useAction(api.requests.cancel, { done: text.cancelled });
  const remove = useAction(api.requests.deleteDraft, { done: commonText.deleted, onDone: () => goBack(back) });
  const askToCancel = () => cancel.run({ id }, { ...text.cancelQuestion, action: text.cancel, danger: true });
  const quietly = { variant: 'plain', danger: true, icon: Undo2 } as const;
  return (
    <>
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
