import { api, useOperationForm } from '#data';
import { Button, Doorway, TextField } from '#ui';
import { SignInFinish } from './SignInFinish';
import { text } from './text';
import { useSignInOptions } from './useSignInOptions';

export function SignInScreen() {
  const form = useOperationForm(api.auth.signIn, useSignInOptions());
  return (
    <Doorway title={text.signIn} footer={<Button variant="plain" label={text.registerInvite} href="/register" />}>
      <TextField form={form} name="address" kind="username" label={text.address} />
      <TextField form={form} name="password" kind="password" label={text.password} />
      <SignInFinish form={form} label={text.signIn} />
      <Button label={text.signInWithCode} href="/sign-in-with-code" />
      <Button variant="plain" label={text.forgotPassword} href="/reset-password" />
    </Doorway>
  );
}
