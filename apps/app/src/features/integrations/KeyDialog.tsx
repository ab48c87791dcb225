import type { KeyScope } from '@cloud-hr/contract/core';
import { keyLabels, scopeLabels, type ApiKey } from '@cloud-hr/contract/integrations';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate, localDateAt } from '@cloud-hr/rules/time';
import { api, useCompany, useOperationForm } from '#data';
import { commonText, Facts, FormDialog, Notice, TextField } from '#ui';
import { creatorOf, endOf, expiryOf, lastUseOf } from './keyFacts';
import { text } from './text';

const inWords = (scopes: KeyScope[]) => scopes.map((scope) => scopeLabels[scope]);

/** All about a key. Only its label can change. */
export function KeyDialog({ apiKey, onClose }: { apiKey: ApiKey; onClose(): void }) {
  const { timeZone } = useCompany();
  const { id, label, scopes, lapsedScopes, createdAt, status } = apiKey;
  const form = useOperationForm(api.integrations.renameKey, {
    values: { id, label },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={label} onClose={onClose}>
      {status !== 'revoked' && lapsedScopes.length > 0 && (
        <Notice tone="warning">{text.lapsed(joinWordings(inWords(lapsedScopes), '; '))}</Notice>
      )}
      <TextField form={form} name="label" label={keyLabels.label} />
      <Facts
        facts={[
          [text.key, endOf(apiKey)],
          [text.createdBy, joinWordings([creatorOf(apiKey), formatDate(localDateAt(createdAt, timeZone))])],
          [text.lastUsed, lastUseOf(apiKey, timeZone)],
          [keyLabels.expiresOn, expiryOf(apiKey)],
          [keyLabels.scopes, joinWordings(inWords(scopes), '\n')],
        ]}
      />
    </FormDialog>
  );
}
