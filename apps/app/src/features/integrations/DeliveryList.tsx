import {
  deliveryProblemLabels,
  deliveryStatusLabels,
  webhookEventLabels,
  type Delivery,
  type DeliveryStatus,
} from '@cloud-hr/contract/integrations';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatInstant, type TimeZone } from '@cloud-hr/rules/time';
import Send from 'lucide-react-native/icons/send';
import { useEffect } from 'react';
import { api, useAction, useCompany, usePagedList, useRead } from '#data';
import {
  commonText,
  DataList,
  optionsFrom,
  Select,
  useUrlChoice,
  useUrlParam,
  type Column,
  type ListSource,
  type Tone,
} from '#ui';
import { text } from './text';

const LOOK_AGAIN_MS = 1500;

const statusOptions = optionsFrom(deliveryStatusLabels);

const tones: Record<DeliveryStatus, Tone> = { pending: 'warning', delivered: 'success', failed: 'danger' };

const resultOf = ({ attempts, problem, responseStatus }: Delivery) =>
  attempts > 0
    ? joinWordings([problem && deliveryProblemLabels[problem], responseStatus !== null && `HTTP ${responseStatus}`])
    : null;

const columnsIn = (zone: TimeZone): Column<Delivery>[] => [
  {
    title: text.event,
    value: ({ event }) => webhookEventLabels[event],
    detail: ({ createdAt }) => formatInstant(createdAt, zone),
  },
  { title: text.webhook, value: ({ webhookLabel }) => webhookLabel, width: 1.2 },
  {
    title: text.result,
    value: resultOf,
    detail: ({ attempts }) => (attempts > 1 ? text.attempts(attempts) : null),
    width: 1.9,
  },
  {
    title: text.nextAttempt,
    value: ({ nextAttemptAt }) => nextAttemptAt && formatInstant(nextAttemptAt, zone),
    sortValue: ({ nextAttemptAt }) => nextAttemptAt,
    width: 1.4,
  },
  {
    title: commonText.status,
    value: ({ status }) => deliveryStatusLabels[status],
    tone: ({ status }) => tones[status],
    onPhone: 'aside',
  },
];

/** A delivery that is on its way right now shows its result without a reload. */
function useResultsAsTheyCome({ data, reload }: ListSource<Delivery>): void {
  const isSending = data?.some(({ status, nextAttemptAt }) => status === 'pending' && !nextAttemptAt);
  useEffect(() => {
    if (!isSending || !reload) return;
    const timer = setInterval(reload, LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [isSending, reload]);
}

export function DeliveryList() {
  const [webhookId, setWebhookId] = useUrlParam('webhook');
  const [status, setStatus] = useUrlChoice('status', tones);
  const webhooks = useRead(api.integrations.listWebhooks, {}).data ?? [];
  const deliveries = usePagedList(api.integrations.listDeliveries, { webhookId, status });
  const redeliver = useAction(api.integrations.redeliver, { done: text.queued });
  useResultsAsTheyCome(deliveries);
  return (
    <DataList
      title={text.tabs.deliveries}
      source={deliveries}
      columns={columnsIn(useCompany().timeZone)}
      actions={({ id }) => [{ label: text.sendAgain, icon: Send, onPress: () => redeliver.run({ id }) }]}
      isFiltered={Boolean(webhookId ?? status)}
      filters={
        webhooks.length > 0 && (
          <>
            <Select
              label={text.webhook}
              blank={text.allWebhooks}
              options={webhooks.map(({ id, label }) => ({ value: id, label }))}
              value={webhookId}
              onChange={setWebhookId}
            />
            <Select
              label={commonText.status}
              blank={commonText.allStatuses}
              options={statusOptions}
              value={status}
              onChange={setStatus}
            />
          </>
        )
      }
      empty={{ icon: Send, title: text.noDeliveries, hint: text.noDeliveriesHint }}
    />
  );
}
