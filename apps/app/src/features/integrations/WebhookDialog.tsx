import { webhookEventLabels, webhookEvents, webhookLabels, type Webhook } from '@cloud-hr/contract/integrations';
import { useState } from 'react';
import { api, useOperationForm } from '#data';
import { CheckboxField, CheckboxGroupField, commonText, FormDialog, TextField } from '#ui';
import { SecretDialog } from './SecretDialog';
import { text } from './text';

const eventOptions = webhookEvents.map((value) => ({ value, label: webhookEventLabels[value] }));

export function WebhookDialog({ webhook, onClose }: { webhook?: Webhook; onClose(): void }) {
  const [secret, setSecret] = useState<string>();
  const form = useOperationForm(webhook ? api.integrations.updateWebhook : api.integrations.createWebhook, {
    values: webhook ?? { events: [], active: true },
    done: webhook && commonText.saved,
    onDone: (created) => (created ? setSecret(created.secret) : onClose()),
  });
  if (secret) return <SecretDialog of="webhook" secret={secret} onClose={onClose} />;
  return (
    <FormDialog form={form} title={webhook ? text.editWebhook : text.addWebhook} onClose={onClose}>
      <TextField form={form} name="label" label={webhookLabels.label} />
      <TextField form={form} name="url" kind="url" label={webhookLabels.url} placeholder="https://" />
      <CheckboxGroupField form={form} name="events" label={webhookLabels.events} options={eventOptions} />
      {webhook && <CheckboxField form={form} name="active" label={webhookLabels.active} hint={text.activeHint} />}
    </FormDialog>
  );
}
