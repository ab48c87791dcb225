import { keyLabels, keyStatusLabels, scopeLabels, type ApiKey, type KeyStatus } from '@cloud-hr/contract/integrations';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import { api, useAction, useCompany, useRead } from '#data';
import { commonText, DataList, editAction, useEditor, type Column, type Tone } from '#ui';
import { KeyDialog } from './KeyDialog';
import { creatorOf, endOf, expiryOf, lastUseOf } from './keyFacts';
import { text } from './text';

const tones: Record<KeyStatus, Tone> = {
  active: 'success',
  suspended: 'warning',
  expired: 'neutral',
  revoked: 'neutral',
};

const isLimited = ({ status, lapsedScopes }: ApiKey) => status === 'active' && lapsedScopes.length > 0;

export function KeyList({ onAdd }: { onAdd(): void }) {
  const { timeZone } = useCompany();
  const keys = useRead(api.integrations.listKeys, {});
  const editor = useEditor(keys.data);
  const revoke = useAction(api.integrations.revokeKey, { done: text.revoked });

  const columns: Column<ApiKey>[] = [
    { title: keyLabels.label, value: ({ label }) => label, detail: endOf },
    {
      title: keyLabels.scopes,
      value: ({ scopes: [first] }) => first && scopeLabels[first],
      detail: ({ scopes }) => (scopes.length > 1 ? text.moreScopes(scopes.length - 1) : null),
      width: 2,
      onPhone: 'hidden',
    },
    { title: text.createdBy, value: creatorOf, width: 1.3, onPhone: 'hidden' },
    {
      title: text.lastUsed,
      value: (key) => lastUseOf(key, timeZone),
      sortValue: ({ lastUsedAt }) => lastUsedAt,
      width: 1.8,
    },
    { title: keyLabels.expiresOn, value: expiryOf, sortValue: ({ expiresOn }) => expiresOn, width: 1.2 },
    {
      title: commonText.status,
      value: (key) => (isLimited(key) ? text.limited : keyStatusLabels[key.status]),
      tone: (key) => (isLimited(key) ? 'warning' : tones[key.status]),
      width: 1.2,
      onPhone: 'aside',
    },
  ];

  function actionsFor(key: ApiKey) {
    const question = { title: text.revokeNamed(key.label), body: text.revokeEffect, action: text.revoke, danger: true };
    return [
      editAction(() => editor.edit(key)),
      key.status !== 'revoked' && {
        label: text.revoke,
        icon: Ban,
        danger: true,
        onPress: () => revoke.run({ id: key.id }, question),
      },
    ];
  }

  return (
    <>
      <DataList
        title={text.tabs.keys}
        source={keys}
        columns={columns}
        onOpen={editor.edit}
        actions={actionsFor}
        empty={{
          icon: KeyRound,
          title: text.noKeys,
          hint: text.noKeysHint,
          action: { label: text.createFirstKey, onPress: onAdd },
        }}
      />
      {editor.item && <KeyDialog apiKey={editor.item} onClose={editor.close} />}
    </>
  );
}
