import type { OutputOf } from '@cloud-hr/contract/core';
import { useState } from 'react';
import { api, useAction, useOperationForm, useSession } from '#data';
import { FormDialog, Secret, Stack, Text, TextField } from '#ui';
import { text as authText } from '../text';
import { QrCode } from './QrCode';
import { RecoveryCodesDialog } from './RecoveryCodesDialog';
import { text } from './text';

type Begun = OutputOf<typeof api.auth.beginTwoStep>;

function SetupDialog({ secret, uri, onClose }: Begun & { onClose(): void }) {
  const { account } = useSession();
  const [issued, setIssued] = useState<{ recoveryCodes: string[] }>();
  const form = useOperationForm(api.auth.confirmTwoStep, { onDone: (codes) => setIssued(codes) });
  if (issued) return <RecoveryCodesDialog {...issued} onClose={onClose} />;
  return (
    <FormDialog form={form} title={text.setUp} submitLabel={text.turnOn} onClose={onClose}>
      <Stack gap={2}>
        <Text>{text.scan}</Text>
        <QrCode label={text.qrCode} value={uri} />
        <Text variant="small" color="muted">
          {text.orType}
        </Text>
        <Secret label={text.setupKey} value={secret} />
      </Stack>
      <Text>{text.confirm}</Text>
      <TextField form={form} name="secondCode" kind="code" label={authText.secondCode} />
      {account?.hasPassword && (
        <TextField form={form} name="currentPassword" kind="password" label={authText.currentPassword} />
      )}
    </FormDialog>
  );
}

/** Setting two-step sign-in up, from the QR code to the recovery codes. Render `dialog`. */
export function useTwoStepSetup() {
  const { refresh } = useSession();
  const [begun, setBegun] = useState<Begun>();
  const begin = useAction(api.auth.beginTwoStep, { onDone: (output) => setBegun(output) });

  function close() {
    setBegun(undefined);
    // Only now may a company that was waiting for this open, as that would hide the recovery codes.
    void refresh();
  }

  return { start: () => begin.run({}), busy: begin.busy, dialog: begun && <SetupDialog {...begun} onClose={close} /> };
}
