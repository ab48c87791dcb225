import { webhookEventLabels, webhookLabels, type Webhook } from '@cloud-hr/contract/integrations';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Send from 'lucide-react-native/icons/send';
import WebhookIcon from 'lucide-react-native/icons/webhook';
import { useState } from 'react';
import { api, useAction, useRead } from '#data';
import { commonText, DataList, deleteAction, editAction, showTab, useEditor, type Column, type Tone } from '#ui';
import { SecretDialog } from './SecretDialog';
import { text } from './text';
import { WebhookDialog } from './WebhookDialog';

function statusOf({ active, lastProblem }: Webhook): { label: Phrase; tone: Tone } {
  if (!active) return { label: text.paused, tone: 'neutral' };
  const isFailing = lastProblem !== null && lastProblem !== 'paused';
  return isFailing ? { label: text.failing, tone: 'danger' } : { label: webhookLabels.active, tone: 'success' };
}

const columns: Column<Webhook>[] = [
  { title: webhookLabels.label, value: ({ label }) => label, detail: ({ url }) => url },
  {
    title: webhookLabels.events,
    value: ({ events }) => joinWordings(events.map((event) => webhookEventLabels[event])),
    width: 3,
  },
  {
    title: commonText.status,
    value: (webhook) => statusOf(webhook).label,
    tone: (webhook) => statusOf(webhook).tone,
    onPhone: 'aside',
  },
];

const showDeliveries = (webhook: string) => showTab('deliveries', { webhook, status: undefined });

export function WebhookList({ onAdd }: { onAdd(): void }) {
  const webhooks = useRead(api.integrations.listWebhooks, {});
  const editor = useEditor(webhooks.data);
  const [secret, setSecret] = useState<string>();
  const test = useAction(api.integrations.testWebhook, { onDone: (_, { id }) => showDeliveries(id) });
  const replace = useAction(api.integrations.replaceWebhookSecret, {
    onDone: (replaced) => setSecret(replaced.secret),
  });
  const remove = useAction(api.integrations.deleteWebhook, { done: commonText.deleted });

  function actionsFor(webhook: Webhook) {
    const { id, label, active } = webhook;
    return [
      editAction(() => editor.edit(webhook)),
      active && { label: text.sendTest, icon: Send, onPress: () => test.run({ id }) },
      { label: text.tabs.deliveries, icon: ScrollText, onPress: () => showDeliveries(id) },
      { label: text.replaceSecret.action, icon: RotateCcwKey, onPress: () => replace.run({ id }, text.replaceSecret) },
      deleteAction(label, text.deleteWebhookEffect, (question) => remove.run({ id }, question)),
    ];
  }

  return (
    <>
      <DataList
        title={text.tabs.webhooks}
        source={webhooks}
        columns={columns}
        onOpen={editor.edit}
        actions={actionsFor}
        empty={{
          icon: WebhookIcon,
          title: text.noWebhooks,
          hint: text.noWebhooksHint,
          action: { label: text.createFirstWebhook, onPress: onAdd },
        }}
      />
      {editor.item && <WebhookDialog webhook={editor.item} onClose={editor.close} />}
      {secret ? <SecretDialog of="webhook" secret={secret} onClose={() => setSecret(undefined)} /> : null}
    </>
  );
}
