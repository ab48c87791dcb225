import { api, useOperationForm } from '#data';
import { TextField } from '#ui';
import { CodeFlow } from './CodeFlow';
import { SignInFinish } from './SignInFinish';
import { text } from './text';
import { useSignInOptions } from './useSignInOptions';

function CodeForm({ address }: { address: string }) {
  const form = useOperationForm(api.auth.resetPassword, useSignInOptions(address));
  return (
    <>
      <TextField form={form} name="code" kind="code" label={text.code} autoFocus />
      <TextField form={form} name="password" kind="newPassword" label={text.newPassword} hint={text.passwordHint} />
      <SignInFinish form={form} label={text.resetPassword} />
    </>
  );
}

export function ResetPasswordScreen() {
  return <CodeFlow title={text.resetPassword} CodeForm={CodeForm} />;
}
