import { requestStatusLabels, type RequestDetail } from '@cloud-hr/contract/requests';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { api, RecordScreen, useAction, useCompany, useOperationForm, useRead, useSession } from '#data';
import { describePerson } from '#features/people';
import {
  type Action,
  Button,
  Card,
  Chip,
  commonText,
  DecisionButtons,
  deleteAction,
  Divider,
  FormDialog,
  goBack,
  ListRow,
  Notice,
  Screen,
  Text,
  TextField,
  Timeline,
} from '#ui';
import { nameOn, pathOfRequest, statusTones } from './looks';
import { RequestBody } from './RequestBody';
import { text } from './text';
import { timelineOf } from './timeline';
import { useDeciding } from './useDeciding';
import { useRequestForms } from './useRequestForms';

function ReversalDialog({ id, onClose }: { id: string; onClose(): void }) {
  const form = useOperationForm(api.requests.reverse, { values: { id }, done: text.cancelled, onDone: onClose });
  return (
    <FormDialog form={form} title={text.reverse} submitLabel={text.reverse} danger onClose={onClose}>
      <Text>{text.reverseEffect}</Text>
      <TextField form={form} name="reason" label={commonText.reason} kind="multiline" />
    </FormDialog>
  );
}

/** Takes whoever has decided a request on to the next one that waits for them. */
function useNextToDecide({ id, history, canDecide }: RequestDetail): Action | undefined {
  const userId = useSession().account?.id;
  const hasDecided = !canDecide && history.some(({ actorId, step }) => actorId === userId && step !== null);
  const inbox = useRead(api.requests.inbox, hasDecided ? { limit: 1 } : null, { live: true }).data;
  const next = inbox?.items.find((other) => other.id !== id);
  return inbox && next && { label: text.next(inbox.total), onPress: () => router.replace(pathOfRequest(next.id)) };
}

/** The ways to take a request back, for those who have any. */
function UndoButtons({ request, back }: { request: RequestDetail; back: string }) {
  const { id, title, status, canCancel, canDecide, canReverse } = request;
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
          {...deleteAction(title, text.deleteDraftEffect, (question) => remove.run({ id }, question))}
        />
      )}
      {isReversing && <ReversalDialog id={id} onClose={() => setReversing(false)} />}
    </>
  );
}

function RequestView({ request }: { request: RequestDetail }) {
  const { status, employee, canDecide } = request;
  const { timeZone, employeeId } = useCompany();
  const isOwn = employee?.id === employeeId;
  const back = isOwn ? '/requests' : '/approvals';
  const [deciding, forms, next] = [useDeciding(), useRequestForms(), useNextToDecide(request)];
  return (
    <Screen
      narrow
      back={back}
      title={text.request}
      aside={<Chip label={requestStatusLabels[status]} tone={statusTones[status]} />}
      action={next ?? forms.reopening(request)}
    >
      {isOwn && request.awaitsConsent && (
        <Notice title={text.overtimeFrom(request.requesterName)}>{text.needsConsent}</Notice>
      )}
      <Card>
        {!isOwn && (
          <>
            <ListRow avatar={nameOn(request)} title={nameOn(request)} detail={employee && describePerson(employee)} />
            <Divider />
          </>
        )}
        <RequestBody request={request} />
        {canDecide && (
          <DecisionButtons no={deciding.button('reject', [request])} yes={deciding.button('approve', [request])} />
        )}
      </Card>
      {status === 'draft' ? (
        <Notice>{text.draftHint}</Notice>
      ) : (
        <Card title={text.timeline}>
          <Timeline steps={timelineOf(request, timeZone)} />
        </Card>
      )}
      <UndoButtons request={request} back={back} />
      {deciding.dialog}
      {forms.dialog}
    </Screen>
  );
}

export function RequestScreen() {
  return (
    <RecordScreen read={api.requests.get} title={text.request} back="/requests">
      {(request) => <RequestView request={request} />}
    </RecordScreen>
  );
}
