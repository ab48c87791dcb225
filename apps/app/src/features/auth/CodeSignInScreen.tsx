import { api, useOperationForm } from '#data';
import { TextField } from '#ui';
import { CodeFlow } from './CodeFlow';
import { SignInFinish } from './SignInFinish';
import { text } from './text';
import { useSignInOptions } from './useSignInOptions';

function CodeForm({ address }: { address: string }) {
  const form = useOperationForm(api.auth.signInWithCode, useSignInOptions(address));
  return (
    <>
      <TextField form={form} name="code" kind="code" label={text.code} autoFocus />
      <SignInFinish form={form} label={text.signIn} />
    </>
  );
}

export function CodeSignInScreen() {
  return <CodeFlow title={text.signInWithCode} CodeForm={CodeForm} />;
}
