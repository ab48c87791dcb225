import { API_REFERENCE_PATH } from '@cloud-hr/contract/integrations';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Linking } from 'react-native';
import { Screen, Tabs, useTabs } from '#ui';
import { serverLink } from '../../services/backend/serverLink';
import { DeliveryList } from './DeliveryList';
import { KeyList } from './KeyList';
import { NewKeyDialog } from './NewKeyDialog';
import { text } from './text';
import { WebhookDialog } from './WebhookDialog';
import { WebhookList } from './WebhookList';

const addLabels = { keys: text.createKey, webhooks: text.addWebhook };

const openReference = () => Linking.openURL(serverLink.url() + API_REFERENCE_PATH);

export function IntegrationsScreen() {
  const tabs = useTabs(text.tabs);
  const { current } = tabs;
  const [adding, setAdding] = useState<typeof current>();
  const [add, close] = [() => setAdding(current), () => setAdding(undefined)];
  return (
    <Screen
      fill
      back="/settings"
      title={text.integrations}
      otherAction={{ label: text.reference, icon: BookOpen, onPress: openReference }}
      action={current !== 'deliveries' && { label: addLabels[current], icon: Plus, onPress: add }}
    >
      <Tabs {...tabs} />
      {current === 'keys' && <KeyList onAdd={add} />}
      {current === 'webhooks' && <WebhookList onAdd={add} />}
      {current === 'deliveries' && <DeliveryList />}
      {adding === 'keys' && <NewKeyDialog onClose={close} />}
      {adding === 'webhooks' && <WebhookDialog onClose={close} />}
    </Screen>
  );
}
