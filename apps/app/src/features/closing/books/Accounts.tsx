import type { AccountMapping } from '@cloud-hr/contract/closing';
import BookOpen from 'lucide-react-native/icons/book-open';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { api, useAction, useOperationForm, useRead } from '#data';
import { CheckboxField, type Column, commonText, DataList, editAction, FormDialog, TextField } from '#ui';
import { text } from './text';

const columns: Column<AccountMapping>[] = [
  { title: commonText.component, value: ({ label }) => label },
  { title: text.side, value: ({ side }) => text.sides[side], tone: () => 'neutral', onPhone: 'aside' },
  { title: text.code, value: ({ code }) => code },
  { title: text.account, value: ({ name }) => name, width: 2 },
];

function AccountDialog({
  mapping: { posting, label, code, name },
  onClose,
}: {
  mapping: AccountMapping;
  onClose(): void;
}) {
  const form = useOperationForm(api.closing.setAccount, {
    values: { posting, code, name, withOthers: false },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={label} onClose={onClose}>
      <TextField form={form} name="code" label={text.code} />
      <TextField form={form} name="name" label={text.account} />
      <CheckboxField form={form} name="withOthers" label={text.withOthers(code)} />
    </FormDialog>
  );
}

export function Accounts() {
  const reset = useAction(api.closing.resetAccount, { done: commonText.saved });
  const [edited, setEdited] = useState<AccountMapping>();
  return (
    <>
      <DataList<AccountMapping>
        searchable
        title={text.accounts}
        source={useRead(api.closing.listAccounts, {})}
        columns={columns}
        onOpen={setEdited}
        actions={(mapping) => [
          editAction(() => setEdited(mapping)),
          mapping.own && { label: text.reset, icon: Undo2, onPress: () => reset.run({ posting: mapping.posting }) },
        ]}
        empty={{ icon: BookOpen, title: commonText.none }}
      />
      {edited && <AccountDialog mapping={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
