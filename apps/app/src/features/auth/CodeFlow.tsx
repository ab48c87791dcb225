import type { Phrase } from '@cloud-hr/rules/text';
import { useState, type ComponentType } from 'react';
import { api, useAction, useOperationForm } from '#data';
import { Button, Doorway, FormFailure, Row, submitAction, TextField, usePreferences } from '#ui';
import { text } from './text';
import { useGivenAddress } from './useGivenAddress';

interface CodeFlowProps {
  title: Phrase;
  toRegister?: boolean;
  /** Takes the code, and whatever else this way in needs. */
  CodeForm: ComponentType<{ address: string }>;
}

export function CodeFlow({ title, toRegister = false, CodeForm }: CodeFlowProps) {
  const request = { toRegister, language: usePreferences().language };
  const [address, setAddress] = useState<string>();
  const form = useOperationForm(api.auth.requestCode, {
    values: { ...request, address: useGivenAddress() },
    onDone: (_, sent) => setAddress(sent.address),
  });
  const resend = useAction(api.auth.requestCode, { done: text.sentAgain });
  const footer = <Button variant="plain" label={text.backToSignIn} href="/sign-in" />;

  if (address) {
    return (
      <Doorway title={title} subtitle={(toRegister ? text.codeSent : text.codeSentIfKnown)(address)} footer={footer}>
        <CodeForm address={address} />
        <Row wrap justify="center">
          <Button
            variant="plain"
            label={text.sendAgain}
            busy={resend.busy}
            onPress={() => resend.run({ ...request, address })}
          />
          <Button variant="plain" label={text.mistyped} onPress={() => setAddress(undefined)} />
        </Row>
      </Doorway>
    );
  }
  return (
    <Doorway title={title} subtitle={text.codeIntro} footer={footer}>
      <TextField form={form} name="address" kind="username" label={toRegister ? text.email : text.address} autoFocus />
      <FormFailure form={form} />
      <Button variant="primary" {...submitAction(form, text.sendCode)} />
    </Doorway>
  );
}
