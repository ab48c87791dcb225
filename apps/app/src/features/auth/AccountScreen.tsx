import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { api, useAction, useOperationForm, useSession } from '#data';
import {
  Card,
  Choice,
  commonText,
  FormDialog,
  languageNames,
  ListRow,
  optionsFrom,
  Screen,
  TextField,
  usePreferences,
} from '#ui';
import { DevicesCard } from './security/DevicesCard';
import { TwoStepRows } from './security/TwoStepRows';
import { SignOutButton } from './SignOutButton';
import { text } from './text';

function PasswordDialog({ onClose }: { onClose(): void }) {
  const { account, refresh } = useSession();
  const form = useOperationForm(api.auth.changePassword, {
    done: commonText.saved,
    onDone: () => refresh().then(onClose),
  });
  return (
    <FormDialog form={form} title={account?.hasPassword ? text.changePassword : text.setPassword} onClose={onClose}>
      {account?.hasPassword && (
        <TextField form={form} name="currentPassword" kind="password" label={text.currentPassword} />
      )}
      <TextField form={form} name="password" kind="newPassword" label={text.newPassword} hint={text.passwordHint} />
    </FormDialog>
  );
}

function NameDialog({ onClose }: { onClose(): void }) {
  const { account, refresh } = useSession();
  const form = useOperationForm(api.auth.updateMe, {
    values: { ...account },
    done: commonText.saved,
    onDone: () => refresh().then(onClose),
  });
  return (
    <FormDialog form={form} title={text.account} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label={text.yourName} />
    </FormDialog>
  );
}

export function AccountScreen() {
  const { account, refresh } = useSession();
  const { language, appearance, choose } = usePreferences();
  const updateMe = useAction(api.auth.updateMe, { onDone: refresh });
  const [dialog, setDialog] = useState<'name' | 'password'>();
  const close = () => setDialog(undefined);
  if (!account) return null;

  return (
    <Screen narrow title={text.account}>
      <Card>
        <ListRow
          avatar={account.name}
          title={account.name}
          detail={account.address}
          onPress={() => setDialog('name')}
        />
      </Card>
      <Card title={text.language}>
        <Choice
          label={text.language}
          options={optionsFrom(languageNames)}
          value={language}
          onChange={(chosen) => {
            choose({ language: chosen });
            void updateMe.run({ language: chosen });
          }}
        />
      </Card>
      <Card title={text.appearance}>
        <Choice
          label={text.appearance}
          options={optionsFrom(text.appearances)}
          value={appearance}
          onChange={(chosen) => choose({ appearance: chosen })}
        />
      </Card>
      <Card title={text.security}>
        <ListRow
          icon={KeyRound}
          title={account.hasPassword ? text.changePassword : text.setPassword}
          detail={text.passwordDetail}
          onPress={() => setDialog('password')}
        />
        <TwoStepRows />
      </Card>
      <DevicesCard />
      <SignOutButton />
      {dialog === 'name' && <NameDialog onClose={close} />}
      {dialog === 'password' && <PasswordDialog onClose={close} />}
    </Screen>
  );
}
