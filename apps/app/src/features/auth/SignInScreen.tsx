import { useWatch } from 'react-hook-form';
import { api, useOperationForm } from '#data';
import { Button, Divider, Doorway, Text, TextField } from '#ui';
import { SignInFinish } from './SignInFinish';
import { firstScreenText as text } from './firstScreenText';
import { withAddress } from './useGivenAddress';
import { useSignInOptions } from './useSignInOptions';

export function SignInScreen() {
  const form = useOperationForm(api.auth.signIn, useSignInOptions());
  const address = useWatch({ control: form.control, name: 'address' });
  return (
    <Doorway title={text.signIn} footer={<Button variant="plain" label={text.registerInvite} href="/register" />}>
      <TextField form={form} name="address" kind="username" label={text.address} />
      <TextField form={form} name="password" kind="password" label={text.password} />
      <SignInFinish form={form} label={text.signIn} />
      <Button variant="plain" label={text.forgotPassword} href={withAddress('/reset-password', address)} />
      <Divider />
      <Text color="muted" align="center">
        {text.noPasswordYet}
      </Text>
      <Button label={text.signInWithCode} href={withAddress('/sign-in-with-code', address)} />
    </Doorway>
  );
}
