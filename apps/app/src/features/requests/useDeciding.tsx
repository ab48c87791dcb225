import type { RequestSummary } from '@cloud-hr/contract/requests';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { formatDateRange } from '@cloud-hr/rules/time';
import type { Decision } from '@cloud-hr/rules/workflow';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { api, useOperationForm } from '#data';
import { type Action, FormDialog, ListRow, Stack, TextField } from '#ui';
import { kindOf, nameOn, particularsOf, subjectIcons } from './looks';
import { text } from './text';

interface Deciding {
  requests: RequestSummary[];
  action: Decision;
}

export type DecisionButton = (action: Decision, requests: RequestSummary[]) => Action;

function labelOf({ requests, action }: Deciding): Phrase {
  if (requests.length > 1) return text.decideMany[action](requests.length);
  return requests[0]?.awaitsConsent ? text.consent[action] : text[action];
}

function DecisionDialog({ onClose, ...deciding }: Deciding & { onClose(): void }) {
  const { requests, action } = deciding;
  const form = useOperationForm(api.requests.act, {
    values: { action, ids: requests.map(({ id }) => id), steps: requests.map(({ currentStep }) => currentStep) },
    done: text.decided[action],
    onDone: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={labelOf(deciding)}
      submitLabel={labelOf(deciding)}
      danger={action === 'reject'}
      onClose={onClose}
    >
      <Stack gap={0}>
        {requests.map((request) => (
          <ListRow
            key={request.id}
            icon={subjectIcons[request.subject]}
            title={nameOn(request)}
            detail={joinWordings([kindOf(request), formatDateRange(request), particularsOf(request)])}
          />
        ))}
      </Stack>
      <TextField form={form} name="comment" label={text.comment} kind="multiline" optional />
    </FormDialog>
  );
}

/** Approve and Reject for one request or several, each confirmed in the `dialog` with an optional comment. */
export function useDeciding() {
  const [deciding, setDeciding] = useState<Deciding>();
  const button: DecisionButton = (action, requests) => ({
    label: labelOf({ action, requests }),
    icon: action === 'approve' ? Check : X,
    danger: action === 'reject',
    onPress: () => setDeciding({ action, requests }),
  });
  return { button, dialog: deciding && <DecisionDialog {...deciding} onClose={() => setDeciding(undefined)} /> };
}
