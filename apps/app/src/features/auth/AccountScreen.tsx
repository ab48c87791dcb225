import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { api, useAction, useSession } from '#data';
import { Card, Choice, languageNames, ListRow, optionsFrom, Screen, usePreferences } from '#ui';
import { NameDialog, PasswordDialog } from './AccountDialogs';
import { DevicesCard } from './security/DevicesCard';
import { TwoStepRows } from './security/TwoStepRows';
import { SignOutButton } from './SignOutButton';
import { text } from './text';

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
