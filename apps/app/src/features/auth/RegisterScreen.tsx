import { api, useOperationForm } from '#data';
import { TextField } from '#ui';
import { CodeFlow } from './CodeFlow';
import { SignInFinish } from './SignInFinish';
import { text } from './text';
import { useSignInOptions } from './useSignInOptions';

function CodeForm({ address }: { address: string }) {
  const form = useOperationForm(api.auth.register, useSignInOptions(address));
  return (
    <>
      <TextField form={form} name="code" kind="code" label={text.code} autoFocus />
      <TextField form={form} name="name" kind="name" label={text.yourName} />
      <TextField form={form} name="password" kind="newPassword" label={text.password} hint={text.passwordHint} />
      <SignInFinish form={form} label={text.register} />
    </>
  );
}

export function RegisterScreen() {
  return <CodeFlow title={text.register} toRegister CodeForm={CodeForm} />;
}
