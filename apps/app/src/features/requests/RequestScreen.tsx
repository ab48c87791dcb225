import type { RequestDetail } from '@cloud-hr/contract/requests';
import { router } from 'expo-router';
import { api, RecordScreen, useCompany, useRead, useSession } from '#data';
import { describePerson } from '#features/people';
import { Card, DecisionButtons, Divider, ListRow, Notice, Screen, Timeline, type Action } from '#ui';
import { describeStatus, nameOn, pathOfRequest } from './looks';
import { RequestBody } from './RequestBody';
import { text } from './text';
import { timelineOf } from './timeline';
import { UndoButtons } from './UndoButtons';
import { useDeciding } from './useDeciding';
import { useRequestForms } from './useRequestForms';

/** Takes whoever has decided a request on to the next one that waits for them. */
function useNextToDecide({ id, history, canDecide }: RequestDetail): Action | undefined {
  const userId = useSession().account?.id;
  const hasDecided = !canDecide && history.some(({ actorId, step }) => actorId === userId && step !== null);
  const inbox = useRead(api.requests.inbox, hasDecided ? { limit: 1 } : null, { live: true }).data;
  const next = inbox?.items.find((other) => other.id !== id);
  return inbox && next && { label: text.next(inbox.total), onPress: () => router.replace(pathOfRequest(next.id)) };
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
      status={describeStatus(request)}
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
