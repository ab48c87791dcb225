import { requestStatusLabels, requestSubjectLabels, type RequestDetail } from '@cloud-hr/contract/requests';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { api, RecordScreen, useAction, useCompany, useOperationForm } from '#data';
import { describePerson } from '#features/people';
import {
  Button,
  Card,
  Chip,
  commonText,
  deleteAction,
  Divider,
  FormDialog,
  goBack,
  ListRow,
  Notice,
  Row,
  Screen,
  Text,
  TextField,
  Timeline,
} from '#ui';
import { nameOn, statusTones } from './looks';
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

function RequestView({ request }: { request: RequestDetail }) {
  const { id, subject, status, employee, canDecide } = request;
  const { timeZone, employeeId } = useCompany();
  const back = employee?.id === employeeId ? '/requests' : '/approvals';
  const [deciding, forms] = [useDeciding(), useRequestForms()];
  const [isReversing, setReversing] = useState(false);
  const cancel = useAction(api.requests.cancel, { done: text.cancelled });
  const remove = useAction(api.requests.deleteDraft, { done: commonText.deleted, onDone: () => goBack(back) });

  const isDraft = status === 'draft';
  const openDraft = () => forms.open({ form: subject, values: { ...request.payload, draftId: id } });
  const otherActions = [
    canDecide && deciding.button('reject', [request]),
    request.canCancel &&
      !canDecide && {
        label: text.cancel,
        icon: Undo2,
        busy: cancel.busy,
        onPress: () => cancel.run({ id }, { ...text.cancelQuestion, action: text.cancel, danger: true }),
      },
    request.canReverse && { label: text.reverse, icon: Undo2, onPress: () => setReversing(true) },
    isDraft && deleteAction(request.title, text.deleteDraftEffect, (question) => remove.run({ id }, question)),
  ].filter((action) => !!action);

  return (
    <Screen
      narrow
      back={back}
      title={requestSubjectLabels[subject]}
      aside={<Chip label={requestStatusLabels[status]} tone={statusTones[status]} />}
      action={
        isDraft
          ? { label: text.continueDraft, icon: Pencil, onPress: openDraft }
          : canDecide && deciding.button('approve', [request])
      }
    >
      <Card>
        <ListRow avatar={nameOn(request)} title={nameOn(request)} detail={employee && describePerson(employee)} />
        <Divider />
        <RequestBody request={request} />
        {otherActions.length > 0 && (
          <Row wrap>
            {otherActions.map((action, n) => (
              <Button key={n} {...action} />
            ))}
          </Row>
        )}
      </Card>
      {isDraft ? (
        <Notice>{text.draftHint}</Notice>
      ) : (
        <Card title={text.timeline}>
          <Timeline steps={timelineOf(request, timeZone)} />
        </Card>
      )}
      {deciding.dialog}
      {forms.dialog}
      {isReversing && <ReversalDialog id={id} onClose={() => setReversing(false)} />}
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
